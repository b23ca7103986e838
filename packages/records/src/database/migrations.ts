import { Refusal, t } from '@parchi/rules';

import { rebuildDerived } from '../derived';

import type { SqlDriver } from './driver';
import { SCHEMA_1 } from './schema1';
import { SCHEMA_2 } from './schema2';
import { inTransaction } from './transaction';

/** SQL, a function where SQL is not enough, or several of these in order. */
export type Migration = string | ((sql: SqlDriver) => Promise<unknown>) | Migration[];
export type OnProgress = (fraction: number) => void;

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: Migration[] = [SCHEMA_1, SCHEMA_2];

export async function runMigration(sql: SqlDriver, migration: Migration) {
  if (typeof migration === 'string') await sql.exec(migration);
  else if (Array.isArray(migration)) for (const step of migration) await runMigration(sql, step);
  else await migration(sql);
}

/** Brings the rows of an earlier version up to date, for an app update and a restore alike. It needs a transaction. */
export async function upgradeRows(sql: SqlDriver, pending: Migration[], onProgress?: OnProgress) {
  await runMigration(sql, pending);
  await rebuildDerived(sql, onProgress);
}

export async function migrate(driver: SqlDriver, migrations = MIGRATIONS, onProgress?: OnProgress) {
  const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Refusal(
      t('These records were saved by a newer version of Parchi. Update the app to open them. Nothing was changed.'),
      { code: 'newer_database' },
    );
  }
  if (version === migrations.length) return;
  const report = version > 0 ? onProgress : undefined;
  report?.(0);
  await inTransaction(driver, async () => {
    await upgradeRows(driver, migrations.slice(version), report);
    await driver.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
