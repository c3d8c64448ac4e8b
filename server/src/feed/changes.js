// Tasks and series are stored as JSON, so a reply is joined from their rows without parsing one.
import { isListed, LIMITS } from '@shared-team-task/core';
import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';
import { liveSeries } from '../recurrence/store.js';
import { labelRecord, readTeam } from '../teams/roster.js';
import { toIso } from '../time/iso.js';
import { utcOffsetMinutes } from '../time/zones.js';
import { cursorOf, servableSeq } from './cursor.js';

const changedIn = (table, columns) =>
  prepared((db, $) =>
    db.selectFrom(table).select(columns).where('teamId', '=', $.teamId).where('seq', '>', $.since),
  );

const changedTasks = changedIn('tasks', ['id', 'status', 'body']);
const changedSeries = changedIn('recurrences', ['id', 'deletedAt', 'body']);
const changedRemovals = changedIn('removals', ['id', 'kind']);

// Joined by the database: 10,000 separate strings would outlive a collection and swell the heap.
const tasksSince = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(sql`string_agg(body, ',')`.as('body'))
    .where('teamId', '=', $.teamId)
    .where('status', '=', $.status)
    .where('sortAt', '>=', $.from),
);

/** A JSON list in pieces, so that a long one is never copied on the heap. */
const jsonList = (rows) => [
  '[',
  ...rows.flatMap(({ body }, index) => (index > 0 ? [',', body] : body)),
  ']',
];
const idsOf = (rows) => rows.map((row) => row.id);
const NOTHING_REMOVED = { members: [], categories: [], locations: [], tasks: [], recurrences: [] };

async function everything(db, teamId, now) {
  const open = await tasksSince(db, { teamId, status: 'open', from: 0 });
  const done = await tasksSince(db, { teamId, status: 'done', from: now - LIMITS.recentlyDoneMs });
  const series = await liveSeries(db, teamId).select('body').execute();
  return {
    tasks: jsonList([...open, ...done].filter(({ body }) => body !== null)),
    recurrences: jsonList(series),
    removed: NOTHING_REMOVED,
  };
}

async function changesSince(db, state, since) {
  const changed = (query, latestSeq) =>
    latestSeq > since ? query(db, { teamId: state.id, since }) : [];
  const tasks = await changed(changedTasks, state.seq);
  const series = await changed(changedSeries, state.seriesSeq);
  const removals = await changed(changedRemovals, state.rosterSeq);
  const removedOf = (kind) => idsOf(removals.filter((removal) => removal.kind === kind));
  return {
    tasks: jsonList(tasks.filter(isListed)),
    recurrences: jsonList(series.filter((row) => row.deletedAt === null)),
    removed: {
      members: removedOf('members'),
      categories: removedOf('categories'),
      locations: removedOf('locations'),
      tasks: idsOf(tasks.filter((row) => !isListed(row))),
      recurrences: idsOf(series.filter((row) => row.deletedAt !== null)),
    },
  };
}

/** What changed in a team after `cursor`, from one snapshot. Null if there is no such team. */
export const readChanges = (database, { teamId, readerIds, cursor, now }) =>
  database.read(async (db) => {
    const team = await readTeam(db, teamId);
    if (!team) return null;
    const since = servableSeq(cursor, team.state);
    // A stranger's request must not cost a full load.
    if (since === null && !readerIds.some((id) => team.roster.memberById.has(id))) return null;
    const lists =
      since === null
        ? await everything(db, teamId, now)
        : await changesSince(db, team.state, since);
    return { ...team, ...lists, since };
  });

export const isEmpty = ({ since, state }) => since === state.seq;

function rosterChanges({ roster, since, state }, userId) {
  const isNew = ({ seq }) => since === null || seq > since;
  if (!isNew({ seq: state.rosterSeq })) return { members: [], categories: [], locations: [] };
  const reader = roster.memberById.get(userId);
  // A change of the reader's own role changes what they may see of everyone.
  const members = isNew(reader) ? roster.members : roster.members.filter(isNew);
  return {
    team: roster.team,
    members: members.map(({ userId, displayName, role, joinedAt, email }) => ({
      userId,
      displayName,
      role,
      joinedAt: toIso(joinedAt),
      email: reader.role === 'owner' ? email : undefined,
    })),
    categories: roster.categories.filter(isNew).map(labelRecord),
    locations: roster.locations.filter(isNew).map(labelRecord),
  };
}

function bytesOf(pieces) {
  const size = pieces.reduce((sum, piece) => sum + Buffer.byteLength(piece), 0);
  const bytes = Buffer.allocUnsafe(size);
  let offset = 0;
  for (const piece of pieces) offset += bytes.write(piece, offset);
  return bytes;
}

export function changesJson(changes, { userId, version }, now) {
  const head = JSON.stringify({
    cursor: cursorOf(changes.state),
    reset: changes.since === null,
    serverTime: toIso(now),
    utcOffsetMinutes: utcOffsetMinutes(changes.roster.team.timezone, now),
    personal: version,
    ...rosterChanges(changes, userId),
    removed: changes.removed,
  });
  const { tasks, recurrences } = changes;
  return bytesOf([
    head.slice(0, -1),
    ',"tasks":',
    ...tasks,
    ',"recurrences":',
    ...recurrences,
    '}',
  ]);
}
