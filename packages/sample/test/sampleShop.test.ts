import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getDashboard, getJobsLeft, openDatabase } from '@parchi/records';
import { parseImei, parsePhone, STATUSES } from '@parchi/rules';

import { cachedSampleShop, openSqlite, writeSampleShop } from '../src';

const now = new Date(2027, 0, 6, 15).getTime();
const open = (driver) => openDatabase(driver, { now: () => now, newId: () => crypto.randomUUID() });
let folder;

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'parchi-'))));
afterEach(() => rmSync(folder, { recursive: true }));

test('the driver starts with foreign keys off and binds whole numbers as integers', async () => {
  const query = 'SELECT foreign_keys, typeof(?) AS whole, typeof(?) AS part FROM pragma_foreign_keys';
  expect(await openSqlite(':memory:').all(query, [now, 0.5])).toEqual([
    { foreign_keys: 0, whole: 'integer', part: 'real' },
  ]);
});

test('a sample shop is sound, varied and wholly in the past', async () => {
  const driver = openSqlite(await cachedSampleShop({ jobs: 2000, seed: 1, premium: true, now }));
  const column = async (sql) => (await driver.all(sql)).map((row) => Object.values(row)[0]);
  const database = await open(driver);
  expect(await column('PRAGMA integrity_check')).toEqual(['ok']);
  expect(await column('PRAGMA foreign_key_check')).toEqual([]);
  expect(await column('SELECT count(*) FROM jobs')).toEqual([2000]);
  expect(await column(`SELECT at FROM job_events WHERE at > ${now}`)).toEqual([]);
  expect(Math.min(...Object.values(await getDashboard(database)))).toBeGreaterThan(0);
  expect(await getJobsLeft(database)).toBeNull();

  expect(await column('SELECT DISTINCT status FROM jobs ORDER BY 1')).toEqual(STATUSES.toSorted());
  expect(await column('SELECT DISTINCT kind FROM payments ORDER BY 1')).toEqual(['advance', 'final', 'part', 'refund']);
  expect((await column('SELECT key FROM customers WHERE jobCount > 1')).length).toBeGreaterThan(200);
  expect((await column('SELECT DISTINCT model FROM jobs')).length).toBeGreaterThan(300);
  expect(await column('SELECT name FROM customers')).toContainEqual(expect.stringMatching(/\p{Script=Devanagari}/u));
  for (const value of await column('SELECT phone FROM customers')) expect(parsePhone(value)).toEqual({ value });
  for (const value of await column('SELECT imei FROM jobs WHERE length(imei) = 15'))
    expect(parseImei(value)).toEqual({ value });
  driver.close();
});

test('the seed decides every byte, and a second shop replaces the first', async () => {
  const file = join(folder, 'shop.db');
  const bytesOf = (seed) =>
    writeSampleShop(file, { jobs: 50, seed, premium: true, now }).then(() => readFileSync(file));
  const [first, other, again] = [await bytesOf(1), await bytesOf(2), await bytesOf(1)];
  expect([first.equals(again), first.equals(other)]).toEqual([true, false]);
  expect(readdirSync(folder)).toEqual(['shop.db']);
});

test.each([
  [0, 50],
  [49, 1],
  [60, 0],
])('a free shop of %i jobs has %i cards left', async (jobs, left) => {
  await writeSampleShop(join(folder, 'shop.db'), { jobs, seed: 1, premium: false, now });
  const driver = openSqlite(join(folder, 'shop.db'));
  expect(await getJobsLeft(await open(driver))).toBe(left);
  driver.close();
});

test('a cached shop is written once for each set of options', async () => {
  const options = { jobs: 5, seed: 1, premium: true, now };
  const file = await cachedSampleShop(options);
  const { ino } = statSync(file);
  expect(statSync(await cachedSampleShop(options)).ino).toBe(ino);
  for (const change of [{ jobs: 6 }, { seed: 2 }, { premium: false }, { now: now + 1 }]) {
    expect(await cachedSampleShop({ ...options, ...change })).not.toBe(file);
  }
});
