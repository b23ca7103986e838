import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { BackendError } from '@parchi/backend';
import { getJob, getPremium, reservePhoto, saveJob } from '@parchi/records';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { freshServer, openPhone, reconnect } from './standIns';
import { intakeOf, listIds } from '../../../../packages/records/test/support/testShop';
import { readFile, writeFile } from '../../src/device/files';
import { backUp } from '../../src/store/backup';
import { lookUpCode, switchToCode } from '../../src/store/recoveryCode';
import { restore } from '../../src/store/restore';
import { backupStore } from '../../src/store/server';
import { dropServerTask } from '../../src/store/serverTasks';

const secrets = { code: 'CODE', passphrase: 'open sesame' };
const PHOTO = Uint8Array.from({ length: 5000 }, (_, index) => index % 251);
let blobs, phone;

beforeEach(async () => {
  ({ blobs } = freshServer());
  phone = await openPhone();
  await phone.dispatch(switchToCode(await phone.dispatch(lookUpCode(secrets.code))));
  const photo = await reservePhoto(phone.database, 'front');
  await writeFile(photo.filePath, PHOTO);
  await saveJob(phone.database, intakeOf('job', { photos: [photo], advance: 50000 }));
});
afterEach(() => expect(Paths.cache.list()).toEqual([]));

const attempts = async () => (await phone.driver.all('SELECT status FROM backup_records')).map(({ status }) => status);
const untilOffline = (name) =>
  waitFor(() => expect(phone.task(name)?.message).toBe('Needs internet'), { timeout: 20_000 });

async function restoreOn(other, confirm = async () => 0) {
  const found = await other.dispatch(lookUpCode(secrets.code));
  await other.dispatch(switchToCode(found));
  return other.dispatch(restore(secrets, found.backups[0], confirm));
}

test('a backup made through the phone’s files comes back on another phone', async () => {
  expect(await phone.dispatch(backUp(secrets.passphrase))).toEqual({ missingPhotos: 0 });
  const other = await openPhone();
  expect(await restoreOn(other)).toMatchObject({ jobCount: 1 });
  const { photos, paid } = await getJob(other.database, 'job');
  expect([[...(await readFile(photos[0].filePath))], paid]).toEqual([[...PHOTO], 50000]);
  expect(await other.dispatch(backUp(secrets.passphrase))).toEqual({ missingPhotos: 0 });
});

test.each(['timeout', 500])(
  'a store that answers %s is tried again on reconnection, each try on record',
  async (fault) => {
    blobs.fault = fault;
    const finished = phone.dispatch(backUp(secrets.passphrase));
    await untilOffline('backup');
    blobs.fault = null;
    reconnect();
    await finished;
    expect(await attempts()).toEqual(['failed', 'ok']);
  },
);

test('an upload whose answer was lost is not taken for a stranger’s', async () => {
  jest.spyOn(backupStore, 'put').mockImplementationOnce(async (...call) => {
    await blobs.put(...call);
    throw new BackendError('unreachable');
  });
  const finished = phone.dispatch(backUp(secrets.passphrase));
  await untilOffline('backup');
  reconnect();
  expect(await finished).toEqual({ missingPhotos: 0 });
});

test('a cause that no retry mends is named, and not waited on', async () => {
  blobs.grant = null;
  await phone.dispatch(backUp(secrets.passphrase));
  expect([phone.task('backup'), await attempts()]).toEqual([
    { phase: 'failed', message: 'New backups need Premium.' },
    ['failed'],
  ]);
});

test('a restore that is declined, or cancelled at its question, brings only the purchase', async () => {
  await phone.dispatch(backUp(secrets.passphrase));
  const other = await openPhone();
  await restoreOn(other, async () => undefined);
  await restoreOn(other, () => new Promise(() => setTimeout(() => other.dispatch(dropServerTask('restore')))));
  expect([await listIds(other.database), (await getPremium(other.database)).active]).toEqual([[], true]);
  expect(other.task('restore')).toBeUndefined();
});

test('no restore starts while a backup is waiting to run', async () => {
  await phone.dispatch(backUp(secrets.passphrase));
  blobs.fault = 500;
  const waiting = phone.dispatch(backUp(secrets.passphrase));
  await untilOffline('backup');
  blobs.fault = null;
  await restoreOn(phone);
  expect(phone.task('restore').message).toMatch(/cancel the backup/);
  phone.dispatch(dropServerTask('backup'));
  await waiting;
});
