// Each round is a day later. The server starts, finds every series due, and is killed with SIGKILL at
// a random point while several writers send actions. A stand-in then opens the same database and
// checks, through the API alone, what is left.
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { addDays } from '@shared-team-task/core';
import { startStandIn } from '../../src/stand-in.js';
import { createTeam } from './api-client.js';
import { CLI, startProcess, through } from './server-process.js';

const FIRST_DAY = '2027-01-04';
const SERIES = 300;
const WRITERS = 8;
const SHIFTED_CLOCK = new URL('shifted-clock.js', import.meta.url).href;

const morningOf = (date) => `${date}T06:00:00Z`;
const counterIn = (cursor) => Number(cursor.split('.')[1]);

async function withStandIn({ settings }, date, work) {
  const server = await startStandIn({ ...settings, now: morningOf(date) });
  try {
    return await work(server);
  } finally {
    await server.close();
  }
}

async function openCafe(server) {
  const [owner, member] = await createTeam(server, ['Mara', 'Ana']);
  // With `replaceUnfinished`, one occurrence changes three records, which must change together.
  const series = { kind: 'daily', timeOfDay: '05:00', replaceUnfinished: true };
  await Promise.all(
    Array.from({ length: SERIES }, (_, index) =>
      owner.createSeries({ ...series, template: { title: `Chore ${index}` } }),
    ),
  );
  return { owner, member };
}

/** One task's life in four actions. Each adds one line to its history and one event to an inbox. */
function newLife({ member }) {
  const taskId = randomUUID();
  const fields = { title: 'Wipe', assigneeIds: [member.id], steps: [{ id: 'a', text: 'Rinse' }] };
  const action = (sender, type, keys) => ({
    sender,
    body: { id: randomUUID(), type, taskId, ...keys },
  });
  const actions = [
    action('owner', 'task.create', { fields }),
    action('member', 'task.accept'),
    action('member', 'step.set', { stepId: 'a', done: true }),
    action('member', 'task.done'),
  ];
  return { taskId, actions, sent: 0, acknowledged: 0 };
}

function actionsShownBy(task) {
  if (!task) return 0;
  if (task.status === 'done') return 4;
  if (task.steps[0].doneAt) return 3;
  return task.assignments[0].state === 'accepted' ? 2 : 1;
}

function send(server, people, { sender, body }) {
  const person = through(server, people[sender]);
  return person.request('POST', `${person.path}/actions`, body);
}

async function writeUntilKilled(server, people, killAtCounter) {
  const lives = [];
  let killing;
  // A moment later, so that the kill does not always fall right after a commit.
  const kill = () => (killing ??= setTimeout(() => server.stop('SIGKILL'), randomInt(20)));

  async function keepWriting() {
    for (;;) {
      const life = newLife(people);
      lives.push(life);
      for (const action of life.actions) {
        life.sent += 1;
        const reply = await send(server, people, action).catch((error) => {
          if (!killing) throw error;
        });
        if (!reply) return;
        assert.equal(reply.status, 200, JSON.stringify(reply.body));
        life.acknowledged += 1;
        if (counterIn(reply.body.cursor) >= killAtCounter) kill();
      }
    }
  }

  try {
    await Promise.all(Array.from({ length: WRITERS }, keepWriting));
  } finally {
    await server.stop('SIGKILL');
  }
  return lives;
}

async function inboxSince(person, date) {
  const events = [];
  for (;;) {
    const page = (await person.get(`/inbox?before=${events.at(-1)?.id ?? ''}`)).events;
    const recent = page.filter(({ createdAt }) => createdAt >= date);
    if (recent.length === 0) return events;
    events.push(...recent);
  }
}

