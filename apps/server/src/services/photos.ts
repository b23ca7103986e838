import { createSpareBuffers, joinBytes, LARGEST_CALL_BYTES, LENGTH_BYTES, totalLength } from '@parchi/backend';

import { ApiError } from '../apiError';
import type { DeclaredPhoto } from '../validation/uploads';

import type { Database } from './database';
import type { Ledger } from './ledger';
import type { ArrivedPhoto, PhotoFolder } from './photoFolder';

/** Older backups name photos that the newest has let go, so all together may be this many times the limit. */
const PHOTOS_SHARE = 1.5;

const sizeOf = (photos: { sizeBytes: number }[]) => photos.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

const framedSize = (photo?: ArrivedPhoto) => LENGTH_BYTES + (photo?.sizeBytes ?? 0);

/** The photos that an account's backups share. */
export function createPhotos(db: Database, ledger: Ledger, folder: PhotoFolder, limitBytes: number) {
  const buffers = createSpareBuffers();
  const select = db.prepare<[string, string], ArrivedPhoto>(
    'SELECT name, file, size_bytes AS sizeBytes FROM photos WHERE account = ? AND name = ?',
  );
  const selectSizes = db
    .prepare<[string], [string, number]>('SELECT name, size_bytes FROM photos WHERE account = ?')
    .raw();
  const selectFiles = db.prepare<[string], string>('SELECT file FROM photos WHERE account = ?').pluck();
  const selectTotal = db.prepare<[string], number>('SELECT size_bytes FROM photo_totals WHERE account = ?').pluck();
  const insert = db.prepare('INSERT INTO photos VALUES (@account, @name, @file, @sizeBytes) ON CONFLICT DO NOTHING');
  const forget = db.prepare('DELETE FROM photos WHERE account = ? AND name = ?');
  const forgetUnnamed = db.prepare(
    `DELETE FROM photos WHERE account = @account AND name NOT IN
       (SELECT value FROM backups, json_each(photo_names) WHERE account = @account)`,
  );

  const insertNew = db.transaction((account: string, photos: ArrivedPhoto[]) =>
    photos.filter((photo) => insert.run({ ...photo, account }).changes === 0),
  );

  /** A stored photo never changes. Gives those that were already there. */
  function record(account: string, photos: ArrivedPhoto[]) {
    // These rows need outlast a power cut only once a backup names them, and that commit flushes them too.
    db.pragma('synchronous = NORMAL');
    try {
      return insertNew.immediate(account, photos);
    } finally {
      db.pragma('synchronous = FULL');
    }
  }

  /** A photo whose file is gone or cut is forgotten, so that a phone which still has it sends it again. */
  async function read(account: string, photo: ArrivedPhoto | undefined, framed: Buffer) {
    const length = photo ? await folder.readInto(account, photo.file, framed.subarray(LENGTH_BYTES)) : 0;
    if (photo && length < photo.sizeBytes) forget.run(account, photo.name);
    framed.writeUInt32BE(length);
    return framed.subarray(0, LENGTH_BYTES + length);
  }

  return {
    list: (account: string) => selectSizes.all(account),
    async store(account: string, declared: DeclaredPhoto[], body: AsyncIterable<Buffer>) {
      ledger.claimStorage(account);
      if ((selectTotal.get(account) ?? 0) + sizeOf(declared) > PHOTOS_SHARE * limitBytes) {
        throw new ApiError('too_large', 'This shop has no room for more photos.');
      }
      await folder.receive(account, declared, body, (photos) => record(account, photos));
    },
    /** Each photo after its length, which is 0 for one that is not here. Call `release` once the body is sent. */
    async gather(account: string, names: string[]) {
      const photos = names.map((name) => select.get(account, name));
      if (sizeOf(photos.filter((photo) => photo !== undefined)) > LARGEST_CALL_BYTES) {
        throw new ApiError('too_large', 'Ask for fewer photos at a time.');
      }
      const whole = buffers.take(photos.reduce((sum, photo) => sum + framedSize(photo), 0));
      let start = 0;
      const reads = photos.map((photo) => {
        const framed = Buffer.from(whole.buffer, start, framedSize(photo));
        start += framed.length;
        return read(account, photo, framed);
      });
      const parts = await Promise.all(reads);
      // Joined in place, which closes the gap that a cut file leaves.
      const body = Buffer.from(joinBytes(parts, whole).buffer, 0, totalLength(parts));
      return { body, release: () => buffers.giveBack(whole) };
    },
    sizeOfAll(account: string, names: string[]) {
      const held = new Map(selectSizes.all(account));
      if (!names.every((name) => held.has(name))) throw new ApiError('photos_missing', 'Send the photos first.');
      return names.reduce((sum, name) => sum + (held.get(name) ?? 0), 0);
    },
    /** Drops the photos that no kept backup names. */
    async dropUnnamed(account: string) {
      forgetUnnamed.run({ account });
      await folder.removeAllBut(account, () => selectFiles.all(account));
    },
  };
}

export type Photos = ReturnType<typeof createPhotos>;
