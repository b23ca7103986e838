import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, mkdirSync, openSync, readdirSync, rmSync, statSync } from 'node:fs';
import { open, rename, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { OPENING_BYTES } from '@parchi/backend';

import { ApiError } from '../apiError';

/** Uploads never take the last of the disk, which the payment ledger needs. */
const RESERVE_BYTES = 256 * 1024 * 1024;
const BLOCK_BYTES = 1024 * 1024;
const FLUSH_BYTES = 128 * BLOCK_BYTES;

/** A newer part may belong to another server that is running on this folder. */
const ABANDONED_MS = 5 * 60_000;

const noRoom = () => new ApiError('server_full', 'The server has no room for this backup.');

/** Writes a body to disk for good, and gives its first bytes. */
async function writeDurably(body: Readable, path: string, signal: AbortSignal) {
  const handle = await open(path, 'w+');
  // Flushing along the way spares the phone a long silence after the last of several gigabytes.
  let flushed = Promise.resolve();
  let unflushed = 0;
  try {
    const written = pipeline(body, createWriteStream(path, { flags: 'r+', highWaterMark: BLOCK_BYTES }), { signal });
    body.on('data', ({ length }: Buffer) => {
      unflushed += length;
      if (unflushed < FLUSH_BYTES) return;
      unflushed = 0;
      flushed = flushed.then(() => handle.datasync());
      flushed.catch(() => body.destroy());
    });
    await written;
    await flushed;
    await handle.sync();
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(OPENING_BYTES), 0, OPENING_BYTES, 0);
    return buffer.toString('hex', 0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** The encrypted files. One reaches `backups` only when it is whole and on disk. */
export function createBlobFolder(dataDir: string) {
  const incoming = join(dataDir, 'incoming');
  const kept = join(dataDir, 'backups');
  [incoming, kept].forEach((folder) => mkdirSync(folder, { recursive: true }));
  for (const part of readdirSync(incoming).map((name) => join(incoming, name))) {
    const touchedAt = statSync(part, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (Date.now() - touchedAt > ABANDONED_MS) rmSync(part, { force: true });
  }
  let promisedBytes = 0;

  return {
    async receive(body: Readable, sizeBytes: number, signal: AbortSignal) {
      const file: string = randomUUID();
      const part = join(incoming, file);
      promisedBytes += sizeBytes;
      try {
        const { bavail, bsize } = await statfs(incoming);
        if (bavail * bsize < promisedBytes + RESERVE_BYTES) throw noRoom();
        const opening = await writeDurably(body, part, signal);
        await rename(part, join(kept, file));
        return { file, opening };
      } catch (error) {
        await rm(part, { force: true });
        throw (error as NodeJS.ErrnoException).code === 'ENOSPC' ? noRoom() : error;
      } finally {
        promisedBytes -= sizeBytes;
      }
    },
    // Opened at once, so that a download survives its file being pruned.
    read: (file: string) => createReadStream('', { fd: openSync(join(kept, file), 'r'), highWaterMark: BLOCK_BYTES }),
    remove: (file: string) => rm(join(kept, file), { force: true }),
  };
}

export type BlobFolder = ReturnType<typeof createBlobFolder>;
