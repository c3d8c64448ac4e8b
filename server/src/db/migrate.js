import { Migrator } from 'kysely';
import * as initial from './migrations/001-initial.js';

const MIGRATIONS = { '001-initial': initial };

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error(
      'This database was written by a newer release. Upgrade Shared Team Task to open it.',
    );
  }
  if (error) throw error;
}
