import { createSampleCafe } from '../../scripts/sample-cafe.js';

/** Everything that only an owner of the sample café can open. */
export async function owner({ server, phoneOf }, stop) {
  const { mara } = await createSampleCafe(server, 'UTC');
  await mara.post(`${mara.path}/invites`, { emails: ['zoe@example.com'] });
  await mara.post(`${mara.path}/code`);
  const phone = await phoneOf(mara);
  const at = (name, words) => stop(phone, name, words);
  await at('home', 'Created by me, open');
  await phone.openTab('All tasks');
  await at('all tasks', 'Open the counter');
  await phone.openCard('Open the counter');
  await at('occurrence', 'Skip this one');
  await phone.press('Edit');
  await at('which to edit', 'This and future');
  await phone.closeSheet();
  await phone.press('Back');
  await phone.flip('Show done');
  await at('done tasks', 'Show older done tasks');
  await phone.openCard('Take out the bins');
  await at('done task', 'Reopen');
  await phone.press('Back');
  await phone.press('Repeating (3)');
  await at('repeating', 'Order beans and milk');
  await phone.openCard('Take out the bins');
  await at('series', 'Missed');
  await phone.press('Back');
  await phone.press('Back');

  await phone.openTab('Team');
  await at('team', 'Share link');
  await phone.openCard('Ben');
  await at('member', 'Remove from team');
  await phone.closeSheet();
  await phone.openCard('Categories');
  await at('categories', 'Cleaning');
  await phone.press('Back');
  await phone.openCard('Team settings');
  await at('team settings', 'Save closed days');
  await phone.press('Back');

  await phone.openTab('Home');
  await phone.press('New task');
  await at('editor', 'Priority');
  await phone.press('Save');
  await at('editor, no title', 'The title cannot be empty.');
  await phone.enter('Title', 'Wipe the tables');
  await phone.choose('Several');
  await phone.tick('Ana');
  await phone.tick('Jo');
  await phone.choose('Weekly');
  await phone.tick('Monday');
  await phone.tick('Thursday');
  await phone.flip('Take turns');
  await at('editor, rota', /^Next: /);
  await phone.openCard('Steps');
  await phone.enter('Step 1', 'Inside\nTerrace');
  await phone.openCard('Category, location and notes');
  await phone.enter('Notes', 'The blue cloths, not the red ones.');
  await at('editor, details', 'Notes');
  await phone.press('Location: None');
  await at('location', 'New location');
  await phone.closeSheet();
  await phone.press('Back');
  await at('discard', 'Keep editing');
}
