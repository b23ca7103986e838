import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

import { BackendError, expandSource } from '@parchi/backend';
import { cachedSampleShop } from '@parchi/sample';

import { createBlobMap } from '../../backend/test/support/standIns';
import * as records from '../src';
import { takeSnapshot } from '../src/backup/snapshot';
import { DERIVED_TABLES } from '../src/derived';

import { openPhone, PHOTO_BYTES } from './support/backupPhone';
import { IN_MEMORY } from './support/backups';
import { listIds } from './support/testShop';

let store, phone, fresh;
beforeEach(async () => {
  store = createBlobMap();
  [phone, fresh] = [await openPhone(store), await openPhone(store, { isNew: true })];
  for (const jobId of ['one', 'two']) await phone.photograph(jobId);
});

async function openLargePhone(jobs) {
  const folder = mkdtempSync(join(tmpdir(), 'parchi-backup-'));
  copyFileSync(await cachedSampleShop({ jobs, seed: 1, premium: true }), join(folder, 'shop.db'));
  const large = await openPhone(store, { file: join(folder, 'shop.db') });
  await large.driver.exec('PRAGMA synchronous = OFF');
  return { ...large, close: () => (large.driver.close(), rmSync(folder, { recursive: true })) };
}

test('every row and photo of a large shop comes back on a new phone, and the store can read none of it', async () => {
  const large = await openLargePhone(1000);
  await large.photograph('odd', { name: '["राज" \\ 😀]', problem: '{"a": 1}\n\u2028\'; --', model: '007' });
  const backup = await large.backUp();
  await fresh.restore(backup);
  expect((await fresh.rows()) === (await large.rows())).toBe(true);
  expect(await listIds(fresh.database, 'all', 'ra')).toEqual(await listIds(large.database, 'all', 'ra'));
  expect(await fresh.photoOf('odd')).toBe(await large.photoOf('odd'));
  expect(await fresh.driver.all('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  expect(await records.knowsBackup(fresh.database, backup.id)).toBe(true);

  const [[name, sealed]] = store.photos;
  const [[path, photo]] = large.files;
  expect([path.includes(name), sealed.includes(photo.subarray(0, 16))]).toEqual([false, false]);
  large.close();
});

test('whatever the counter does during a snapshot, it holds the shop of one moment', async () => {
  const large = await openLargePhone(300);
  const ids = await listIds(large.database);
  let count = 0;
  const actions = [
    () => large.save(`new ${count}`, { phone: `9191234${String(count).padStart(5, '0')}`, advance: 100 }),
    (jobId) => records.deleteJob(large.database, { jobId }),
    (jobId) =>
      records.addPayment(large.database, {
        jobId,
        id: `p${count}`,
        amount: 1,
        method: 'upi',
        paidAt: large.clock.now,
        note: '',
      }),
    () => large.save(`locked ${count}`, { lock: { kind: 'text', secret: `${count}` } }),
  ];
  async function rowsOf({ pages }) {
    const rows = [];
    for (const { table, bytes } of pages) {
      rows.push(...JSON.parse(await expandSource(bytes)).map((row) => table.name + row));
    }
    return rows.sort().join();
  }

  async function holds(steps) {
    // One action before each of the snapshot's turns, the last one included.
    const read = async (work) => {
      const [action, nth] = steps[count++ % steps.length];
      await actions[action](ids[nth % ids.length]).catch((error) => expect(error.name).toBe('Refusal'));
      return large.database.read(work);
    };
    const busy = await takeSnapshot({ ...large.database, read }, IN_MEMORY, () => {});
    const still = await takeSnapshot(large.database, IN_MEMORY, () => {});
    expect([busy.manifest, busy.revision]).toEqual([still.manifest, still.revision]);
    expect((await rowsOf(busy)) === (await rowsOf(still))).toBe(true);
    expect(DERIVED_TABLES.filter((table) => table in busy.manifest.columns)).toEqual([]);
  }
  const steps = fc.array(fc.tuple(fc.nat(actions.length - 1), fc.nat()), { minLength: 20, maxLength: 40 });
  await fc.assert(fc.asyncProperty(steps, holds), { seed: 16, numRuns: 4, endOnFailure: true });
  large.close();
});

describe('large records', () => {
  const problemsOf = async ({ driver }) => JSON.stringify(await driver.all('SELECT id, problem FROM jobs ORDER BY id'));
  const scratchFiles = ({ files }) => [...files.keys()].filter((path) => path.endsWith('.spool'));
  beforeEach(async () => {
    for (let nth = 0; nth < 40; nth++) await phone.save(`long ${nth}`);
    await phone.driver.exec('UPDATE jobs SET problem = hex(randomblob(60000))');
  });

  test('wait in scratch files, which go with the next sweep', async () => {
    await fresh.restore(await phone.backUp());
    expect((await problemsOf(fresh)) === (await problemsOf(phone))).toBe(true);
    for (const one of [phone, fresh]) {
      expect(scratchFiles(one).length).toBeGreaterThan(1);
      await one.sweep();
      expect([scratchFiles(one), one.files.size]).toEqual([[], 2]);
    }
  });

  test('are backed up from a phone that has no room for a scratch file', async () => {
    await fresh.restore(await phone.backUp({ writeFile: () => Promise.reject(new Error('No space left')) }));
    expect((await problemsOf(fresh)) === (await problemsOf(phone))).toBe(true);
  });

  test('are never sent from a scratch file that was altered', async () => {
    const writeFile = (path, bytes) => phone.tools.writeFile(path, bytes.fill(0, 100, 120));
    await expect(phone.backUp({ writeFile })).rejects.toThrow('gone or altered');
    expect(store.blobs.size).toBe(0);
  });
});

test('a second backup sends only the new photo, also from a phone that restored the first', async () => {
  await fresh.restore(await phone.backUp());
  await fresh.photograph('three');
  const put = jest.spyOn(store, 'putPhotos');
  expect((await fresh.backUp()).photoBytes).toBeGreaterThan(3 * PHOTO_BYTES);
  expect(put.mock.calls.flatMap(([, photos]) => photos)).toHaveLength(1);
});

test('a backup that is cut does not count, and the next sends only what is left', async () => {
  const { putPhotos } = store;
  const put = jest.spyOn(store, 'putPhotos');
  put.mockImplementationOnce(putPhotos).mockRejectedValueOnce(new BackendError('unreachable'));
  await expect(phone.backUp()).rejects.toThrow('Needs internet');
  expect([store.blobs.size, store.photos.size, (await phone.state()).last]).toEqual([0, 1, null]);
  await fresh.restore(await phone.backUp());
  expect([put.mock.calls.length, await fresh.photoOf('two')]).toEqual([3, await phone.photoOf('two')]);
});

test('when the photos no longer fit, every job and the newest photos are backed up, and the rest say so', async () => {
  store.backupLimitBytes = 2.5 * PHOTO_BYTES;
  await phone.backUp();
  expect(records.roomOf((await phone.state()).last)).toBe('little');
  await phone.photograph('three');
  const backup = await phone.backUp();
  expect(backup.sizeBytes + backup.photoBytes).toBeLessThan(store.backupLimitBytes);
  expect(await phone.state()).toMatchObject({ last: { leftOut: 1, missing: 0 }, roomIsNews: true });

  await fresh.restore(backup);
  expect(await Promise.all(['one', 'two', 'three'].map(fresh.absenceOf))).toEqual(['lost', null, null]);
  expect(await fresh.photoOf('three')).toBe(await phone.photoOf('three'));
});

test('records that are over the limit by themselves are refused before anything is sent', async () => {
  store.backupLimitBytes = 1000;
  await expect(phone.backUp()).rejects.toThrow('over the limit of 1 kB');
  expect([store.blobs.size, store.photos.size]).toEqual([0, 0]);
});

test('a job deleted during a backup is in it whole', async () => {
  const photo = await phone.photoOf('one');
  async function readFile(path) {
    await records.deleteJob(phone.database, { jobId: 'one' }).catch(() => {});
    await phone.sweep();
    return phone.tools.readFile(path);
  }
  await fresh.restore(await phone.backUp({ readFile }));
  expect(await fresh.photoOf('one')).toBe(photo);
  expect((await phone.state()).changed).toBe(true);
});

test('a photo whose file is gone is counted, and does not stop the rest', async () => {
  phone.files.delete([...phone.files.keys()][1]);
  await fresh.restore(await phone.backUp());
  expect((await phone.state()).last).toMatchObject({ missing: 1, leftOut: 0 });
  expect([await fresh.absenceOf('two'), await fresh.photoOf('one')]).toEqual(['lost', await phone.photoOf('one')]);
});
