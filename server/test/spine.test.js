import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeam } from './support/api-client.js';
import { standInFor } from './support/stand-ins.js';

test('an assigned task reaches a held feed, and its completion reaches the owner', async (t) => {
  const [mara, ana] = await createTeam(await standInFor(t), ['Mara', 'Ana']);
  const { cursor } = await ana.load();
  const held = ana.get(`${ana.path}/changes?since=${cursor}&wait=25`);
  const task = await mara.createTask({
    title: 'Clean grinder',
    assigneeIds: [ana.id],
    steps: ['Brush'],
  });
  assert.deepEqual((await held).tasks, [task]);

  await ana.act('task.done', { taskId: task.id });
  assert.equal((await mara.load()).tasks[0].completedBy, ana.id);
  assert.equal((await mara.get('/inbox')).events[0].text, 'Ana finished “Clean grinder”');
});

test('twenty simultaneous claims have exactly one winner', async (t) => {
  const names = Array.from({ length: 20 }, (_, index) => `Member ${index}`);
  const [mara, ...members] = await createTeam(await standInFor(t), ['Mara', ...names]);
  const { id: taskId } = await mara.createTask({ title: 'Take in the milk' });

  const replies = await Promise.all(
    members.map((member) => member.tryAct('task.claim', { taskId })),
  );

  const winners = members.filter((_, index) => replies[index].status === 200);
  assert.equal(winners.length, 1);
  assert.equal(replies.filter(({ code }) => code === 'already_claimed').length, 19);
  assert.deepEqual(
    (await mara.load()).tasks[0].assignments.map(({ userId }) => userId),
    [winners[0].id],
  );
});
