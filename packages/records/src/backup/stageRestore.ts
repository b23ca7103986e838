import type { Entry } from '@parchi/backend';
import { Refusal, t } from '@parchi/rules';

import type { Database } from '../database/database';
import { MIGRATIONS } from '../database/migrations';
import { holdLooseFiles } from '../photoFiles';

import type { BackupRecord } from './backupRecords';
import { damaged, type Manifest, MANIFEST, ROWS } from './contents';
import { replaceShop } from './replaceShop';

type Next = () => Promise<Entry | null>;
type WriteFile = (filePath: string, bytes: Entry['bytes']) => Promise<void>;
type OnProgress = (fraction: number) => void;

interface Source {
  backup: BackupRecord;
  /** Starts a pass over the backup's entries. */
  entries(onProgress?: OnProgress): Next;
  onProgress(step: 'checking' | 'restoring', fraction: number): void;
}

export interface StagedRestore {
  manifest: Manifest;
  /** Replaces the shop. The next job number ends above `lastSeqGiven`, the backup's and this phone's. */
  commit(lastSeqGiven: number): Promise<void>;
  /** Call once, committed or not. The photos that are left over are loose, and go with the next sweep. */
  release(): void;
}

async function parseManifest(next: Next, knownVersion: number) {
  const entry = await next();
  if (entry?.name !== MANIFEST) throw damaged();
  const manifest: Manifest = JSON.parse(new TextDecoder().decode(entry.bytes));
  if (manifest.schemaVersion > knownVersion) {
    throw new Refusal(t('A newer version of the app made this backup. Update the app to restore it.'), {
      code: 'newer_database',
    });
  }
  return manifest;
}

/** Photos get new names, so that none overwrites a file of the present shop. Gives the number of row pages. */
async function stagePhotos(database: Database, writeFile: WriteFile, next: Next, prefix: string, photoCount: number) {
  await database.write((session) =>
    session.all(
      `WITH RECURSIVE numbers (nth) AS (SELECT 1 UNION ALL SELECT nth + 1 FROM numbers LIMIT ?)
       INSERT INTO loose_files SELECT ? || nth || '.jpg' FROM numbers`,
      [photoCount, prefix],
    ),
  );
  let [pages, photos] = [0, 0];
  for (let entry = await next(); entry; entry = await next()) {
    if (photos === 0 && entry.name.startsWith(ROWS)) pages += 1;
    else if (++photos > photoCount) throw damaged();
    else if (entry.bytes.length > 0) await writeFile(`${prefix}${photos}.jpg`, entry.bytes);
  }
  if (photos !== photoCount) throw damaged();
  return pages;
}

/** Reads a backup to its last byte and puts its photos on disk, while the present shop stays as it is. */
export async function stageRestore(
  database: Database,
  writeFile: WriteFile,
  { backup, entries, onProgress }: Source,
  migrations = MIGRATIONS,
): Promise<StagedRestore> {
  const release = holdLooseFiles(database);
  try {
    const firstPass = entries((fraction) => onProgress('checking', fraction));
    const manifest = await parseManifest(firstPass, migrations.length);
    const photoPrefix = await database.read(async ({ newId }) => `photos/${newId()}-`);
    const pages = await stagePhotos(database, writeFile, firstPass, photoPrefix, manifest.photoCount);

    async function commit(lastSeqGiven: number) {
      const secondPass = entries();
      await secondPass();
      let read = 0;
      const next = () => {
        onProgress('restoring', read++ / pages);
        return secondPass();
      };
      const replacement = { manifest, migrations, next, photoPrefix, lastSeqGiven, backup };
      await database.withConnection((session) => replaceShop(session, replacement));
    }
    return { manifest, commit, release };
  } catch (error) {
    release();
    throw error;
  }
}
