import { type BackupCrypto, createPhotoCopy, expandSource, type PhotoCopy } from '@parchi/backend';

import type { Database } from '../database/database';
import type { SqlDriver } from '../database/driver';
import { jsonRows } from '../database/jsonRows';

import type { SnapshotPage } from './snapshot';

export interface SnapshotPhoto extends PhotoCopy {
  id: string;
  filePath: string;
  takenAt: number;
  /** A restore has not brought its file, so what is at its path may be half of one. */
  awaited: boolean;
}

type Known = [id: string, name: string, secret: string, awaited: number];

/** Takes rows of id, name and secret as JSON. */
export const storeCopies = (sql: SqlDriver, json: string) =>
  sql.all('INSERT OR REPLACE INTO photo_copies SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)', [json]);

async function selectKnown(sql: SqlDriver, ids: string[]) {
  const known = await jsonRows<Known>(
    sql,
    'json_array(id, name, secret, absent_photos.id IS NOT NULL)',
    'photo_copies LEFT JOIN absent_photos USING (id) WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(known.map(([id, name, secret, awaited]) => [id, { name, secret, awaited: awaited === 1 }]));
}

/** A photo's name and key are on record before it is sent, so that it is sent once however often a backup is cut. */
async function photosOn(
  database: Database,
  crypto: BackupCrypto,
  { table, bytes }: SnapshotPage,
): Promise<SnapshotPhoto[]> {
  const rows: unknown[][] = JSON.parse(await expandSource(bytes));
  const found = rows.map((row) => {
    const valueOf = (column: string) => row[table.columns.indexOf(column)];
    return { id: String(valueOf('id')), filePath: String(valueOf('filePath')), takenAt: Number(valueOf('takenAt')) };
  });
  const known = await database.read((session) =>
    selectKnown(
      session,
      found.map((photo) => photo.id),
    ),
  );
  const photos = found.map((photo) => ({
    ...photo,
    awaited: false,
    ...(known.get(photo.id) ?? createPhotoCopy(crypto)),
  }));
  const added = photos.filter((photo) => !known.has(photo.id)).map(({ id, name, secret }) => [id, name, secret]);
  if (added.length > 0) await database.write((session) => storeCopies(session, JSON.stringify(added)));
  return photos;
}

/** Those that only the server has come first, so that no limit drops them. Then the newest. */
export async function listSnapshotPhotos(database: Database, crypto: BackupCrypto, pages: SnapshotPage[]) {
  const photos: SnapshotPhoto[] = [];
  for (const page of pages) if (page.table.name === 'photos') photos.push(...(await photosOn(database, crypto, page)));
  return photos
    .reverse()
    .sort((one, other) => Number(other.awaited) - Number(one.awaited) || other.takenAt - one.takenAt);
}
