import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/**
 * Opens and migrates the database. All that differs between the engines is behind this interface:
 *
 * - `kysely`: for a single query
 * - `read(work)`: runs `work(trx)` on one snapshot
 * - `write(work)`: runs `work(trx)` atomically, and resolves once that is on disk. It may run `work`
 *   again, so `work` touches nothing but `trx`.
 * - `announce(trx, keys)`: on commit, tells the other processes' `listen` handlers
 * - `listen({ onKeys, onGap })`: `onGap` means that announcements may have been missed
 * - `isOutage(error)`: whether an error is the database's and may pass, not the request's
 */
export async function openDatabase({ databaseUrl, file }) {
  const database = databaseUrl ? await openPostgres(databaseUrl) : openSqlite(file);
  try {
    await migrate(database.kysely);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
