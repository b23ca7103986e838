import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BackendError,
  compressedSource,
  createKeyMaterial,
  expandSource,
  importBackupKey,
  sendRecords,
} from '@parchi/backend';
import { blankDraft } from '@parchi/rules';

import { createBlobMap } from '../../backend/test/support/standIns';
import * as records from '../src';
import { readFormat2 } from '../src/backup/readBackup';

import { openPhone } from './support/backupPhone';
import { IN_MEMORY, packFormat1, restore, SECRETS, toolsWith } from './support/backups';
import { dump, listIds, openTestShop } from './support/testShop';
import { WITH_TRIAL_MIGRATION } from './support/trialMigration';

let store, old, present, backup;
beforeEach(async () => {
  store = createBlobMap();
  [old, present] = [await openPhone(store), await openPhone(store)];
  for (const jobId of ['one', 'two']) await old.photograph(jobId);
  await present.photograph('mine');
  backup = await old.backUp();
});

test('a restore replaces the shop and its files', async () => {
  await present.restore(backup);
  await present.sweep();
  expect([await listIds(present.database), present.files.size]).toEqual([['two', 'one'], 2]);
  expect(await present.photoOf('one')).toBe(await old.photoOf('one'));
});

test('the records come first, and a backup made while photos are to come still holds them', async () => {
  await present.restoreRecords(backup);
  expect([await present.absenceOf('one'), await present.photoOf('one')]).toEqual(['coming', undefined]);
  await present.photograph('three');
  store.backupLimitBytes = backup.photoBytes + 20_000;
  const meanwhile = await present.backUp();
  expect(meanwhile.photoBytes).toBe(backup.photoBytes);

  const third = await openPhone(store, { isNew: true });
  await Promise.all([third.restore(meanwhile), present.receivePhotos()]);
  for (const phone of [present, third]) {
    expect([await phone.absenceOf('one'), await phone.photoOf('one')]).toEqual([null, await old.photoOf('one')]);
  }
});

test('photos that were cut off go on from where they stopped, a half-written one included', async () => {
  await present.restoreRecords(backup);
  let writes = 0;
  async function writeFile(path, bytes) {
    await present.tools.writeFile(path, writes++ ? bytes.subarray(0, 10) : bytes);
    if (writes > 1) throw new Error('No space left');
  }
  await expect(present.receivePhotos({ writeFile })).rejects.toThrow('No space left');
  const get = jest.spyOn(store, 'getPhotos');
  await present.receivePhotos();
  expect(get).toHaveBeenCalledTimes(1);
  for (const jobId of ['one', 'two']) expect(await present.photoOf(jobId)).toBe(await old.photoOf(jobId));
});

test('thousands of photos all come, each once, though an outage stops a round', async () => {
  const paths = Array.from({ length: 2100 }, (_, nth) => `photos/many-${nth}.jpg`);
  for (const path of paths) old.files.set(path, Buffer.from(path));
  await old.driver.all(
    "INSERT INTO photos (id, job, slot, filePath, takenAt) SELECT value, 1, 'damage', value, 0 FROM json_each(?)",
    [JSON.stringify(paths)],
  );
  const fresh = await openPhone(store, { isNew: true });
  await fresh.restoreRecords(await old.backUp());

  const getPhotos = store.getPhotos.bind(store);
  let calls = 0;
  store.getPhotos = (...asked) =>
    ++calls === 25 ? Promise.reject(new BackendError('unreachable')) : getPhotos(...asked);
  const writeFile = jest.fn(fresh.tools.writeFile);
  await fresh.receivePhotos({ writeFile, retrying: (work) => work().catch(work) });

  const contentsOf = ({ files }) => [...files.values()].map((bytes) => Buffer.from(bytes).toString('base64')).sort();
  expect([calls > 25, writeFile.mock.calls.length]).toEqual([true, old.files.size]);
  expect(contentsOf(fresh)).toEqual(contentsOf(old));
  expect(await records.countAbsentPhotos(fresh.database)).toEqual({ coming: 0, lost: 0 });
});

test('a restored shop has every index that a new one has', async () => {
  const indexesOf = ({ driver }) =>
    driver.all("SELECT name, sql FROM sqlite_schema WHERE type = 'index' ORDER BY name");
  await present.restore(backup);
  expect(await indexesOf(present)).toEqual(await indexesOf(old));
});

test('a photo that the server lost or altered says so, and holds up no other', async () => {
  [...store.photos.values()][0].fill(0, 100, 120);
  await present.restore(backup);
  expect(await records.countAbsentPhotos(present.database)).toEqual({ coming: 0, lost: 1 });
  store.photos.clear();
  const other = await openPhone(store, { isNew: true });
  await other.restore(backup);
  expect(await records.countAbsentPhotos(other.database)).toEqual({ coming: 0, lost: 2 });
});

test('undoing a deletion counts the newer jobs that it loses, and fetches only the deleted photo', async () => {
  const photo = await old.photoOf('one');
  await records.deleteJob(old.database, { jobId: 'one' });
  await old.sweep();
  for (const jobId of ['three', 'four']) await old.photograph(jobId);
  const get = jest.spyOn(store, 'getPhotos');
  expect((await old.restoreRecords(backup)).jobsLost).toBe(2);
  await old.receivePhotos();
  await old.sweep();
  expect([get.mock.calls.length, old.files.size, await old.photoOf('one')]).toEqual([1, 2, photo]);
});

