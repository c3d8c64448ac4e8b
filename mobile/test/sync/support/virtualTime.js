import { setImmediate as promisesSettle } from 'node:timers/promises';

const PATIENCE_MS = 10 * 60_000;

/**
 * Timers that run only when asked to, one at a time and always in the same order. A callback that
 * returns a promise, such as a call to the server, ends before time moves on.
 */
export function createVirtualTime(start) {
  const timers = [];
  let elapsed = 0;
  let skipped = 0;

  function schedule(callback, ms) {
    const timer = { callback, at: elapsed + ms };
    timers.splice(timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => timers.includes(timer) && timers.splice(timers.indexOf(timer), 1);
  }

  async function runUntil(isOver, deadline) {
    await promisesSettle();
    while (!isOver() && timers[0]?.at <= deadline) {
      const { callback, at } = timers.shift();
      elapsed = at;
      await callback();
      await promisesSettle();
    }
  }

  async function until(isOver) {
    await runUntil(isOver, elapsed + PATIENCE_MS);
    if (!isOver()) throw new Error(`Ten minutes were not enough for: ${isOver}`);
  }

  return {
    schedule,
    until,
    elapsed: () => elapsed,
    now: () => start + skipped + elapsed,
    /** Moves the date on without running any timer. */
    skip: (ms) => (skipped += ms),

    async pass(ms) {
      const deadline = elapsed + ms;
      await runUntil(() => false, deadline);
      elapsed = deadline;
    },

    /** Lets time run until `promise` settles, and gives its result. */
    async finish(promise) {
      let hasSettled = false;
      Promise.allSettled([promise]).then(() => (hasSettled = true));
      await until(() => hasSettled);
      return promise;
    },
  };
}
