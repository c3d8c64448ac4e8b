// A real file system that can be filled: a tmpfs that only one process tree sees. It needs Linux with
// user namespaces, but not root.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from './storage.js';

const SIZE = 32 * 1024 * 1024;
// Mounting takes root inside the namespace, and PostgreSQL then insists on being someone else.
const MOUNT_THEN_RUN = `mkdir -p "$0" && mount -t tmpfs -o size=${SIZE},mode=700 tmpfs "$0" &&
  touch "$0/ballast" && exec unshare --map-user=1000 --map-group=1000 "$@"`;

/** Put before a command, this runs it with a small disk at `folder`. */
export const withSmallDisk = (folder) => [
  'unshare',
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  MOUNT_THEN_RUN,
  folder,
];

export function canMountSmallDisk() {
  const [program, ...args] = withSmallDisk(temporaryFolder());
  return spawnSync(program, [...args, 'true']).status === 0;
}

/** Fills the disk that process `pid` has at `folder`. Returns the function that frees it again. */
export function fillDisk(pid, folder) {
  const ballast = join(`/proc/${pid}/root`, folder, 'ballast');
  assert.throws(() => writeFileSync(ballast, Buffer.alloc(SIZE), { flag: 'r+' }), {
    code: 'ENOSPC',
  });
  return () => truncateSync(ballast);
}
