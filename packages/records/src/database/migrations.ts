import { Refusal, t } from '@parchi/rules';

import { rebuildDerived } from '../rebuild';
import { refreshDerivedColumns } from '../refreshColumns';

import { LARGE_CACHE } from './cache';
import type { SqlDriver } from './driver';
import { SCHEMA_1 } from './schema1';
import { SCHEMA_2 } from './schema2';
import { inTransaction } from './transaction';

type Step = string | ((sql: SqlDriver) => Promise<unknown>);
/** SQL, a function where SQL is not enough, or several of these in order. */
export type Migration = Step | Migration[];
export type OnProgress = (fraction: number) => void;

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: Migration[] = [SCHEMA_1, SCHEMA_2];

/** For the progress bar: about this much of an upgrade is done after its migrations, and after the derived columns. */
const [MIGRATED, REFRESHED] = [0.3, 0.45];

const stepsOf = (migration: Migration): Step[] => (Array.isArray(migration) ? migration.flatMap(stepsOf) : [migration]);

export async function runMigration(sql: SqlDriver, migration: Migration, onProgress?: OnProgress) {
  const steps = stepsOf(migration);
  for (const [index, step] of steps.entries()) {
    await (typeof step === 'string' ? sql.exec(step) : step(sql));
    onProgress?.((index + 1) / steps.length);
  }
}

/** Brings the rows of an earlier version up to date, for an app update and a restore alike. It needs a transaction. */
export async function upgradeRows(sql: SqlDriver, pending: Migration[], onProgress?: OnProgress) {
  if (pending.length === 0) return rebuildDerived(sql, onProgress);
  const between = (from: number, to: number) => (done: number) => onProgress?.(from * (1 - done) + to * done);
  // The rows are sound already, and SQLite would check them all again for each new column.
  await sql.exec('PRAGMA ignore_check_constraints = ON');
  await runMigration(sql, pending, between(0, MIGRATED)).finally(() =>
    sql.exec('PRAGMA ignore_check_constraints = OFF'),
  );
  await refreshDerivedColumns(sql, between(MIGRATED, REFRESHED));
  await rebuildDerived(sql, between(REFRESHED, 1));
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
  await driver.exec(LARGE_CACHE);
  await inTransaction(driver, async () => {
    await upgradeRows(driver, migrations.slice(version), report);
    await driver.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
