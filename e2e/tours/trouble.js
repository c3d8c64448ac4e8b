import { createTeam } from '../../server/test/support/api-client.js';

/** Loading, offline, refused and gone. */
export async function trouble({ server, phoneOf }, stop) {
  const [mara, ana, ben] = await createTeam(server, ['Mara', 'Ana', 'Ben']);
  const milk = await mara.createTask({ title: 'Take in the milk' });
  const mop = await mara.createTask({ title: 'Mop', assigneeIds: [ana.id], steps: ['Bar'] });
  await mara.createTask({ title: 'Lock up', steps: ['Back door'] });

  let release;
  const released = new Promise((resolve) => (release = resolve));
  const phone = await phoneOf(ana, {
    prepare: (page) => page.route('**/changes*', (route) => released.then(() => route.continue())),
  });
  const at = (name, words) => stop(phone, name, words);
  await at('loading', 'Café');
  release();
  await phone.openTab('All tasks');
  await phone.openCard('Lock up');
  await phone.tick('Back door');
  await at('claim and tick', 'Claim and tick');
  await phone.closeSheet();
  await phone.press('Back');

  await phone.goOffline();
  await phone.press('Claim: Take in the milk');
  await at('offline', 'Claim waiting');
  await phone.openCard('Offline – changes will sync');
  await at('unsent changes', 'Unsent changes');
  await phone.closeSheet();
  await phone.openTab('Inbox');
  await at('inbox, offline', 'Inbox');
  await phone.openTab('Home');
  await phone.openCard('Mop');
  await at('task, offline', 'The history needs a connection.');
  await ben.act('task.claim', { taskId: milk.id });
  await mara.act('task.delete', { taskId: mop.id });
  await phone.goOnline();
  await phone.see('Back to the list');
  await at('refused and deleted', 'Already claimed');
}
