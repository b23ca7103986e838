import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { LENGTH_BYTES } from '@parchi/backend';

import { ApiError } from '../apiError';
import type { DeclaredPhoto } from '../validation/uploads';

import { type BlobFolder, hasCode } from './blobFolder';
import type { Database } from './database';
import type { Ledger } from './ledger';
import { splitBody } from './splitBody';

/** Older backups name photos that the newest has let go, so all together may be this many times the limit. */
const PHOTOS_SHARE = 1.5;

/** The photos that an account's backups share. */
export function createPhotos(db: Database, ledger: Ledger, blobs: BlobFolder, limitBytes: number) {
  const selectAll = db
    .prepare<[string], [string, number]>('SELECT name, size_bytes FROM photos WHERE account = ?')
    .raw();
  const selectFile = db
    .prepare<[string, string], string>('SELECT file FROM photos WHERE account = ? AND name = ?')
    .pluck();
  const selectTotal = db.prepare<[string], number>('SELECT size_bytes FROM photo_totals WHERE account = ?').pluck();
  const insert = db.prepare('INSERT INTO photos VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING');
  const forget = db.prepare('DELETE FROM photos WHERE account = ? AND name = ?');
  const dropUnnamed = db
    .prepare<[{ account: string }], string>(
      `DELETE FROM photos WHERE account = @account AND name NOT IN
         (SELECT value FROM backups, json_each(photo_names) WHERE account = @account)
       RETURNING file`,
    )
    .pluck();

  type Arrived = DeclaredPhoto & { part: string; path: string };
  /** A stored photo never changes. Gives those that were already there. */
  const commit = db.transaction((account: string, arrived: Arrived[]) =>
    arrived.filter(({ name, path, sizeBytes }) => !insert.run(account, name, basename(path), sizeBytes).changes),
  );

  async function read(account: string, name: string) {
    const file = selectFile.get(account, name);
    try {
      return file ? await readFile(blobs.photoPath(account, file)) : null;
    } catch (error) {
      if (!hasCode(error, 'ENOENT')) throw error;
      // A phone that still has it will now send it again.
      forget.run(account, name);
      return null;
    }
  }

  return {
    list: (account: string) => selectAll.all(account),
    async store(account: string, declared: DeclaredPhoto[], body: AsyncIterable<Buffer>) {
      ledger.claimStorage(account);
      const totalBytes = declared.reduce((sum, { sizeBytes }) => sum + sizeBytes, selectTotal.get(account) ?? 0);
      if (totalBytes > PHOTOS_SHARE * limitBytes) throw new ApiError('too_large', 'This shop has no room for photos.');
      const arrived = declared.map((photo) => {
        const part = blobs.newPart();
        return { ...photo, part, path: blobs.photoPath(account, basename(part)) };
      });
      const take = splitBody(body);
      const flushes: Promise<unknown>[] = [];
      try {
        for (const { part, sizeBytes } of arrived) {
          const handle = await blobs.write(part, take(sizeBytes));
          flushes.push(handle.datasync().finally(() => handle.close()));
          flushes.at(-1)?.catch(() => {});
        }
        await Promise.all(flushes);
        await blobs.keep(arrived);
        await blobs.remove(commit.immediate(account, arrived).map(({ path }) => path));
      } catch (error) {
        await blobs.remove(arrived.flatMap(({ part, path }) => [part, path]));
        throw error;
      }
    },
    /** Each photo after its length, which is 0 for one that is not here. */
    async *send(account: string, names: string[]) {
      for (const name of names) {
        const file = await read(account, name);
        const length = Buffer.alloc(LENGTH_BYTES);
        length.writeUInt32BE(file?.length ?? 0);
        yield* file ? [length, file] : [length];
      }
    },
    sizeOfAll(account: string, names: string[]) {
      const held = new Map(selectAll.all(account));
      if (!names.every((name) => held.has(name))) throw new ApiError('photos_missing', 'Send the photos first.');
      return names.reduce((sum, name) => sum + (held.get(name) ?? 0), 0);
    },
    /** Forgets the photos that no backup names, and gives their paths. */
    dropUnnamed: (account: string) => dropUnnamed.all({ account }).map((file) => blobs.photoPath(account, file)),
  };
}

export type Photos = ReturnType<typeof createPhotos>;
