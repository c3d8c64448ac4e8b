import { buildWebApp, installPackages } from './checkout.js';

installPackages();
buildWebApp();

// Imported only now: they need the packages.
const { scheduleJobs } = await import('../server/src/jobs/schedule.js');
const { consoleMailer } = await import('../server/src/mail/mailers.js');
const { startStandIn } = await import('../server/src/stand-in.js');
const { createSampleCafe } = await import('./sample-cafe.js');

// The stand-in keeps its database in memory and reads none of the server's settings.
const server = await startStandIn();
const people = await createSampleCafe(server, Intl.DateTimeFormat().resolvedOptions().timeZone);
server.services.clock.now = Date.now;
server.services.mailer.send = consoleMailer.send;
scheduleJobs(server.services);

console.log(`
A sample café is running at ${server.url}
It lives in memory, and is gone when you press Ctrl+C.

Sign in with one of these addresses. The code is printed here.
Use a private window or another browser for a second person.
`);
for (const { name, email } of Object.values(people)) {
  console.log(`  ${email.padEnd(20)}${name}${name === people.mara.name ? ', the owner' : ''}`);
}
