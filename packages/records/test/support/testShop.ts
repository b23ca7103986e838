import { type Intake, newShop } from '@parchi/rules';
import { openSqlite, seededRandom } from '@parchi/sample';

import { blankChecklist } from '../../../rules/test/support/samples';
import { type Database, getJob, listJobs, openDatabase, saveJob, setUpShop, type SqlDriver } from '../../src';
import type { DatabaseOptions } from '../../src/database/database';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const NOON = new Date(2027, 0, 6, 12).getTime();
export const SHOP = { ...newShop(), name: 'Asha Mobiles', phone: '918023456789' };

export const intakeOf = (jobId: string, changes: Partial<Intake> = {}): Intake => ({
  jobId,
  phone: '919876543210',
  name: 'Ravi Kumar',
  messagePhone: null,
  brand: 'Apple',
  model: 'iPhone 12',
  imei: null,
  imei2: null,
  warrantyOf: null,
  problem: 'Broken screen',
  estimatedCost: 200000,
  advance: null,
  advanceMethod: 'cash',
  deviceKind: 'phone',
  checklist: blankChecklist(),
  photos: [],
  lock: null,
  promisedDay: null,
  privateNote: '',
  takenInOn: null,
  leftItems: [],
  ...changes,
});

/** A shop in memory, on a clock that moves only when a test sets `clock.now`. */
export async function openTestShop({ premium = true, notifier = undefined as DatabaseOptions['notifier'] } = {}) {
  const driver = openSqlite(':memory:');
  const clock = { now: NOON };
  const database = await openDatabase(driver, { now: () => clock.now, newId: seededRandom(1).id, notifier });
  await setUpShop(database, SHOP);
  if (premium) await driver.exec(`UPDATE entitlement SET plan = 'lifetime'`);

  async function save(jobId: string, changes?: Partial<Intake>) {
    await saveJob(database, intakeOf(jobId, changes));
    return getJob(database, jobId);
  }
  return { driver, database, clock, save };
}

/** The ids on every page of a list. */
export async function listIds(database: Database, filter = 'all', search = '') {
  const ids = [];
  let before = null;
  do {
    const page = await listJobs(database, { filter, search, before });
    ids.push(...page.jobs.map(({ id }) => id));
    before = page.next;
  } while (before !== null);
  return ids;
}

/** The version, the schema and every row, apart from those of the tables in `except`. */
export async function dump(driver: SqlDriver, except: string[] = []) {
  const schema = await driver.all('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
  const contents = { version: await driver.all('PRAGMA user_version'), schema };
  for (const { type, name } of schema) {
    if (type === 'table' && !except.includes(name)) contents[name] = await driver.all(`SELECT * FROM ${name}`);
  }
  return contents;
}
