import type { SqlDriver } from './driver';

export async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>) {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to report.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
