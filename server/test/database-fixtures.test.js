// scripts/make-database-fixture.js makes these files, and shows what is in them.
import assert from 'node:assert/strict';
import { copyFileSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { restore } from '../src/backup/restore.js';
import { formatOf } from '../src/db/migrate.js';
import { inTeam, signIn } from './support/api-client.js';
import { standInFor } from './support/stand-ins.js';
import { newSqliteStorage, newStorage } from './support/storage.js';

const FIXTURES = fileURLToPath(new URL('../../fixtures', import.meta.url));

async function assertCafeGoesOn(t, settings) {
  const server = await standInFor(t, { ...settings, now: '2027-01-04T09:00:00Z' });
  const person = await signIn(server, 'Mara');
  const mara = inTeam(person, (await person.get('/me')).teams[0].id);

  const { team, members, categories, tasks, recurrences } = await mara.load();
  assert.deepEqual([team.name, categories[0].name], ['Café', 'Cleaning']);
  assert.deepEqual(members.map(({ displayName }) => displayName).sort(), ['Ana', 'Ben', 'Mara']);
  assert.deepEqual(tasks.map(({ title, status }) => `${title}: ${status}`).sort(), [
    'Clean grinder: open',
    'Clean grinder: open',
    'Order crème fraîche: done',
  ]);
  assert.equal((await mara.get('/inbox')).events[0].text, 'Ana finished “Order crème fraîche”');
  assert.equal((await mara.get(`${mara.path}/invites`)).invites[0].email, 'ivy@example.com');

  const ticked = tasks.find(({ steps }) => steps[0]?.doneAt);
  await mara.act('task.done', { taskId: ticked.id });
  const { history } = await mara.get(`${mara.path}/tasks/${ticked.id}`);
  assert.deepEqual(
    history.map(({ type }) => type),
    ['done', 'stepDone', 'created'],
  );

  server.clock.set('2027-01-06T08:01:00Z');
  await server.runJobs();
  const { occurrences } = await mara.get(`${mara.path}/recurrences/${recurrences[0].id}/history`);
  assert.deepEqual(
    occurrences.map(({ outcome }) => outcome),
    ['open', 'skipped', 'open'],
  );
  assert.ok(server.pushes.some(({ token }) => token === 'bens-phone'));
}

for (const name of readdirSync(FIXTURES).filter((each) => /^database-.*\.sqlite$/.test(each))) {
  test(`${name} opens as a server’s database`, async (t) => {
    const { settings } = await newSqliteStorage();
    copyFileSync(join(FIXTURES, name), settings.file);
    await assertCafeGoesOn(t, settings);
  });

  test(`${name} restores as a backup`, async (t) => {
    const { settings } = await newStorage();
    await restore(settings, join(FIXTURES, name));
    await assertCafeGoesOn(t, settings);
  });
}

test('the present format has a fixture', async (t) => {
  const format = await formatOf((await standInFor(t)).services.database.kysely);
  assert.ok(
    existsSync(join(FIXTURES, `database-${format}.sqlite`)),
    'Run scripts/make-database-fixture.js.',
  );
});
