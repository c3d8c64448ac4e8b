// Requests that collide outside any one team's lock. On PostgreSQL they run truly side by side.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailedCode, signIn } from './support/api-client.js';
import {
  answerTo,
  cafeFor,
  invitedCode,
  pushesAt,
  registerPhones,
  secondTeamOf,
  tryJoin,
} from './support/cafe.js';

const ROUNDS = Array.from({ length: 8 }, (_, index) => index);

test('an address gets one account, whichever ways to it are taken at once', async (t) => {
  const { server, mara, ana, stranger } = await cafeFor(t, { names: ['Mara', 'Ana'] });
  const home = await secondTeamOf(mara);
  for (const round of ROUNDS) {
    const email = `new${round}@example.com`;
    await mara.post(`${mara.path}/invites`, { emails: [email] });
    const toCafe = invitedCode(server, email);
    await home.post(`${home.path}/invites`, { emails: [email] });
    const toHome = invitedCode(server, email);
    await stranger.post('/auth/code', { email });
    const signInCode = mailedCode(server, email);
    await ana.post('/me/email/code', { email });
    // Either code's first use would make the other wait, so each round has one of them.
    const byCode = () =>
      round % 2 === 0
        ? stranger.request('POST', '/auth/verify', { email, code: signInCode })
        : ana.request('POST', '/me/email', { email, code: mailedCode(server, email) });

    const replies = await Promise.all([
      tryJoin(stranger, toCafe),
      tryJoin(stranger, toHome),
      byCode(),
    ]);

    const refusals = replies.flatMap(({ code }) => code ?? []);
    assert.deepEqual(
      refusals.filter((code) => !['sign_in_required', 'already_exists'].includes(code)),
      [],
    );
    assert.equal(new Set(replies.flatMap(({ body }) => body.user?.id ?? [])).size, 1);
  }
});

test('what an account asks for while it is being deleted is done first or refused', async (t) => {
  const { server } = await cafeFor(t, { names: ['Mara'] });
  for (const round of ROUNDS) {
    const person = await signIn(server, `Guest ${round}`);

    const answers = await Promise.all([
      answerTo(person.request('DELETE', '/me', { confirm: 'DELETE' })),
      answerTo(person.request('POST', '/teams', { name: 'Home', timezone: 'UTC' })),
    ]);

    assert.match(answers.join(), /^(ok,401 unauthenticated|409 sole_owner,ok)$/);
  }
});

test('a digest time and a time zone that are saved at once both count', async (t) => {
  const { server, mara, ...others } = await cafeFor(t);
  const people = [mara, others.ana, others.ben];
  await mara.createTask({ title: 'Mop', dueAt: '2027-01-04T20:00Z' });
  await registerPhones(...people);

  await Promise.all(
    people.flatMap((person) =>
      [{ digestTime: '05:00' }, { timezone: 'America/Noronha' }].map((change) =>
        person.patch('/me', change),
      ),
    ),
  );

  assert.equal((await pushesAt(server, '2027-01-04T07:00Z')).length, people.length);
});
