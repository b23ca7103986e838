import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { DeclaredPhoto } from '../validation/uploads';

import { createWriter, hasCode, removeFiles, syncFolder, withFile } from './disk';
import { splitBody } from './splitBody';

export type ArrivedPhoto = DeclaredPhoto & { file: string };

/** The photos' files, in a folder for each account. A file counts only once a row names it. */
export function createPhotoFolder(dataDir: string) {
  const write = createWriter(dataDir);
  const folderOf = (account: string) => join(dataDir, 'photos', account);
  const arriving = new Set<string>();

  /** The folder's flush waits only until every file is in it, so that the disk takes it along with theirs. */
  async function writeAll(folder: string, photos: ArrivedPhoto[], body: AsyncIterable<Buffer>) {
    const take = splitBody(body);
    const writes: Promise<void>[] = [];
    let uncreated = photos.length;
    async function fill(handle: FileHandle, parts: Buffer[]) {
      const isLast = --uncreated === 0;
      await write(handle, parts, 0);
      await Promise.all([handle.datasync(), isLast && syncFolder(folder)]);
    }
    await mkdir(folder, { recursive: true });
    try {
      for (const { file, sizeBytes } of photos) {
        const parts = await take(sizeBytes);
        const written = withFile(join(folder, file), 'wx', (handle) => fill(handle, parts));
        writes.push(written);
        written.catch(() => {});
      }
      await Promise.all(writes);
    } finally {
      await Promise.allSettled(writes);
    }
  }

  return {
    /** Calls `record` once every file is on disk for good. */
    async receive(
      account: string,
      declared: DeclaredPhoto[],
      body: AsyncIterable<Buffer>,
      record: (photos: ArrivedPhoto[]) => ArrivedPhoto[],
    ) {
      const photos = declared.map((photo) => ({ ...photo, file: randomUUID() }));
      let unwanted: ArrivedPhoto[] = photos;
      photos.forEach(({ file }) => arriving.add(file));
      try {
        await writeAll(folderOf(account), photos, body);
        unwanted = record(photos);
      } finally {
        photos.forEach(({ file }) => arriving.delete(file));
        await removeFiles(unwanted.map(({ file }) => join(folderOf(account), file)));
      }
    },
    /** Gives how many bytes it read, and 0 for a file that is gone. */
    readInto: (account: string, file: string, into: Buffer) =>
      withFile(join(folderOf(account), file), 'r', async (handle) => (await handle.read(into)).bytesRead).catch(
        (error: unknown) => (hasCode(error, 'ENOENT') ? 0 : Promise.reject(error)),
      ),
    /** Also takes what a crash left before its row was written. */
    async removeAllBut(account: string, listWanted: () => string[]) {
      await mkdir(folderOf(account), { recursive: true });
      const files = await readdir(folderOf(account));
      const wanted = new Set([...listWanted(), ...arriving]);
      await removeFiles(files.filter((file) => !wanted.has(file)).map((file) => join(folderOf(account), file)));
    },
  };
}

export type PhotoFolder = ReturnType<typeof createPhotoFolder>;
