import type { Photo, PhotoSlot } from '@parchi/rules';

import type { Database } from './database/database';
import { reading, writing } from './database/operation';
import { insertRows, type Session } from './database/session';
import { selectDrafts } from './drafts';

/** Names a new photo's file, and lists it as loose before anything is written there. */
export const reservePhoto = writing(async (session, slot: PhotoSlot): Promise<Photo> => {
  const id = session.newId();
  const filePath = `photos/${id}.jpg`;
  await insertRows(session, 'loose_files', [{ filePath }]);
  return { id, slot, filePath, takenAt: session.now };
});

/** Takes a job's photos from it. Their files are loose until a job is given them again. */
export async function releasePhotos(session: Session, job: number) {
  await session.all('INSERT OR IGNORE INTO loose_files SELECT filePath FROM photos WHERE job = ?', [job]);
  await session.all('DELETE FROM photos WHERE job = ?', [job]);
}

export async function addPhotos(session: Session, job: number, photos: Photo[]) {
  if (photos.length === 0) return;
  await insertRows(
    session,
    'photos',
    photos.map(({ id, slot, filePath, takenAt }) => ({ id, job, slot, filePath, takenAt })),
  );
  await session.all('DELETE FROM loose_files WHERE filePath IN (SELECT filePath FROM photos WHERE job = ?)', [job]);
}

const getUnclaimedFiles = reading(async (session) => {
  const inDrafts = new Set(
    (await selectDrafts(session)).flatMap(({ photos }) => photos.map(({ filePath }) => filePath)),
  );
  const loose = await session.all<{ filePath: string }>(
    'SELECT filePath FROM loose_files WHERE filePath NOT IN (SELECT filePath FROM photos)',
  );
  return loose.map(({ filePath }) => filePath).filter((filePath) => !inDrafts.has(filePath));
});

const holds = new WeakMap<Database, number>();

/** Suspends sweeping until the result is called: a backup still has files to read, or a restore to claim. */
export function holdLooseFiles(database: Database) {
  const count = (change: number) => void holds.set(database, (holds.get(database) ?? 0) + change);
  count(1);
  return () => count(-1);
}

/** Deletes the loose files that no job or stored draft uses. Never run it while a file is being written. */
export async function sweepLooseFiles(database: Database, deleteFile: (filePath: string) => Promise<void>) {
  const filePaths = await getUnclaimedFiles(database);
  if (filePaths.length === 0 || holds.get(database)) return;
  for (const filePath of filePaths) await deleteFile(filePath);
  await database.write((session) =>
    session.all('DELETE FROM loose_files WHERE filePath IN (SELECT value FROM json_each(?))', [
      JSON.stringify(filePaths),
    ]),
  );
}
