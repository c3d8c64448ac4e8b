// The server as an operator runs it: a process of its own, set up by environment variables.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { VARIABLES } from '../../src/settings.js';
import { apiClient, inTeam } from './api-client.js';
import { startMailbox } from './mailbox.js';

export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

// A setting in the developer's own shell could point a test at real data.
const neutralEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !(name in VARIABLES)),
);

function launch([program, ...args], env, { cwd, stderr = 'pipe' } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...neutralEnvironment, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', stderr],
  });
  const printed = { output: '' };
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (printed.output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output: printed.output }));
  return { child, printed, ended };
}

/** Runs the command to its end, and gives its exit `status` and `output`. */
export const runCommand = (args, env, { command = [process.execPath, CLI], ...options } = {}) =>
  launch([...command, ...args], env, options).ended;

/** Resolves once the server listens. `stop(signal)` gives what `runCommand` gives. */
export async function startProcess(env, { command = [process.execPath, CLI], ...options } = {}) {
  const mailbox = await startMailbox();
  const { child, printed, ended } = launch(command, { SMTP_URL: mailbox.url, ...env }, options);
  const closed = ended.finally(mailbox.close);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)\n/.exec(printed.output) ?? [];
      if (address) resolve(address);
    });
    closed.then(({ output }) => reject(new Error(`The server did not start: ${output}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    mails: mailbox.mails,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return closed;
    },
  };
}

/** A server process that is stopped when the test `t` ends. */
export async function processFor(t, env, options) {
  const server = await startProcess(env, options);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

/** The same member of the same team, talking to another server. */
export const through = (server, member) =>
  inTeam({ ...member, ...apiClient(server.url, member.token) }, member.teamId);
