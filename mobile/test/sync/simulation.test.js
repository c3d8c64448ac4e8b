import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ACTION_TYPES } from '@shared-team-task/core';
import { runSeed } from './simulation/runSeed.js';

test('five clients end equal to the server, with every action applied once or reported', async () => {
  const runs = [];
  for (const seed of ['1', '2', '3']) runs.push(await runSeed(seed, 400));

  assert.deepEqual(new Set(runs.flatMap(({ types }) => [...types])), new Set(ACTION_TYPES));
  const troubles = Object.assign({}, ...runs.map((run) => run.troubles));
  for (const name of [
    'lostRequests',
    'lostReplies',
    'duplicates',
    'delays',
    '503s',
    'appRestarts',
    'serverRestarts',
    'wrongClocks',
  ])
    assert.ok(troubles[name] > 0, `There were no ${name}`);
});

test('a seed gives the same run every time', async () => {
  assert.deepEqual(await runSeed('4', 100), await runSeed('4', 100));
});

test('the simulation fails when the server’s duplicate check is taken out', () => {
  const command = fileURLToPath(new URL('simulate.js', import.meta.url));
  const { status, stderr } = spawnSync(
    process.execPath,
    [command, '--seed', '1', '--actions', '400', '--without-duplicate-check'],
    { encoding: 'utf8' },
  );
  assert.match(stderr, /seed 1: FAILED.*was judged twice/);
  assert.equal(status, 1);
});
