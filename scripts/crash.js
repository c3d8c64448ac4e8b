// `npm run crash` kills the server 100 times on each database; `npm run crash -- 10` does fewer.
import { installPackages } from './checkout.js';
import { findPostgres } from './programs.js';
import { startThrowawayPostgres } from './throwaway-postgres.js';

const rounds = Number(process.argv[2] ?? 100);
if (!Number.isInteger(rounds) || rounds < 1) {
  console.error('Usage: npm run crash -- [number of rounds]');
  process.exit(2);
}

installPackages();
const { crashRounds } = await import('../server/test/support/crash-rounds.js');
const { newSqliteStorage, newStorage } = await import('../server/test/support/storage.js');

async function report(engine, storage) {
  console.log(`${engine}: ${rounds} kills…`);
  const { acknowledged, appliedUnanswered, killsInJobPass } = await crashRounds(storage, rounds);
  console.log(`  ${killsInJobPass} fell inside the job pass
  ${acknowledged} actions were acknowledged, and ${appliedUnanswered} more applied but not answered
  none was lost, half applied or applied twice, and no occurrence doubled`);
}

await report('SQLite', await newSqliteStorage());
if (findPostgres()) {
  const postgres = await startThrowawayPostgres({ fsync: true });
  try {
    await report('PostgreSQL', await newStorage(postgres.url));
  } finally {
    postgres.destroy();
  }
} else {
  console.log('SKIPPED PostgreSQL, which is not installed');
}
