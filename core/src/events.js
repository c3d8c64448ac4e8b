/**
 * Something that happened to a task or a series. Every event with a `taskId` belongs in that task's
 * history; `recipientIds` get it in their inbox as `inboxType`, and also as a push when `pushKind` is set.
 */
export function eventAbout(subject, type, { actorId, team }, { to = [], detail = {} } = {}) {
  const isSeries = 'template' in subject;
  return {
    type,
    taskId: isSeries ? null : subject.id,
    recurrenceId: isSeries ? subject.id : subject.recurrenceId,
    title: isSeries ? subject.template.title : subject.title,
    actorId,
    detail,
    inboxType: INBOX_TYPES[type] ?? type,
    // A finished or missed task can still name people who have left the team.
    recipientIds: [...new Set(to)].filter(
      (userId) => team.memberIds.has(userId) && (type === 'done' || userId !== actorId),
    ),
    pushKind: PUSH_KINDS[type] ?? null,
  };
}

const INBOX_TYPES = {
  created: 'assigned',
  unassigned: 'edited',
  unclaimed: 'edited',
  reopened: 'edited',
  paused: 'edited',
  resumed: 'edited',
  limitPaused: 'edited',
  skipped: 'deleted',
  withdrawn: 'deleted',
};

const PUSH_KINDS = { created: 'assigned', assigned: 'assigned', unclaimed: 'unclaimed' };

/** The events of an edit: who joined, who left, and what changed for those who stay. */
export function editEvents(subject, context, { before, after, keys, holderIds = before }) {
  const added = after.filter((id) => !before.includes(id));
  const dropped = before.filter((id) => !after.includes(id));
  const staying = after.filter((id) => holderIds.includes(id));
  const otherKeys = keys.filter((key) => key !== 'assigneeIds');
  const about = (type, to, detail) => eventAbout(subject, type, context, { to, detail });
  const relieved = dropped.filter((id) => holderIds.includes(id));
  return [
    otherKeys.length > 0 && about('edited', staying, { keys: otherKeys }),
    added.length > 0 && about('assigned', added, { userIds: added }),
    dropped.length > 0 && about('unassigned', relieved, { userIds: dropped }),
  ].filter(Boolean);
}
