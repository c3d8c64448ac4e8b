// What a change costs, counted rather than timed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeam } from '../server/test/support/api-client.js';
import { startWorld } from './support/phones.js';

const TASK_COUNT = 150;

/** Runs in the page. React tells its developer tools of each commit, in a production build too. */
function recordWork() {
  const PERFORMED_WORK = 1;
  const work = { titles: new Set(), characters: 0 };
  function collect(first) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const title = fiber.memoizedProps?.task?.title;
      if (title && fiber.flags & PERFORMED_WORK) work.titles.add(title);
      if (fiber.child !== fiber.alternate?.child) collect(fiber.child);
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => collect(root.current),
  };
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function countedSetItem(key, value) {
    work.characters += value.length;
    setItem.call(this, key, value);
  };
  window.takeWork = () => {
    const taken = { rendered: [...work.titles], characters: work.characters };
    Object.assign(work, { titles: new Set(), characters: 0 });
    return taken;
  };
}

const waitForStored = (phone, text) =>
  phone.waitForFunction((wanted) => Object.values(localStorage).join().includes(wanted), text);

test('one changed task renders one row, and rewrites a small part of the cache', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana] = await createTeam(server, ['Mara', 'Ana']);
  const create = (title, assigneeIds) => mara.createTask({ title, assigneeIds });
  // So few on Ana's Home that the list draws them all at once.
  const [mop] = await Promise.all(['Mop', 'Dust', 'Sweep'].map((title) => create(title, [ana.id])));
  await Promise.all(Array.from({ length: TASK_COUNT }, (_, n) => create(`Task ${n}`, [mara.id])));
  const phone = await phoneOf(ana, { prepare: (page) => page.addInitScript(recordWork) });
  await phone.see('Mop');
  await waitForStored(phone, 'Mop');
  const takeWork = () => phone.evaluate(() => window.takeWork());
  const opening = await takeWork();
  assert.deepEqual(opening.rendered.sort(), ['Dust', 'Mop', 'Sweep']);

  await phone.press('Accept: Dust');
  await phone.waitForFunction(() => !Object.keys(localStorage).join().includes('/queue/'));
  const own = await takeWork();
  assert.deepEqual(own.rendered, ['Dust']);

  await mara.act('task.edit', { taskId: mop.id, fields: { notes: 'With hot water' } });
  await waitForStored(phone, 'With hot water');
  const others = await takeWork();
  assert.deepEqual(others.rendered, ['Mop']);

  for (const { characters } of [own, others])
    assert.ok(characters > 0 && characters < opening.characters / 4, `wrote ${characters}`);
});
