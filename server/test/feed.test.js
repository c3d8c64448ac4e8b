import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, fieldsOfTask, HOUR_MS } from '@shared-team-task/core';
import * as fc from 'fast-check';
import { addToTeam, createTeam } from './support/api-client.js';
import { answerTo, cafeFor, holdFeed, secondTeamOf } from './support/cafe.js';
import { standInFor } from './support/stand-ins.js';

test('a new task reaches a held feed, alone', async (t) => {
  const { mara, ana } = await cafeFor(t);
  await mara.createTask({ title: 'Mop' });
  const { reply } = await holdFeed(ana);
  const task = await mara.createTask({ title: 'Clean grinder', steps: ['Brush'] });
  const { reset, tasks, members } = (await reply).body;
  assert.deepEqual({ reset, tasks, members }, { reset: false, tasks: [task], members: [] });
});

test('a change to someone’s own data wakes their feed, also between two requests', async (t) => {
  const { mara, ana, ben } = await cafeFor(t);
  const home = await secondTeamOf(ben);
  const { reply, personal } = await holdFeed(ana);
  await home.post(`${home.path}/invites`, { emails: [ana.email] });
  const woken = (await reply).body;
  assert.ok(woken.personal > personal);

  await home.delete(home.path);
  const next = await ana.get(
    `${mara.path}/changes?since=${woken.cursor}&personal=${woken.personal}&wait=25`,
  );
  assert.ok(next.personal > woken.personal);
  assert.deepEqual((await ana.get('/me')).pendingInvites, []);
});

test('a held feed ends with a refusal on removal, sign-out and the team’s deletion', async (t) => {
  const { mara, ana, ben } = await cafeFor(t);
  const endings = [
    [ana, () => mara.delete(`${mara.path}/members/${ana.id}`), '403 not_a_member'],
    [ben, () => ben.post('/auth/sign-out'), '401 unauthenticated'],
    [mara, () => mara.delete(mara.path), '403 not_a_member'],
  ];
  for (const [person, end, expected] of endings) {
    const { reply } = await holdFeed(person);
    await end();
    assert.equal(await answerTo(reply), expected);
  }
});

test('a cursor that cannot be served gets everything, and only owners get addresses', async (t) => {
  const { mara, ana } = await cafeFor(t);
  const { cursor } = await ana.load();
  for (const since of ['nonsense', cursor.replace(/^\w+/, 'other'), `${cursor}99`]) {
    const { reset, members } = await ana.get(`${ana.path}/changes?since=${since}&wait=25`);
    assert.deepEqual([reset, members.length], [true, 3]);
    assert.doesNotMatch(JSON.stringify(members), /@/);
  }
  assert.ok((await mara.load()).members.every(({ email }) => email));
});

const LISTS = {
  members: 'userId',
  categories: 'id',
  locations: 'id',
  tasks: 'id',
  recurrences: 'id',
};

/** What a client holds after a reply. */
function merged(state, reply) {
  const next = { cursor: reply.cursor, team: reply.team ?? state.team };
  for (const [list, key] of Object.entries(LISTS)) {
    next[list] = reply.reset ? {} : { ...state[list] };
    for (const id of reply.removed[list]) delete next[list][id];
    for (const record of reply[list]) next[list][record[key]] = record;
  }
  for (const { id, status, completedAt } of Object.values(next.tasks)) {
    const age = Date.parse(reply.serverTime) - Date.parse(completedAt);
    if (status === 'done' && age > 7 * DAY_MS) delete next.tasks[id];
  }
  return next;
}

