import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@shared-team-task/core';
import { apiClient, mailedCode, signIn } from './support/api-client.js';
import { answerTo } from './support/cafe.js';
import { standInFor } from './support/stand-ins.js';

const email = 'ana@example.com';
const [WRONG, LOCKED] = ['400 wrong_code', '429 locked'];

async function signInForm(t, options) {
  const server = await standInFor(t, options);
  const client = apiClient(server.url);
  const verify = (code, headers) =>
    client.request('POST', '/auth/verify', { email, code }, headers);
  async function askForCode() {
    await client.post('/auth/code', { email });
    return mailedCode(server, email);
  }
  const guess = (headers) =>
    answerTo(verify(mailedCode(server, email) === '000000' ? '111111' : '000000', headers));
  return { server, client, verify, askForCode, guess };
}

test('a code makes an account once, and opens the same one later', async (t) => {
  const { server, client, verify, askForCode } = await signInForm(t);
  const replyForNew = await client.post('/auth/code', { email: ' Ana@Example.com ' });
  const { body: first } = await verify(mailedCode(server, email));
  assert.deepEqual([first.isNew, first.user.email, first.user.displayName], [true, email, null]);
  assert.equal(await answerTo(verify(mailedCode(server, email))), WRONG);

  assert.deepEqual(await client.post('/auth/code', { email }), replyForNew);
  const { body: second } = await verify(await askForCode());
  assert.deepEqual([second.isNew, second.user.id], [false, first.user.id]);
});

test('a code lasts ten minutes', async (t) => {
  const { server, verify, askForCode } = await signInForm(t);
  for (const [ms, expected] of [
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, WRONG],
  ]) {
    const code = await askForCode();
    server.clock.advance(ms);
    assert.equal(await answerTo(verify(code)), expected);
  }
});

test('three wrong tries lock the address for 60 s, whatever new codes are asked for', async (t) => {
  const { server, verify, askForCode, guess } = await signInForm(t);
  for (let tries = 0; tries < 3; tries += 1) {
    await askForCode();
    assert.equal(await guess(), WRONG);
  }
  const code = await askForCode();
  server.clock.advance(59_000);
  const locked = await verify(code);
  assert.deepEqual([await answerTo(locked), locked.headers.get('retry-after')], [LOCKED, '1']);
  await signIn(server, 'Ben');

  server.clock.advance(1000);
  assert.equal(await answerTo(verify(code)), 'ok');
});

test('simultaneous tries get no more than three guesses, and one use of a right code', async (t) => {
  const { server, verify, askForCode, guess } = await signInForm(t);
  const code = await askForCode();
  const guesses = await Promise.all(Array.from({ length: 10 }, () => guess()));
  assert.deepEqual(guesses.sort(), [...Array(3).fill(WRONG), ...Array(7).fill(LOCKED)]);

  server.clock.advance(MINUTE_MS);
  const uses = await Promise.all([1, 2, 3].map(() => answerTo(verify(code))));
  assert.deepEqual(uses.sort(), [WRONG, WRONG, 'ok']);
});

test('a day allows an address 20 wrong tries from one network, and 100 in all', async (t) => {
  const { server, verify, askForCode, guess } = await signInForm(t, { trustProxy: true });
  const from = (network) => ({ 'x-forwarded-for': `192.0.2.${network}` });
  await askForCode();
  for (const network of [1, 2, 3, 4, 5]) {
    for (let tries = 0; tries < 20; tries += 1) {
      assert.equal(await guess(from(network)), WRONG);
      server.clock.advance(MINUTE_MS);
    }
    assert.equal(await answerTo(verify(await askForCode(), from(network))), '429 rate_limited');
  }
  assert.equal(await answerTo(verify(await askForCode(), from(6))), '429 rate_limited');

  server.clock.advance(DAY_MS);
  assert.equal(await answerTo(verify(await askForCode(), from(1))), 'ok');
});

test('a session ends at sign-out or after a year unused, and others go on', async (t) => {
  const server = await standInFor(t);
  const [phone, tablet, laptop] = [
    await signIn(server, 'Ana'),
    await signIn(server, 'Ana'),
    await signIn(server, 'Ana'),
  ];
  const answers = (...devices) =>
    Promise.all(devices.map((each) => answerTo(each.request('GET', '/me'))));
  await laptop.post('/auth/sign-out');
  server.clock.advance(364 * DAY_MS);
  assert.deepEqual(await answers(phone, laptop), ['ok', '401 unauthenticated']);
  server.clock.advance(DAY_MS);
  assert.deepEqual(await answers(phone, tablet), ['ok', '401 unauthenticated']);
});

test('settings start at their defaults, and keep what is changed', async (t) => {
  const ana = await signIn(await standInFor(t), 'Ana', { timezone: 'europe/berlin' });
  const defaults = { digestOn: true, digestTime: '07:30', dueSoonMinutes: 30 };
  assert.deepEqual((await ana.get('/me')).settings, {
    userId: ana.id,
    timezone: 'Europe/Berlin',
    ...defaults,
  });

  const changes = {
    digestOn: false,
    digestTime: '06:15',
    dueSoonMinutes: 60,
    timezone: 'Asia/Tokyo',
  };
  await ana.patch('/me', changes);
  for (const bad of [{ dueSoonMinutes: 45 }, { digestTime: '24:00' }, { timezone: 'Mars/Gale' }])
    assert.equal(await answerTo(ana.request('PATCH', '/me', bad)), '400 invalid');
  assert.deepEqual((await ana.get('/me')).settings, { userId: ana.id, ...changes });
});
