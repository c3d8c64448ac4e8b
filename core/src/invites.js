/** Why an invite lets nobody in at the ISO time `now`: the first reason that applies, or null. */
export function whyInviteEnded({ revokedAt, expiresAt, usesLeft }, now) {
  if (revokedAt !== null) return 'revoked';
  if (expiresAt <= now) return 'expired';
  return usesLeft > 0 ? null : 'usedUp';
}
