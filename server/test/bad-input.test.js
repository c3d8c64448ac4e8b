// FUZZ_SEED and FUZZ_RUNS try other inputs than the usual ones, or more of them.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  API_PREFIX,
  everyAction,
  everyRoute,
  furnishedCafe,
  pathOf,
  senderOf,
} from './support/every-route.js';
import { malformedRequests, oddBodies } from './support/malformed.js';
import { standInFor } from './support/stand-ins.js';
import { dumpTables } from './support/storage.js';

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 2027),
  numRuns: Number(process.env.FUZZ_RUNS ?? 25),
};

async function setScene(t) {
  const server = await standInFor(t);
  const cafe = await furnishedCafe(server);
  const routes = await everyRoute(server, cafe);
  const actionRoute = routes.find(({ route }) => route.endsWith('/actions'));
  const actions = everyAction(cafe).map((body) => ({ ...actionRoute, who: 'owner', body }));

  /** `text` and `type` go out as they are, where an API client would insist on JSON. */
  async function send({ text, type = 'application/json', ...sample }) {
    const { token } = senderOf(server, cafe, sample);
    const body = text ?? JSON.stringify(sample.body);
    const response = await fetch(server.url + API_PREFIX + pathOf(sample), {
      method: sample.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': type }),
      },
      body,
    });
    return { status: response.status, ...(await response.json()) };
  }

  return { server, samples: [...actions, ...routes], send };
}

test('a malformed request to any route gets a 4xx that names the cause, and changes nothing', async (t) => {
  const { server, samples, send } = await setScene(t);
  const dataBefore = await dumpTables(server);

  for (const requests of samples.map(malformedRequests).filter(Boolean)) {
    const isRefused = async ({ cause, ...request }) => {
      const { status, error } = await send(request);
      assert.ok(status >= 400 && status < 500, `Answered ${status}`);
      assert.match([error.code, ...Object.keys(error.fields ?? {})].join(' '), cause);
      assert.match(error.message, /^\S.* .*\.$/s);
    };
    await fc.assert(fc.asyncProperty(requests, isRefused), RUNS);
  }

  assert.deepEqual(await dumpTables(server), dataBefore);
});

test('values of the right type but of any content never cause a 5xx, then or in the jobs', async (t) => {
  const { server, samples, send } = await setScene(t);
  const logError = t.mock.method(server.services.log, 'error');

  for (const sample of samples.filter(({ body }) => body)) {
    const isHandled = async (body) => {
      // Under its old id, an action would get its first outcome and not be looked at.
      const isAction = sample.body.id && body.id === sample.body.id;
      const fresh = isAction && { id: randomUUID(), ...newRecordId(body) };
      const { status } = await send({ ...sample, body: { ...body, ...fresh } });
      assert.ok(status < 500, `Answered ${status}`);
    };
    await fc.assert(fc.asyncProperty(oddBodies(sample.body), isHandled), RUNS);
    server.clock.advance(3 * 60 * 60 * 1000);
    await server.runJobs();
  }

  assert.deepEqual(logError.mock.calls, []);
});

function newRecordId({ type }) {
  return {
    'task.create': { taskId: randomUUID() },
    'recurrence.create': { recurrenceId: randomUUID() },
  }[type];
}

test('a path that is no route, or no valid address, gets a refusal in the usual form', async (t) => {
  const { url } = await standInFor(t);
  const codeByPath = {
    '/api/nothing': 'not_found',
    '/api/teams/%E0%A4%A/tasks': 'invalid',
  };
  for (const [path, code] of Object.entries(codeByPath))
    assert.equal((await (await fetch(url + path)).json()).error.code, code, path);
});
