import { DAY_MS, Refusal } from '@shared-team-task/core';
import { prepared } from '../db/prepared.js';
import { digest, randomToken } from './secrets.js';

export const SESSION_IDLE_MS = 365 * DAY_MS;

export const unauthenticated = () => new Refusal('unauthenticated', 'Please sign in again.');

const select = prepared((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'userId', 'usedAt', 'version'])
    .where('tokenHash', '=', $.tokenHash),
);

export async function findSession(db, tokenHash) {
  const [session] = await select(db, { tokenHash });
  if (!session) throw unauthenticated();
  return session;
}

export async function startSession({ db, now }, userId) {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, usedAt: now })
    .execute();
  return token;
}

/** The hook that closes every route. One opts out with `config: { access: 'public' or 'optional' }`. */
export const authenticate =
  ({ database, clock }) =>
  async (request) => {
    const { access } = request.routeOptions.config;
    const { authorization } = request.headers;
    if (access === 'public' || (access === 'optional' && !authorization)) return;
    const [, token] = /^Bearer +(\S+)$/i.exec(authorization ?? '') ?? [];
    if (!token) throw unauthenticated();
    const session = await findSession(database.kysely, digest(token));
    const now = clock.now();
    if (now - session.usedAt >= SESSION_IDLE_MS) throw unauthenticated();
    if (now - session.usedAt >= DAY_MS) {
      await database
        .write((db) =>
          db
            .updateTable('sessions')
            .set({ usedAt: now })
            .where('tokenHash', '=', session.tokenHash)
            .execute(),
        )
        // A full disk must not stop people from reading.
        .catch((error) => request.log.warn(error));
    }
    request.session = session;
  };
