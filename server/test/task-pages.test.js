import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@shared-team-task/core';
import { cafeFor } from './support/cafe.js';

async function pagesOf(person, query) {
  const pages = [];
  let before = '';
  while (before !== null) {
    const page = await person.get(
      `${person.path}/tasks?${new URLSearchParams({ ...query, before })}`,
    );
    pages.push(page.tasks);
    before = page.next;
  }
  return pages;
}

const idsOf = (tasks) => tasks.map(({ id }) => id).sort();

test('pages hold every task once, old done ones included, under any filter', async (t) => {
  const { server, mara, ana } = await cafeFor(t);
  const tasks = await Promise.all(
    Array.from({ length: 115 }, (_, index) =>
      mara.createTask({ title: `Task ${index}`, priority: index % 2 ? 'high' : 'low' }),
    ),
  );
  const [done, open] = [tasks.slice(0, 65), tasks.slice(65)];
  await Promise.all(done.slice(1).map(({ id }) => ana.act('task.done', { taskId: id })));
  server.clock.advance(1);
  await ana.act('task.done', { taskId: done[0].id });
  server.clock.advance(7 * DAY_MS);
  assert.deepEqual(idsOf((await ana.load()).tasks), idsOf([...open, done[0]]));

  const queries = [
    [{}, tasks, [50, 50, 15]],
    [{ status: 'open' }, open, [50]],
    [{ status: 'done' }, done, [50, 15]],
    [{ assignee: ana.id }, done, [50, 15]],
    [{ priority: 'high' }, tasks.filter(({ priority }) => priority === 'high'), [50, 7]],
    [{ status: 'done', assignee: 'unclaimed' }, [], [0]],
  ];
  for (const [query, expected, sizes] of queries) {
    const pages = await pagesOf(ana, query);
    assert.deepEqual(
      [idsOf(pages.flat()), pages.map((page) => page.length)],
      [idsOf(expected), sizes],
    );
  }
  assert.equal((await pagesOf(ana, { status: 'done' }))[0][0].id, done[0].id);

  // The app makes its first `before` itself, from the oldest done task that it holds.
  const before = `done.${server.clock.now() - 7 * DAY_MS}.${done[0].id}`;
  const older = await ana.get(`${ana.path}/tasks?status=done&before=${before}`);
  assert.deepEqual(older.tasks, (await pagesOf(ana, { status: 'done' })).flat().slice(1, 51));
});

test('search ignores case and accents, and takes wildcards as they are', async (t) => {
  const { mara } = await cafeFor(t, { names: ['Mara'] });
  const titles = ['Crème fraîche', '50% off', 'Shelf_2!', 'Кофемолка', 'C:\\till'];
  for (const title of titles) await mara.createTask({ title });
  const { id: taskId } = await mara.createTask({ title: 'Creme brulee' });
  await mara.act('task.delete', { taskId });

  for (const [index, q] of ['CREME', '%', '_2!', 'кофе', '\\'].entries()) {
    const found = (await pagesOf(mara, { q })).flat();
    assert.deepEqual(
      found.map(({ title }) => title),
      [titles[index]],
    );
  }
});
