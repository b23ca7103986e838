import { randomUUID } from 'node:crypto';
import { constants, mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { ApiError } from '../apiError';

/** Uploads never take the last of the disk, which the payment ledger needs. */
const RESERVE_BYTES = 256 * 1024 * 1024;
const CHECK_EVERY_BYTES = 16 * 1024 * 1024;

const MINUTE_MS = 60_000;
/** An upload that still runs, here or in another server on this folder, writes more often than this. */
const ABANDONED_MS = 2 * MINUTE_MS;
const RESUMABLE_MS = 24 * 60 * MINUTE_MS;
const RESUMABLE = '.resumable';

const noRoom = () => new ApiError('server_full', 'The server has no room for this backup.');
export const hasCode = (error: unknown, code: string) => (error as NodeJS.ErrnoException).code === code;

async function syncFolder(folder: string) {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

async function remove(paths: string[]) {
  for (const path of paths) await rm(path, { force: true });
}

async function sweep(incoming: string) {
  for (const name of await readdir(incoming)) {
    const idleMs = Date.now() - (await stat(join(incoming, name))).mtimeMs;
    if (idleMs > (name.endsWith(RESUMABLE) ? RESUMABLE_MS : ABANDONED_MS)) await rm(join(incoming, name));
  }
}

async function keepSwept(incoming: string, isServing: () => boolean) {
  while (isServing()) {
    // A part that ends during a sweep cuts it short, and the next sweep goes on.
    await sweep(incoming).catch(() => {});
    await pause(MINUTE_MS, null, { ref: false });
  }
}

/** The encrypted files. One leaves `incoming` only when it is whole and on disk. */
export function createBlobFolder(dataDir: string, isServing: () => boolean) {
  const incoming = join(dataDir, 'incoming');
  for (const folder of ['incoming', 'backups']) mkdirSync(join(dataDir, folder), { recursive: true });
  void keepSwept(incoming, isServing);
  let uncheckedBytes = CHECK_EVERY_BYTES;

  /** Only bytes that have arrived count against the disk. */
  async function checkRoom(arrivedBytes: number) {
    if ((uncheckedBytes += arrivedBytes) < CHECK_EVERY_BYTES) return;
    const { bavail, bsize } = await statfs(incoming);
    if (bavail * bsize < RESERVE_BYTES) throw noRoom();
    uncheckedBytes = 0;
  }

  return {
    backupPath: (file: string) => join(dataDir, 'backups', file),
    photoPath: (account: string, file: string) => join(dataDir, 'photos', account, file),
    newPart: () => join(incoming, randomUUID()),
    resumablePart: (account: string, id: string) => join(incoming, `${account}.${id}${RESUMABLE}`),
    async removeResumable(account: string) {
      const names = (await readdir(incoming)).filter((name) => name.startsWith(account));
      await remove(names.map((name) => join(incoming, name)));
    },
    /** Writes into a part from `offset`, and gives the open file. */
    async write(part: string, chunks: AsyncIterable<Buffer>, offset = 0) {
      const handle = await open(part, constants.O_RDWR | constants.O_CREAT);
      try {
        for await (const chunk of chunks) {
          await checkRoom(chunk.length);
          const { bytesWritten } = await handle.write(chunk, 0, chunk.length, offset);
          if (bytesWritten < chunk.length) throw noRoom();
          offset += bytesWritten;
        }
        return handle;
      } catch (error) {
        await handle.close();
        throw hasCode(error, 'ENOSPC') ? noRoom() : error;
      }
    },
    /** Moves parts that are on disk for good to their paths, which share one folder. */
    async keep(moves: { part: string; path: string }[]) {
      const folder = dirname(moves[0]?.path ?? incoming);
      await mkdir(folder, { recursive: true });
      await Promise.all(moves.map(({ part, path }) => rename(part, path)));
      await syncFolder(folder);
    },
    remove,
  };
}

export type BlobFolder = ReturnType<typeof createBlobFolder>;
