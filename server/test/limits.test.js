import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@shared-team-task/core';
import { readSettings } from '../src/settings.js';
import { apiClient, createTeam, signIn } from './support/api-client.js';
import { holdFeeds } from './support/held-feeds.js';
import { standInFor } from './support/stand-ins.js';

const DAILY = { kind: 'daily', timeOfDay: '08:00', template: { title: 'Open up' } };

const atOnce = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(index)));

function assertRefusal({ status, code, body, headers }, expectedCode, namedLimit) {
  assert.deepEqual(
    [code, status],
    [expectedCode, { limit_reached: 400, too_large: 413, rate_limited: 429 }[code]],
  );
  assert.match(body.error.message, new RegExp(`\\b${namedLimit}\\b`));
  assert.equal(headers.get('retry-after') > 0, status === 429);
}

/** Of requests that were sent at once, all but one must have fitted under the limit. */
function assertOneTooMany(replies, code, namedLimit) {
  const refusals = replies.filter(({ status }) => status !== 200);
  assert.equal(refusals.length, 1);
  assertRefusal(refusals[0], code, namedLimit);
}

test('a request body can be 64 KB and no more', async (t) => {
  const { url } = await standInFor(t);
  const sendPadded = (bytes) => {
    const email = 'ana@example.com';
    const padding = ' '.repeat(bytes - JSON.stringify({ email }).length);
    return apiClient(url).request('POST', '/auth/code', { email: email + padding });
  };
  assert.equal((await sendPadded(64 * 1024)).status, 200);
  assertRefusal(await sendPadded(64 * 1024 + 1), 'too_large', '64 KB');
});

test('input that would be slow to check is refused without being checked through', async (t) => {
  const [mara] = await createTeam(await standInFor(t), ['Mara']);
  const faultsOf = async (fields) =>
    (await mara.tryAct('task.create', { taskId: randomUUID(), fields })).body.error.fields;

  assert.deepEqual(Object.keys(await faultsOf({ title: 'Long', steps: Array(21_000).fill({}) })), [
    'steps',
  ]);
  // Normalising a run of combining marks takes quadratic time.
  assert.match(
    (await faultsOf({ title: `a${'\u0301\u0316'.repeat(16_000)}` })).title,
    /cannot be stored/,
  );
});

test('a team takes 200 members, all from one network, and the one refused uses no seat', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  const replies = [];
  while (replies.length < 200) {
    const { code } = (await mara.post(`${mara.path}/code`)).invite;
    const join = () =>
      apiClient(server.url).request('POST', '/join', {
        code,
        requestId: randomUUID(),
        displayName: 'New',
      });
    replies.push(...(await atOnce(10, join)));
  }
  assertOneTooMany(replies, 'limit_reached', 200);
  assert.equal((await mara.get(`${mara.path}/code`)).invite.usesLeft, 1);
});

test('at 10,000 unfinished tasks none is added or reopened, and a series pauses', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  const { id: doneId } = await mara.createTask({ title: 'Finished' });
  await mara.act('task.done', { taskId: doneId });
  await mara.createSeries(DAILY);
  // The limit reads this count, which spares the test ten thousand requests.
  await server.services.database.kysely
    .updateTable('teams')
    .set((eb) => ({ unfinishedCount: eb('unfinishedCount', '+', 9998) }))
    .execute();
  const create = () =>
    mara.tryAct('task.create', { taskId: randomUUID(), fields: { title: 'More' } });

  const replies = await atOnce(3, create);
  assertOneTooMany(replies, 'limit_reached', '10,000');
  assertRefusal(await mara.tryAct('task.reopen', { taskId: doneId }), 'limit_reached', '10,000');

  server.clock.advance(3 * HOUR_MS);
  await server.runJobs();
  assert.equal((await mara.load()).recurrences[0].active, false);
  assert.match((await mara.get('/inbox')).events[0].text, /Open up/);

  await mara.act('task.done', {
    taskId: replies.find(({ status }) => status === 200).body.task.id,
  });
  assert.equal((await create()).status, 200);
});

test('a team can have 500 series, and deleting one makes room', async (t) => {
  const [mara] = await createTeam(await standInFor(t), ['Mara']);
  const create = () =>
    mara.tryAct('recurrence.create', { recurrenceId: randomUUID(), fields: DAILY });
  const { recurrence } = (await create()).body;
  const replies = [];
  while (replies.length < 500) replies.push(...(await atOnce(20, create)));
  assertOneTooMany(replies, 'limit_reached', 500);

  await mara.act('recurrence.delete', { recurrenceId: recurrence.id });
  assert.equal((await create()).status, 200);
});

