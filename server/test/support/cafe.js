// The team that most tests start from, and shortcuts for what they read back.
import { randomUUID } from 'node:crypto';
import { apiClient, createTeam, inTeam } from './api-client.js';
import { standInFor } from './stand-ins.js';

/** A stand-in with the team "Café", and its people by lower-case name. The first is the owner. */
export async function cafeFor(t, { names = ['Mara', 'Ana', 'Ben'], timezone, ...options } = {}) {
  const server = await standInFor(t, options);
  const people = await createTeam(server, names, { timezone });
  return {
    server,
    stranger: apiClient(server.url),
    ...Object.fromEntries(people.map((person) => [person.name.toLowerCase(), person])),
  };
}

export const secondTeamOf = async (person, name = 'Home') =>
  inTeam(person, (await person.post('/teams', { name, timezone: 'UTC' })).team.id);

export const makeOwner = (owner, person) =>
  owner.patch(`${owner.path}/members/${person.id}`, { role: 'owner' });

/** A reply as "status code", such as "409 already_done", or "ok". */
export async function answerTo(request) {
  const { status, code } = await request;
  return status < 300 ? 'ok' : `${status} ${code}`;
}

export const tryJoin = (client, code, keys) =>
  client.request('POST', '/join', { code, requestId: randomUUID(), displayName: 'Dev', ...keys });

export const invitedCode = ({ mails }, email) =>
  /join\?code=(\w{8})/.exec(mails.findLast((mail) => mail.to === email).text)[1];

export const inboxOf = async (person) => (await person.get('/inbox')).events;

/** Gives each person a phone whose push token is their name. */
export const registerPhones = (...people) =>
  Promise.all(
    people.map((person) => person.put('/me/push-token', { token: person.name, platform: 'ios' })),
  );

/** Runs the jobs at `time`, and takes the pushes that were sent since the last call. */
export async function pushesAt(server, time) {
  server.clock.set(time);
  await server.runJobs();
  return server.pushes.splice(0);
}

/** Starts a feed request that has nothing to report yet. `reply` settles when something wakes it. */
export async function holdFeed(person) {
  const { cursor, personal } = await person.load();
  const query = new URLSearchParams({ since: cursor, personal, wait: 25 });
  const reply = person.request('GET', `${person.path}/changes?${query}`);
  // A later request's round trip lets the first arrive.
  await person.load();
  return { reply, personal };
}
