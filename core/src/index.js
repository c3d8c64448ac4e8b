export { applyAction, followTeamCalendar, pruneTask } from './apply-action.js';
export { addDays, fixedOffsetZone, weekdayOf } from './days.js';
export { historyText, inboxText, joinWords } from './event-text.js';
export { changedKeys, pick, TEMPLATE_DEFAULTS } from './fields.js';
export {
  ACTION_TYPES,
  declineSchema,
  parseAction,
  seriesFieldsSchema,
  taskFieldsSchema,
} from './input/action-schemas.js';
export { inviteAddresses } from './input/invite-addresses.js';
export { faultsIn, parse } from './input/parse.js';
export { requestSchemas } from './input/request-schemas.js';
export { cleanInviteCode, foldForSearch, isBlank, splitSteps } from './input/text.js';
export * as values from './input/values.js';
export { whyInviteEnded } from './invites.js';
export * from './limits.js';
export { invalid, Refusal } from './refusal.js';
export { runDueOccurrences } from './series/run-due.js';
export { occurrenceTask, scheduledOccurrences, seriesIdOf } from './series/schedule.js';
export {
  fieldsOfSeries,
  isRotaChanged,
  pauseAtTaskLimit,
  pruneSeries,
  refuseDeletedSeries,
  seriesFaults,
} from './series/series-actions.js';
export { offeredActions, refuseUnlessListed, refuseUnlessOwner } from './tasks/permissions.js';
export {
  assigneeIdsOf,
  assignmentOf,
  fieldsOfTask,
  holderIdsOf,
  isHeldBy,
  isListed,
  isSkippable,
  isUnclaimed,
  stateAt,
} from './tasks/task.js';
export { memberNamer, teamFacts } from './team.js';
export { allTasksLists, homeLists, isOverdue, taskFilter, UNCLAIMED } from './views/lists.js';
export { byDueTime, byLatestDone, resorted } from './views/order.js';
