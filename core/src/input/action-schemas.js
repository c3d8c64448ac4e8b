import { LIMITS, PRIORITIES } from '../limits.js';
import { invalid } from '../refusal.js';
import { parse } from './parse.js';
import {
  choice,
  day,
  flag,
  instant,
  list,
  needed,
  record,
  reference,
  text,
  timeOfDay,
  uuid,
} from './values.js';

const step = record('A step', {
  id: needed(reference('A step’s id')),
  text: needed(text('A step', { max: LIMITS.stepLength })),
});

const templateShape = {
  title: text('The title', { max: LIMITS.titleLength }),
  notes: text('The notes', { min: 0, max: LIMITS.notesLength }).nullable(),
  categoryId: reference('The category').nullable(),
  locationId: reference('The location').nullable(),
  priority: choice('The priority', PRIORITIES),
  assigneeIds: list('Assignees', reference('An assignee'), LIMITS.membersPerTeam),
  steps: list('Steps', step, LIMITS.stepsPerTask).test(
    'distinct',
    'Two steps have the same id.',
    (steps) => !steps || new Set(steps.map((each) => each?.id)).size === steps.length,
  ),
};
const title = needed(templateShape.title);

const taskShape = { ...templateShape, dueAt: instant('The due time').nullable() };
const taskChanges = record('The task', taskShape);
export const taskFieldsSchema = needed(record('The task', { ...taskShape, title }));

const seriesShape = {
  template: record('The template', templateShape),
  kind: choice('The repeat', ['daily', 'weekly']),
  timeOfDay: timeOfDay('The time'),
  weekdays: list('Weekdays', choice('A weekday', [1, 2, 3, 4, 5, 6, 7]), 7),
  startsOn: day('The start date').nullable(),
  takeTurns: flag('Take turns'),
  replaceUnfinished: flag('Replace unfinished'),
};
const seriesChanges = record('The series', seriesShape);
export const seriesFieldsSchema = needed(
  record('The series', {
    ...seriesShape,
    template: needed(record('The template', { ...templateShape, title })),
    kind: needed(seriesShape.kind),
    timeOfDay: needed(seriesShape.timeOfDay),
  }),
);

const reason = needed(
  text('The reason', { min: LIMITS.reasonMinLength, max: LIMITS.reasonLength }),
);
export const declineSchema = record('The decline', { reason });

const taskId = needed(reference('taskId'));
const recurrenceId = needed(reference('recurrenceId'));
const editOf = (changes) => ({
  baseUpdatedAt: instant('baseUpdatedAt').nullable(),
  fields: needed(changes),
  was: changes,
});

const KEYS_BY_TYPE = {
  'task.create': { taskId: needed(uuid('taskId')), fields: taskFieldsSchema },
  'task.edit': { taskId, ...editOf(taskChanges) },
  'task.accept': { taskId },
  'task.claim': { taskId },
  'task.done': { taskId },
  'task.reopen': { taskId },
  'task.delete': { taskId },
  'task.snooze': { taskId, until: needed(instant('The snooze time')) },
  'task.decline': { taskId, reason },
  'step.set': { taskId, stepId: needed(reference('stepId')), done: needed(flag('done')) },
  'recurrence.create': { recurrenceId: needed(uuid('recurrenceId')), fields: seriesFieldsSchema },
  'recurrence.edit': { recurrenceId, ...editOf(seriesChanges) },
  'recurrence.pause': { recurrenceId },
  'recurrence.resume': { recurrenceId },
  'recurrence.delete': { recurrenceId },
};

export const ACTION_TYPES = Object.keys(KEYS_BY_TYPE);

const SCHEMA_BY_TYPE = new Map(
  ACTION_TYPES.map((type) => [
    type,
    record('The action', {
      id: needed(uuid('id')),
      type: choice('type', [type]),
      ...KEYS_BY_TYPE[type],
    }),
  ]),
);

export function parseAction(input) {
  const schema = SCHEMA_BY_TYPE.get(input?.type);
  if (!schema) throw invalid({ type: `type must be one of: ${ACTION_TYPES.join(', ')}.` });
  return parse(schema, input);
}
