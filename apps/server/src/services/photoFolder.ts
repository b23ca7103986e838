import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createWriter, hasCode, removeFiles, syncFolder, withFile } from './disk';
import { splitBody } from './splitBody';

const BLOCK_BYTES = 2_000_000;

export interface Place {
  file: string;
  start: number;
}

/**
 * The photos' files, in a folder for each account. The photos of one upload share a file, and so a flush. A file counts
 * only once a row names it.
 */
export function createPhotoFolder(dataDir: string) {
  const root = join(dataDir, 'photos');
  mkdirSync(root, { recursive: true });
  const write = createWriter(dataDir);
  const pathOf = (account: string, file: string) => join(root, account, file);
  const arriving = new Set<string>();

  async function folderOf(account: string) {
    const folder = join(root, account);
    if (await mkdir(folder, { recursive: true })) await syncFolder(root);
    return folder;
  }

  async function writeWhole(account: string, file: string, sizeBytes: number, body: AsyncIterable<Buffer>) {
    const folder = await folderOf(account);
    const take = splitBody(body);
    await withFile(pathOf(account, file), 'wx', async (handle) => {
      for (let offset = 0; offset < sizeBytes; offset += BLOCK_BYTES) {
        await write(handle, await take(Math.min(BLOCK_BYTES, sizeBytes - offset)), offset);
      }
      await Promise.all([handle.datasync(), syncFolder(folder)]);
    });
  }

  return {
    /** Calls `record` once the file is on disk for good, and keeps the file if that gives true. */
    async receive(account: string, sizeBytes: number, body: AsyncIterable<Buffer>, record: (file: string) => boolean) {
      const file = randomUUID();
      let isWanted = false;
      arriving.add(file);
      try {
        await writeWhole(account, file, sizeBytes, body);
        isWanted = record(file);
      } finally {
        arriving.delete(file);
        if (!isWanted) await removeFiles([pathOf(account, file)]);
      }
    },
    /** Gives how many bytes it read, and 0 for a file that is gone. */
    readInto: (account: string, { file, start }: Place, into: Buffer) =>
      withFile(
        pathOf(account, file),
        'r',
        async (handle) => (await handle.read(into, { position: start })).bytesRead,
      ).catch((error: unknown) => (hasCode(error, 'ENOENT') ? 0 : Promise.reject(error))),
    /** Also takes what a crash left before its row was written. */
    async removeAllBut(account: string, listWanted: () => string[]) {
      const files = await readdir(await folderOf(account));
      const wanted = new Set([...listWanted(), ...arriving]);
      await removeFiles(files.filter((file) => !wanted.has(file)).map((file) => pathOf(account, file)));
    },
  };
}

export type PhotoFolder = ReturnType<typeof createPhotoFolder>;
