import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '../src/mail/mailers.js';
import { apiClient, createTeam, mailedCode } from './support/api-client.js';
import { answerTo, invitedCode, tryJoin } from './support/cafe.js';
import { standInFor } from './support/stand-ins.js';

const PASSWORD = 'p@ss/word';

/** A stand-in that mails through a real SMTP server, which asks for a password and knows no "nobody". */
async function mailingServer(t) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) =>
      password === PASSWORD ? done(null, { user: 'cafe' }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mails.push({ ...(await simpleParser(stream)), to });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const stopSmtp = () => new Promise((resolve) => smtp.server.close(resolve));
  t.after(stopSmtp);

  const logged = [];
  const smtpUrl = `smtp://cafe:${encodeURIComponent(PASSWORD)}@127.0.0.1:${smtp.server.address().port}`;
  const mailer = await smtpMailer(
    { smtpUrl, mailFrom: 'Tasks <tasks@example.com>' },
    { error: (line) => logged.push(line) },
  );
  return { ...(await standInFor(t, { mailer })), mails, stopSmtp, logged };
}

const invite = (owner, ...emails) => owner.request('POST', `${owner.path}/invites`, { emails });
const pendingOf = async (owner) =>
  (await owner.get(`${owner.path}/invites`)).invites.map(({ email }) => email);

test('codes and invites arrive, and names with markup or line breaks stay text', async (t) => {
  const server = await mailingServer(t);
  const [mara] = await createTeam(server, ['Mara'], {
    name: 'Café <b>&</b>\r\nBcc: eve@example.com',
  });
  await mara.patch('/me', { displayName: '<i>Mara</i>\n.\nX-Note: hi' });

  await invite(mara, 'dev@example.com');

  const { to, from, subject, text, html, headers } = server.mails.at(-1);
  const headline = '<i>Mara</i> . X-Note: hi invited you to Café <b>&</b> Bcc: eve@example.com';
  assert.deepEqual(
    [to, from.value[0].address, subject, html],
    ['dev@example.com', 'tasks@example.com', headline, false],
  );
  assert.ok(text.startsWith(headline) && !headers.has('bcc') && !headers.has('x-note'));
  const code = invitedCode(server, to);
  assert.doesNotMatch(await (await fetch(`${server.url}/join?code=${code}`)).text(), /<b>|<i>/);
  assert.equal(await answerTo(tryJoin(apiClient(server.url), code)), 'ok');
});

test('an address that the mail server refuses is named, and the others are invited', async (t) => {
  const server = await mailingServer(t);
  const [mara] = await createTeam(server, ['Mara']);
  const { body } = await invite(mara, 'dev@example.com', 'nobody@example.com');
  assert.match(
    body.error.message,
    /^The invite to nobody@example.com could not be mailed.* The others were sent/,
  );
  assert.deepEqual(await pendingOf(mara), ['dev@example.com']);
});

test('when the mail server is down the person is told, and earlier mails still work', async (t) => {
  const server = await mailingServer(t);
  const [mara] = await createTeam(server, ['Mara']);
  const stranger = apiClient(server.url);
  await invite(mara, 'dev@example.com');
  await stranger.post('/auth/code', { email: mara.email });
  const code = mailedCode(server, mara.email);
  await server.stopSmtp();

  assert.equal(
    await answerTo(invite(mara, 'dev@example.com', 'cleo@example.com')),
    '503 mail_failed',
  );
  // More than the daily and the hourly limit, which count only mails that left.
  const crowd = Array.from({ length: 20 }, (_, index) => `guest${index}@example.com`);
  for (let tries = 0; tries < 6; tries += 1)
    assert.equal(await answerTo(invite(mara, ...crowd)), '503 mail_failed');
  for (let tries = 0; tries < 11; tries += 1)
    assert.equal(
      await answerTo(stranger.request('POST', '/auth/code', { email: mara.email })),
      '503 mail_failed',
    );

  assert.deepEqual(await pendingOf(mara), ['dev@example.com']);
  assert.equal(
    await answerTo(stranger.request('POST', '/auth/verify', { email: mara.email, code })),
    'ok',
  );
  assert.ok(server.logged.length > 0 && server.logged.every((line) => !/@|word/.test(line)));
});
