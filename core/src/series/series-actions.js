// What each action does to a series.
import { editEvents, eventAbout } from '../events.js';
import {
  changedKeys,
  fitToTeam,
  laterStamp,
  pick,
  refuseConflict,
  TEMPLATE_DEFAULTS,
} from '../fields.js';
import { invalid, Refusal } from '../refusal.js';
import { refuseUnlessOwner } from '../tasks/permissions.js';
import { reschedule } from './reschedule.js';
import { turnAfter, withUpcoming } from './schedule.js';

const SCHEDULE_DEFAULTS = {
  weekdays: [],
  startsOn: null,
  takeTurns: false,
  replaceUnfinished: false,
};
const SCHEDULE_KEYS = ['kind', 'timeOfDay', ...Object.keys(SCHEDULE_DEFAULTS)];
const NO_CHANGE = { tasks: [], events: [] };

export const fieldsOfSeries = (series) => pick(series, ['template', ...SCHEDULE_KEYS]);

/** What is wrong between a series' fields, each of which is valid alone. */
export function seriesFaults({ kind, weekdays = [], takeTurns, template }) {
  const faults = {};
  if (kind === 'weekly' && weekdays.length === 0) faults.weekdays = 'Choose at least one weekday.';
  if (takeTurns && new Set(template.assigneeIds).size < 2) {
    faults.takeTurns = 'Taking turns needs at least two people.';
  }
  return faults;
}

function refuseFaults(fields) {
  const faults = seriesFaults(fields);
  if (Object.keys(faults).length > 0) throw invalid(faults);
}

/** Who is next survives a change. If they are gone, the turn passes to whoever followed them. */
function nextTurnIn(assigneeIds, series) {
  const oldOrder = series.template.assigneeIds.map((_, steps) => turnAfter(series, steps));
  return oldOrder.find((userId) => assigneeIds.includes(userId)) ?? assigneeIds[0];
}

function withSeriesFields(series, fields, team) {
  const merged = { ...series, ...fields };
  const template = fitToTeam({ ...series.template, ...fields.template }, team);
  const takeTurns = merged.takeTurns && template.assigneeIds.length > 1;
  return {
    ...merged,
    template,
    weekdays: merged.kind === 'weekly' ? [...new Set(merged.weekdays)].sort() : [],
    takeTurns,
    nextTurnId: takeTurns ? nextTurnIn(template.assigneeIds, series) : null,
  };
}

/** Assignees are a set, except in a rota. `after` needs only `takeTurns` and `template`. */
export const isRotaChanged = (before, after) =>
  after.takeTurns && before.template.assigneeIds.join() !== after.template.assigneeIds.join();

function changeEvents(before, after, context) {
  const [oldIds, newIds] = [before.template.assigneeIds, after.template.assigneeIds];
  const keys = [
    ...changedKeys(before.template, after.template),
    ...changedKeys(before, pick(after, SCHEDULE_KEYS)),
    ...(isRotaChanged(before, after) ? ['takeTurns'] : []),
  ];
  const events = editEvents(after, context, { before: oldIds, after: newIds, keys });
  if (oldIds.length === 0 || newIds.length > 0) return events;
  return [...events, eventAbout(after, 'unclaimed', context, { to: context.team.ownerIds })];
}

/** Adds a series' own events. Whoever gets one is not told the same again for each of its tasks. */
function withEvents(outcome, seriesEvents) {
  const isTold = (userId, type) =>
    seriesEvents.some((event) => event.type === type && event.recipientIds.includes(userId));
  const taskEvents = outcome.events.map((event) => ({
    ...event,
    recipientIds: event.recipientIds.filter((userId) => !isTold(userId, event.type)),
  }));
  return { ...outcome, events: [...taskEvents, ...seriesEvents] };
}

function switchTo(changes, type, records, context, to = records.recurrence.template.assigneeIds) {
  const outcome = reschedule(records, context, (series) => ({ ...series, ...changes }));
  return withEvents(outcome, [eventAbout(outcome.recurrence, type, context, { to })]);
}

