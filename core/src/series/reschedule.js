// The one path by which a series, or the team calendar under it, changes.
import { addDays } from '../days.js';
import { laterStamp } from '../fields.js';
import { followSeries } from './follow-series.js';
import { replaceEarlier, runDueOccurrences } from './run-due.js';
import {
  dueAtOn,
  firstRunFrom,
  movedOn,
  nextOccurrence,
  occurrencesOn,
  occurrenceTask,
  runsOn,
  turned,
  turnsTakenAhead,
  withEarlyDates,
  withUpcoming,
} from './schedule.js';

/**
 * A date whose new time had already passed got its task at the old time, and used its turn. While
 * that task is not yet due, a further change treats the date as pending again.
 */
function rewound(series, scheduledDates) {
  const [date] = [...scheduledDates].sort();
  if (!series.active || !(date <= series.lastDate)) return series;
  const turnsUsed = series.earlyDates.filter(
    (early) => date <= early && early <= series.lastDate && !series.spentDates.includes(early),
  ).length;
  return { ...turned(series, -turnsUsed), nextDate: date, lastDate: addDays(date, -1) };
}

/** Points the series at its first time after now. `overtaken` are pending dates whose new time has passed. */
function aimed(series, pending, { team, now }) {
  if (!series.active) return { series: { ...series, nextDate: null }, overtaken: [] };
  const hasPassed = (date) => dueAtOn(series, team, date) <= now;
  const overtaken = [];
  let next = series;
  for (const { date, dueAt } of pending.filter(
    ({ date }) => runsOn(series, team, date) && hasPassed(date),
  )) {
    overtaken.push({ ...nextOccurrence({ ...next, nextDate: date }, team), dueAt });
    next = movedOn({ ...next, nextDate: date }, team);
  }
  // From yesterday, because a clock change can push a late evening's time past midnight.
  const yesterday = addDays(team.zone.dateAt(now), -1);
  let date = firstRunFrom(
    next,
    team,
    next.lastDate >= yesterday ? addDays(next.lastDate, 1) : yesterday,
  );
  while (hasPassed(date)) date = firstRunFrom(next, team, addDays(date, 1));
  return { series: { ...next, nextDate: date }, overtaken };
}

/**
 * The next dates that were finished early, skipped or moved use their turn now, since after the change
 * they may not run, or not run first. So whoever was shown as next still is.
 */
function withTurnsSpent(series, team, scheduledDates) {
  const isSettled = (date) => !scheduledDates.includes(date);
  const dates = turnsTakenAhead(series, team, series.earlyDates.filter(isSettled));
  return { ...turned(series, dates.length), spentDates: [...series.spentDates, ...dates] };
}

const latestOf = (tasks) => [...new Map(tasks.map((task) => [task.id, task])).values()];

/**
 * Applies `alter` to a series without losing or doubling a date. `teamBefore` is the team as it was,
 * when its time zone or closed days are what changed.
 */
export function reschedule(records, context, alter, teamBefore = context.team) {
  const { team, now } = context;
  const due = runDueOccurrences(records, { team: teamBefore, now });
  const caughtUp = due.recurrence ?? records.recurrence;
  const earlyTasks = records.seriesTasks.filter(
    (task) =>
      caughtUp.earlyDates.includes(task.occurrenceDate) && !(task.dueAt && task.dueAt <= now),
  );

  const scheduledDates = earlyTasks
    .filter((task) => !task.isMoved)
    .map((task) => task.occurrenceDate);

  // Time zones lie up to 26 hours apart, so a change can overtake no date that is further from today.
  const nearDates = [-2, -1, 0, 1, 2].map((days) => addDays(team.zone.dateAt(now), days));
  const before = rewound(caughtUp, scheduledDates);
  const pending = occurrencesOn(before, teamBefore, [...nearDates, ...scheduledDates]);
  const altered = alter(withTurnsSpent(before, teamBefore, scheduledDates));
  const { series, overtaken } = aimed(altered, pending, context);
  const planned = [...overtaken, ...occurrencesOn(series, team, scheduledDates)];

  const created = overtaken
    .filter(({ date }) => !series.earlyDates.includes(date))
    .map((occurrence) => occurrenceTask(series, occurrence, now));
  const followed = earlyTasks
    .map((task) => {
      const isIts = ({ date }) => date === task.occurrenceDate && scheduledDates.includes(date);
      return followSeries(
        task,
        { series: before, occurrence: pending.find(isIts) },
        { series, occurrence: planned.find(isIts) },
        context,
      );
    })
    .filter(({ task }) => !earlyTasks.includes(task));

  const freedDates = followed
    .filter(({ task }) => task.status === 'withdrawn')
    .map(({ task }) => task.occurrenceDate);
  const earlyDates = [
    ...series.earlyDates.filter((date) => !freedDates.includes(date)),
    ...created.map((task) => task.occurrenceDate),
  ];
  const changed = [...due.tasks, ...created, ...followed.map(({ task }) => task)];
  // The job will never see an overtaken date come due.
  const present = overtaken.length > 0 ? latestOf([...records.seriesTasks, ...changed]) : [];
  const replaced = replaceEarlier(series, series.lastDate, present, context);
  return {
    tasks: latestOf([...changed, ...replaced.tasks]),
    recurrence: withUpcoming(
      { ...withEarlyDates(series, earlyDates), updatedAt: laterStamp(series.updatedAt, now) },
      team,
    ),
    events: [...due.events, ...followed.flatMap(({ events }) => events), ...replaced.events],
  };
}
