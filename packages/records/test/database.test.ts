import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSqlite, writeSampleShop } from '@parchi/sample';

import { getJob, getShop, openDatabase } from '../src';
import { migrate, MIGRATIONS } from '../src/database/migrations';
import { rebuildDerived } from '../src/rebuild';

import { dump, listIds, NOON, openTestShop } from './support/testShop';
import { WITH_TRIAL_MIGRATION } from './support/trialMigration';

const options = { now: () => NOON, newId: () => crypto.randomUUID() };
const versionOf = async (driver) => (await driver.all('PRAGMA user_version'))[0].user_version;
let folder, file;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'parchi-'));
  file = join(folder, 'shop.db');
  await writeSampleShop(file, { jobs: 20, seed: 1, premium: false, now: NOON });
});
afterEach(() => rmSync(folder, { recursive: true }));

test('an empty database gets the latest schema, foreign keys and no shop', async () => {
  const driver = openSqlite(':memory:');
  const database = await openDatabase(driver, options);
  expect(await versionOf(driver)).toBe(MIGRATIONS.length);
  expect(await driver.all('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  expect(await getShop(database)).toBeNull();
});

test('opening an up-to-date database writes nothing', async () => {
  const bytes = readFileSync(file);
  const driver = openSqlite(file);
  await openDatabase(driver, options).finally(driver.close);
  expect(readFileSync(file).equals(bytes)).toBe(true);
});

test('a database from a newer release is refused and left byte for byte as it was', async () => {
  const newer = openSqlite(file);
  await migrate(newer, WITH_TRIAL_MIGRATION).finally(newer.close);
  const bytes = readFileSync(file);

  const driver = openSqlite(file);
  await expect(openDatabase(driver, options).finally(driver.close)).rejects.toMatchObject({
    code: 'newer_database',
  });
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(readdirSync(folder)).toEqual(['shop.db']);
});

test('a later migration runs once and keeps every job, even when it rebuilds a table', async () => {
  async function jobsAfter(migrations) {
    const driver = openSqlite(file);
    const database = await openDatabase(driver, options, migrations);
    expect(await versionOf(driver)).toBe(migrations.length);
    return Promise.all((await listIds(database)).map((id) => getJob(database, id))).finally(driver.close);
  }
  const before = await jobsAfter(MIGRATIONS);
  expect(before).toHaveLength(20);
  expect(await jobsAfter(WITH_TRIAL_MIGRATION)).toEqual(before);
  expect(await jobsAfter(WITH_TRIAL_MIGRATION)).toEqual(before);
});

test('a migration that fails also undoes those that ran with it', async () => {
  const driver = openSqlite(file);
  const before = await dump(driver);
  await expect(migrate(driver, [...WITH_TRIAL_MIGRATION, 'DROP TABLE missing'])).rejects.toMatchObject({
    message: 'no such table: missing',
  });
  expect(await dump(driver)).toEqual(before);
  driver.close();
});

test('a read never sees half a write, and a failed write does not stop the queue', async () => {
  const { database } = await openTestShop();
  const failing = database.write(async (session) => {
    await session.exec(`UPDATE shop SET name = 'Half done'`);
    await new Promise(setImmediate);
    throw new Error('Interrupted');
  });
  const shop = getShop(database);
  await expect(failing).rejects.toThrow('Interrupted');
  expect((await shop).name).toBe('Asha Mobiles');
});

test('reads run beside each other, and a write waits for them all', async () => {
  const { database } = await openTestShop();
  const order = [];
  let finishFirst;
  const first = database.read(() => new Promise((resolve) => (finishFirst = resolve)).then(() => order.push('first')));
  const second = database.read(async () => order.push('second'));
  const write = database.write(async () => order.push('write'));
  const later = database.read(async () => order.push('later'));
  await second;
  await new Promise(setImmediate);
  finishFirst();
  await Promise.all([first, write, later]);
  expect(order).toEqual(['second', 'first', 'write', 'later']);
});

test('a rebuild sends nothing after a call that failed, be it a read or a write', async () => {
  const { driver, save } = await openTestShop();
  await save('a', { advance: 100, promisedDay: NOON });
  async function callsUntil(failing) {
    let calls = 0;
    async function all(sql, params) {
      const fails = ++calls === failing;
      await new Promise(setImmediate);
      if (fails) throw new Error('Full');
      return driver.all(sql, params);
    }
    const outcome = await rebuildDerived({ ...driver, all }).catch(({ message }) => message);
    await new Promise(setImmediate);
    return { calls, outcome };
  }
  const { calls } = await callsUntil(null);
  expect(calls).toBeGreaterThan(8);
  for (let failing = 1; failing <= calls; failing++) {
    expect(await callsUntil(failing)).toEqual({ calls: failing, outcome: 'Full' });
  }
});
