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

test('a routine asks before a tap undoes work on another day', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara] = await createTeam(server, ['Mara']);
  const template = { title: 'Open up', assigneeIds: [mara.id] };
  const { id } = await mara.createSeries({ template, kind: 'daily', timeOfDay: '08:00' });
  await mara.act('task.accept', { taskId: `${id}_2027-01-04` });
  await mara.patch(mara.path, { closedFrom: '2027-01-25', closedUntil: '2027-01-31' });
  const phone = await phoneOf(mara);
  await phone.openTab('All tasks');
  await phone.press(/^Repeating/);
  await phone.see('Next: Today, 08:00 · Mara');

  await t.test('a second closed period says that it replaces the first', async () => {
    await phone.press('Closed days');
    await phone.enter('First closed day', '2027-01-15');
    await phone.press('Save closed days');
    await phone.see(/open again from Mon 25 Jan to Sun 31 Jan/);
    await phone.press('Replace them');
    await phone.see('Closed days saved');
    await phone.press('Back');
    await phone.see('Closed on Fri 15 Jan: nothing repeats then.');
  });

  await t.test('finishing tomorrow’s', async () => {
    await phone.openCard('Open up');
    await phone.openCard('Tomorrow');
    await phone.press('Mark done');
    await phone.see('This one is for Tue 5 Jan');
    await phone.press('Finish it early');
    await phone.see('Done by Mara');
  });

  await t.test('pausing while today’s is begun', async () => {
    await phone.press('Pause');
    await phone.see(/for Mon 4 Jan are lost/);
    await phone.press('Pause anyway');
    await phone.see('Paused');
  });
});
