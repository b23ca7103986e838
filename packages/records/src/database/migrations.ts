import { Refusal } from '@parchi/rules';

import type { SqlDriver } from './driver';
import { SCHEMA_1 } from './schema1';
import { inTransaction } from './transaction';

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS = [SCHEMA_1];

export async function migrate(driver: SqlDriver, migrations = MIGRATIONS) {
  const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Refusal(
      'These records were saved by a newer version of Parchi. Update the app to open them. Nothing was changed.',
      'newer_database',
    );
  }
  if (version === migrations.length) return;
  await inTransaction(driver, async () => {
    for (const migration of migrations.slice(version)) await driver.exec(migration);
    await driver.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
