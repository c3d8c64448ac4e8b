const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

/** Jittered, so that a team's phones do not all return to the server at the same instant. */
export const backoffMs = (failures, { retryAfterMs = 0 }, random) =>
  Math.max(
    retryAfterMs,
    Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random() / 2),
  );

export function scheduleTimeout(callback, ms) {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
}

/** A pause that `wake` can cut short. `schedule(callback, ms)` returns the function that cancels it. */
export function createSleeper(schedule) {
  let wake = () => {};
  return {
    sleep: (ms) =>
      new Promise((resolve) => {
        const cancel = schedule(resolve, ms);
        wake = () => {
          cancel();
          resolve();
        };
      }),
    wake: () => wake(),
  };
}
