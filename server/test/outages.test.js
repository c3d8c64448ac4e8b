import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { startThrowawayPostgres } from '../../scripts/throwaway-postgres.js';
import { apiClient, createTeam } from './support/api-client.js';
import { holdFeeds } from './support/held-feeds.js';
import { CLI, processFor, through } from './support/server-process.js';
import { canMountSmallDisk, fillDisk, withSmallDisk } from './support/small-disk.js';
import { postgresUrl, standInFor } from './support/stand-ins.js';
import { temporaryFolder } from './support/storage.js';

const titlesOf = ({ tasks }) => tasks.map(({ title }) => title).sort();

const newTask = (title) => ({
  id: randomUUID(),
  type: 'task.create',
  taskId: randomUUID(),
  fields: { title, notes: randomUUID().repeat(50) },
});

const send = (owner, action) => owner.request('POST', `${owner.path}/actions`, action);

async function ownCluster(t, options) {
  const cluster = await startThrowawayPostgres(options);
  t.after(() => cluster.destroy());
  return cluster;
}

async function sqliteOnSmallDisk(t) {
  const folder = temporaryFolder();
  const server = await processFor(
    t,
    { DATA_DIR: folder },
    // The log is often on the same disk.
    {
      command: [...withSmallDisk(folder), process.execPath, CLI],
      stderr: openSync('/dev/full', 'w'),
    },
  );
  return { server, fill: () => fillDisk(server.pid, folder) };
}

async function postgresOnSmallDisk(t) {
  const diskIn = (folder) => join(folder, 'disk');
  const { url, folder } = await ownCluster(t, { launcher: (home) => withSmallDisk(diskIn(home)) });
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create tablespace small location '${diskIn(folder)}'`);
  await client.query('alter database postgres set default_tablespace = small');
  await client.end();
  const pid = parseInt(readFileSync(join(folder, 'data/postmaster.pid'), 'utf8'), 10);
  return {
    server: await processFor(t, { DATABASE_URL: url }),
    fill: () => fillDisk(pid, diskIn(folder)),
  };
}

/** Gives the database no room of its own to grow, which needs nothing from the system. */
async function databaseAtItsLimit(t) {
  const server = await standInFor(t, { logLevel: 'silent' });
  const run = (statement) => sql.raw(statement).execute(server.services.database.kysely);
  async function fill() {
    if (!postgresUrl) {
      await run('pragma max_page_count = 1');
      return () => run('pragma max_page_count = 1000000');
    }
    // PostgreSQL has no quota, so this raises its error for a full disk.
    await run(`create function no_room() returns trigger language plpgsql
      as 'begin raise disk_full; end'`);
    await run('create trigger no_room before insert on history execute function no_room()');
    return () => run('drop trigger no_room on history');
  }
  return { server, fill };
}

async function assertOutlastsLackOfRoom({ server, fill }) {
  const [mara] = await createTeam(server, ['Mara']);
  const makeRoom = await fill();

  // Pages that the database holds already take the first few.
  const actions = Array.from({ length: 100 }, (_, index) => newTask(`Task ${index}`));
  const replies = await Promise.all(actions.map((action) => send(mara, action)));

  const refusals = replies.filter(({ status }) => status !== 200);
  assert.deepEqual(
    [...new Set(refusals.map(({ status, code }) => `${status} ${code}`))],
    ['503 unavailable'],
  );
  const acknowledged = replies.flatMap(({ body }) => body.task ?? []);
  assert.deepEqual(titlesOf(await mara.load()), titlesOf({ tasks: acknowledged }));

  await makeRoom();
  for (const action of actions) assert.equal((await send(mara, action)).status, 200);
  assert.equal((await mara.load()).tasks.length, actions.length);
}

test('in a full database writes get 503 and reads go on, and with room again it recovers', async (t) =>
  assertOutlastsLackOfRoom(await databaseAtItsLimit(t)));

test(
  'the same holds on a file system that is really full',
  { skip: !canMountSmallDisk() && 'needs Linux with user namespaces' },
  async (t) =>
    assertOutlastsLackOfRoom(await (postgresUrl ? postgresOnSmallDisk : sqliteOnSmallDisk)(t)),
);

test(
  'while PostgreSQL is down requests get 503, and after its restart the same processes recover',
  { skip: !postgresUrl && 'PostgreSQL only' },
  async (t) => {
    const cluster = await ownCluster(t);
    const [one, other] = await Promise.all(
      [0, 1].map(() => processFor(t, { DATABASE_URL: cluster.url })),
    );
    const [mara, ana] = await createTeam(one, ['Mara', 'Ana']);
    await mara.createTask({ title: 'Before' });
    const { held } = await holdFeeds(through(other, ana));

    cluster.stop();
    const queued = newTask('During');
    const replies = [
      await send(mara, queued),
      await mara.request('GET', '/me'),
      await apiClient(one.url).request('GET', '/health'),
    ];
    for (const { status, code } of replies) assert.deepEqual([status, code], [503, 'unavailable']);

    cluster.start();
    assert.equal((await send(mara, queued)).status, 200);
    assert.deepEqual(titlesOf(await mara.load()), ['Before', 'During']);
    for (const { body } of await held) assert.deepEqual(titlesOf(body), ['During']);
  },
);

test(
  'writes that a PostgreSQL crash cuts off get 503, and none that was acknowledged is lost',
  { skip: !postgresUrl && 'PostgreSQL only' },
  async (t) => {
    const cluster = await ownCluster(t);
    const [mara] = await createTeam(await processFor(t, { DATABASE_URL: cluster.url }), ['Mara']);
    const actions = Array.from({ length: 200 }, (_, index) => newTask(`Task ${index}`));
    const sending = actions.map((action) => send(mara, action));

    await Promise.race(sending);
    cluster.stop();
    const replies = await Promise.all(sending);
    cluster.start();

    assert.deepEqual([...new Set(replies.map(({ status }) => status))].sort(), [200, 503]);
    const stored = titlesOf(await mara.load());
    for (const { title } of replies.flatMap(({ body }) => body.task ?? []))
      assert.ok(stored.includes(title), title);
  },
);
