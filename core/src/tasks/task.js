// The task record, and the facts that are read off it.
import { TEMPLATE_DEFAULTS } from '../fields.js';

/**
 * Lists show only open and done tasks. A task leaves them as `deleted`, as `missed` (a late Done
 * still counts) or as `withdrawn` (its date may run again).
 */
export const isListed = (task) => task.status === 'open' || task.status === 'done';

export const isUnclaimed = (task) => task.assignMode === 'open';

/** Whether deleting the task skips one date of its series. */
export const isSkippable = (task) => Boolean(task.recurrenceId) && task.status === 'open';

export const assignmentOf = (task, userId) =>
  task.assignments.find((assignment) => assignment.userId === userId);

export const assigneeIdsOf = (task) => task.assignments.map((assignment) => assignment.userId);

/** Holders are the assignees who have not declined. */
export const holderIdsOf = (task) =>
  task.assignments.filter(({ state }) => state !== 'declined').map(({ userId }) => userId);

export const isHeldBy = (task, userId) =>
  task.assignments.some((each) => each.userId === userId && each.state !== 'declined');

/** A snooze ends by the clock alone. */
export const stateAt = (assignment, now) =>
  assignment.state === 'snoozed' && assignment.snoozeUntil <= now ? 'pending' : assignment.state;

export const fieldsOfTask = (task) => ({
  title: task.title,
  notes: task.notes,
  categoryId: task.categoryId,
  locationId: task.locationId,
  priority: task.priority,
  dueAt: task.dueAt,
  assigneeIds: assigneeIdsOf(task),
  steps: task.steps.map(({ id, text }) => ({ id, text })),
});

export const assignment = (taskId, userId, state, now) => ({
  taskId,
  userId,
  state,
  snoozeUntil: null,
  declineReason: null,
  updatedAt: now,
});

/** Sets editable fields. Assignees who stay keep their state, and steps that stay keep their tick. */
export function withFields(task, { assigneeIds, steps, ...plainFields }, now) {
  const next = { ...task, ...plainFields };
  if (assigneeIds) {
    next.assignments = assigneeIds.map(
      (userId) => assignmentOf(task, userId) ?? assignment(task.id, userId, 'pending', now),
    );
    next.assignMode = assigneeIds.length > 0 ? 'named' : 'open';
  }
  if (steps) {
    next.steps = steps.map(({ id, text }, position) => {
      const { doneBy = null, doneAt = null } = task.steps.find((step) => step.id === id) ?? {};
      return { id, taskId: task.id, text, position, doneBy, doneAt };
    });
  }
  return next;
}

export function newTask(identity, fields, now) {
  const blank = {
    status: 'open',
    dueAt: null,
    completedBy: null,
    completedAt: null,
    recurrenceId: null,
    occurrenceDate: null,
    createdAt: now,
    updatedAt: now,
    assignments: [],
    steps: [],
    ...identity,
  };
  return withFields(blank, { ...TEMPLATE_DEFAULTS, ...fields }, now);
}
