import { BackendError, fetchBackup, sendBackup } from '@parchi/backend';

import { createBlobMap, createMemorySpool } from './support/standIns';

const secrets = { code: 'CODE', passphrase: 'open sesame' };
let store, spools, tools;

beforeEach(() => {
  store = createBlobMap();
  spools = [];
  const createSpool = async () => spools[spools.push(createMemorySpool()) - 1];
  tools = { store, crypto, createSpool, freeBytes: async () => 1e9, onProgress: jest.fn() };
});
afterEach(() => expect(spools.filter((spool) => !spool.discarded)).toEqual([]));

const fill = (add) => add('note', Buffer.from('Asha Verma'));
const send = (changes) => sendBackup(tools, secrets, { id: 'first', mayReplace: async () => true, fill, ...changes });

test('what is sent is unreadable to the store, and can be fetched again', async () => {
  const backup = await send();
  expect(store.blobs.get('CODE')[0].bytes.includes('Asha')).toBe(false);
  const fetched = await fetchBackup(tools, secrets, backup);
  const next = fetched.entries();
  expect(Buffer.from((await next()).bytes).toString()).toBe('Asha Verma');
  expect(await next()).toBeNull();
  await fetched.discard();
  expect(tools.onProgress.mock.calls).toEqual([
    ['uploading', 1],
    ['downloading', 1],
  ]);
});

test.each(['timeout', 500])('a store that answers with %s reads "Needs internet"', async (fault) => {
  const backup = await send();
  store.fault = fault;
  await expect(send()).rejects.toThrow('Needs internet');
  await expect(fetchBackup(tools, secrets, backup)).rejects.toThrow('Needs internet');
});

test('a wrong passphrase downloads nothing', async () => {
  const backup = await send();
  await expect(fetchBackup(tools, { ...secrets, passphrase: 'open barley' }, backup)).rejects.toThrow('Cannot decrypt');
  expect(spools).toHaveLength(1);
});

test('without Premium, or without leave to replace a backup, nothing is even packed', async () => {
  await send();
  await expect(send({ mayReplace: async () => false })).rejects.toMatchObject({ reason: 'other_backup' });
  store.grant = null;
  await expect(send()).rejects.toMatchObject({ reason: 'premium_needed' });
  expect(spools).toHaveLength(1);
});

test('a backup over the limit stops there and is not uploaded', async () => {
  store.backupLimitBytes = 2e6;
  const endless = async (add) => {
    for (;;) await add('photo', new Uint8Array(1e6));
  };
  await expect(send({ fill: endless })).rejects.toThrow('over the limit of 2 MB');
  expect(store.blobs.size).toBe(0);
});

test('a full phone is named, and is not taken for a lost connection', async () => {
  const createSpool = tools.createSpool;
  tools.createSpool = async () =>
    Object.assign(await createSpool(), { append: () => Promise.reject(new BackendError('phone_full')) });
  await expect(send()).rejects.toThrow('out of storage');
});

test('a download that fails for good names its cause', async () => {
  const backup = await send();
  store.get = () => Promise.reject(new BackendError('unreachable'));
  await expect(fetchBackup(tools, secrets, backup)).rejects.toThrow('Needs internet');
  await expect(fetchBackup(tools, secrets, { ...backup, id: 'pruned' })).rejects.toThrow('Find the backups again');
  tools.freeBytes = jest.fn().mockResolvedValueOnce(1e9).mockResolvedValue(0);
  await expect(fetchBackup(tools, secrets, backup)).rejects.toThrow('out of storage');
});

test('a restore that cannot fit is refused before the download', async () => {
  const backup = await send();
  tools.freeBytes = async () => backup.sizeBytes;
  await expect(fetchBackup(tools, secrets, backup)).rejects.toThrow(/needs 0.2 kB of free storage/);
  expect(spools[1].bytes).toHaveLength(0);
});
