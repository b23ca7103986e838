import {
  type BackupTools,
  type Bytes,
  compress,
  type Entry,
  expand,
  fetchRecords,
  type NextEntry,
  type Secrets,
  type Spool,
  type StoredBackup,
} from '@parchi/backend';

import type { Database } from '../database/database';

import type { ShopTools } from './backUpShop';
import { COPIES, damaged, type Manifest, MANIFEST, ROWS } from './contents';

const textOf = (bytes: Bytes) => new TextDecoder().decode(bytes);

/** Tests the passphrase, and downloads as far as the manifest. */
export async function openBackup(tools: BackupTools, secrets: Secrets, backup: StoredBackup) {
  const { format, next } = await fetchRecords(tools, secrets, backup);
  const first = await next();
  if (first?.name !== MANIFEST) throw damaged();
  const manifest: Manifest = JSON.parse(textOf(format === 1 ? first.bytes : await expand(first.bytes)));
  return { format, manifest, next };
}

export async function readFormat2(next: NextEntry, spool: Spool) {
  const entries: Entry[] = [];
  for (let entry = await next(); entry; entry = await next()) {
    entries.push({ ...entry, bytes: await spool.add(entry.bytes) });
  }
  return {
    rows: entries.filter(({ name }) => name !== COPIES),
    copies: entries.filter(({ name }) => name === COPIES).map(({ bytes }) => bytes),
    written: [],
  };
}

/** Its photos are in the file. They get new names, so that none overwrites a file of the present shop. */
export async function readFormat1(
  database: Database,
  { writeFile }: ShopTools,
  next: NextEntry,
  { spool, prefix, photoCount }: { spool: Spool; prefix: string; photoCount: number },
) {
  await database.write((session) =>
    session.all(
      `WITH RECURSIVE numbers (nth) AS (SELECT 1 UNION ALL SELECT nth + 1 FROM numbers LIMIT ?)
       INSERT INTO loose_files SELECT ? || nth || '.jpg' FROM numbers`,
      [photoCount, prefix],
    ),
  );
  const rows: Entry[] = [];
  const written: number[] = [];
  let photos = 0;
  for (let entry = await next(); entry; entry = await next()) {
    if (photos === 0 && entry.name.startsWith(ROWS)) {
      rows.push({ ...entry, bytes: await spool.add(await compress(textOf(entry.bytes))) });
    } else if (++photos > photoCount) throw damaged();
    else if (entry.bytes.length > 0) {
      await writeFile(`${prefix}${photos}.jpg`, entry.bytes);
      written.push(photos);
    }
  }
  if (photos !== photoCount) throw damaged();
  return { rows, copies: [], written };
}
