import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { relayChannel } from '../src/push/relay-channel.js';
import { cafeFor, registerPhones } from './support/cafe.js';

/** Answers as Gorush does with `sync: true`: 200 with a log entry, its token masked, for each failure. */
async function mockRelay(t, userInfo = '') {
  const relay = { requests: [], errors: {}, logged: [], status: 200, gate: null };
  const http = createServer(async (request, response) => {
    const { notifications } = await json(request);
    await relay.gate;
    const status = notifications.length > 100 || request.url !== '/api/push' ? 400 : relay.status;
    if (status === 'cut') return request.socket.destroy();
    if (status === 200) relay.requests.push({ headers: request.headers, notifications });
    const logs = notifications
      .map(({ notif_id, tokens }) => ({
        notif_id,
        type: 'failed-push',
        token: '***',
        error: relay.errors[tokens[0]],
      }))
      .filter(({ error }) => error);
    return response
      .writeHead(status)
      .end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  t.after(() => http.close().closeAllConnections());
  relay.channel = relayChannel(
    {
      pushRelayUrl: `http://${userInfo}127.0.0.1:${http.address().port}`,
      iosAppId: 'ABCDE12345.com.example.tasks',
    },
    { error: (line) => relay.logged.push(line) },
  );
  relay.take = () => relay.requests.splice(0).flatMap(({ notifications }) => notifications);
  return relay;
}

const data = { teamId: 'cafe', taskId: 'mop' };
const push = (changes) => ({
  token: 'phone',
  platform: 'ios',
  title: 'Café',
  body: 'Mop',
  silent: false,
  tag: 'mop',
  data,
  ...changes,
});

test('each platform gets its own form, loud or quiet', async (t) => {
  const relay = await mockRelay(t);
  await relay.channel.send(
    ['ios', 'android'].flatMap((platform) =>
      [false, true].map((silent) => push({ platform, silent })),
    ),
  );

  const common = { tokens: ['phone'], title: 'Café', message: 'Mop' };
  const ios = {
    ...common,
    platform: 1,
    topic: 'com.example.tasks',
    collapse_id: 'mop',
    data: { body: data },
  };
  const android = (priority, channel) => ({
    ...common,
    platform: 2,
    data,
    android: { priority, notification: { channel_id: channel, tag: 'mop' } },
  });
  assert.deepEqual(
    relay.take().map(({ notif_id: _id, ...rest }) => rest),
    [
      { ...ios, sound: 'default' },
      { ...ios, interruption_level: 'passive' },
      android('high', 'tasks'),
      android('normal', 'digest'),
    ],
  );
});

test('many pushes go in requests of 100, and each failure finds its own push', async (t) => {
  const relay = await mockRelay(t, 'cafe:p%40ss@');
  relay.errors = {
    3: 'Unregistered',
    120: 'Requested entity was not found.',
    240: 'ServiceUnavailable',
  };
  const results = await relay.channel.send(
    Array.from({ length: 250 }, (_, index) => push({ token: String(index) })),
  );

  assert.deepEqual(
    [...results.entries()].filter(([, result]) => result !== 'sent'),
    [
      [3, 'dead'],
      [120, 'dead'],
      [240, 'failed'],
    ],
  );
  assert.equal(relay.requests[0].headers.authorization, `Basic ${btoa('cafe:p@ss')}`);
});

async function cafeWithOverdueTasks(t, count) {
  const relay = await mockRelay(t);
  const { server, mara, ana } = await cafeFor(t, { pushChannel: relay.channel });
  for (let made = 0; made < count; made += 1)
    await mara.createTask({ title: 'Mop', assigneeIds: [ana.id], dueAt: '2027-01-04T07:00Z' });
  await server.runJobs();
  await registerPhones(ana);
  async function titlesAt(time) {
    server.clock.set(`2027-01-${time}Z`);
    await server.runJobs();
    return relay.take().map(({ title }) => title);
  }
  return { relay, server, mara, ana, titlesAt };
}

for (const [count, titles] of [
  [1, ['Café', 'Café: 1 task today']],
  [4, ['4 tasks are overdue', 'Café: 4 tasks today']],
]) {
  test(`“${titles[0]}” and the digest wait for a relay that is down, and then go once`, async (t) => {
    const { relay, titlesAt } = await cafeWithOverdueTasks(t, count);
    for (const [status, time] of [
      [503, '04T07:30'],
      ['cut', '04T07:31'],
    ]) {
      relay.status = status;
      assert.deepEqual(await titlesAt(time), []);
    }
    relay.status = 200;
    assert.deepEqual([await titlesAt('04T07:32'), await titlesAt('04T07:33')], [titles, []]);
    assert.match(relay.logged[0], /answered 503/);
  });
}

test('a dead token is dropped', async (t) => {
  const { relay, titlesAt } = await cafeWithOverdueTasks(t, 1);
  relay.errors = { Ana: 'BadDeviceToken' };
  assert.deepEqual([await titlesAt('04T07:00'), await titlesAt('05T07:30')], [['Café'], []]);
});

test('a relay that hangs delays no request', async (t) => {
  const { relay, server, mara, ana } = await cafeWithOverdueTasks(t, 0);
  let release;
  relay.gate = new Promise((resolve) => (release = resolve));

  await mara.createTask({ title: 'Mop', assigneeIds: [ana.id] });

  assert.deepEqual([relay.take(), relay.logged], [[], []]);
  release();
  await server.runJobs();
  assert.deepEqual(
    relay.take().map(({ message }) => message),
    ['Mara assigned “Mop” to you'],
  );
});
