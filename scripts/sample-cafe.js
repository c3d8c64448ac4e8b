// A café with four days behind it, made through the API on a stand-in whose clock it moves up to the present.
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@shared-team-task/core';
import { zoneNamed } from '../server/src/time/zones.js';
import { createTeam } from '../server/test/support/api-client.js';

const PAST_DAYS = 4;

async function createLabels(owner, kind, key, names) {
  const ids = {};
  for (const name of names)
    ids[name] = (await owner.post(`${owner.path}/${kind}`, { name }))[key].id;
  return ids;
}

async function createRoutines({ mara, ana, ben, jo }, place) {
  const opening = await mara.createSeries({
    template: {
      title: 'Open the counter',
      notes: 'The float is in the top drawer of the safe.',
      assigneeIds: [ana.id, ben.id],
      steps: ['Switch on the machine', 'Count the float', 'Put out the sign'],
      ...place('Opening', 'Front'),
    },
    kind: 'daily',
    timeOfDay: '08:00',
    replaceUnfinished: true,
  });
  const bins = await mara.createSeries({
    template: {
      title: 'Take out the bins',
      assigneeIds: [ben.id, jo.id, ana.id],
      ...place('Cleaning', 'Back door'),
    },
    kind: 'daily',
    timeOfDay: '18:30',
    takeTurns: true,
    replaceUnfinished: true,
  });
  await mara.createSeries({
    template: {
      title: 'Order beans and milk',
      priority: 'high',
      assigneeIds: [mara.id],
      ...place('Stock', 'Cellar'),
    },
    kind: 'weekly',
    weekdays: [1, 4],
    timeOfDay: '11:00',
    replaceUnfinished: true,
  });
  return { opening, bins };
}

async function playPastDays(server, people, { opening, bins }, { zone, today }) {
  for (let daysAgo = PAST_DAYS - 1; daysAgo > 0; daysAgo -= 1) {
    server.clock.set(zone.instantAt(addDays(today, -daysAgo), '19:00'));
    await server.runJobs();
    for (const task of (await people.mara.load()).tasks.filter(({ status }) => status === 'open')) {
      const isForgotten = daysAgo === 2 && task.recurrenceId === bins.id;
      const doer =
        task.recurrenceId === opening.id && daysAgo === 1
          ? task.assignments[1]
          : task.assignments[0];
      if (!isForgotten)
        await Object.values(people)
          .find(({ id }) => id === doer.userId)
          .act('task.done', { taskId: task.id });
    }
  }
}

async function createTodaysTasks({ mara, ana, ben, jo, sam }, place, now) {
  const inHours = (hours) =>
    new Date(Math.ceil((now + hours * HOUR_MS) / (30 * MINUTE_MS)) * 30 * MINUTE_MS).toISOString();
  const add = (title, fields) => mara.createTask({ title, ...fields });
  const fridge = await add('Log fridge temperatures', {
    priority: 'urgent',
    dueAt: inHours(-2),
    assigneeIds: [ana.id],
    ...place('Safety', 'Kitchen'),
  });
  await ana.act('task.accept', { taskId: fridge.id });
  await add('Clean grinder', {
    priority: 'high',
    dueAt: inHours(5),
    assigneeIds: [ana.id],
    steps: ['Brush the burrs', 'Run the cleaning tablets'],
    ...place('Cleaning', 'Bar'),
  });
  await add('Take in the milk delivery', { dueAt: inHours(2), ...place('Stock', 'Back door') });
  await add('Water the herbs', { priority: 'low', ...place('Cleaning', 'Front') });
  await add('Count paper cups', {
    priority: 'low',
    assigneeIds: [ana.id],
    ...place('Stock', 'Cellar'),
  });
  const board = await add('Write the specials board', {
    dueAt: inHours(3),
    assigneeIds: [jo.id, sam.id],
    steps: ['Soup', 'Cake of the day'],
    ...place('Opening', 'Front'),
  });
  await sam.act('task.decline', { taskId: board.id, reason: 'Off today' });
  await jo.act('step.set', { taskId: board.id, stepId: board.steps[0].id, done: true });
  await add('Descale the dishwasher', {
    dueAt: inHours(27),
    assigneeIds: [ben.id],
    ...place('Cleaning', 'Kitchen'),
  });
}

/** Gives the staff by lower-case name; `mara` is the owner. */
export async function createSampleCafe(server, timezone) {
  const now = server.clock.now().getTime();
  const zone = zoneNamed(timezone);
  server.clock.set(now - PAST_DAYS * DAY_MS);
  const [mara, ana, ben, jo, sam] = await createTeam(server, ['Mara', 'Ana', 'Ben', 'Jo', 'Sam'], {
    timezone,
  });
  const people = { mara, ana, ben, jo, sam };
  const categories = await createLabels(mara, 'categories', 'category', [
    'Opening',
    'Cleaning',
    'Stock',
    'Safety',
  ]);
  const locations = await createLabels(mara, 'locations', 'location', [
    'Front',
    'Bar',
    'Kitchen',
    'Cellar',
    'Back door',
  ]);
  const place = (category, location) => ({
    categoryId: categories[category],
    locationId: locations[location],
  });

  const routines = await createRoutines(people, place);
  await playPastDays(server, people, routines, {
    zone,
    today: zone.dateAt(new Date(now).toISOString()),
  });
  for (const person of Object.values(people)) await person.post('/inbox/read', {});
  server.clock.set(now);
  await server.runJobs();
  await createTodaysTasks(people, place, now);
  return people;
}
