import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holderIdsOf } from '@shared-team-task/core';
import { addToTeam, createTeam, signIn } from '../server/test/support/api-client.js';
import { startWorld } from './support/phones.js';

/** Taps the button, and at once whatever has come to lie under the finger. */
const doubleTap = (phone, name) =>
  phone.button(name).evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const isInFront = () => button.checkVisibility() && button.ariaLabel === label;
    const label = button.ariaLabel;
    button.click();
    while (isInFront()) await new Promise(requestAnimationFrame);
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });

test('slips of the finger lose nothing and do nothing unmeant', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana, ben] = await createTeam(server, ['Mara', 'Ana', 'Ben']);
  server.clock.advance(1);
  const otherAna = await addToTeam(
    mara,
    await signIn(server, 'Ana', { email: 'ana2@example.com' }),
  );
  const mop = await mara.createTask({
    title: 'Mop',
    assigneeIds: [ana.id, ben.id],
    steps: ['Bar'],
  });
  await ana.act('task.decline', { taskId: mop.id, reason: 'Off today' });
  const milk = await mara.createTask({ title: 'Milk' });
  const phone = await phoneOf(mara);
  async function stored({ id }) {
    await phone.allSent();
    return (await mara.get(`${mara.path}/tasks/${id}`)).task;
  }

  await t.test('Undo leaves an unclaimed task unclaimed', async () => {
    await phone.openCard('Milk');
    await phone.press('Mark done');
    await phone.press('Undo');
    const { status, assignments } = await stored(milk);
    assert.deepEqual([status, assignments], ['open', []]);
  });

  await t.test('reassigning never leaves a task with a decliner or a leaver alone', async () => {
    await phone.openCard('Mop');
    await phone.press('Reassign');
    await phone.choose('One person');
    await phone.getByRole('checkbox', { name: 'Ben', checked: true }).waitFor();
    await phone.tick('Ana declined');
    await phone.press('Save');
    await phone.see(/^They have declined it/);
    await phone.tick('Ana (2)');
    await mara.delete(`${mara.path}/members/${otherAna.id}`);
    await phone.seeNo('Ana (2)');
    await phone.press('Save');
    await phone.see(/^Choose who does it/);
    await phone.getByRole('checkbox', { name: 'You' }).press('Space');
  });

  await t.test('a double tap on Save does not finish the task behind it', async () => {
    await doubleTap(phone, 'Save');
    const task = await stored(mop);
    assert.deepEqual([task.status, holderIdsOf(task)], ['open', [mara.id]]);
  });

  await t.test(
    'a typed reason survives the backdrop, and the sheet goes with its screen',
    async () => {
      await phone.press('Decline');
      await phone.enter('Reason', 'At the bank');
      await phone.mouse.click(200, 100);
      await phone.settle();
      assert.equal(await phone.field('Reason').inputValue(), 'At the bank');
      await phone.goBack();
      await phone.seeNo('Decline task');
    },
  );
});
