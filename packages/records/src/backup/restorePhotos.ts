// Ties a restored shop's photos to their files. No path from a backup is ever used.
import { type ByteSource, expandSource } from '@parchi/backend';

import type { Session } from '../database/session';

import { storeCopies } from './photoCopies';

export interface PhotoSource {
  code: string;
  /** New files are named this prefix + n + ".jpg", for the nth photo. */
  prefix: string;
  /** Compressed pages of the photos that the server holds, in format 2. */
  copies: ByteSource[];
  /** The numbers of the photos whose files are already written, in format 1. */
  written: number[];
}

/** Needs the former shop's photos in `former_photos`. One that this phone already has keeps its file. */
export async function placePhotos(session: Session, { code, prefix, copies, written }: PhotoSource) {
  await session.all(
    `UPDATE photos SET filePath = ? || nth || '.jpg'
     FROM (SELECT key AS photo, row_number() OVER (ORDER BY key) AS nth FROM photos) WHERE key = photo`,
    [prefix],
  );
  const isWritten = `filePath IN (SELECT ? || value || '.jpg' FROM json_each(?))`;
  const params = [prefix, JSON.stringify(written)];
  await session.all(`DELETE FROM absent_photos WHERE id NOT IN (SELECT id FROM photos WHERE NOT ${isWritten})`, params);
  await session.all(
    `INSERT OR IGNORE INTO absent_photos (id)
     SELECT id FROM photos WHERE NOT ${isWritten} AND id NOT IN (SELECT id FROM former_photos)`,
    params,
  );
  await session.all(
    `UPDATE photos SET filePath = former.path FROM former_photos AS former
     WHERE former.id = photos.id AND NOT ${isWritten}`,
    params,
  );
  for (const page of copies) {
    const json = await expandSource(page);
    await storeCopies(session, json);
    await session.all('INSERT OR REPLACE INTO absent_photos SELECT value ->> 0, ?, value ->> 3 FROM json_each(?)', [
      code,
      json,
    ]);
  }
}
