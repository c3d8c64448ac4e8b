// The team that the sync tests start from: the stand-in, virtual time, and phones to open.
import { cafeFor } from '../../../../server/test/support/cafe.js';
import { createDice } from './dice.js';
import { createNetwork } from './network.js';
import { createPhone } from './phone.js';
import { createVirtualTime } from './virtualTime.js';

export async function worldFor(t, options) {
  const cafe = await cafeFor(t, options);
  const time = createVirtualTime(cafe.server.clock.now().getTime());
  cafe.server.services.clock.now = time.now;
  const network = createNetwork({ time, serverUrl: () => cafe.server.url });
  const dice = createDice(t.name);

  /** Lets held requests hear of what the test did on the server, and then `ms` pass. */
  function pass(ms = 2000) {
    network.wakeHeld();
    return time.pass(ms);
  }

  const newPhone = (person, disk) => createPhone({ time, network, dice }, person, disk);

  return {
    ...cafe,
    time,
    pass,
    newPhone,
    newId: dice.uuid,
    restart: (phone) => time.finish(phone.start()),

    /** A phone that has loaded its person's team. */
    async phoneOf(person, disk) {
      const phone = newPhone(person, disk);
      await time.finish(phone.start());
      await pass();
      return phone;
    },
  };
}

/** A `fateOf` that meets the next `times` actions with `fate`. */
export function forActions(fate, times = Infinity) {
  let left = times;
  return ({ action }) => (action && left-- > 0 ? fate : undefined);
}

export const done = (task) => ({ type: 'task.done', taskId: task.id });

export const tasksFor = async (owner, assignee, ...titles) => {
  const tasks = [];
  for (const title of titles)
    tasks.push(await owner.createTask({ title, assigneeIds: [assignee.id] }));
  return tasks;
};

export const doneOnServer = async (person) =>
  (await person.load()).tasks
    .filter((task) => task.status === 'done')
    .map((task) => task.title)
    .sort();
