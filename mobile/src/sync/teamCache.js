// A team's confirmed state in AsyncStorage, in small pieces, so that one change rewrites one piece.
// The head names each piece's stamp. If any piece is missing or differs (a crash, a full device, a second
// tab), the rest is still shown, but without a cursor, so that the team is loaded afresh.
import { isHeldBy, isUnclaimed } from '@shared-team-task/core';
import { confirmedFrom } from './confirmedState.js';

export const CACHE_PREFIX = 'cache/';
const PIECE_COUNT = 64;
// In characters. Android holds 6 MB in all and the web 5 MB, and the queue must always find room.
const FULL_BUDGET = 1_500_000;
const SMALLEST_BUDGET = 10_000;
// Filling only this much of the budget leaves room for many changes before the next rebuild.
const FILL = 0.8;

function pieceOf(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1)
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return String(hash % PIECE_COUNT);
}

function byImportance({ open, done, series }, userId) {
  const others = open.filter((task) => !isHeldBy(task, userId));
  const allSeries = [...series.values()];
  const isMySeries = ({ template }) => template.assigneeIds.includes(userId);
  return [
    ...open.filter((task) => isHeldBy(task, userId)),
    ...allSeries.filter(isMySeries),
    ...allSeries.filter((each) => !isMySeries(each)),
    ...others.filter(isUnclaimed),
    ...others.filter((task) => !isUnclaimed(task)),
    ...done,
  ];
}

export function createTeamCache(storage, { teamId, userId }) {
  const prefix = `${CACHE_PREFIX}${teamId}/`;
  let budget = FULL_BUDGET;
  /** Name → { records: Map, stamp, size }; null until the first rebuild or a whole load. */
  let pieces = null;
  let isPartial = false;
  let savedRoster = null;

  const recordsIn = (name) => {
    if (!pieces.has(name)) pieces.set(name, { records: new Map(), size: 0 });
    return pieces.get(name).records;
  };

  async function load() {
    const head = await storage.read(`${prefix}head`);
    const names = Object.keys(head?.pieces ?? {});
    const stored = await Promise.all(names.map((name) => storage.read(prefix + name)));
    const recordsOf = (piece) => (Array.isArray(piece?.records) ? piece.records : []);
    const [roster] = recordsOf(stored[names.indexOf('roster')]);
    if (!roster) return null;
    const isWhole =
      head.cursor && names.every((name, index) => stored[index]?.stamp === head.pieces[name].stamp);
    if (isWhole) {
      const restored = (name, index) => ({
        ...head.pieces[name],
        records: new Map(recordsOf(stored[index]).map((each) => [each.id, each])),
      });
      pieces = new Map(names.map((name, index) => [name, restored(name, index)]));
      savedRoster = roster;
    }
    const records = stored.flatMap(recordsOf).filter((record) => record !== roster);
    return confirmedFrom({ cursor: isWhole ? head.cursor : null, roster, records });
  }

  async function write(confirmed, names) {
    const entries = [...names].map((name) => {
      const piece = pieces.get(name);
      const json = JSON.stringify({
        stamp: confirmed.cursor,
        records: [...piece.records.values()],
      });
      Object.assign(piece, { stamp: confirmed.cursor, size: json.length });
      return [prefix + name, json];
    });
    const head = {
      cursor: isPartial ? null : confirmed.cursor,
      pieces: Object.fromEntries(
        [...pieces].map(([name, { stamp, size }]) => [name, { stamp, size }]),
      ),
    };
    await storage.writeJson([...entries, [`${prefix}head`, JSON.stringify(head)]]);
  }

  function putRoster({ roster }) {
    recordsIn('roster').set(undefined, roster);
    savedRoster = roster;
  }

  async function rebuild(confirmed) {
    pieces = new Map();
    putRoster(confirmed);
    let room = budget * FILL;
    isPartial = !byImportance(confirmed, userId).every((record) => {
      room -= JSON.stringify(record).length;
      return room >= 0 && recordsIn(pieceOf(record.id)).set(record.id, record);
    });
    const unused = (await storage.namesUnder(prefix)).filter(
      (name) => !pieces.has(name.slice(prefix.length)),
    );
    await storage.remove(unused);
    await write(confirmed, pieces.keys());
  }

  function update(confirmed, touchedIds) {
    const names = new Set(touchedIds.map(pieceOf));
    for (const id of touchedIds) {
      const record = confirmed.tasks.get(id) ?? confirmed.series.get(id);
      if (record) recordsIn(pieceOf(id)).set(id, record);
      else recordsIn(pieceOf(id)).delete(id);
    }
    if (confirmed.roster !== savedRoster) {
      putRoster(confirmed);
      names.add('roster');
    }
    return write(confirmed, names);
  }

  /** Saves the records with `touchedIds`, or everything if that is null. Never fails. */
  async function save(confirmed, touchedIds) {
    if (budget < SMALLEST_BUDGET) return;
    try {
      const size = [...(pieces?.values() ?? [])].reduce((sum, piece) => sum + piece.size, 0);
      const isSmallChange =
        pieces && touchedIds && touchedIds.length < PIECE_COUNT * 4 && size <= budget;
      await (isSmallChange ? update(confirmed, touchedIds) : rebuild(confirmed));
    } catch {
      // The device is full: give up the other teams' caches, and keep less of this one.
      await storage.clear(CACHE_PREFIX).catch(() => {});
      budget /= 2;
      await save(confirmed, null);
    }
  }

  return {
    load,
    save,
    /** Call when the stored pieces were removed, so that the next save writes them all. */
    forget() {
      pieces = null;
    },
  };
}
