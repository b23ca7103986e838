import { type Entry, expandSource, type StoredBackup } from '@parchi/backend';

import { type Migration, runMigration, upgradeRows } from '../database/migrations';
import { pipelined } from '../database/pipelined';
import { firstRow, type Session } from '../database/session';
import { inTransaction } from '../database/transaction';

import { storeGoodBackup } from './backupRecords';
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
  for (const { name } of tables) await session.exec(`DELETE FROM ${name}`);
  await pipelined(session, async (ahead) => {
    for (const [nth, { name, bytes }] of rows.entries()) {
      const table = tables.find((one) => ROWS + one.name === name);
      if (!table) throw damaged();
      await loadPage(ahead, table, manifest.columns[table.name] ?? [], await expandSource(bytes));
      onProgress((LOADING_SHARE * nth) / rows.length);
    }
  });
}

/** An index is far quicker to build in one go than row by row. */
async function withoutIndexes(session: Session, work: () => Promise<void>) {
  const indexes = await session.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql GLOB 'CREATE INDEX *' ORDER BY rowid",
  );
  await session.exec(indexes.map(({ name }) => `DROP INDEX ${name}`).join(';'));
  await work();
  for (const { sql } of indexes) await session.exec(sql);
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
  for (const table of PHONE_TABLES) await session.exec(`CREATE TEMP TABLE kept_${table} AS SELECT * FROM ${table}`);
  for (const { name } of oldTables) await session.exec(`DROP TABLE ${name}`);
  await rebuild(session, replacement);
  for (const table of PHONE_TABLES) {
    await session.exec(
      `DELETE FROM ${table}; INSERT INTO ${table} SELECT * FROM kept_${table}; DROP TABLE kept_${table}`,
    );
  }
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
  await session.exec('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(session, () => swap(session, replacement));
  } finally {
    await session.exec('PRAGMA foreign_keys = ON');
  }
}
