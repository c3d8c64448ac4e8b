import { randomUUID } from 'node:crypto';
import { unauthenticated } from '../auth/sessions.js';
import { nextDigestAt } from '../reminders/digest-time.js';
import { teamIdsOf, updateMember } from '../teams/membership.js';
import { toIso } from '../time/iso.js';

export const userRecord = ({ id, email, displayName, createdAt, lastTeamId }) => ({
  id,
  email,
  displayName,
  createdAt: toIso(createdAt),
  lastTeamId,
});

export const settingsRecord = ({ id, digestOn, digestTime, dueSoonMinutes, timezone }) => ({
  userId: id,
  digestOn: Boolean(digestOn),
  digestTime,
  dueSoonMinutes,
  timezone,
});

export async function findUser(db, id) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw unauthenticated();
  return user;
}

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export function createUser({ db, now }, profile) {
  const user = {
    id: randomUUID(),
    createdAt: now,
    version: 0,
    dueSoonMinutes: 30,
    digestOn: 1,
    digestTime: '07:30',
    ...profile,
  };
  return db
    .insertInto('users')
    .values({ ...user, digestAt: nextDigestAt(user, now) })
    .returningAll()
    .executeTakeFirst();
}

/** Locks the teams with these ids, in id order, and gives those that exist. */
export async function openTeams(write, teamIds) {
  const teams = [];
  for (const teamId of [...new Set(teamIds)].sort()) teams.push(await write.openTeam(teamId));
  return teams.filter(Boolean);
}

/** Changes a person. A new name or address also reaches the rosters of their teams. */
export async function updateUser(write, userId, changes) {
  const showsInRosters = 'displayName' in changes || 'email' in changes;
  const teams = await openTeams(write, showsInRosters ? await teamIdsOf(write.db, userId) : []);
  await write.db.updateTable('users').set(changes).where('id', '=', userId).execute();
  for (const team of teams) await updateMember(team, userId, {});
  write.touchedUserIds.add(userId);
}
