const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

/** Jittered, so that a team's phones do not all return to the server at the same instant. */
export const backoffMs = (failures, { retryAfterMs = 0 }, random) =>
  retryAfterMs +
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random() / 2);

export function scheduleTimeout(callback, ms) {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
}

/** A pause that `signal` can cut short. `device.schedule(callback, ms)` returns what cancels it. */
export const sleep = (device, ms, signal) =>
  new Promise((resolve) => {
    if (signal?.aborted) return resolve();
    const cancel = device.schedule(wake, ms);
    function wake() {
      cancel();
      signal?.removeEventListener('abort', wake);
      resolve();
    }
    return signal?.addEventListener('abort', wake);
  });
