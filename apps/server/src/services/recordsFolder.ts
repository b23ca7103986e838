import { randomUUID } from 'node:crypto';
import { constants, mkdirSync } from 'node:fs';
import { type FileHandle, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { OPENING_BYTES } from '@parchi/backend';

import { parsePhotoNames, type RecordsPiece } from '../validation/uploads';

import { createWriter, removeFiles, syncFolder, withFile } from './disk';

const MINUTE_MS = 60_000;
/** An upload that still runs, here or in another server on this folder, writes more often than this. */
const ABANDONED_MS = 2 * MINUTE_MS;
const RESUMABLE_MS = 24 * 60 * MINUTE_MS;
const RESUMABLE = '.resumable';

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

async function readAt(handle: FileHandle, offset: number, length: number) {
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}

/** Takes the photos' names off the end, which leaves the file that a download gives. */
async function finish(handle: FileHandle, { totalBytes, namesBytes }: RecordsPiece) {
  const sizeBytes = totalBytes - namesBytes;
  const photoNames = namesBytes > 0 ? parsePhotoNames(await readAt(handle, sizeBytes, namesBytes)) : [];
  await handle.truncate(sizeBytes);
  await handle.sync();
  const opening = (await readAt(handle, 0, OPENING_BYTES)).toString('hex');
  return { file: randomUUID() as string, sizeBytes, photoNames, opening };
}

export type ReceivedRecords = Awaited<ReturnType<typeof finish>>;

/** The backups' records. A file reaches `backups` only when it is whole and on disk. */
export function createRecordsFolder(dataDir: string, isServing: () => boolean) {
  const [incoming, kept] = [join(dataDir, 'incoming'), join(dataDir, 'backups')];
  [incoming, kept].forEach((folder) => mkdirSync(folder, { recursive: true }));
  void keepSwept(incoming, isServing);
  const write = createWriter(dataDir);

  /** A shop has one upload to go on with at most. */
  async function removeResumable(account: string) {
    const names = (await readdir(incoming)).filter((name) => name.startsWith(account));
    await removeFiles(names.map((name) => join(incoming, name)));
  }

  return {
    pathOf: (file: string) => join(kept, file),
    /** Gives how many bytes have come so far, or the whole file once it is in place. */
    async receive(account: string, piece: RecordsPiece, body: AsyncIterable<Buffer>) {
      const { id, resumable, totalBytes } = piece;
      let { offset } = piece;
      const part = join(incoming, resumable ? `${account}.${id}${RESUMABLE}` : randomUUID());
      if (offset === 0) await removeResumable(account);
      const { size } = await stat(part).catch(() => ({ size: 0 }));
      if (offset > size) return size;
      try {
        const received = await withFile(part, constants.O_RDWR | constants.O_CREAT, async (handle) => {
          for await (const chunk of body) {
            await write(handle, [chunk], offset);
            offset += chunk.length;
          }
          return offset === totalBytes ? finish(handle, piece) : handle.datasync().then(() => offset);
        });
        if (typeof received !== 'number') await rename(part, join(kept, received.file)).then(() => syncFolder(kept));
        return received;
      } catch (error) {
        if (!resumable) await removeFiles([part]);
        throw error;
      }
    },
  };
}

export type RecordsFolder = ReturnType<typeof createRecordsFolder>;
