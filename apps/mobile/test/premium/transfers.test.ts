import { File } from 'expo-file-system';

import { createBackupStore } from '@parchi/backend';
import { countAbsentPhotos } from '@parchi/records';

// eslint-disable-next-line import/order -- its mocks must be in place before the store is loaded
import { awakeTags, freshServer, openPhone, reconnect } from './standIns';
import { backUp } from '../../src/store/backup/backup';
import { followBackups } from '../../src/store/backup/followBackups';
import { receivePhotos } from '../../src/store/backup/restore';
import { backupStore } from '../../src/store/server/server';
import { dropServerTask } from '../../src/store/server/serverTasks';

import { openPremiumPhone, photograph, restoreOn, secrets, until, untilOffline } from './backupPhone';

let blobs, phone;
beforeEach(async () => {
  ({ blobs } = freshServer());
  phone = await openPremiumPhone();
  await photograph(phone, 'job');
  await phone.dispatch(backUp(secrets));
});
afterEach(() => jest.restoreAllMocks());

test('a download that is cancelled ends, though the phone’s fetch never settles its body', async () => {
  // As in ExpoFetchModule.kt, which waits for a body that is complete and for nothing else.
  const arrayBuffer = jest.fn(() => new Promise(() => {}));
  const headers = new Map([['Content-Type', 'application/octet-stream']]);
  const fetched = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, status: 206, headers, arrayBuffer });
  backupStore.get = createBackupStore({ url: 'https://server.invalid' }).get;
  const restored = restoreOn(phone);
  await until(() => expect(arrayBuffer).toHaveBeenCalled());
  phone.dispatch(dropServerTask('restore'));
  expect([await restored, phone.task('restore'), fetched.mock.calls[0][1].signal.aborted]).toEqual([
    undefined,
    undefined,
    true,
  ]);

  backupStore.get = blobs.get;
  expect(await restoreOn(phone)).toMatchObject({ jobCount: 1 });
  await until(() => expect(phone.task('photos')).toBeUndefined());
});

test('the screen is held on during a transfer, and not while it waits or after it', async () => {
  const stop = followBackups(phone.store);
  const heldDuringUpload = [];
  backupStore.put = (...call) => (heldDuringUpload.push(awakeTags.size), blobs.put(...call));
  blobs.fault = 500;
  const finished = phone.dispatch(backUp());
  await untilOffline(phone, 'backup');
  await until(() => expect(awakeTags.size).toBe(0));
  blobs.fault = null;
  reconnect();
  await finished;
  await until(() => expect([heldDuringUpload, awakeTags.size]).toEqual([[1], 0]));
  stop();
});

test.each([
  ['write failed: ENOSPC (No space left on device)', /^Storage is full/],
  ['Permission denied', /^Something went wrong \(Permission denied\)/],
])('a photo that fails with "%s" is worded for that, and comes after a restart', async (cause, words) => {
  const other = await openPremiumPhone();
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error(cause);
  });
  await restoreOn(other);
  await until(() => expect(other.task('photos')?.message).toMatch(words));
  write.mockRestore();
  const restarted = await openPhone(other.name);
  await restarted.dispatch(receivePhotos());
  expect(await countAbsentPhotos(restarted.database)).toEqual({ coming: 0, lost: 0 });
});
