// Each queued action has a storage key of its own, so neither a second tab nor a broken entry can cost another.
// An entry is { name, teamId, action, at, title, draft?, after?, cursor? }; `cursor` marks it acknowledged.
import { createStore } from 'zustand/vanilla';

const PREFIX = 'queue/';

export const subjectOf = ({ action }) => action.taskId ?? action.recurrenceId;

export const isUnsent = (entry) => entry.cursor === undefined;

const partsOf = (cursor) => {
  const [epoch, counter] = cursor?.split('.') ?? [];
  return { epoch, counter: Number(counter) };
};

function isReached(entry, cursor) {
  const [wanted, have] = [partsOf(entry.cursor), partsOf(cursor)];
  return !isUnsent(entry) && wanted.epoch === have.epoch && wanted.counter <= have.counter;
}

export function createQueueStore({ storage, makeRoom, device }) {
  const store = createStore(() => ({ entries: [], unsent: [], isUnsaved: false, stuck: null }));
  const entries = () => store.getState().entries;
  const publish = (next) => store.setState({ entries: next, unsent: next.filter(isUnsent) });
  let lastOrder = 0;
  let storageTurn = Promise.resolve();

  /** Storage calls run in the order in which they were asked for. */
  function inTurn(work) {
    storageTurn = storageTurn.then(work).catch(() => store.setState({ isUnsaved: true }));
    return storageTurn;
  }

  const persist = (changed) =>
    inTurn(async () => {
      const write = () => storage.write(changed.map((entry) => [entry.name, entry]));
      await write().catch(() => makeRoom().then(write));
    });

  function remove(gone) {
    if (gone.length === 0) return undefined;
    const names = gone.map((entry) => entry.name);
    publish(entries().filter((entry) => !names.includes(entry.name)));
    return inTurn(() => storage.remove(names));
  }

  return Object.assign(store, {
    /** Takes in what is stored: at start, and later whatever another tab has left there. */
    load: () =>
      inTurn(async () => {
        const known = new Set(entries().map((entry) => entry.name));
        const names = (await storage.namesUnder(PREFIX)).filter((name) => !known.has(name));
        const found = (await Promise.all(names.map(storage.read))).filter((entry) => entry?.action);
        if (found.length === 0) return;
        lastOrder = found.reduce((latest, entry) => Math.max(latest, entry.order), lastOrder);
        publish([...entries(), ...found].sort((one, other) => one.order - other.order));
      }),

    /** Queues actions that belong together: one is dropped if the one before it is refused. */
    add(actions, details) {
      const added = actions.map((action, index) => {
        // Never lower than before, whatever the device's clock does.
        lastOrder = Math.max(lastOrder + 1, device.now());
        return {
          ...details,
          name: PREFIX + action.id,
          order: lastOrder,
          action,
          after: actions[index - 1]?.id,
        };
      });
      persist(added);
      publish([...entries(), ...added]);
    },

    whenSaved: () => storageTurn,

    acknowledge({ name }, cursor) {
      publish(entries().map((entry) => (entry.name === name ? { ...entry, cursor } : entry)));
      const acknowledged = entries().filter((entry) => entry.name === name);
      if (acknowledged.length > 0) persist(acknowledged);
    },

    /** Removes an action that will never apply, after those that depend on it. */
    async drop(entry) {
      await remove(entries().filter(({ after }) => after === entry.action.id));
      await remove([entry]);
    },

    /** The actions that a team's state at `cursor` does not show yet. */
    entriesAhead: (teamId, cursor) =>
      entries().filter((entry) => entry.teamId === teamId && !isReached(entry, cursor)),

    /** Forgets the acknowledged actions that `cursor` covers, or that a restored backup has made moot. */
    release(teamId, cursor) {
      const isMoot = (entry) =>
        !isUnsent(entry) && partsOf(entry.cursor).epoch !== partsOf(cursor).epoch;
      remove(
        entries().filter(
          (entry) => entry.teamId === teamId && (isReached(entry, cursor) || isMoot(entry)),
        ),
      );
    },
  });
}
