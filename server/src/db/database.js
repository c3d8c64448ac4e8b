import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { migrate } from './migrate.js';
import { openSqlite } from './sqlite.js';

/**
 * Opens the database as it is. All that differs between the engines is behind this interface:
 *
 * - `kysely`: for a single query
 * - `read(work)`: runs `work(trx)` on one snapshot
 * - `write(work)`: runs `work(trx)` atomically, and resolves once that is on disk. It may run `work`
 *   again, so `work` touches nothing but `trx`.
 * - `announce(trx, keys)`: on commit, tells the other processes' `listen` handlers
 * - `listen({ onKeys, onGap })`: `onGap` means that announcements may have been missed
 * - `isOutage(error)`: whether an error is the database's and may pass, not the request's
 *
 * `kysely` and every `trx` also have `runPrepared(statement, values)`, which only `prepared` calls.
 */
export async function connect({ databaseUrl, file }) {
  try {
    if (databaseUrl) {
      // Loaded on demand: a server on SQLite is spared the memory.
      const { openPostgres } = await import('./postgres.js');
      return await openPostgres(databaseUrl);
    }
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    return openSqlite(file);
  } catch (cause) {
    // By the setting's name, since the address holds a password.
    const place = databaseUrl ? 'the database at DATABASE_URL' : `${file} in DATA_DIR`;
    throw new Error(`${place} cannot be opened (${cause.message || cause.code}).`, { cause });
  }
}

/** Opens the database and brings it to `format`, by default the latest. */
export async function openDatabase(settings, format) {
  const database = await connect(settings);
  try {
    await migrate(database.kysely, format);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Runs `work(database)` on a database that is being opened, and then closes it. */
export async function closingAfter(opening, work) {
  const database = await opening;
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