/** Checks that each task's record, history and inbox events agree, and gives how far each has come. */
async function appliedCounts({ owner, member }, lives, { date, cursor }) {
  const { tasks } = await owner.get(`${owner.path}/changes?since=${cursor}`);
  const assigned = (await inboxSince(member, date)).filter(({ type }) => type === 'assigned');
  const events = [...assigned, ...(await inboxSince(owner, date))];
  return Promise.all(
    lives.map(async ({ taskId }) => {
      const { task, history = [] } = (await owner.request('GET', `${owner.path}/tasks/${taskId}`))
        .body;
      const applied = actionsShownBy(task);
      assert.deepEqual(
        tasks.find(({ id }) => id === taskId),
        task,
        'The feed disagrees with a task.',
      );
      assert.equal(history.length, applied, 'The history disagrees with a task.');
      assert.equal(
        events.filter((event) => event.taskId === taskId).length,
        applied,
        'The inbox disagrees with a task.',
      );
      return applied;
    }),
  );
}

/** Checks that each series and its one open task agree, and counts the series that ran on `date`. */
async function seriesRunOn(owner, date) {
  const { tasks, recurrences } = await owner.load();
  assert.equal(recurrences.length, SERIES);
  const hasRun = ({ nextRunAt }) => nextRunAt > morningOf(date);
  for (const series of recurrences) {
    const lastDate = hasRun(series) ? date : addDays(date, -1);
    assert.deepEqual(
      tasks.filter((task) => task.recurrenceId === series.id).map((task) => task.occurrenceDate),
      lastDate === FIRST_DAY ? [] : [lastDate],
      'A series disagrees with its tasks.',
    );
  }
  return recurrences.filter(hasRun).length;
}

async function inspect(server, cafe, lives, round) {
  const people = { owner: through(server, cafe.owner), member: through(server, cafe.member) };
  const survived = await appliedCounts(people, lives, round);
  lives.forEach(({ acknowledged }, index) =>
    assert.ok(survived[index] >= acknowledged, 'An acknowledged action was lost.'),
  );
  const seriesRun = await seriesRunOn(people.owner, round.date);

  // As an app does, send again what got no reply; and then the rest too, none of which may count twice.
  await Promise.all(
    lives.map(async ({ actions, sent }) => {
      for (const action of actions.slice(0, sent))
        assert.equal((await send(server, people, action)).status, 200, 'A retry was refused.');
    }),
  );
  assert.deepEqual(
    await appliedCounts(people, lives, round),
    lives.map(({ sent }) => sent),
  );
  await server.runJobs();
  assert.equal(await seriesRunOn(people.owner, round.date), SERIES);

  return {
    acknowledged: lives.reduce((sum, life) => sum + life.acknowledged, 0),
    appliedUnanswered: lives.filter((life, index) => survived[index] > life.acknowledged).length,
    killsInJobPass: Number(seriesRun < SERIES),
  };
}

/** Throws at the first fault. Otherwise gives totals that show how much the rounds exercised. */
export async function crashRounds(storage, rounds) {
  const cafe = await withStandIn(storage, FIRST_DAY, openCafe);
  const totals = { acknowledged: 0, appliedUnanswered: 0, killsInJobPass: 0 };
  for (let day = 1; day <= rounds; day += 1) {
    const date = addDays(FIRST_DAY, day);
    const { cursor } = await withStandIn(storage, date, (server) =>
      through(server, cafe.owner).load(),
    );
    const server = await startProcess(
      { ...storage.env, CLOCK_START: morningOf(date) },
      { command: [process.execPath, '--import', SHIFTED_CLOCK, CLI] },
    );
    // The pass makes SERIES changes. Odd days aim inside it, and even days at the writes after it.
    const changesBeforeKill = (day % 2 === 1 ? 0 : SERIES) + randomInt(SERIES);
    const lives = await writeUntilKilled(server, cafe, counterIn(cursor) + changesBeforeKill);
    const counts = await withStandIn(storage, date, (standIn) =>
      inspect(standIn, cafe, lives, { date, cursor }),
    );
    for (const name of Object.keys(totals)) totals[name] += counts[name];
  }
  return totals;
}