/** The things that can happen to a team, by name. `oneOf(list)` picks from what exists now. */
function happenings({ server, mara, ana, ben, now, oneOf }) {
  const labelPath = (kind) => `${mara.path}/${kind}/${oneOf(now[kind])?.id ?? 'none'}`;
  const upcomingIds = now.recurrences.flatMap(({ upcoming }) =>
    upcoming.slice(0, 2).map(({ taskId }) => taskId),
  );
  const taskId = oneOf([...now.tasks.map(({ id }) => id), ...upcomingIds]) ?? 'none';
  const task = oneOf(now.tasks);
  const series = oneOf(now.recurrences);
  const fields = {
    title: oneOf(['Mop', 'Sweep', 'Dust']),
    categoryId: oneOf(now.categories)?.id ?? null,
    assigneeIds: oneOf([[], [ana.id], [ben.id], [ana.id, ben.id]]),
  };
  const onSeries = (verb, keys) =>
    series && mara.tryAct(`recurrence.${verb}`, { recurrenceId: series.id, ...keys });
  const hasBen = now.members.some(({ userId }) => userId === ben.id);
  const pass = (ms) => server.clock.advance(ms) && server.runJobs();
  return {
    create: () => mara.createTask(fields),
    edit: () =>
      task &&
      mara.act('task.edit', {
        taskId: task.id,
        baseUpdatedAt: task.updatedAt,
        fields,
        was: fieldsOfTask(task),
      }),
    claim: () => ben.tryAct('task.claim', { taskId }),
    decline: () => ana.tryAct('task.decline', { taskId, reason: 'Off today' }),
    done: () => mara.tryAct('task.done', { taskId }),
    undo: () => mara.tryAct(oneOf(['task.reopen', 'task.delete']), { taskId }),
    createSeries: () =>
      mara.createSeries({
        kind: 'daily',
        timeOfDay: '08:00',
        replaceUnfinished: true,
        template: fields,
      }),
    editSeries: () =>
      onSeries('edit', {
        baseUpdatedAt: series?.updatedAt,
        fields: { timeOfDay: oneOf(['01:00', '22:00']) },
      }),
    switchSeries: () => onSeries(oneOf(['pause', 'resume', 'delete'])),
    addLabel: () =>
      mara.request('POST', `${mara.path}/${oneOf(['categories', 'locations', 'categories'])}`, {
        name: oneOf(['A', 'B', 'C', 'D']),
      }),
    renameLabel: () => mara.request('PATCH', labelPath('locations'), { name: oneOf(['E', 'F']) }),
    deleteLabel: () => mara.request('DELETE', labelPath(oneOf(['categories', 'locations']))),
    comeOrGo: () => (hasBen ? mara.delete(`${mara.path}/members/${ben.id}`) : addToTeam(mara, ben)),
    rename: () => ben.patch('/me', { displayName: oneOf(['Ben', 'Benno']) }),
    changeRole: () =>
      mara.patch(`${mara.path}/members/${ana.id}`, { role: oneOf(['owner', 'member']) }),
    changeTeam: () =>
      mara.patch(mara.path, { name: fields.title, timezone: oneOf(['UTC', 'Asia/Tokyo']) }),
    hours: () => pass(9 * HOUR_MS),
    days: () => pass(oneOf([2, 8, 31]) * DAY_MS),
  };
}

test('the old state plus the changes equals a fresh load, however seldom one asks', async (t) => {
  const server = await standInFor(t);
  const step = fc.record({
    kind: fc.noBias(fc.nat()),
    choice: fc.noBias(fc.nat()),
    asks: fc.boolean(),
  });
  const steps = fc.array(step, { minLength: 70, maxLength: 70 });
  const property = fc.asyncProperty(steps, async (sequence) => {
    server.clock.advance(HOUR_MS);
    const [mara, ana, ben] = await createTeam(server, ['Mara', 'Ana', 'Ben']);
    let now = await ana.load();
    const first = merged({}, now);
    const caughtUp = async (state) =>
      merged(state, await ana.get(`${ana.path}/changes?since=${state.cursor}`));
    let state = first;
    for (const { kind, choice, asks } of sequence) {
      const oneOf = (list) => list[choice % list.length];
      const all = Object.values(happenings({ server, mara, ana, ben, now, oneOf }));
      const reply = await all[kind % all.length]();
      assert.ok(!(reply?.status >= 500));
      now = await ana.load();
      if (!asks) continue;
      state = await caughtUp(state);
      assert.deepEqual(state, merged({}, now));
    }
    assert.deepEqual(await caughtUp(first), merged({}, now));
  });
  await fc.assert(property, {
    seed: 20270104,
    numRuns: Number(process.env.PROPERTY_ROUNDS ?? 1) * 4,
    endOnFailure: true,
  });
});

test('a client that polls during simultaneous writes misses none', async (t) => {
  const { mara, ana } = await cafeFor(t);
  let state = merged({}, await ana.load());
  const writes = Promise.all(
    Array.from({ length: 40 }, (_, index) => mara.createTask({ title: `Task ${index}` })),
  );
  while (Object.keys(state.tasks).length < 40) {
    const reply = await ana.get(`${ana.path}/changes?since=${state.cursor}&wait=25`);
    assert.notEqual(reply.cursor, state.cursor);
    state = merged(state, reply);
  }
  await writes;
  assert.deepEqual(state, merged({}, await ana.load()));
});

test('a full load of many tasks has each once, however their times bunch, plain or compressed', async (t) => {
  const { server, mara } = await cafeFor(t, { names: ['Mara'] });
  const ids = [];
  for (const count of [1, 210, 150, 60]) {
    const made = Array.from({ length: count }, () => mara.createTask({ title: 'Crème ☕' }));
    ids.push(...(await Promise.all(made)).map(({ id }) => id));
    server.clock.advance(1);
  }
  await mara.act('task.done', { taskId: ids[5] });

  for (const encoding of ['identity', 'gzip', 'br']) {
    const { body, headers } = await mara.request('GET', `${mara.path}/changes`, undefined, {
      'accept-encoding': encoding,
    });
    assert.equal(headers.get('content-encoding') ?? 'identity', encoding);
    assert.deepEqual(body.tasks.map(({ id }) => id).sort(), ids.toSorted());
  }
});
