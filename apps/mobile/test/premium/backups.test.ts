import { BackendError } from '@parchi/backend';
import { getBackupState, getJob } from '@parchi/records';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { freshServer, keychain, openPhone, reconnect } from './standIns';
import { listIds } from '../../../../packages/records/test/support/testShop';
import { loadBackupCrypto } from '../../src/device/backup/backupCrypto';
import { readFile } from '../../src/device/storage/files';
import { backUp, changePassphrase } from '../../src/store/backup/backup';
import { backUpIfDue } from '../../src/store/backup/followBackups';
import { backupStore } from '../../src/store/server/server';
import { dropServerTask } from '../../src/store/server/serverTasks';

import { openPremiumPhone, PHOTO, photograph, restoreOn, secrets, until, untilOffline } from './backupPhone';

let blobs, phone;
beforeEach(async () => {
  ({ blobs } = freshServer());
  phone = await openPremiumPhone();
  await photograph(phone, 'job');
});
afterEach(() => jest.restoreAllMocks());

const stored = () => blobs.blobs.get(secrets.code)?.length ?? 0;
const stateOf = ({ database }) => getBackupState(database);

test('a backup made through the phone’s files comes back on another phone, which then needs no passphrase', async () => {
  await phone.dispatch(backUp(secrets));
  keychain.clear();
  const other = await openPremiumPhone();
  expect(await restoreOn(other)).toMatchObject({ jobCount: 1 });
  const { photos, paid } = await getJob(other.database, 'job');
  await until(async () => expect([[...(await readFile(photos[0].filePath))], paid]).toEqual([[...PHOTO], 50000]));
  await other.dispatch(backUp());
  expect(stored()).toBe(2);
});

test('the keychain holds a key and not the passphrase, and the next day’s backup needs nobody', async () => {
  await phone.dispatch(backUp(secrets));
  expect([keychain.size, [...keychain.values()].join()]).toEqual([1, expect.stringMatching(/^[\d,[\]]+$/)]);
  await photograph(phone, 'next');
  await phone.dispatch(backUpIfDue());
  expect(stored()).toBe(1);
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 864e5);
  const restarted = await openPhone(phone.name);
  await restarted.dispatch(backUpIfDue());
  await restarted.dispatch(backUpIfDue());
  expect([stored(), blobs.photos.size]).toEqual([2, 2]);
});

test('another passphrase is taken only by agreement, sends no photo again, and opens only later backups', async () => {
  await phone.dispatch(backUp(secrets));
  keychain.clear();
  expect(await phone.dispatch(backUp({ passphrase: 'open barley' }))).toEqual({ about: 'otherPassphrase' });
  expect([stored(), keychain.size, (await stateOf(phone)).failed]).toEqual([1, 0, null]);

  const putPhotos = jest.spyOn(backupStore, 'putPhotos');
  await phone.dispatch(changePassphrase(secrets.code, 'open barley'));
  await phone.dispatch(backUp());
  expect([stored(), putPhotos.mock.calls]).toEqual([2, []]);
  await restoreOn(phone);
  expect(phone.task('restore').message).toBe('Cannot decrypt');

  await restoreOn(phone, { nth: 1 });
  await phone.dispatch(backUp());
  expect(await restoreOn(phone, { passphrase: 'open barley' })).toMatchObject({ jobCount: 1 });
});

test('an empty phone is told both job counts, whatever its passphrase, and never backs up over them by itself', async () => {
  await phone.dispatch(backUp(secrets));
  const empty = await openPremiumPhone();
  const question = await empty.dispatch(backUp({ passphrase: 'open barley' }));
  expect([question, stored()]).toMatchObject([{ about: 'otherPhone', jobsThere: 1, jobsHere: 0 }, 1]);

  await empty.dispatch(backUp({ ...secrets, replacing: question.backup.id }));
  await phone.dispatch(backUp('unattended'));
  expect([stored(), (await stateOf(phone)).failed.message]).toEqual([2, expect.stringMatching(/neither made nor/)]);
});

test.each(['timeout', 500])('a store that answers %s is tried again on reconnection', async (fault) => {
  blobs.fault = fault;
  const finished = phone.dispatch(backUp(secrets));
  await untilOffline(phone, 'backup');
  expect(await stateOf(phone)).toMatchObject({ last: null, interrupted: true });
  blobs.fault = null;
  reconnect();
  await finished;
  expect(await stateOf(phone)).toMatchObject({ last: { leftOut: 0 }, failed: null });
});

test('an upload whose answer was lost is not taken for another phone’s', async () => {
  jest.spyOn(backupStore, 'put').mockImplementationOnce(async (...call) => {
    await blobs.put(...call);
    throw new BackendError('unreachable');
  });
  void phone.dispatch(backUp(secrets));
  await untilOffline(phone, 'backup');
  phone.dispatch(dropServerTask('backup'));
  await until(() => expect(phone.task('backup')).toBeUndefined());
  expect([await phone.dispatch(backUp()), stored()]).toEqual([undefined, 2]);
});

test('a cause that no retry mends is named, and is still known after a restart', async () => {
  blobs.grant = null;
  await phone.dispatch(backUp(secrets));
  expect(phone.task('backup')).toEqual({ phase: 'failed', message: 'New backups need Premium.' });
  expect((await stateOf(await openPhone(phone.name))).failed).toEqual({ message: 'New backups need Premium.' });
});

test('a restore that is declined, or cancelled at its question, changes nothing', async () => {
  await phone.dispatch(backUp(secrets));
  const other = await openPhone();
  await restoreOn(other, { confirm: async () => undefined });
  const confirm = () => new Promise(() => setTimeout(() => other.dispatch(dropServerTask('restore'))));
  await restoreOn(other, { confirm });
  expect([await listIds(other.database), other.task('restore')]).toEqual([[], undefined]);
});

test('a restore that fails while it replaces the shop keeps no key', async () => {
  await phone.dispatch(backUp(secrets));
  keychain.clear();
  const other = await openPremiumPhone();
  const stretching = jest.spyOn(loadBackupCrypto().subtle, 'deriveBits');
  const keysMade = () => Promise.all(stretching.mock.results.map(({ value }) => value));
  jest.spyOn(other.database, 'withConnection').mockImplementation(async () => {
    await until(() => expect(stretching.mock.calls.filter(([{ name }]) => name === 'PBKDF2')).toHaveLength(2));
    await keysMade();
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('database or disk is full');
  });
  await restoreOn(other);
  expect([other.task('restore').message, keychain.size]).toEqual([expect.stringContaining('full'), 0]);
});

test('a restore calls off a backup that is waiting to run', async () => {
  await phone.dispatch(backUp(secrets));
  await photograph(phone, 'mistake');
  blobs.fault = 500;
  const waiting = phone.dispatch(backUp());
  await untilOffline(phone, 'backup');
  blobs.fault = null;
  await Promise.all([restoreOn(phone), waiting]);
  expect([await listIds(phone.database), stored()]).toEqual([['job'], 1]);
  await until(() => expect(phone.task('photos')).toBeUndefined());
});
