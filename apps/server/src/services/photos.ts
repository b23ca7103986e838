import { createSpareBuffers, joinBytes, LARGEST_CALL_BYTES, LENGTH_BYTES, totalLength } from '@parchi/backend';

import { ApiError } from '../apiError';
import type { DeclaredPhoto } from '../validation/uploads';

import type { Database } from './database';
import type { Ledger } from './ledger';
import type { PhotoFolder } from './photoFolder';
import { createPhotoRows, type StoredPhoto } from './photoRows';

/** Older backups name photos that the newest has let go, so all together may be this many times the limit. */
const PHOTOS_SHARE = 1.5;

const sizeOf = (photos: { sizeBytes: number }[]) => photos.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

const framedSize = (photo?: StoredPhoto) => LENGTH_BYTES + (photo?.sizeBytes ?? 0);

/** The photos that an account's backups share. */
export function createPhotos(db: Database, ledger: Ledger, folder: PhotoFolder, limitBytes: number) {
  const buffers = createSpareBuffers();
  const rows = createPhotoRows(db);

  /** A photo whose file is gone or cut is forgotten, so that a phone which still has it sends it again. */
  async function read(account: string, photo: StoredPhoto | undefined, framed: Buffer) {
    const length = photo ? await folder.readInto(account, photo, framed.subarray(LENGTH_BYTES)) : 0;
    if (photo && length < photo.sizeBytes) rows.forget(account, photo.name);
    framed.writeUInt32BE(length);
    return framed.subarray(0, LENGTH_BYTES + length);
  }

  return {
    list: rows.sizes,
    async store(account: string, declared: DeclaredPhoto[], body: AsyncIterable<Buffer>) {
      ledger.claimStorage(account);
      if (rows.bytesOnDisk(account) + sizeOf(declared) > PHOTOS_SHARE * limitBytes) {
        throw new ApiError('too_large', 'This shop has no room for more photos.');
      }
      await folder.receive(account, sizeOf(declared), body, (file) => rows.add(account, file, declared));
    },
    /** Each photo after its length, which is 0 for one that is not here. Call `release` once the body is sent. */
    async gather(account: string, names: string[]) {
      const photos = names.map((name) => rows.find(account, name));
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
      const held = new Map(rows.sizes(account));
      if (!names.every((name) => held.has(name))) throw new ApiError('photos_missing', 'Send the photos first.');
      return names.reduce((sum, name) => sum + (held.get(name) ?? 0), 0);
    },
    /** Drops the photos that no kept backup names. */
    async dropUnnamed(account: string) {
      rows.forgetUnnamed(account);
      await folder.removeAllBut(account, () => rows.files(account));
    },
  };
}

export type Photos = ReturnType<typeof createPhotos>;
