// `npm test` runs every stage; `npm test -- lint server` runs those named.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWebApp, expo, installPackages, ROOT, run } from './checkout.js';
import { findChromium, findPostgres } from './programs.js';
import { startThrowawayPostgres } from './throwaway-postgres.js';

const skipped = [];

function nodeTests(folder, env) {
  const files = readdirSync(join(ROOT, folder)).filter((name) => name.endsWith('.test.js'));
  run(
    'node',
    [
      '--test',
      '--test-reporter=spec',
      '--test-concurrency=2',
      ...files.map((name) => `${folder}/${name}`),
    ],
    { env },
  );
}

const STAGES = {
  lint() {
    run('npx', ['eslint', '--max-warnings=0', '.']);
    run('npx', ['prettier', '--check', '.']);
  },
  core: () => nodeTests('core/test'),
  server: () => nodeTests('server/test'),
  async postgres() {
    if (!findPostgres())
      return skipped.push('the server tests on PostgreSQL, which is not installed');
    const postgres = await startThrowawayPostgres();
    try {
      return nodeTests('server/test', { TEST_POSTGRES_URL: postgres.url });
    } finally {
      postgres.destroy();
    }
  },
  sync: () => nodeTests('mobile/test/sync'),
  app: () => run('npx', ['jest'], { cwd: 'mobile' }),
  bundles() {
    const folder = mkdtempSync(join(tmpdir(), 'shared-team-task-bundles-'));
    // Hermes' compiler is not built for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    try {
      expo(
        'export',
        '--platform',
        'ios',
        '--platform',
        'android',
        '--output-dir',
        folder,
        ...flags,
      );
    } finally {
      rmSync(folder, { recursive: true });
    }
  },
  browser() {
    if (!findChromium())
      return skipped.push('the browser tests: no chromium on the PATH or in CHROMIUM');
    buildWebApp();
    return nodeTests('e2e');
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
try {
  installPackages();
  for (const name of chosen) {
    if (!STAGES[name])
      throw new Error(
        `There is no stage "${name}". Choose from: ${Object.keys(STAGES).join(', ')}.`,
      );
    console.log(`\n=== ${name} ===`);
    await STAGES[name]();
  }
  for (const what of skipped) console.log(`SKIPPED ${what}`);
  if (skipped.length > 0 && process.env.CI === 'true')
    throw new Error('With CI=true nothing may be skipped.');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
