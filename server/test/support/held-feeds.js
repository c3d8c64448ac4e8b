import assert from 'node:assert/strict';
import { HELD_REQUESTS_PER_PERSON } from '../../src/feed/hub.js';

/**
 * Gives `{ refusal, held }` once the server holds as many feed requests as a member may have. Nothing
 * tells that a request is held, so this sends one too many: its refusal shows that the others are.
 */
export async function holdFeeds(member) {
  const { cursor } = await member.load();
  const requests = Array.from({ length: HELD_REQUESTS_PER_PERSON + 1 }, () =>
    member.request('GET', `${member.path}/changes?since=${cursor}&wait=25`),
  );
  const [refusal, refused] = await Promise.race(
    requests.map(async (request) => [await request, request]),
  );
  assert.equal(refusal.status, 429);
  // Its queries queue behind theirs, so they have looked for changes and found none.
  await member.load();
  return { refusal, held: Promise.all(requests.filter((request) => request !== refused)) };
}
