// Who may do what to a task. The rules enforce this, and the app draws its buttons from it.
import { Refusal } from '../refusal.js';
import { isOwner } from '../team.js';
import { assignmentOf, isHeldBy, isListed, isUnclaimed, stateAt } from './task.js';

const REFUSALS = {
  gone: ['not_found', 'This task was deleted.'],
  unscheduled: ['not_found', 'This task is no longer scheduled for that day.'],
  missed: ['not_found', 'This task was missed, and the next one has replaced it.'],
  ownersOnly: ['forbidden', 'Only an owner can do that.'],
  notYours: ['forbidden', 'This task is not assigned to you.'],
  claimed: ['already_claimed', 'Already claimed'],
  done: ['already_done', 'This task is already done.'],
};

const OWNER_ACTIONS = ['task.edit', 'task.delete', 'task.reopen'];

const WHY_UNLISTED = { deleted: 'gone', withdrawn: 'unscheduled', missed: 'missed' };

function obstacleTo(type, task, context) {
  if (!task) return 'gone';
  if (task.status === 'deleted' || task.status === 'withdrawn') return WHY_UNLISTED[task.status];
  if (OWNER_ACTIONS.includes(type)) {
    if (!isOwner(context)) return 'ownersOnly';
    return task.status === 'missed' ? 'missed' : null;
  }
  if (task.status === 'done') return 'done';
  if (isHeldBy(task, context.actorId)) return null;
  switch (type) {
    case 'task.claim':
      return isUnclaimed(task) ? null : 'claimed';
    case 'task.done':
      return isUnclaimed(task) || isOwner(context) ? null : 'claimed';
    case 'step.set':
      return isOwner(context) ? null : 'notYours';
    case 'task.snooze':
      return 'notYours';
    default:
      // Someone who declined may still accept after all, or give another reason.
      return assignmentOf(task, context.actorId) ? null : 'notYours';
  }
}

export function refuseUnlessAllowed(type, task, context) {
  const obstacle = obstacleTo(type, task, context);
  if (obstacle) throw new Refusal(...REFUSALS[obstacle]);
}

export function refuseUnlessListed(task) {
  if (task && isListed(task)) return;
  throw new Refusal(...REFUSALS[WHY_UNLISTED[task?.status ?? 'deleted']]);
}

export function refuseUnlessOwner(context) {
  if (!isOwner(context)) throw new Refusal(...REFUSALS.ownersOnly);
}

/** The actions that are allowed and would change something for this person now. */
export function offeredActions(task, context) {
  const allows = (type) => obstacleTo(type, task, context) === null;
  const mine = assignmentOf(task, context.actorId);
  const state = mine && stateAt(mine, context.now);
  return {
    accept: allows('task.accept') && state !== 'accepted',
    snooze: allows('task.snooze'),
    decline: allows('task.decline') && state !== 'declined',
    claim: allows('task.claim') && isUnclaimed(task),
    done: allows('task.done'),
    tick: allows('step.set'),
    edit: allows('task.edit'),
    reopen: allows('task.reopen') && task.status === 'done',
  };
}
