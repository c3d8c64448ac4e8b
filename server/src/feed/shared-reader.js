import { setImmediate as endOfTurn } from 'node:timers/promises';
import { readChanges } from './changes.js';

/**
 * Everyone who asks for the same changes in one turn of the event loop shares one read. It starts only
 * after the last of them has asked, so it is stale for none, and after a writer's own reply has left.
 */
export function sharedReader(database, clock) {
  const gathering = new Map();

  function gather(key, query) {
    const readerIds = [];
    const changes = endOfTurn().then(() => {
      gathering.delete(key);
      return readChanges(database, { ...query, readerIds, now: clock.now() });
    });
    return { readerIds, changes };
  }

  return ({ teamId, userId, cursor }) => {
    const key = `${teamId} ${cursor}`;
    if (!gathering.has(key)) gathering.set(key, gather(key, { teamId, cursor }));
    const { readerIds, changes } = gathering.get(key);
    readerIds.push(userId);
    return changes;
  };
}
