import { type FileHandle, open, rm, statfs } from 'node:fs/promises';

import { totalLength } from '@parchi/backend';

import { ApiError } from '../apiError';

/** Uploads never take the last of the disk, which the payment ledger needs. */
const RESERVE_BYTES = 256 * 1024 * 1024;
const CHECK_EVERY_BYTES = 16 * 1024 * 1024;

const noRoom = () => new ApiError('server_full', 'The server has no room for this backup.');

export const hasCode = (error: unknown, code: string) => (error as NodeJS.ErrnoException).code === code;

export async function withFile<Result>(
  path: string,
  flags: string | number,
  work: (handle: FileHandle) => Promise<Result>,
) {
  try {
    const handle = await open(path, flags);
    return await work(handle).finally(() => handle.close());
  } catch (error) {
    throw hasCode(error, 'ENOSPC') ? noRoom() : error;
  }
}

export const syncFolder = (folder: string) => withFile(folder, 'r', (handle) => handle.sync());

export async function removeFiles(paths: string[]) {
  for (const path of paths) await rm(path, { force: true });
}

/** Gives the way to write what an upload brings. Only bytes that have arrived count against the disk. */
export function createWriter(dataDir: string) {
  let uncheckedBytes = CHECK_EVERY_BYTES;
  return async function write(handle: FileHandle, parts: Buffer[], offset: number) {
    const length = totalLength(parts);
    if ((uncheckedBytes += length) >= CHECK_EVERY_BYTES) {
      const { bavail, bsize } = await statfs(dataDir);
      if (bavail * bsize < RESERVE_BYTES) throw noRoom();
      uncheckedBytes = 0;
    }
    if ((await handle.writev(parts, offset)).bytesWritten < length) throw noRoom();
  };
}