test('a team can have 50 categories and 50 locations', async (t) => {
  const [mara] = await createTeam(await standInFor(t), ['Mara']);
  for (const kind of ['categories', 'locations']) {
    const add = (index) => mara.request('POST', `${mara.path}/${kind}`, { name: `Label ${index}` });
    assertOneTooMany(await atOnce(51, add), 'limit_reached', 50);
  }
});

test('a person can be in 50 teams, created or joined', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  const ana = await signIn(server, 'Ana');
  const create = () => ana.request('POST', '/teams', { name: 'Another', timezone: 'UTC' });
  assertOneTooMany(await atOnce(51, create), 'limit_reached', 50);

  const { code } = (await mara.post(`${mara.path}/code`)).invite;
  assertRefusal(
    await ana.request('POST', '/join', { code, requestId: randomUUID() }),
    'limit_reached',
    50,
  );
});

test('a display name has 1 to 60 code points, after trimming and normalising', async (t) => {
  const ana = await signIn(await standInFor(t), 'Ana');
  const rename = (displayName) => ana.request('PATCH', '/me', { displayName });
  for (const name of ['A', '😀'.repeat(60), ` ${'e\u0301'.repeat(60)} `])
    assert.equal((await rename(name)).body.user.displayName, name.trim().normalize());
  assert.match((await rename('😀'.repeat(61))).body.error.fields.displayName, /at most 60/);
  assert.match((await rename(' ')).body.error.fields.displayName, /empty/);
});

test('an owner can invite 20 addresses at a time and 100 a day', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  const invite = (count) =>
    mara.request('POST', `${mara.path}/invites`, {
      emails: Array.from({ length: count }, () => `${randomUUID()}@example.com`),
    });
  server.mails.length = 0;

  assertRefusal(await invite(21), 'limit_reached', 20);
  await atOnce(5, () => invite(20));
  assertRefusal(await invite(1), 'rate_limited', 100);
  assert.equal(server.mails.length, 100);

  server.clock.advance(DAY_MS);
  assert.equal((await invite(1)).status, 200);
});

test('sign-in mails are limited to 10 an hour for an address and 100 for a network', async (t) => {
  const server = await standInFor(t);
  const ask = (email) => apiClient(server.url).request('POST', '/auth/code', { email });

  assertOneTooMany(await atOnce(11, () => ask('ana@example.com')), 'rate_limited', 10);
  assertOneTooMany(await atOnce(91, (index) => ask(`${index}@example.com`)), 'rate_limited', 100);
  assert.equal(server.mails.length, 100);

  server.clock.advance(HOUR_MS);
  assert.equal((await ask('ana@example.com')).status, 200);
});

const guessCode = (server, forwardedFor) =>
  apiClient(server.url).request(
    'POST',
    '/join/preview',
    { code: 'AAAAAAAA' },
    { 'x-forwarded-for': forwardedFor },
  );

async function useUpGuesses(server, forwardedFor) {
  const replies = await atOnce(21, (index) => guessCode(server, forwardedFor(index)));
  const [refusal, ...more] = replies.filter(({ code }) => code !== 'code_unknown');
  assertRefusal(refusal, 'rate_limited', 20);
  assert.deepEqual(more, []);
}

test('a network can try 20 unknown invite codes in 10 minutes, whoever it claims to forward for', async (t) => {
  const server = await standInFor(t);
  await useUpGuesses(server, (index) => `192.0.2.${index}`);

  server.clock.advance(10 * MINUTE_MS);
  assert.equal((await guessCode(server, '192.0.2.1')).code, 'code_unknown');
});

for (const TRUST_PROXY of ['true', '127.0.0.0/8, ::1']) {
  test(`with TRUST_PROXY=${TRUST_PROXY}, limits count the address that the proxy saw`, async (t) => {
    const server = await standInFor(t, { trustProxy: readSettings({ TRUST_PROXY }).trustProxy });
    // A proxy appends to what the client wrote.
    await useUpGuesses(server, (index) => `198.51.100.${index}, 192.0.2.1`);
    await useUpGuesses(server, (index) => `2001:db8::${index}`);

    assert.equal((await guessCode(server, '192.0.2.2')).code, 'code_unknown');
  });
}

test('a person can have 20 requests held, which leaves others alone and ends with them', async (t) => {
  const [mara, ana] = await createTeam(await standInFor(t), ['Mara', 'Ana']);
  for (const title of ['First', 'Second']) {
    const [maras, anas] = await Promise.all([holdFeeds(mara), holdFeeds(ana)]);
    assertRefusal(maras.refusal, 'rate_limited', 20);

    const task = await mara.createTask({ title });

    for (const { body } of [...(await maras.held), ...(await anas.held)])
      assert.deepEqual(body.tasks, [task]);
  }
});
