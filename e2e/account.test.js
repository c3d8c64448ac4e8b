import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeam, mailedCode } from '../server/test/support/api-client.js';
import { startWorld } from './support/phones.js';

test('three wrong codes make the person wait', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const phone = await phoneOf();
  await phone.enter('Email', ' Mara@Example.com ');
  await phone.press('Send code');
  await phone.field('Code').waitFor();
  // A phone may end the app while its owner reads the mail.
  await phone.reload();
  await phone.enter(
    'Code',
    mailedCode(server, 'mara@example.com') === '000000' ? '111111' : '000000',
  );
  for (const answer of [/2 tries left/, /1 try left/, /^Wait \d+ s$/]) {
    await phone.press('Sign in');
    await phone.see(answer);
  }
});

test('someone who joined by code adds an email, sets reminders and becomes the owner', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara] = await createTeam(server, ['Mara']);
  const { code } = (await mara.post(`${mara.path}/code`)).invite;
  const ana = await phoneOf();
  await ana.press('Have an invite code?');
  await ana.enter('Invite code', ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await ana.enter('Your name', 'Ana');
  await ana.press('Join');
  await ana.openCard('Add email');
  await ana.enter('Email', 'ana@example.com');
  await ana.press('Send code');
  await ana.field('Code').waitFor();
  await ana.enter('Code', mailedCode(server, 'ana@example.com'));
  await ana.press('Add email');

  await ana.press('Your profile');
  await ana.see('ana@example.com');
  await Promise.all([ana.waitForResponse('**/me'), ana.enter('Digest time', '06:15')]);
  await ana.reload();
  await ana.openTab('Settings');
  assert.equal(await ana.field('Digest time').inputValue(), '06:15');

  const owner = await phoneOf(mara);
  await owner.openTab('Settings');
  await owner.openCard('Leave Café');
  await owner.press('Leave team');
  await owner.see(/another owner|owner first/i);
  await owner.openTab('Team');
  await owner.openCard('Ana');
  await owner.press('Make owner');
  await ana.openTab('Team');
  await ana.see('Owner · ana@example.com');
});

test('the inbox marks what is unread, and leads to the task', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara, ana] = await createTeam(server, ['Mara', 'Ana']);
  for (const title of ['Mop', 'Sweep']) await mara.createTask({ title, assigneeIds: [ana.id] });
  const phone = await phoneOf(ana);
  await phone.openTab('Inbox, 2 unread');
  await phone.openCard('Mara assigned “Mop” to you');
  await phone.press('Accept');
  await phone.see('Accepted');
  await phone.press('Back');
  await phone.getByRole('tab', { name: 'Inbox, 1 unread' }).waitFor();
  await phone.press('Mark all read');
  await phone.getByRole('tab', { name: 'Inbox', exact: true }).waitFor();
  await phone.seeNo(/^New · /);
});

test('after a code dies under the finger, a new one can still be used', async (t) => {
  const { server, phoneOf } = await startWorld(t);
  const [mara] = await createTeam(server, ['Mara']);
  const [ana] = await createTeam(server, ['Ana'], { name: 'Flat' });
  const newCode = async () => (await mara.post(`${mara.path}/code`)).invite.code;
  const phone = await phoneOf(ana, { path: `/?code=${await newCode()}` });
  await phone.see('Join Café');
  const replacement = await newCode();
  await phone.press('Join');
  await phone.see('Code revoked');
  await phone.enter('Invite code', replacement);
  await phone.press('Join');
  await phone.button(/Café\. Switch team/).waitFor();
});
