import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createTeam, mailedCode } from './support/api-client.js';
import { everyRoute, furnishedCafe, senderOf, sendSample } from './support/every-route.js';
import { processFor } from './support/server-process.js';
import { standInFor } from './support/stand-ins.js';
import { dumpTables, newStorage } from './support/storage.js';

test('no token, code or address reaches the log, even from requests that fail', async (t) => {
  const { env, settings } = await newStorage();
  const server = await processFor(t, env);
  const cafe = await furnishedCafe(server);
  const samples = await everyRoute(server, cafe);
  for (const path of ['/join', '/api/nothing', '/%zz'])
    await (await fetch(`${server.url}${path}?code=${cafe.code}`)).text();
  const { kysely } = (await standInFor(t, settings)).services.database;
  for (const table of ['invites', 'mailedCodes'])
    await sql`alter table ${sql.id(table)} rename to ${sql.id(`lost_${table}`)}`.execute(kysely);

  const failures = [];
  for (const sample of samples) {
    const { status, body } = await sendSample(senderOf(server, cafe, sample), sample);
    if (status === 500) failures.push(body);
  }
  const { output } = await server.stop();

  assert.match(output, /POST \/api\/join: .*invites/);
  for (const failure of failures)
    assert.deepEqual(failure, {
      error: { code: 'internal', message: 'Something went wrong on the server.' },
    });
  const mailedCodes = server.mails.map(({ text }) => /(?:code is |code=)(\w+)/.exec(text)[1]);
  const tokens = [cafe.owner, cafe.member, cafe.invitee].map(({ token }) => token);
  for (const secret of [cafe.code, ...mailedCodes, ...tokens, 'example.com'])
    assert.doesNotMatch(output, new RegExp(`(?<!"pid":|\\w)${secret}\\b`));
});

test('a logged database error leaves out the row that it quotes', async (t) => {
  const { log } = (await standInFor(t)).services;
  const write = t.mock.method(process.stderr, 'write', () => true);

  log.error(
    Object.assign(new Error('duplicate key'), { detail: 'Key (code)=(ABCD2345) already exists.' }),
  );

  const [line] = write.mock.calls[0].arguments;
  assert.match(line, /duplicate key/);
  assert.doesNotMatch(line, /ABCD2345/);
});

test('the database holds neither session tokens nor sign-in codes', async (t) => {
  const server = await standInFor(t);
  const [mara] = await createTeam(server, ['Mara']);
  await mara.post('/auth/code', { email: mara.email });

  const stored = JSON.stringify(await dumpTables(server));

  assert.doesNotMatch(stored, new RegExp(`${mara.token}|\\b${mailedCode(server, mara.email)}\\b`));
});
