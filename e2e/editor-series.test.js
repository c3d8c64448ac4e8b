import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holderIdsOf } from '@shared-team-task/core';
import { createTeam } from '../server/test/support/api-client.js';
import { startWorld } from './support/phones.js';

test('a task made into a rota from another time zone keeps its holder and its hour', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana] = await createTeam(server, ['Mara', 'Ana', 'Ben'], {
    timezone: 'Europe/Berlin',
  });
  await mara.createTask({ title: 'Bins', assigneeIds: [ana.id], dueAt: '2027-01-04T19:00:00Z' });
  const phone = await phoneOf(mara, { timezoneId: 'America/New_York' });
  await phone.openCard('Bins');
  await phone.press('Edit');
  await phone.choose('Several');
  await phone.tick('Ben');
  await phone.choose('Daily');
  await phone.flip('Take turns');
  await phone.press('Save');
  await phone.press('Edit');
  await phone.see('A task with this title already repeats (Daily).');
  await phone.allSent();
  const { tasks, recurrences } = await mara.load();
  assert.deepEqual(tasks.map(holderIdsOf), [[ana.id]]);
  assert.equal(recurrences[0].nextRunAt, '2027-01-05T19:00:00.000Z');
});

test('editing a series from one of its tasks', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana] = await createTeam(server, ['Mara', 'Ana', 'Ben']);
  const { id } = await mara.createSeries({
    template: { title: 'Open up', assigneeIds: [ana.id] },
    kind: 'weekly',
    weekdays: [1, 2, 3],
    timeOfDay: '08:00',
  });
  const { task: done } = await ana.act('task.done', { taskId: `${id}_2027-01-04` });
  server.clock.set('2027-01-04T09:00:00Z');
  await server.runJobs();
  const phone = await phoneOf(mara);
  await phone.openTab('All tasks');
  await phone.press(/^Repeating/);
  await phone.openCard('Open up');

  await t.test('a later date does not promise to spare the ones before it', async () => {
    await phone.openCard('Wed 6 Jan');
    await phone.press('Edit');
    await phone.see('Every date still to come');
    await phone.closeSheet();
    await phone.press('Back');
  });

  await t.test('dropping the open date’s weekday leads back to the list', async () => {
    await phone.openCard('Tomorrow');
    await phone.press('Edit');
    await phone.press('This and future');
    await phone.tick('Tuesday');
    await phone.press('Save');
    await phone.see('Wed 6 Jan, 08:00');
  });

  await t.test('a done task stays as it was', async () => {
    await phone.flip('Show done');
    await phone.openCard('Open up');
    await phone.press('Edit');
    await phone.press('Every date still to come');
    await phone.tick('Ben');
    await phone.press('Save');
    await phone.see('Mon, Wed at 08:00 · Ben');
    await phone.allSent();
    assert.deepEqual((await mara.get(`${mara.path}/tasks/${done.id}`)).task, done);
  });
});
