import {
  BackendError,
  type BackupKey,
  type BackupTools,
  type Bytes,
  compressedSource,
  type Entry,
  formatSize,
  sendPhotos,
  sendRecords,
  totalLength,
} from '@parchi/backend';
import { t } from '@parchi/rules';

import type { Database } from '../database/database';
import { holdLooseFiles } from '../photoFiles';

import { type Attempt, completeBackup } from './backupRecords';
import { COPIES, MANIFEST, ROWS } from './contents';
import { listSnapshotPhotos, type SnapshotPhoto } from './photoCopies';
import { openSpool } from './shopSpool';
import { takeSnapshot } from './snapshot';

/** A backup's way to the server and to the phone's photos. */
export interface ShopTools extends BackupTools {
  /** Gives null when the file is gone. */
  readFile(filePath: string): Promise<Bytes | null>;
  writeFile(filePath: string, bytes: Bytes): Promise<void>;
  /** Gives null when the file is gone. */
  fileSize(filePath: string): Promise<number | null>;
}

interface BackupPlan extends Attempt {
  key: BackupKey;
  /** The server's newest backup, which this one follows. */
  replaces?: string;
  limitBytes: number;
}

const COPIES_TO_A_PAGE = 500;
/** No less than what the envelope adds to the file for each page and each photo. */
const ENTRY_BYTES = 200;

async function copyEntries(photos: (SnapshotPhoto & { sizeBytes: number })[]) {
  const entries: Entry[] = [];
  for (let first = 0; first < photos.length; first += COPIES_TO_A_PAGE) {
    const page = photos.slice(first, first + COPIES_TO_A_PAGE);
    const rows = page.map(({ id, name, secret, sizeBytes }) => [id, name, secret, sizeBytes]);
    entries.push({ name: COPIES, bytes: await compressedSource(JSON.stringify(rows)) });
  }
  return entries;
}

/** Sends the photos that the server lacks and that fit, and then the records, which name them. */
export async function backUpShop(database: Database, tools: ShopTools, plan: BackupPlan) {
  const { code, limitBytes } = plan;
  const release = holdLooseFiles(database);
  try {
    const spool = await openSpool(database, tools);
    const { manifest, revision, pages } = await takeSnapshot(database, spool, (part) =>
      tools.onProgress('encrypting', part),
    );
    const rows = pages.map(({ table, bytes }) => ({ name: ROWS + table.name, bytes }));
    const entries = [{ name: MANIFEST, bytes: await compressedSource(JSON.stringify(manifest)) }, ...rows];
    const photos = await listSnapshotPhotos(database, tools.crypto, pages);
    const recordsBytes =
      totalLength(entries.map(({ bytes }) => bytes)) + (entries.length + photos.length) * ENTRY_BYTES;
    if (recordsBytes > limitBytes) {
      throw new BackendError(
        'too_large',
        t('This backup is over the limit of {size}.', { size: formatSize(limitBytes) }),
      );
    }

    const read = async ({ awaited, filePath }: SnapshotPhoto) => (awaited ? null : tools.readFile(filePath));
    const { stored, ...absent } = await sendPhotos(tools, { code, photos, roomBytes: limitBytes - recordsBytes, read });
    const backup = await sendRecords(tools, {
      ...plan,
      jobCount: manifest.jobCount,
      entries: [...entries, ...(await copyEntries(stored))],
      photoNames: stored.map(({ name }) => name),
    });
    await completeBackup(database, { backup, code, revision, limitBytes, ...absent });
    return backup;
  } finally {
    release();
  }
}
