import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

import { type Database, openDatabase, saveJob, setUpShop, type SqlDriver, updateShop } from '@parchi/records';
import { type Instant, newShop } from '@parchi/rules';

import { drawLife } from './jobLife';
import { seededRandom } from './random';
import { openSqlite } from './sqlite';
import { drawVisits } from './visits';
import { WARRANTY_DAYS, withWarrantyReturn } from './warrantyReturns';

export interface SampleOptions {
  jobs: number;
  seed: number;
  /** Without it the shop is on the free plan, however many jobs it has. */
  premium: boolean;
  now?: Instant;
}

const SHOP = {
  ...newShop(),
  name: 'Shree Ganesh Mobile Care',
  phone: '080-2345 6789',
  upiId: 'sample.shop@examplebank',
  address: 'Shop 14, Station Road, Bengaluru 560002',
};

async function fillShop(driver: SqlDriver, { jobs, seed, premium, now = Date.now() }: SampleOptions) {
  const random = seededRandom(seed);
  let clock = now;
  const { read } = await openDatabase(driver, { now: () => clock, newId: random.id });
  // The whole history is one unchecked transaction, for speed, since a half-written file is thrown away.
  const database: Database = { read, write: read, withConnection: read };
  await driver.exec(`PRAGMA journal_mode = OFF; PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON;
    PRAGMA cache_size = -400000; BEGIN`);
  await setUpShop(database, SHOP);
  await updateShop(database, { warrantyDays: WARRANTY_DAYS });
  await driver.exec(`UPDATE entitlement SET plan = 'lifetime'`);

  for (const drawn of drawVisits(jobs, now, random)) {
    const visit = await withWarrantyReturn(database, drawn, now);
    clock = visit.at;
    await saveJob(database, visit.intake);
    for (const { after, run } of drawLife(visit, random)) {
      clock += after;
      if (clock > now) break;
      await run(database, clock);
    }
  }
  if (!premium) await driver.exec(`UPDATE entitlement SET plan = 'free'`);
  await driver.exec('COMMIT');
}

/** Writes a shop's history through the app's own operations. The file appears, or is replaced, only once it is whole. */
export async function writeSampleShop(file: string, options: SampleOptions) {
  await mkdir(dirname(file), { recursive: true });
  const unfinished = `${file}.${crypto.randomUUID()}.part`;
  const driver = openSqlite(unfinished);
  try {
    await fillShop(driver, options).finally(driver.close);
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
