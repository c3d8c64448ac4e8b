import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from './programs.js';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL cluster on loopback, in a temporary folder that `destroy` removes. */
export async function startThrowawayPostgres({ fsync = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'shared-team-task-pg-'));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });
  const options = `-p ${port} -k ${folder} -h 127.0.0.1 -c fsync=${fsync} -c max_connections=300`;
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    destroy() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
