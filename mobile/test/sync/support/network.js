// Carries the app's requests to the stand-in in virtual time. A held request waits here and not in the
// server, which is asked again after each write, so that nothing depends on real time.
import { once } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';

const agent = new Agent({ keepAlive: true });
const USUAL_DELAY_MS = 20;

async function callServer(url, { method, path, params, headers, data }) {
  const query = Object.entries({ ...params, wait: null }).filter(([, value]) => value != null);
  const address = `${url}/api${path}?${new URLSearchParams(query)}`;
  // Like XMLHttpRequest, it describes a body only if there is one.
  headers.setContentType(data ? 'application/json' : null, true);
  headers.setContentLength(Buffer.byteLength(data ?? ''), true);
  const call = httpRequest(address, { method, agent, headers: headers.toJSON() }).end(data);
  const [response] = await once(call, 'response');
  const body = JSON.parse(await text(response));
  return { status: response.statusCode, headers: response.headers, data: body };
}

const hasNoNews = ({ params }, { data }) =>
  data.cursor === params.since && data.personal === params.personal;

/** A refusal or failure in the server's own format, as a `fate`. */
export const answering = (status, code, headers = {}) => ({
  answer: { status, headers, data: { error: { code, message: `Answered ${status}.` } } },
});

/** `around(request, call)` wraps each call to the server, whose address `serverUrl()` gives while it is up. */
export function createNetwork({ time, serverUrl, around = (_request, call) => call() }) {
  const held = new Set();

  function wakeHeld() {
    held.forEach((askAgain) => time.schedule(askAgain, 0));
    held.clear();
  }

  async function deliver(request) {
    if (!serverUrl()) return null;
    const response = await around(request, () => callServer(serverUrl(), request));
    if (request.method !== 'GET') wakeHeld();
    return response;
  }

  function serve(request, reply, isAwaited) {
    const deadline = time.elapsed() + (request.params?.wait ?? 0) * 1000;
    async function ask() {
      const response = await deliver(request);
      if (!response || time.elapsed() >= deadline || !hasNoNews(request, response))
        return reply(response);
      const askAgain = () => {
        cancel();
        held.delete(askAgain);
        return isAwaited() && ask();
      };
      const cancel = time.schedule(
        () => held.has(askAgain) && askAgain(),
        deadline - time.elapsed(),
      );
      held.add(askAgain);
    }
    return ask();
  }

  /**
   * An axios adapter. `fateOf(request)` may give any of: `isCut` (fails at once), `losesRequest`,
   * `losesReply` (both time out), `delay`, `replyDelay`, `cutAfter`, `repeatAfter` (arrives a second time)
   * and `answer` (a response given in the server's place).
   */
  const adapter = (fateOf, schedule) => (config) =>
    new Promise((resolve, reject) => {
      const { url: path, params, headers, data, signal, timeout } = config;
      const method = config.method.toUpperCase();
      const action = path.endsWith('/actions') ? JSON.parse(data) : undefined;
      const request = { method, path, params, headers, data, action };
      const fate = fateOf(request) ?? {};
      const { delay = USUAL_DELAY_MS, replyDelay = USUAL_DELAY_MS, cutAfter = timeout } = fate;
      let isAwaited = true;

      function settle(response) {
        isAwaited = false;
        cancelTimeout();
        signal?.removeEventListener('abort', fail);
        if (response) resolve(response);
        else reject(new Error('Network Error'));
      }
      const fail = () => settle(null);
      const reply = (response) => !fate.losesReply && schedule(() => settle(response), replyDelay);
      const cancelTimeout = schedule(fail, Math.min(cutAfter, timeout));
      signal?.addEventListener('abort', fail);

      if (fate.isCut || fate.answer) reply(fate.answer);
      else if (!fate.losesRequest)
        time.schedule(() => serve(request, reply, () => isAwaited), delay);
      if (fate.repeatAfter) time.schedule(() => deliver(request), fate.repeatAfter);
    });

  return { adapter, wakeHeld };
}
