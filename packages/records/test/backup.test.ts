import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { blankDraft } from '@parchi/rules';
import { cachedSampleShop, openSqlite, seededRandom } from '@parchi/sample';

import * as records from '../src';
import { PHONE_TABLES } from '../src/backup/contents';

import { BACKUP, packShop, restoreFile, stageFile } from './support/backupFile';
import { dump, intakeOf, listIds, NOON, openTestShop } from './support/testShop';
import { WITH_TRIAL_MIGRATION } from './support/trialMigration';

function withFiles(shop) {
  const files = new Map();
  return {
    ...shop,
    files,
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, Buffer.from(bytes)),
    sweep: () => records.sweepLooseFiles(shop.database, async (path) => void files.delete(path)),
    async photograph(jobId, changes = {}) {
      const photo = await records.reservePhoto(shop.database, 'front');
      files.set(photo.filePath, randomBytes(700_000));
      await records.saveJob(shop.database, intakeOf(jobId, { photos: [photo], ...changes }));
    },
    photoOf: async (jobId) => files.get((await records.getJob(shop.database, jobId)).photos[0].filePath),
  };
}

async function openPhone(file = ':memory:', migrations = undefined) {
  const driver = openSqlite(file);
  const options = { now: () => NOON, newId: seededRandom(99).id };
  return withFiles({ driver, database: await records.openDatabase(driver, options, migrations) });
}

async function shopRows({ driver }) {
  const text = (row) => JSON.stringify({ ...row, filePath: undefined });
  return Object.values(await dump(driver, PHONE_TABLES))
    .map((rows) => rows.map(text).sort())
    .join();
}

let old, present;
beforeEach(async () => {
  [old, present] = [withFiles(await openTestShop()), withFiles(await openTestShop())];
  for (const jobId of ['one', 'two']) await old.photograph(jobId);
  await present.photograph('mine');
});

test('every row and photo of a large shop comes back on a new phone', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'parchi-backup-'));
  copyFileSync(await cachedSampleShop({ jobs: 1000, seed: 1, premium: true }), join(folder, 'shop.db'));
  const [large, fresh] = [await openPhone(join(folder, 'shop.db')), await openPhone()];
  await large.photograph('odd', { name: '["राज" \\ 😀]', problem: '{"a": 1}\n\u2028\'; --', model: '007' });
  await restoreFile(fresh.database, fresh.write, await packShop(large.database, large.read));
  expect((await shopRows(fresh)) === (await shopRows(large))).toBe(true);
  expect((await fresh.photoOf('odd')).equals(await large.photoOf('odd'))).toBe(true);
  expect(await fresh.driver.all('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  expect(await records.getLastBackup(fresh.database)).toEqual(BACKUP);
  expect(await records.knowsBackup(fresh.database, BACKUP.id)).toBe(true);
  large.driver.close();
  rmSync(folder, { recursive: true });
});

test('a restore replaces the shop and its files, even where their names were the same', async () => {
  await restoreFile(present.database, present.write, await packShop(old.database, old.read));
  await present.sweep();
  expect([await listIds(present.database), present.files.size]).toEqual([['two', 'one'], 2]);
  expect((await present.photoOf('one')).equals(await old.photoOf('one'))).toBe(true);
});

test('Premium never comes from a backup; a pending payment and a new job’s draft outlive one', async () => {
  const free = withFiles(await openTestShop({ premium: false }));
  await free.save('mine');
  await records.addPurchase(free.database, { txnId: 'T', code: 'C', plan: 'yearly', link: 'upi://pay?' });
  await records.storeDrafts(free.database, [blankDraft('new'), { ...blankDraft('mine'), editing: true }]);
  await restoreFile(free.database, free.write, await packShop(old.database, old.read));
  expect(await records.getJobsLeft(free.database)).toBe(48);
  expect((await records.getPremium(free.database)).purchases).toMatchObject([{ txnId: 'T', status: 'pending' }]);
  expect(await records.getDrafts(free.database)).toMatchObject([{ jobId: 'new' }]);
});

