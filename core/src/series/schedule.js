// On which days a series runs, and whose turn each is.
import { addDays, weekdayOf } from '../days.js';
import { LIMITS } from '../limits.js';
import { newTask } from '../tasks/task.js';

const occurrenceId = (recurrenceId, date) => `${recurrenceId}_${date}`;

const OCCURRENCE_ID = /^(.+)_(\d{4}-\d\d-\d\d)$/;

/** The series that a task id belongs to, or null for a one-off task. */
export const seriesIdOf = (taskId) => OCCURRENCE_ID.exec(taskId)?.[1] ?? null;

export const occurrenceDateOf = (taskId) => OCCURRENCE_ID.exec(taskId)?.[2] ?? null;

const isClosed = (team, date) =>
  Boolean(team.closedFrom) && team.closedFrom <= date && date <= team.closedUntil;

export const runsOn = (series, team, date) =>
  series.active &&
  date >= (series.startsOn ?? date) &&
  !isClosed(team, date) &&
  (series.kind === 'daily' || series.weekdays.includes(weekdayOf(date)));

/** The first day, from `date` on, on which an active series runs. */
export function firstRunFrom(series, team, date) {
  let day = date < (series.startsOn ?? date) ? series.startsOn : date;
  while (!runsOn(series, team, day)) day = addDays(isClosed(team, day) ? team.closedUntil : day, 1);
  return day;
}

export const dueAtOn = (series, team, date) => team.zone.instantAt(date, series.timeOfDay);

/** Whose turn it is `steps` occurrences after the next one; negative steps go back. */
export function turnAfter({ template: { assigneeIds }, takeTurns, nextTurnId }, steps) {
  if (!takeTurns) return null;
  const count = assigneeIds.length;
  return assigneeIds[(((assigneeIds.indexOf(nextTurnId) + steps) % count) + count) % count];
}

export const turned = (series, steps) => ({ ...series, nextTurnId: turnAfter(series, steps) });

export const nextOccurrence = (series, team) => ({
  taskId: occurrenceId(series.id, series.nextDate),
  date: series.nextDate,
  dueAt: dueAtOn(series, team, series.nextDate),
  assigneeIds: series.takeTurns ? [series.nextTurnId] : series.template.assigneeIds,
});

/** The series once its next date has used its turn. */
export const movedOn = (series, team) => ({
  ...turned(series, series.spentDates.includes(series.nextDate) ? 0 : 1),
  lastDate: series.nextDate,
  nextDate: firstRunFrom(series, team, addDays(series.nextDate, 1)),
});

/** The occurrences from the next one on, for as long as `wanted(occurrence, index)` holds. */
function occurrencesWhile(series, team, wanted) {
  const occurrences = [];
  for (let rest = series; rest.active; rest = movedOn(rest, team)) {
    const occurrence = nextOccurrence(rest, team);
    if (!wanted(occurrence, occurrences.length)) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

/** The occurrences on those of `dates` that are still to run. */
export function occurrencesOn(series, team, dates) {
  const lastDate = [...dates].sort().pop();
  const occurrences = [];
  for (let rest = series; rest.active && rest.nextDate <= lastDate; rest = movedOn(rest, team)) {
    if (dates.includes(rest.nextDate)) occurrences.push(nextOccurrence(rest, team));
  }
  return occurrences;
}

/** Those of `dates` that come next in a row, and have a turn still to use. */
export const turnsTakenAhead = (series, team, dates) =>
  occurrencesWhile(series, team, ({ date }) => dates.includes(date))
    .map(({ date }) => date)
    .filter((date) => !series.spentDates.includes(date));

export const withEarlyDates = (series, earlyDates) => ({
  ...series,
  earlyDates,
  spentDates: series.spentDates.filter((date) => earlyDates.includes(date)),
});

/** The next seven occurrences, with those that have a task already or were skipped. */
export const scheduledOccurrences = (series, team) =>
  occurrencesWhile(series, team, (_, index) => index < LIMITS.upcomingOccurrences);

/** Fills in the fields that follow from the others: `nextRunAt` and `upcoming`. */
export function withUpcoming(series, team) {
  const next = scheduledOccurrences(series, team);
  return {
    ...series,
    nextRunAt: next[0]?.dueAt ?? null,
    upcoming: next.filter(({ date }) => !series.earlyDates.includes(date)),
  };
}

/** The task that an occurrence becomes. Lists show upcoming occurrences in this form too. */
export const occurrenceTask = (series, { taskId, date, dueAt, assigneeIds }, now) =>
  newTask(
    {
      id: taskId,
      teamId: series.teamId,
      recurrenceId: series.id,
      occurrenceDate: date,
      createdBy: series.createdBy,
      // Lists break ties by this, so that a row stays put when its task comes into being.
      seriesCreatedAt: series.createdAt,
    },
    { ...series.template, assigneeIds, dueAt },
    now,
  );
