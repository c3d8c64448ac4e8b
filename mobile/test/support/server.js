import { fork } from 'node:child_process';
import { once } from 'node:events';
import { apiClient, inTeam } from '../../../server/test/support/api-client';

/** Starts serve.js. `onPush` gets each push as the relay would. */
export async function startServer(onPush) {
  const child = fork(require.resolve('./serve.js'), { execArgv: [] });
  const waiting = [];
  child.on('message', ({ push, id, result }) => (push ? onPush(push) : waiting[id](result)));
  const ask = (command, argument) =>
    new Promise((resolve) => child.send({ id: waiting.push(resolve) - 1, command, argument }));
  const url = await ask('url');
  const asClient = (person) =>
    inTeam({ ...person, ...apiClient(url, person.token) }, person.teamId);

  return {
    url,
    mails: () => ask('mails'),
    hasPushToken: (person) => ask('hasPushToken', person.id),
    advance: (ms) => ask('advance', ms),
    runJobs: () => ask('runJobs'),

    /** A new team on a Monday at 09:00, with Mara as its owner and Ana as a member. */
    async openCafe() {
      const { mara, ana, now } = await ask('openCafe');
      return { mara: asClient(mara), ana: asClient(ana), today: now.slice(0, 10) };
    },

    stop() {
      child.disconnect();
      return once(child, 'exit');
    },
  };
}