test.each([
  ['the backup’s', 0, 0, 'JOB-00003'],
  ['this phone’s', 5, 4, 'JOB-00007'],
  ['the one that the operator typed', 5, 30, 'JOB-00031'],
])('the next job number follows %s when that is the highest', async (_, moreJobs, lastSeqGiven, next) => {
  for (let nth = 0; nth < moreJobs; nth++) await present.save(`more ${nth}`);
  await restoreFile(present.database, present.write, await packShop(old.database, old.read), { lastSeqGiven });
  expect((await present.save('next')).jobNumber).toBe(next);
});

const without = (unwanted) => packShop(old.database, old.read, (name, bytes) => !name.startsWith(unwanted) && bytes);
const rewritten = (wanted, from, to) =>
  packShop(old.database, old.read, (name, bytes) =>
    name === wanted ? Buffer.from(Buffer.from(bytes).toString().replace(from, to)) : bytes,
  );

test.each([
  ['cut short', async () => (await without('nothing')).subarray(0, -1), /cut short or altered/],
  ['altered near its end', async () => (await without('nothing')).fill(0, 1_300_000, 1_300_020), /altered/],
  ['from a newer app', () => rewritten('manifest', '"schemaVersion":2', '"schemaVersion":999'), /newer version/],
  ['without its photos', () => without('photos/'), /incomplete/],
  ['without its customers', () => without('rows/customers'), /incomplete/],
  ['naming a column that does not exist', () => rewritten('manifest', '"imei"', '"imei) --"'), /incomplete/],
  ['breaking a rule of the schema', () => rewritten('rows/jobs', 'received', 'lost'), /CHECK/],
])('a backup %s leaves the present shop whole', async (_, make, message) => {
  const before = [await dump(present.driver), new Map(present.files)];
  await expect(restoreFile(present.database, present.write, await make())).rejects.toThrow(message);
  await present.sweep();
  expect(await dump(present.driver)).toEqual(before[0]);
  expect([...present.files.keys()]).toEqual([...before[1].keys()]);
  expect([...present.files].every(([path, bytes]) => bytes === before[1].get(path))).toBe(true);
});

test('a checked backup changes nothing until it is committed, and no sweep takes its photos meanwhile', async () => {
  const staged = await stageFile(present.database, present.write, await packShop(old.database, old.read));
  expect(staged.manifest).toMatchObject({ shopName: 'Asha Mobiles', jobCount: 2, photoCount: 2, nextJobSeq: 3 });
  await present.sweep();
  expect([await listIds(present.database), present.files.size]).toEqual([['mine'], 3]);
  staged.release();
  await present.sweep();
  expect(present.files.size).toBe(1);
});

test('a job deleted during a backup is in it whole', async () => {
  const photo = await old.photoOf('two');
  const file = await packShop(old.database, async (path) => {
    await records.deleteJob(old.database, { jobId: 'two' }).catch(() => {});
    await old.sweep();
    return old.read(path);
  });
  await restoreFile(present.database, present.write, file);
  expect((await present.photoOf('two')).equals(photo)).toBe(true);
});

test('a photo whose file is gone is counted, and does not stop the rest', async () => {
  old.files.delete([...old.files.keys()][0]);
  const nothing = async () => {};
  expect(await records.exportShop(old.database, old.read, nothing, nothing)).toBe(1);
  await restoreFile(present.database, present.write, await packShop(old.database, old.read));
  expect((await present.photoOf('two')).equals(await old.photoOf('two'))).toBe(true);
});

test.each([
  ['this release', undefined],
  ['a release with one more migration', WITH_TRIAL_MIGRATION],
])('the backup made by release 1.0 opens in %s', async (_, migrations) => {
  const phone = await openPhone(':memory:', migrations);
  const file = readFileSync(join(__dirname, 'fixtures/release-1.0.backup'));
  await restoreFile(phone.database, phone.write, file, { migrations });
  expect(await listIds(phone.database, 'all', 'आशा')).toEqual(['second']);
  expect(await records.getJob(phone.database, 'first')).toMatchObject({
    jobNumber: 'JOB-00001',
    customerName: 'Ravi Kumar',
    imei: '490154203237518',
    estimatedCost: 200000,
    paid: 50000,
    checklist: { length: 12 },
  });
  expect(String(await phone.photoOf('first'))).toBe('the front of the phone');
  expect((await dump(phone.driver)).schema).toEqual(
    (await dump((await openPhone(':memory:', migrations)).driver)).schema,
  );
});
