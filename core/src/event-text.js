// Events store ids. These put them into words at reading time, with the names people have then.
import { LIMITS } from './limits.js';
import { occurrenceDateOf } from './series/schedule.js';

const FIELD_WORDS = {
  title: 'title',
  notes: 'notes',
  categoryId: 'category',
  locationId: 'location',
  priority: 'priority',
  dueAt: 'due time',
  steps: 'steps',
  kind: 'days',
  weekdays: 'days',
  timeOfDay: 'time',
  startsOn: 'start date',
  takeTurns: 'turns',
  replaceUnfinished: 'handling of unfinished tasks',
};

export const joinWords = (words) =>
  words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;

function sentence({ type, detail }, { actor, task, inTask, people }) {
  switch (type) {
    case 'created':
      return people ? `${actor} assigned ${task} to ${people}` : `${actor} created ${task}`;
    case 'assigned':
      return actor
        ? `${actor} assigned ${task} to ${people}`
        : `The rota passed ${task} to ${people}`;
    case 'unassigned':
      return actor
        ? `${actor} took ${people} off ${task}`
        : `A change of members took ${people} off ${task}`;
    case 'edited':
      return `${actor} changed the ${joinWords([...new Set(detail.keys.map((key) => FIELD_WORDS[key]))])} of ${task}`;
    case 'declined':
      return detail.reason
        ? `${actor} declined ${task}: ${detail.reason}`
        : `${actor} declined ${task}`;
    case 'unclaimed':
      return `Nobody is left on ${task}, so it is unclaimed`;
    case 'stepDone':
      return `${actor} ticked “${detail.step}”${inTask}`;
    case 'stepUndone':
      return `${actor} unticked “${detail.step}”${inTask}`;
    case 'done':
      return `${actor} finished ${task}`;
    case 'missed':
      return `The next one came due, so ${task} counts as missed`;
    case 'withdrawn':
      return `A change of schedule withdrew ${task}`;
    case 'limitPaused':
      return `${task} was paused: the team has reached ${LIMITS.unfinishedTasksPerTeam.toLocaleString('en')} unfinished tasks`;
    default:
      // accepted, claimed, snoozed, reopened, deleted, skipped, paused, resumed
      return `${actor} ${type} ${task}`;
  }
}

function describe(event, subject, nameOf, readerId) {
  const named = (userId, you) => (userId === readerId ? you : nameOf(userId));
  const people = joinWords((event.detail.userIds ?? []).map((userId) => named(userId, 'you')));
  return sentence(event, {
    actor: event.actorId && named(event.actorId, 'You'),
    people,
    ...subject,
  });
}

/** A line of a task's own history. `event` needs `type`, `actorId` and `detail`. */
export const historyText = (event, nameOf, readerId) =>
  describe(event, { task: 'this', inTask: '' }, nameOf, readerId);

/** "Fri 8 Jan" */
const dayWords = (date) => new Date(date).toUTCString().replace(/, 0?(\d+ \w+).*/, ' $1');

/** A line of the inbox or a push. `event` also needs `title` and `taskId`. */
export function inboxText(event, nameOf, readerId) {
  const date = occurrenceDateOf(event.taskId);
  const task = `${event.taskId ? '' : 'the series '}“${event.title}”${date ? ` (${dayWords(date)})` : ''}`;
  return describe(event, { task, inTask: ` in ${task}` }, nameOf, readerId);
}
