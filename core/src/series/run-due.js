import { eventAbout } from '../events.js';
import { laterStamp } from '../fields.js';
import {
  movedOn,
  nextOccurrence,
  occurrenceTask,
  withEarlyDates,
  withUpcoming,
} from './schedule.js';

/** With `replaceUnfinished`, the outcome for a series' earlier tasks once `date` has had its time. */
export function replaceEarlier(series, date, seriesTasks, { team, now }) {
  // A task that an owner moved to a later time has not been missed.
  const isMissed = (task) =>
    task.status === 'open' && task.occurrenceDate < date && (task.dueAt ?? now) <= now;
  const tasks = (series.replaceUnfinished ? seriesTasks : [])
    .filter(isMissed)
    .map((task) => ({ ...task, status: 'missed', updatedAt: laterStamp(task.updatedAt, now) }));
  return {
    tasks,
    events: tasks.map((task) => eventAbout(task, 'missed', { actorId: null, team })),
  };
}

/**
 * Moves a series past `context.now`. The latest date that came due gets its task, and any before it
 * are recorded as missed. `seriesTasks` (its open tasks) matter only with `replaceUnfinished`.
 */
export function runDueOccurrences({ recurrence, seriesTasks = [] }, { team, now }) {
  const due = [];
  let series = recurrence;
  while (series.active) {
    const occurrence = nextOccurrence(series, team);
    if (occurrence.dueAt > now) break;
    due.push(occurrence);
    series = movedOn(series, team);
  }
  if (due.length === 0) return { tasks: [], events: [] };

  const { lastDate, earlyDates } = series;
  const created = due
    .filter(({ date }) => !earlyDates.includes(date))
    .map((occurrence) => ({
      ...occurrenceTask(series, occurrence, now),
      status: occurrence.date === lastDate ? 'open' : 'missed',
    }));
  const replaced = replaceEarlier(series, lastDate, seriesTasks, { team, now });
  const stillAhead = earlyDates.filter((date) => date > lastDate);
  return {
    tasks: [...replaced.tasks, ...created],
    recurrence: withUpcoming(
      {
        ...withEarlyDates(series, stillAhead),
        updatedAt: laterStamp(series.updatedAt, now),
      },
      team,
    ),
    events: replaced.events,
  };
}