test('Premium never comes from a backup; a pending payment and a new job’s draft outlive one', async () => {
  const free = await openTestShop({ premium: false });
  await free.save('mine');
  await records.addPurchase(free.database, { txnId: 'T', code: 'C', plan: 'yearly', link: 'upi://pay?' });
  await records.storeDrafts(free.database, [blankDraft('new'), { ...blankDraft('mine'), editing: true }]);
  await restore(free.database, toolsWith(store), backup);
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
  await present.restore(backup, { lastSeqGiven });
  await present.save('next');
  expect((await records.getJob(present.database, 'next')).jobNumber).toBe(next);
});

const fileOf = () => store.blobs.get(SECRETS.code)[0].bytes;
const stored = (bytes) => store.add(SECRETS.code, bytes);

/** A backup that its cipher finds whole, though one kind of entry is changed. */
async function rewritten(wanted, from, to) {
  const { manifest, next } = await records.openBackup(old.tools, SECRETS, backup);
  const entries = [{ name: 'manifest', bytes: await compressedSource(JSON.stringify(manifest)) }];
  entries.push(...(await readFormat2(next, IN_MEMORY)).rows);
  for (const entry of entries.filter(({ name }) => name === wanted)) {
    entry.bytes = await compressedSource((await expandSource(entry.bytes)).replace(from, to));
  }
  const key = await importBackupKey(crypto, await createKeyMaterial(crypto, SECRETS));
  return sendRecords(old.tools, { ...SECRETS, key, id: 'rewritten', replaces: backup.id, entries, photoNames: [] });
}

test.each([
  ['cut short', () => stored(fileOf().subarray(0, -1)), /cut short or altered/],
  ['altered', () => stored(fileOf().fill(0, 900, 920)), /altered/],
  ['from a newer app', () => rewritten('manifest', '"schemaVersion":2', '"schemaVersion":999'), /newer version/],
  ['without its customers', () => rewritten('rows/customers', /.+/, '[]'), /incomplete/],
  ['naming a column that does not exist', () => rewritten('manifest', '"imei"', '"imei) --"'), /incomplete/],
  ['breaking a rule of the schema', () => rewritten('rows/jobs', 'received', 'lost'), /CHECK/],
  ['of format 1 without its photos', async () => stored(await packFormat1(old.database, [])), /incomplete/],
])('a backup %s leaves the present shop whole', async (_, make, message) => {
  const before = [await dump(present.driver), [...present.files]];
  await expect(present.restore(await make())).rejects.toThrow(message);
  await present.sweep();
  expect(await dump(present.driver)).toEqual(before[0]);
  expect([...present.files].every(([, bytes], nth) => bytes === before[1][nth][1])).toBe(true);
});

test('a wrong passphrase downloads nothing, and a backup that is gone is named', async () => {
  store.get = jest.fn().mockRejectedValue(new BackendError('not_found'));
  const secrets = { ...SECRETS, passphrase: 'open barley' };
  await expect(records.stageRestore(present.database, present.tools, { secrets, backup })).rejects.toThrow(
    'Cannot decrypt',
  );
  expect(store.get).not.toHaveBeenCalled();
  await expect(present.restore(backup)).rejects.toThrow('Find the backups again');
});

test('a checked backup of format 1 changes nothing until it is committed, and no sweep takes its photos', async () => {
  const given = stored(await packFormat1(old.database, [Buffer.alloc(1_500_000), Buffer.alloc(0)]));
  const staged = await records.stageRestore(present.database, present.tools, { secrets: SECRETS, backup: given });
  expect(staged.manifest).toMatchObject({ shopName: 'Asha Mobiles', jobCount: 2, photoCount: 2, nextJobSeq: 3 });
  await present.sweep();
  expect([await listIds(present.database), present.files.size]).toEqual([['mine'], 2]);
  staged.release();
  await present.sweep();
  expect(present.files.size).toBe(1);
  await present.restore(given);
  expect([await present.absenceOf('one'), await present.absenceOf('two')]).toEqual([null, 'lost']);
});

test.each([
  ['this release', undefined],
  ['a release with one more migration', WITH_TRIAL_MIGRATION],
])('the backup made by release 1.0 opens in %s', async (_, migrations) => {
  const phone = await openPhone(store, { migrations, isNew: true });
  await phone.restore(stored(readFileSync(join(__dirname, 'fixtures/release-1.0.backup'))), { migrations });
  expect(await listIds(phone.database, 'all', 'आशा')).toEqual(['second']);
  expect(await records.getJob(phone.database, 'first')).toMatchObject({
    jobNumber: 'JOB-00001',
    customerName: 'Ravi Kumar',
    imei: '490154203237518',
    estimatedCost: 200000,
    paid: 50000,
    checklist: { length: 12 },
  });
  expect(atob(await phone.photoOf('first'))).toBe('the front of the phone');
  const untouched = await openPhone(store, { migrations, isNew: true });
  expect((await dump(phone.driver)).schema).toEqual((await dump(untouched.driver)).schema);
});
