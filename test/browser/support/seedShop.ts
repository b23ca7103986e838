import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { type Database, openDatabase, setUpShop } from '../../../packages/records/src';
import { sampleShop } from '../../../packages/rules/test/support/samples';
import { openSqlite } from '../../../packages/sample/src';

/** Writes a set-up shop, and whatever `fill` adds through the app's own operations, to a file for `seedFile`. */
export async function seedShop(fill: (database: Database) => Promise<unknown>) {
  const file = test.info().outputPath('seed.db');
  const driver = openSqlite(file);
  const database = await openDatabase(driver, { now: Date.now, newId: randomUUID });
  await setUpShop(database, sampleShop());
  await fill(database);
  await driver.exec('PRAGMA journal_mode = DELETE');
  driver.close();
  return file;
}
