import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@shared-team-task/core';
import { addToTeam, createTeam } from './support/api-client.js';
import { furnishedCafe } from './support/every-route.js';
import { standInFor } from './support/stand-ins.js';
import { dumpTables } from './support/storage.js';

async function passDays(server, days) {
  server.clock.advance(days * DAY_MS);
  await server.runJobs();
}

const tablesInUse = async (server) =>
  Object.entries(await dumpTables(server))
    .filter(([, rows]) => rows.length > 0)
    .map(([name]) => name)
    .sort();

test('once a team has deleted what it made, time leaves only the team and its people', async (t) => {
  const server = await standInFor(t);
  const { owner, member, colleague, invitee, task, series, category, location } =
    await furnishedCafe(server);
  await colleague.put('/me/push-token', { token: 'phone', platform: 'android' });
  await owner.act('task.delete', { taskId: series.upcoming[1].taskId });
  server.clock.advance(3 * HOUR_MS);
  await server.runJobs();
  await owner.post('/auth/code', { email: 'never-used@example.com' });
  await addToTeam(owner, invitee);
  for (const taskId of [task.id, series.upcoming[0].taskId])
    await owner.act('task.delete', { taskId });
  await owner.act('recurrence.delete', { recurrenceId: series.id });
  await owner.delete(`${owner.path}/members/${member.id}`);
  const labels = [
    `${owner.path}/categories/${category.id}`,
    `${owner.path}/locations/${location.id}`,
  ];
  await owner.delete(labels[0]);
  const unused = Object.entries(await dumpTables(server)).filter(([, rows]) => rows.length === 0);
  assert.deepEqual(unused, [], 'This scene must put a row in every table.');
  await owner.delete(labels[1]);

  await passDays(server, 366);

  assert.deepEqual(await tablesInUse(server), [
    'formerMemberships',
    'memberships',
    'teams',
    'users',
  ]);
});

test('a deletion is in the feed for 30 days; an older cursor gets a full load instead', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  const kept = await mara.createTask({ title: 'Kept' });
  const { id: taskId } = await mara.createTask({ title: 'Deleted' });
  const { cursor: before } = await mara.load();
  const { cursor: after } = await mara.act('task.delete', { taskId });
  const changesSince = (cursor) => mara.get(`${mara.path}/changes?since=${cursor}`);

  await passDays(server, 30);
  assert.deepEqual((await changesSince(before)).removed.tasks, [taskId]);

  await passDays(server, 1);
  const { reset, tasks } = await changesSince(before);
  assert.deepEqual({ reset, tasks }, { reset: true, tasks: [kept] });
  assert.equal((await changesSince(after)).reset, false);
});

test('an action’s outcome is remembered for 30 days', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  const action = { id: randomUUID(), taskId: randomUUID(), fields: { title: 'Once' } };
  await mara.act('task.create', action);

  await passDays(server, 30);
  assert.equal((await mara.tryAct('task.create', action)).status, 200);

  await passDays(server, 1);
  assert.equal((await mara.tryAct('task.create', action)).code, 'already_exists');
});

test('cleaning up keeps a session in use, done tasks with their history, and a series’ skipped dates', async (t) => {
  const server = await standInFor(t);
  const { owner, member, task, series } = await furnishedCafe(server);
  await owner.act('task.done', { taskId: task.id });
  await owner.act('task.delete', { taskId: series.upcoming[0].taskId });
  await owner.act('recurrence.pause', { recurrenceId: series.id });
  const readRecords = () =>
    Promise.all(
      [`tasks/${task.id}`, `recurrences/${series.id}/history`].map((path) =>
        owner.get(`${owner.path}/${path}`),
      ),
    );
  const records = await readRecords();

  for (const days of [200, 200]) {
    await passDays(server, days);
    assert.deepEqual(await readRecords(), records);
  }
  assert.equal((await member.request('GET', '/me')).status, 401);
});
