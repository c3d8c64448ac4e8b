// Every change to a task or a series starts here, on the server and in the app alike.
//
// records: { task?, recurrence?, seriesTasks? }. A task action takes its task and, where that does not
//   exist or was withdrawn, the series named by seriesIdOf(taskId). A series action takes the series
//   and its open tasks.
// context: { actorId, now, team }. `now` is an ISO time and `team` comes from teamFacts, whose `zone`
//   is { dateAt(instant), instantAt(date, 'HH:mm') } in the team's time zone.
// outcome: { tasks, recurrence?, events }, with only what changed. A task that is no longer isListed,
//   or a series marked `deleted`, leaves the lists. A refusal is thrown, and changes nothing.
import { laterStamp } from './fields.js';
import { reschedule } from './series/reschedule.js';
import { occurrenceTask } from './series/schedule.js';
import { actOnSeries } from './series/series-actions.js';
import { actOnTask, createTask, editTask } from './tasks/task-actions.js';
import { assigneeIdsOf } from './tasks/task.js';

const outcomeOf = (before, { task, events }) => ({ tasks: task === before ? [] : [task], events });

function actOnOccurrence(recurrence, occurrence, action, context) {
  const early = occurrenceTask(recurrence, occurrence, context.now);
  const { task, events } = actOnTask(early, action, context);
  return {
    tasks: [task],
    recurrence: {
      ...recurrence,
      earlyDates: [...recurrence.earlyDates, occurrence.date],
      upcoming: recurrence.upcoming.filter((each) => each !== occurrence),
      updatedAt: laterStamp(recurrence.updatedAt, context.now),
    },
    events,
  };
}

/** Applies an action that has passed parseAction. */
export function applyAction(records, action, context) {
  if (action.recurrenceId) return actOnSeries(records, action, context);
  const { task, recurrence } = records;
  if (action.type === 'task.create') return outcomeOf(task, createTask(task, action, context));
  const occurrence = recurrence?.upcoming.find(({ taskId }) => taskId === action.taskId);
  if (occurrence) return actOnOccurrence(recurrence, occurrence, action, context);
  // A date that does not run is as good as withdrawn, though it never had a task.
  return outcomeOf(
    task,
    actOnTask(task ?? (recurrence && { status: 'withdrawn' }), action, context),
  );
}

/** Moves a series' future after the team's time zone or closed days changed from `teamBefore`. */
export const followTeamCalendar = (records, context, teamBefore) =>
  reschedule(records, context, (series) => series, teamBefore);

/** Clears from a task one person or label that has left the team. Only the owners hear of it. */
export function pruneTask(task, goneId, context) {
  const unlessGone = (id) => (id === goneId ? null : id);
  const fields = {
    categoryId: unlessGone(task.categoryId),
    locationId: unlessGone(task.locationId),
    assigneeIds: assigneeIdsOf(task).filter(unlessGone),
  };
  const outcome = outcomeOf(task, editTask(task, fields, context));
  return { ...outcome, events: outcome.events.filter((event) => event.type !== 'edited') };
}
