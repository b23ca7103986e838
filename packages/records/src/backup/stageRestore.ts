import { BackendError, type Entry, type Secrets, type StoredBackup } from '@parchi/backend';

import type { Database } from '../database/database';
import { MIGRATIONS } from '../database/migrations';
import { selectNumber } from '../database/session';
import { holdLooseFiles } from '../photoFiles';

import type { ShopTools } from './backUpShop';
import { countJobs } from './backupState';
import { batchesOf, expandBatch } from './batches';
import { type Manifest, ROWS } from './contents';
import { openBackup, readFormat1, readFormat2 } from './readBackup';
import { replaceShop } from './replaceShop';
import { openSpool } from './shopSpool';

export interface StagedRestore {
  manifest: Manifest;
  /** The jobs on this phone that the backup does not hold. */
  jobsLost: number;
  /** Replaces the shop. The next job number ends above `lastSeqGiven`, the backup's and this phone's. */
  commit(lastSeqGiven: number): Promise<void>;
  /** Call once, committed or not. The photos that are left over are loose, and go with the next sweep. */
  release(): void;
}

const COUNT_AMONG = 'SELECT count(*) FROM jobs WHERE id IN (SELECT value ->> ? FROM json_each(CAST(? AS TEXT)))';

async function countJobsLost(database: Database, tools: ShopTools, { columns }: Manifest, rows: Entry[]) {
  let lost = await countJobs(database);
  const batches = lost > 0 ? batchesOf(rows).filter(({ name }) => name === `${ROWS}jobs`) : [];
  for (const [nth, batch] of batches.entries()) {
    const params = [columns.jobs?.indexOf('id') ?? 0, await expandBatch(batch)];
    lost -= await database.read((session) => selectNumber(session, COUNT_AMONG, params));
    tools.onProgress('checking', nth / batches.length);
  }
  return lost;
}

/** Downloads a backup's records and checks them to the last byte, while the present shop stays as it is. */
export async function stageRestore(
  database: Database,
  tools: ShopTools,
  { secrets, backup }: { secrets: Secrets; backup: StoredBackup },
  migrations = MIGRATIONS,
): Promise<StagedRestore> {
  const release = holdLooseFiles(database);
  try {
    const { format, manifest, next } = await openBackup(tools, secrets, backup);
    if (manifest.schemaVersion > migrations.length) throw new BackendError('newer_backup');
    const prefix = await database.read(async ({ newId }) => `photos/${newId()}-`);
    const spool = await openSpool(database, tools);
    const { rows, ...files } = await (format === 1
      ? readFormat1(database, tools, next, { spool, prefix, photoCount: manifest.photoCount })
      : readFormat2(next, spool));

    const onProgress = (fraction: number) => tools.onProgress('restoring', fraction);
    const replacement = {
      backup,
      manifest,
      rows,
      migrations,
      onProgress,
      photos: { code: secrets.code, prefix, ...files },
    };
    return {
      manifest,
      jobsLost: await countJobsLost(database, tools, manifest, rows),
      commit: (lastSeqGiven) =>
        database.withConnection((session) => replaceShop(session, { ...replacement, lastSeqGiven })),
      release,
    };
  } catch (error) {
    release();
    throw error;
  }
}
