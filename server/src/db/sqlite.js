import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

// SQLite can roll a migration back, though Kysely does not assume so.
class TransactionalDialect extends SqliteDialect {
  createAdapter() {
    return Object.create(new SqliteAdapter(), { supportsTransactionalDdl: { value: true } });
  }
}

/** Writes that arrive together share one commit, and so one fsync. A savepoint keeps each atomic. */
function groupCommitter(kysely, sqlite, run) {
  let waiting = [];

  async function runInSavepoint(trx, { work }) {
    run('savepoint work');
    try {
      return { value: await work(trx) };
    } catch (error) {
      // A full disk rolls back the whole transaction, and the writes before this one with it.
      if (!sqlite.inTransaction) throw error;
      run('rollback to work');
      return { error };
    } finally {
      if (sqlite.inTransaction) run('release work');
    }
  }

  async function commitTogether(trx, writes) {
    run('begin immediate');
    try {
      const results = [];
      for (const write of writes) results.push(await runInSavepoint(trx, write));
      run('commit');
      return results;
    } finally {
      if (sqlite.inTransaction) run('rollback');
    }
  }

  async function flush() {
    const writes = waiting;
    waiting = [];
    const results = await kysely
      .connection()
      .execute((trx) => commitTogether(trx, writes))
      .catch((error) => writes.map(() => ({ error })));
    writes.forEach(({ resolve, reject }, index) => {
      const { value, error } = results[index];
      if (error) reject(error);
      else resolve(value);
    });
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}

export function openSqlite(file) {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => sqlite.prepare(sql) });
  const database = {
    prepare: (sql) => statements.memo(sql),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  const kysely = new Kysely({ dialect: new TransactionalDialect({ database }) });
  return {
    kysely,
    read: (work) => kysely.transaction().execute(work),
    write: groupCommitter(kysely, sqlite, (sql) => statements.memo(sql).run()),
    // One process serves a SQLite file, so there is nobody to tell or to hear from.
    announce() {},
    listen() {},
    isOutage: (error) => /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/.test(error.code),
    close: () => kysely.destroy(),
  };
}
