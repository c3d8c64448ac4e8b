import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, pick, Refusal } from '@shared-team-task/core';
import { randomCode } from '../auth/secrets.js';
import { toIso } from '../time/iso.js';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;
// No 0, O, 1 or I: people read codes aloud and copy them off a wall.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const joinLink = (publicUrl, code) => `${publicUrl}/join?code=${code}`;

/** An email invite's code goes only to that mailbox, so no record holds it. */
export const inviteRecord = (invite) => ({
  ...pick(invite, ['id', 'teamId', 'kind', 'email', 'maxUses', 'usesLeft', 'createdBy']),
  expiresAt: toIso(invite.expiresAt),
  revokedAt: toIso(invite.revokedAt),
});

export async function createInvite(team, { email = null, createdBy }) {
  const maxUses = email ? 1 : LIMITS.teamCodeUses;
  const invite = await team.db
    .insertInto('invites')
    .values({
      id: randomUUID(),
      teamId: team.id,
      kind: email ? 'email' : 'code',
      code: randomCode(CODE_ALPHABET, LIMITS.inviteCodeLength),
      email,
      maxUses,
      usesLeft: maxUses,
      expiresAt: team.write.now + INVITE_LIFETIME_MS,
      createdBy,
      seq: team.nextSeq(),
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return invite ?? createInvite(team, { email, createdBy });
}

export const findInvite = (db, match) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();

export const updateInvite = (db, id, changes) =>
  db.updateTable('invites').set(changes).where('id', '=', id).execute();

export const deleteInvitesTo = (db, email) =>
  db.deleteFrom('invites').where('email', '=', email).execute();

/** The where-clause of invites that still let someone in. */
export const isUsable = (now) => (eb) =>
  eb.and([eb('revokedAt', 'is', null), eb('expiresAt', '>', now), eb('usesLeft', '>', 0)]);

export function refuseUnusable({ revokedAt, expiresAt, usesLeft, kind }, now) {
  if (revokedAt !== null) throw new Refusal('code_revoked', 'Code revoked');
  if (expiresAt <= now) throw new Refusal('code_expired', 'Code expired');
  if (usesLeft > 0) return;
  throw kind === 'code'
    ? new Refusal('code_used_up', 'Code used up')
    : new Refusal('code_already_used', 'Code already used');
}

export const invitesAwaiting = (db, email, now) =>
  db
    .selectFrom('invites')
    .innerJoin('teams', 'teams.id', 'invites.teamId')
    .select(['invites.id', 'teamId', 'teams.name as teamName'])
    .where('email', '=', email)
    .where('dismissedAt', 'is', null)
    .where(isUsable(now))
    .orderBy('expiresAt')
    .execute();

/** The accounts whose Home shows an invite to this team. */
export const inviteeIdsOf = async (db, teamId, now) =>
  (
    await db
      .selectFrom('invites')
      .innerJoin('users', 'users.email', 'invites.email')
      .select('users.id')
      .where('teamId', '=', teamId)
      .where(isUsable(now))
      .execute()
  ).map((user) => user.id);
