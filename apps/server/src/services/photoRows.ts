import type { DeclaredPhoto } from '../validation/uploads';

import type { Database } from './database';
import type { Place } from './photoFolder';

export type StoredPhoto = DeclaredPhoto & Place;

/** Which photos an account has, and where in which file each lies. */
export function createPhotoRows(db: Database) {
  const select = db.prepare<[string, string], StoredPhoto>(
    'SELECT name, file, start, size_bytes AS sizeBytes FROM photos WHERE account = ? AND name = ?',
  );
  const selectSizes = db
    .prepare<[string], [string, number]>('SELECT name, size_bytes FROM photos WHERE account = ?')
    .raw();
  const selectFiles = db.prepare<[string], string>('SELECT file FROM photo_files WHERE account = ?').pluck();
  const selectTotal = db.prepare<[string], number>('SELECT size_bytes FROM photo_totals WHERE account = ?').pluck();
  const insert = db.prepare('INSERT INTO photos VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING');
  const insertFile = db.prepare('INSERT INTO photo_files VALUES (?, ?, ?)');
  const forget = db.prepare('DELETE FROM photos WHERE account = ? AND name = ?');
  const forgetUnnamed = db.prepare(
    `DELETE FROM photos WHERE account = @account AND name NOT IN
       (SELECT value FROM backups, json_each(photo_names) WHERE account = @account)`,
  );
  const forgetUnusedFiles = db.prepare(
    'DELETE FROM photo_files WHERE account = @account AND file NOT IN (SELECT file FROM photos WHERE account = @account)',
  );

  const insertNew = db.transaction((account: string, file: string, photos: DeclaredPhoto[]) => {
    let [start, added] = [0, 0];
    for (const { name, sizeBytes } of photos) {
      added += insert.run(account, name, file, start, sizeBytes).changes;
      start += sizeBytes;
    }
    if (added > 0) insertFile.run(account, file, start);
    return added > 0;
  });

  return {
    find: (account: string, name: string) => select.get(account, name),
    sizes: (account: string) => selectSizes.all(account),
    files: (account: string) => selectFiles.all(account),
    bytesOnDisk: (account: string) => selectTotal.get(account) ?? 0,
    /** A stored photo never changes. Gives whether any of the file's photos was new. */
    add(account: string, file: string, photos: DeclaredPhoto[]) {
      // These rows need outlast a power cut only once a backup names them, and that commit flushes them too.
      db.pragma('synchronous = NORMAL');
      try {
        return insertNew.immediate(account, file, photos);
      } finally {
        db.pragma('synchronous = FULL');
      }
    },
    forget: (account: string, name: string) => void forget.run(account, name),
    /** Forgets the photos that no kept backup names. A file goes with the last of its photos. */
    forgetUnnamed: db.transaction((account: string) => {
      forgetUnnamed.run({ account });
      forgetUnusedFiles.run({ account });
    }),
  };
}
