import { type Entry, type StoredBackup, workAhead } from '@parchi/backend';

import { LARGE_CACHE, USUAL_CACHE } from '../database/cache';
import { type Migration, runMigration, upgradeRows } from '../database/migrations';
import { pipelined } from '../database/pipelined';
import { execEach, firstRow, type Session } from '../database/session';
import { inTransaction } from '../database/transaction';

import { storeGoodBackup } from './backupRecords';
import { batchesOf, expandBatch } from './batches';
import { installWatch } from './changes';
import { damaged, describeTables, type Manifest, PHONE_TABLES, ROWS } from './contents';
import { loadPage } from './pages';
import { type PhotoSource, placePhotos } from './restorePhotos';

export interface Replacement {
  backup: StoredBackup;
  manifest: Manifest;
  /** Compressed pages of rows. */
  rows: Entry[];
  photos: PhotoSource;
  migrations: Migration[];
  lastSeqGiven: number;
  onProgress(fraction: number): void;
}

/** Of a restore's time, the rest of which goes to the derived data. */
const LOADING_SHARE = 0.6;

async function loadRows(session: Session, { manifest, rows, onProgress }: Replacement) {
  const tables = (await describeTables(session)).filter(({ name }) => !PHONE_TABLES.includes(name));
  // A migration may have put starting rows there.
  await execEach(session, tables, ({ name }) => `DELETE FROM ${name}`);
  const batches = batchesOf(rows);
  let loaded = 0;
  await pipelined(session, async (ahead) => {
    for (const [{ name }, json] of workAhead(batches, expandBatch)) {
      const table = tables.find((one) => ROWS + one.name === name);
      if (!table) throw damaged();
      await loadPage(ahead, table, manifest.columns[table.name] ?? [], await json);
      onProgress((LOADING_SHARE * loaded++) / batches.length);
    }
  });
}

/** An index is far quicker to build in one go than row by row. */
async function withoutIndexes(session: Session, work: () => Promise<void>) {
  const indexes = await session.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql GLOB 'CREATE INDEX *' ORDER BY rowid",
  );
  await execEach(session, indexes, ({ name }) => `DROP INDEX ${name}`);
  await work();
  await execEach(session, indexes, ({ sql }) => sql);
}

async function checkWhole(session: Session, { jobCount, photoCount }: Manifest) {
  const faults = await session.all(
    `SELECT 1 FROM pragma_foreign_key_check UNION ALL
     SELECT 1 WHERE (SELECT count(*) FROM shop) != 1
       OR (SELECT count(*) FROM jobs) != ? OR (SELECT count(*) FROM photos) != ? LIMIT 1`,
    [jobCount, photoCount],
  );
  if (faults.length > 0) throw damaged();
}

/** Builds the schema that the backup was made with, fills it, then migrates it as an app update would. */
async function rebuild(session: Session, replacement: Replacement) {
  const { manifest, migrations, onProgress } = replacement;
  await runMigration(session, migrations.slice(0, manifest.schemaVersion));
  await withoutIndexes(session, () => loadRows(session, replacement));
  await checkWhole(session, manifest);
  const onUpgrade = (fraction: number) => onProgress(LOADING_SHARE + (1 - LOADING_SHARE) * fraction);
  await upgradeRows(session, migrations.slice(manifest.schemaVersion), onUpgrade);
}

async function swap(session: Session, replacement: Replacement) {
  const { backup, photos, lastSeqGiven } = replacement;
  const before = await firstRow<{ nextJobSeq: number }>(session, 'SELECT nextJobSeq FROM shop');
  // Temporary tables are in a schema of their own, which the rebuild never sees.
  await session.exec(`
    INSERT OR IGNORE INTO loose_files SELECT filePath FROM photos;
    CREATE TEMP TABLE former_photos AS SELECT id, filePath AS path FROM photos`);
  const oldTables = await describeTables(session);
  await execEach(session, PHONE_TABLES, (name) => `CREATE TEMP TABLE kept_${name} AS SELECT * FROM ${name}`);
  await execEach(session, oldTables, ({ name }) => `DROP TABLE ${name}`);
  await rebuild(session, replacement);
  await execEach(
    session,
    PHONE_TABLES,
    (name) => `DELETE FROM ${name}; INSERT INTO ${name} SELECT * FROM kept_${name}; DROP TABLE kept_${name}`,
  );
  await placePhotos(session, photos);
  await session.exec(`
    DROP TABLE former_photos;
    DELETE FROM loose_files WHERE filePath IN (SELECT filePath FROM photos);
    DELETE FROM drafts WHERE draft ->> 'editing' OR jobId IN (SELECT id FROM jobs)`);
  await session.all('UPDATE shop SET nextJobSeq = max(nextJobSeq, ?, ?)', [before?.nextJobSeq ?? 1, lastSeqGiven + 1]);
  const { revision = 0 } = (await firstRow<{ revision: number }>(session, 'SELECT revision FROM backup_state')) ?? {};
  await storeGoodBackup(session, { backup, code: photos.code, revision }, backup.createdAt);
  await installWatch(session);
}

/** One transaction, schema and all, so a kill or a full disk at any point leaves the old shop or the new one. */
export async function replaceShop(session: Session, replacement: Replacement) {
  // Foreign keys cannot be switched inside a transaction. `checkWhole` checks them all at once instead.
  await session.exec(`PRAGMA foreign_keys = OFF; ${LARGE_CACHE}`);
  try {
    await inTransaction(session, () => swap(session, replacement));
  } finally {
    await session.exec(`PRAGMA foreign_keys = ON; ${USUAL_CACHE}`);
  }
}
