import { join } from 'node:path';
import { startStandIn } from '../../../../server/src/stand-in.js';
import { temporaryFolder } from '../../../../server/test/support/storage.js';

/** A stand-in on a database file, so that it can be stopped and started. It follows `time`. */
export async function startHost(time) {
  const file = join(temporaryFolder(), 'simulation.sqlite');
  let server = null;

  async function start() {
    server = await startStandIn({ file, webRoot: null });
    server.services.clock.now = time.now;
  }

  await start();
  return {
    start,
    server: () => server,

    async stop() {
      await server?.close();
      server = null;
    },

    /** Rises with every change to a team. */
    async changeCount() {
      const teams = await server.services.database.kysely
        .selectFrom('teams')
        .select('seq')
        .execute();
      return teams.reduce((sum, { seq }) => sum + seq, 0);
    },
  };
}
