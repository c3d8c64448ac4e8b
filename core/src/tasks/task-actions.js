// What each action does to one task. Each returns { task, events }, with the same task if nothing changed.
import { editEvents, eventAbout } from '../events.js';
import { changedKeys, fitToTeam, laterStamp, pick, refuseConflict } from '../fields.js';
import { Refusal } from '../refusal.js';
import { refuseUnlessAllowed, refuseUnlessOwner } from './permissions.js';
import {
  assigneeIdsOf,
  assignment,
  assignmentOf,
  fieldsOfTask,
  holderIdsOf,
  isSkippable,
  isUnclaimed,
  newTask,
  withFields,
} from './task.js';

const unchanged = (task) => ({ task, events: [] });

/** Stamps a change, and returns a task that has lost its last holder to the unclaimed ones. */
function settle(before, task, events, context) {
  const stamped = { ...task, updatedAt: laterStamp(before.updatedAt, context.now) };
  if (task.status === 'done' || isUnclaimed(before) || holderIdsOf(task).length > 0) {
    return { task: stamped, events };
  }
  const to = task.status === 'open' ? context.team.ownerIds : [];
  return {
    task: { ...stamped, assignMode: 'open', assignments: [] },
    events: [...events, eventAbout(task, 'unclaimed', context, { to })],
  };
}

function change(task, changes, context, eventType, audience) {
  const next = { ...task, ...changes };
  return settle(task, next, [eventAbout(next, eventType, context, audience)], context);
}

function withMyState(task, { actorId, now }, state, extra) {
  const mine = { ...assignment(task.id, actorId, state, now), ...extra };
  const assignments = isUnclaimed(task)
    ? [mine]
    : task.assignments.map((each) => (each.userId === actorId ? mine : each));
  return { assignMode: 'named', assignments };
}

export function editTask(task, wanted, context) {
  const current = fieldsOfTask(task);
  const keys = changedKeys(current, wanted);
  if (keys.length === 0) return unchanged(task);
  const next = withFields(task, pick(wanted, keys), context.now);
  const events = editEvents(next, context, {
    before: current.assigneeIds,
    after: assigneeIdsOf(next),
    holderIds: holderIdsOf(task),
    keys,
  });
  return settle(task, next, events, context);
}

/** What still applies of an edit that began before the task's last change, unless it conflicts. */
function lateFields(task, { fields, was }, team) {
  const { assigneeIds, ...impersonal } = fields;
  // A reassignment that arrives after the Done has nothing left to hand over.
  const wanted = task.status === 'done' ? impersonal : fields;
  refuseConflict(fieldsOfTask(task), { fields: wanted, was }, team);
  return wanted;
}

/** Notes on an occurrence whether a new due time takes it off its own date. */
function withMoveNoted(before, task, { zone }) {
  const { dueAt, occurrenceDate } = task;
  if (!occurrenceDate || dueAt === before.dueAt) return task;
  return { ...task, isMoved: dueAt === null || zone.dateAt(dueAt) !== occurrenceDate };
}

const HANDLERS = {
  'task.edit'(task, action, context) {
    const { team } = context;
    const fields =
      action.baseUpdatedAt === task.updatedAt ? action.fields : lateFields(task, action, team);
    const { task: edited, events } = editTask(task, fitToTeam(fields, team), context);
    return { task: withMoveNoted(task, edited, team), events };
  },

  'task.accept'(task, _action, context) {
    if (assignmentOf(task, context.actorId).state === 'accepted') return unchanged(task);
    const accepted = withMyState(task, context, 'accepted');
    return change(task, accepted, context, 'accepted', { to: context.team.ownerIds });
  },

  'task.claim'(task, _action, context) {
    if (!isUnclaimed(task)) return unchanged(task);
    const claimed = withMyState(task, context, 'accepted');
    return change(task, claimed, context, 'claimed', { to: context.team.ownerIds });
  },

  'task.snooze'(task, { until }, context) {
    const snoozed =
      until > context.now
        ? withMyState(task, context, 'snoozed', { snoozeUntil: until })
        : withMyState(task, context, 'pending');
    return change(task, snoozed, context, 'snoozed', { detail: { until } });
  },

  'task.decline'(task, { reason }, context) {
    const declined = withMyState(task, context, 'declined', { declineReason: reason });
    return change(task, declined, context, 'declined', {
      to: context.team.ownerIds,
      detail: { reason },
    });
  },

  'task.done'(task, _action, context) {
    const { actorId, now, team } = context;
    const { assignMode, assignments } = withMyState(task, context, 'done');
    const done = {
      assignMode,
      assignments,
      status: 'done',
      completedBy: actorId,
      completedAt: now,
    };
    const to = [...assigneeIdsOf(done), ...team.ownerIds.filter((id) => id !== actorId)];
    return change(task, done, context, 'done', { to });
  },

  'task.reopen'(task, _action, context) {
    if (task.status !== 'done') return unchanged(task);
    const assignments = task.assignments
      .filter(({ userId }) => context.team.memberIds.has(userId))
      .map((each) =>
        each.state === 'declined' ? each : assignment(task.id, each.userId, 'pending', context.now),
      );
    const reopened = { assignments, status: 'open', completedBy: null, completedAt: null };
    return change(task, reopened, context, 'reopened', { to: holderIdsOf(reopened) });
  },

  'task.delete'(task, _action, context) {
    const type = isSkippable(task) ? 'skipped' : 'deleted';
    return {
      task: { ...task, status: 'deleted', updatedAt: laterStamp(task.updatedAt, context.now) },
      events: [eventAbout(task, type, context, { to: holderIdsOf(task) })],
    };
  },

  'step.set'(task, { stepId, done }, context) {
    const step = task.steps.find(({ id }) => id === stepId);
    if (!step) throw new Refusal('not_found', 'That step was removed from the task.');
    if (done === (step.doneAt !== null)) return unchanged(task);
    const tick = done
      ? { doneBy: context.actorId, doneAt: context.now }
      : { doneBy: null, doneAt: null };
    const steps = task.steps.map((each) => (each === step ? { ...step, ...tick } : each));
    return change(task, { steps }, context, done ? 'stepDone' : 'stepUndone', {
      to: done ? [...holderIdsOf(task), task.createdBy] : [],
      detail: { step: step.text },
    });
  },
};

export function createTask(existing, { taskId, fields }, context) {
  refuseUnlessOwner(context);
  if (existing) throw new Refusal('already_exists', 'A task with this id exists already.');
  const { team, actorId, now } = context;
  const task = newTask(
    { id: taskId, teamId: team.id, createdBy: actorId },
    fitToTeam(fields, team),
    now,
  );
  const userIds = assigneeIdsOf(task);
  return {
    task,
    events: [eventAbout(task, 'created', context, { to: userIds, detail: { userIds } })],
  };
}

export function actOnTask(task, action, context) {
  refuseUnlessAllowed(action.type, task, context);
  return HANDLERS[action.type](task, action, context);
}
