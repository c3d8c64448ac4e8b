import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { startStandIn } from '../../src/stand-in.js';

/** Set by the test command for its second run of these tests. */
export const postgresUrl = process.env.TEST_POSTGRES_URL;

export const MONDAY_6AM = '2027-01-04T06:00:00Z';

/** The address of a new, empty database in the cluster at `clusterUrl`. */
export async function newPostgresDatabase(clusterUrl = postgresUrl) {
  const url = new URL(clusterUrl);
  url.pathname = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${url.pathname.slice(1)}`);
  await client.end();
  return url.href;
}

/** A stand-in on this run's database engine, closed when the test `t` ends. */
export async function standInFor(t, options) {
  const databaseUrl = options?.databaseUrl ?? (postgresUrl && (await newPostgresDatabase()));
  const server = await startStandIn({ now: MONDAY_6AM, databaseUrl, ...options });
  t.after(() => server.close());
  return { ...server, databaseUrl };
}

/** A second server on the same database. On SQLite, which has one process, the server itself. */
export const peerOf = async (t, server) =>
  server.databaseUrl
    ? standInFor(t, { databaseUrl: server.databaseUrl, now: server.clock.now() })
    : server;
