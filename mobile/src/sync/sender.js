import { backoffMs, createSleeper } from './sleeper.js';

const FAILURES_BEFORE_STUCK = 3;
const GATEWAY_STATUSES = [502, 503, 504];

const isOwnFault = ({ status }) =>
  status >= 400 && status !== 429 && !GATEWAY_STATUSES.includes(status);

/** Sends the queue, one action at a time and in order, until `signal` aborts. */
export function startSender({ queue, refusals, request, device, signal }) {
  const sleeper = createSleeper(device.schedule);
  let isRunning = false;
  let failures = 0;

  async function send(entry) {
    try {
      const { cursor } = await request('POST', `/teams/${entry.teamId}/actions`, {
        body: entry.action,
      });
      // No cursor: the person has left the team, so there is no list left to show it in.
      if (cursor) queue.acknowledge(entry, cursor);
      else await queue.drop(entry);
    } catch (error) {
      if (signal.aborted) return;
      if (error.isPassing) {
        failures += 1;
        if (failures >= FAILURES_BEFORE_STUCK && isOwnFault(error))
          queue.setState({ stuck: entry.name });
        await sleeper.sleep(backoffMs(failures, error, device.random));
        return;
      }
      await refusals.add(entry, error);
      await queue.drop(entry);
    }
    failures = 0;
  }

  async function run() {
    if (isRunning) return;
    isRunning = true;
    while (!signal.aborted && queue.getState().unsent.length > 0) {
      const [entry] = queue.getState().unsent;
      await queue.whenSaved();
      if (entry.name === queue.getState().unsent[0]?.name) await send(entry);
    }
    isRunning = false;
  }

  queue.subscribe(run);
  signal.addEventListener('abort', sleeper.wake);
  run();
  return { retryNow: sleeper.wake };
}
