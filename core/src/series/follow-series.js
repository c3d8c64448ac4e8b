// What a change to a series does to one of its tasks that was created early and is not yet due.
import { eventAbout } from '../events.js';
import { changedKeys, laterStamp, pick } from '../fields.js';
import { editTask } from '../tasks/task-actions.js';
import { fieldsOfTask, holderIdsOf } from '../tasks/task.js';

const withdraw = (task, context) => ({
  task: { ...task, status: 'withdrawn', updatedAt: laterStamp(task.updatedAt, context.now) },
  events: [eventAbout(task, 'withdrawn', context, { to: holderIdsOf(task) })],
});

function plannedFields({ template }, occurrence, isRota) {
  if (occurrence) return { ...template, ...pick(occurrence, ['dueAt', 'assigneeIds']) };
  const { assigneeIds, ...impersonal } = template;
  return isRota ? impersonal : template;
}

/**
 * `before` and `after` are each { series, occurrence }, with the occurrence of the task's date if that
 * runs. A task with none before is off the schedule: it keeps its time and its turn, and is not withdrawn.
 */
export function followSeries(task, before, after, context) {
  if (before.occurrence && !after.occurrence) return withdraw(task, context);
  const isRota = before.series.takeTurns || after.series.takeTurns;
  const oldPlan = plannedFields(before.series, before.occurrence, isRota);
  const newPlan = plannedFields(after.series, before.occurrence && after.occurrence, isRota);
  const ownKeys = changedKeys(fieldsOfTask(task), oldPlan);
  // A shifted turn or a removal was nobody's decision about this task, so a stand-in or a claim stays.
  const wasChosen = (key) => context.actorId !== null && !(key === 'assigneeIds' && isRota);
  const keys = changedKeys(oldPlan, newPlan).filter(
    (key) => wasChosen(key) || !ownKeys.includes(key),
  );
  return editTask(task, pick(newPlan, keys), context);
}
