import assert from 'node:assert/strict';
import { test } from 'node:test';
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