const HANDLERS = {
  'recurrence.edit'(records, { baseUpdatedAt, fields, was = {} }, context) {
    const { recurrence } = records;
    const { template = {}, ...schedule } = fields;
    if (baseUpdatedAt !== recurrence.updatedAt) {
      refuseConflict(recurrence.template, { fields: template, was: was.template }, context.team);
      refuseConflict(recurrence, { fields: schedule, was }, context.team);
    }
    // Turns that were on already just end when fewer than two people are left.
    refuseFaults({
      ...recurrence,
      takeTurns: false,
      ...schedule,
      template: { ...recurrence.template, ...template },
    });
    const outcome = reschedule(records, context, (series) =>
      withSeriesFields(series, fields, context.team),
    );
    return withEvents(outcome, changeEvents(recurrence, outcome.recurrence, context));
  },

  'recurrence.pause': (records, _action, context) =>
    records.recurrence.active ? switchTo({ active: false }, 'paused', records, context) : NO_CHANGE,

  'recurrence.resume': (records, _action, context) =>
    records.recurrence.active ? NO_CHANGE : switchTo({ active: true }, 'resumed', records, context),

  'recurrence.delete': (records, _action, context) =>
    switchTo({ active: false, deleted: true }, 'deleted', records, context),
};

function createSeries(existing, { recurrenceId, fields }, context) {
  if (existing) throw new Refusal('already_exists', 'A series with this id exists already.');
  refuseFaults(fields);
  const { team, actorId, now } = context;
  const blank = {
    id: recurrenceId,
    teamId: team.id,
    template: TEMPLATE_DEFAULTS,
    ...SCHEDULE_DEFAULTS,
    active: false,
    // The latest date that has used its turn, and the later dates that have a task or were skipped.
    lastDate: null,
    earlyDates: [],
    // The early dates that have used their turn ahead of time.
    spentDates: [],
    createdBy: actorId,
    createdAt: now,
    updatedAt: now,
  };
  const { recurrence } = reschedule({ recurrence: blank, seriesTasks: [] }, context, (series) => ({
    ...withSeriesFields(series, fields, team),
    active: true,
  }));
  const userIds = recurrence.template.assigneeIds;
  return {
    tasks: [],
    recurrence: { ...recurrence, updatedAt: now },
    events: [eventAbout(recurrence, 'created', context, { to: userIds, detail: { userIds } })],
  };
}

export function refuseDeletedSeries(series) {
  if (!series || series.deleted) throw new Refusal('not_found', 'This series was deleted.');
}

export function actOnSeries(records, action, context) {
  refuseUnlessOwner(context);
  if (action.type === 'recurrence.create') return createSeries(records.recurrence, action, context);
  refuseDeletedSeries(records.recurrence);
  return HANDLERS[action.type](records, action, context);
}

/** Pauses a series whose team has no room for another unfinished task, without creating what is due. */
export function pauseAtTaskLimit(recurrence, { team, now }) {
  const paused = {
    ...recurrence,
    active: false,
    nextDate: null,
    updatedAt: laterStamp(recurrence.updatedAt, now),
  };
  return {
    tasks: [],
    recurrence: withUpcoming(paused, team),
    events: [eventAbout(paused, 'limitPaused', { actorId: null, team }, { to: team.ownerIds })],
  };
}

/** Clears from a template the people and labels that have left the team. */
export function pruneSeries(records, context) {
  const { recurrence } = records;
  const prune = (series) => withSeriesFields(series, {}, context.team);
  if (changedKeys(recurrence.template, prune(recurrence).template).length === 0) return NO_CHANGE;
  const outcome = reschedule(records, context, prune);
  const events = changeEvents(recurrence, outcome.recurrence, context);
  return withEvents(
    { ...outcome, events: outcome.events.filter(({ type }) => type !== 'edited') },
    events.filter(({ type }) => type === 'unclaimed'),
  );
}
