// What became of every action, judged from outside: by whether each arrival moved a team's change
// counter, and by the notices that its author saw. The server's table of action ids is never read.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

export function createLedger() {
  const records = new Map();
  const latestArrivalOf = new Map();
  /** By author and task: the refused actions that the author has yet to hear of. */
  const untold = new Map();
  const trace = createHash('sha1');
  let repeats = 0;

  const describe = ({ author, action }) => `${author}’s ${action.type} ${action.id}`;

  function noteFirstArrival(record, outcome) {
    const { author, action, number, first } = record;
    assert.ok(number > (latestArrivalOf.get(author) ?? -1), `${describe(record)} was overtaken`);
    assert.ok(
      !first || first.fate === 'applied',
      `${describe(record)} went without its first half`,
    );
    latestArrivalOf.set(author, number);
    Object.assign(record, { outcome, fate: outcome === 'ok' ? 'applied' : 'refused' });
    const key = `${author} ${action.taskId ?? action.recurrenceId}`;
    if (record.fate === 'refused') untold.set(key, [...(untold.get(key) ?? []), record]);
  }

  return {
    size: () => records.size,

    tapped(author, actions) {
      actions.forEach((action, index) => {
        const first = records.get(actions[index - 1]?.id);
        records.set(action.id, { author, action, first, number: records.size });
      });
    },

    arrived(action, { status, data }, hasChangedTeam) {
      if (status === 401) return;
      const record = records.get(action.id);
      const outcome = data.error?.code ?? 'ok';
      trace.update(`${action.id} ${outcome} ${hasChangedTeam}`);
      assert.ok(status < 500, `${describe(record)} broke the server`);
      if (!record.outcome) return noteFirstArrival(record, outcome);
      repeats += 1;
      assert.ok(
        !hasChangedTeam && outcome === record.outcome,
        `${describe(record)} was judged twice: ${record.outcome}, then ${outcome}`,
      );
    },

    sawNotice(author, notice) {
      const key = `${author} ${notice.name.split('/')[1]}`;
      untold.get(key)?.forEach((record) => (record.fate = 'reported'));
      untold.delete(key);
    },

    discarded: (action) => (records.get(action.id).fate = 'discarded'),

    /** Fails unless every action is accounted for, and gives the counts. */
    close() {
      const counts = { applied: 0, reported: 0, discarded: 0, droppedWithFirstHalf: 0 };
      for (const record of records.values()) {
        const isDropped = ['reported', 'discarded'].includes(record.first?.fate);
        const fate = record.fate ?? (isDropped ? 'droppedWithFirstHalf' : 'lost');
        assert.ok(fate in counts, `${describe(record)} was ${fate}, and its author was not told`);
        counts[fate] += 1;
      }
      const types = new Set([...records.values()].map(({ action }) => action.type));
      return {
        counts: { actions: records.size, ...counts, repeats },
        types,
        trace: trace.digest('hex'),
      };
    },
  };
}
