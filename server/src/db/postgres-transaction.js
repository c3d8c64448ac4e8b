// Transactions on connections in pg's pipeline mode. A prepared statement that gives no rows is sent
// without waiting for its answer, which halves an action's round trips and its time under the team's lock.
import { Kysely, PostgresDialect } from 'kysely';

/** The handle for transactions on one connection. */
function pipelineOn(client) {
  let failure = null;
  const send = (...query) => client.query(...query).catch((error) => (failure ??= error));

  /** Answers come in order, so this one is also the verdict on all that was sent before it. */
  async function ask(...query) {
    const result = await send(...query);
    if (failure) throw failure;
    return result;
  }

  async function runPrepared({ name, sql: text, givesRows }, values) {
    if (givesRows) return (await ask({ name, text, values })).rows;
    send({ name, text, values });
    return [];
  }

  const pool = { connect: async () => ({ query: ask, release() {} }) };
  const trx = Object.assign(new Kysely({ dialect: new PostgresDialect({ pool }) }), {
    runPrepared,
  });

  return async function transaction(begin, work) {
    failure = null;
    send(begin);
    const result = await work(trx);
    await ask('commit');
    return result;
  };
}

const pipelineByClient = new WeakMap();

/** Runs `work(trx)` after the statement `begin`, and resolves once the commit has been confirmed. */
export async function inTransaction(pool, begin, work) {
  const client = await pool.connect();
  if (!pipelineByClient.has(client)) pipelineByClient.set(client, pipelineOn(client));
  let brokenBy;
  try {
    return await pipelineByClient.get(client)(begin, work);
  } catch (error) {
    await client.query('rollback').catch((cause) => (brokenBy = cause));
    throw error;
  } finally {
    client.release(brokenBy);
  }
}
