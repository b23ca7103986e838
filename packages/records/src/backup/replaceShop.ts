import type { Entry } from '@parchi/backend';

import { type Migration, runMigration, upgradeRows } from '../database/migrations';
import type { Session } from '../database/session';
import { inTransaction } from '../database/transaction';

import { type BackupRecord, storeGoodBackup } from './backupRecords';
import { damaged, listShopTables, listTables, type Manifest, PHONE_TABLES, ROWS } from './contents';
import { pageLoader } from './pages';

export interface Replacement {
  manifest: Manifest;
  migrations: Migration[];
  /** The entries that follow the manifest. */
  next(): Promise<Entry | null>;
  /** The nth photo's file is already on disk, at this prefix + n + ".jpg". */
  photoPrefix: string;
  lastSeqGiven: number;
  backup: BackupRecord;
}

async function loadRows(session: Session, { columns }: Manifest, next: Replacement['next']) {
  const loaders = new Map<string, (json: string) => Promise<unknown>>();
  for (const table of await listShopTables(session)) {
    // A migration may have put starting rows there.
    await session.exec(`DELETE FROM ${table}`);
    loaders.set(ROWS + table, await pageLoader(session, table, columns[table] ?? []));
  }
  for (let entry = await next(); entry?.name.startsWith(ROWS); entry = await next()) {
    const load = loaders.get(entry.name);
    if (!load) throw damaged();
    await load(new TextDecoder().decode(entry.bytes));
  }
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
async function rebuild(session: Session, { manifest, migrations, next, photoPrefix }: Replacement) {
  await runMigration(session, migrations.slice(0, manifest.schemaVersion));
  await loadRows(session, manifest, next);
  await checkWhole(session, manifest);
  await session.all(
    `UPDATE photos SET filePath = ? || nth || '.jpg'
     FROM (SELECT key AS photo, row_number() OVER (ORDER BY key) AS nth FROM photos) WHERE key = photo`,
    [photoPrefix],
  );
  await upgradeRows(session, migrations.slice(manifest.schemaVersion));
}

async function swap(session: Session, replacement: Replacement) {
  const [before] = await session.all<{ nextJobSeq: number }>('SELECT nextJobSeq FROM shop');
  await session.exec('INSERT OR IGNORE INTO loose_files SELECT filePath FROM photos');
  const oldTables = await listTables(session);
  // Temporary tables are in a schema of their own, which the rebuild never sees.
  for (const table of PHONE_TABLES) await session.exec(`CREATE TEMP TABLE kept_${table} AS SELECT * FROM ${table}`);
  for (const table of oldTables) await session.exec(`DROP TABLE ${table}`);
  await rebuild(session, replacement);
  for (const table of PHONE_TABLES) {
    await session.exec(
      `DELETE FROM ${table}; INSERT INTO ${table} SELECT * FROM kept_${table}; DROP TABLE kept_${table}`,
    );
  }
  await session.exec(`
    DELETE FROM loose_files WHERE filePath IN (SELECT filePath FROM photos);
    DELETE FROM drafts WHERE draft ->> 'editing' OR jobId IN (SELECT id FROM jobs)`);
  await session.all('UPDATE shop SET nextJobSeq = max(nextJobSeq, ?, ?)', [
    before?.nextJobSeq ?? 1,
    replacement.lastSeqGiven + 1,
  ]);
  await storeGoodBackup(session, replacement.backup);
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
