import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@shared-team-task/core';
import { createTeam } from '../server/test/support/api-client.js';
import { startWorld } from './support/phones.js';

test('a swipe finishes a task without opening it', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana] = await createTeam(server, ['Mara', 'Ana']);
  await mara.createTask({ title: 'Mop', assigneeIds: [ana.id] });
  const phone = await phoneOf(ana);
  await phone.card('Mop').hover({ position: { x: 300, y: 20 } });
  const { x, y } = await phone.card('Mop').boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x + 100, y + 20, { steps: 12 });
  await phone.mouse.up();
  await phone.see('Nothing assigned to you');
  assert.equal(await phone.button('Back').count(), 0);
});

test('filters and search reach open tasks and long-done ones', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana] = await createTeam(server, ['Mara', 'Ana']);
  const old = await mara.createTask({ title: 'Order crème fraîche' });
  await ana.act('task.done', { taskId: old.id });
  server.clock.advance(30 * DAY_MS);
  await mara.createTask({ title: 'Crème brûlée', priority: 'high', assigneeIds: [ana.id] });
  await mara.createTask({ title: 'Mop', assigneeIds: [ana.id] });
  await mara.createTask({ title: 'Creme eggs' });
  const phone = await phoneOf(mara);
  await phone.openTab('All tasks');
  await phone.enter('Search by title', 'CREME');
  await phone.seeNo('Mop');
  await phone.see('Creme eggs');
  await phone.choose('Ana');
  await phone.seeNo('Creme eggs');
  await phone.see('Crème brûlée');
  await phone.flip('Show done');
  await phone.openCard('Order crème fraîche');
  await phone.press('Reopen');
  await phone.see('Mark done');
});

test('clearing filters that match nothing brings back the list', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara] = await createTeam(server, ['Mara']);
  await mara.createTask({ title: 'Mop', assigneeIds: [mara.id] });
  const phone = await phoneOf(mara);
  await phone.openTab('All tasks');
  await phone.choose('Unclaimed');
  await phone.choose('Urgent');
  await phone.enter('Search by title', 'oven');
  await phone.see('No tasks match');
  await phone.press('Clear filters');
  await phone.card('Mop').waitFor();
  assert.equal(await phone.field('Search by title').inputValue(), '');
});
