import { File, Paths } from 'expo-file-system';

import { readFile, writeFile } from '../../src/device/files';
import { createSpool } from '../../src/device/spool';

const URL = 'https://server.invalid/backup/CODE';
const watch = () => ({ signal: new AbortController().signal, onBytes: jest.fn() });
afterEach(() => jest.restoreAllMocks());

test('a spool starts empty, reads back any part of what was appended, and leaves nothing', async () => {
  await (await createSpool()).append(Uint8Array.of(9, 9));
  const spool = await createSpool();
  await spool.append(Uint8Array.of(1, 2, 3));
  await spool.append(Uint8Array.of(4, 5));
  expect([await spool.size(), [...(await spool.read(2, 2))]]).toEqual([5, [3, 4]]);
  await spool.discard();
  expect(Paths.cache.list()).toEqual([]);
});

test('the file is sent with PUT, and the answer’s status is passed on', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const [spool, watcher] = [await createSpool(), watch()];
  await spool.append(Uint8Array.of(1, 2, 3));
  expect(await spool.upload(URL, { 'Backup-Id': 'a' }, watcher)).toMatchObject({ status: 200 });
  const options = { httpMethod: 'PUT', headers: { 'Backup-Id': 'a' }, signal: watcher.signal };
  expect(upload).toHaveBeenCalledWith(URL, expect.objectContaining(options));
  expect(watcher.onBytes).toHaveBeenLastCalledWith(3);
});

test('a download lands in the spool', async () => {
  // The library's own stand-in for this task writes no file.
  const { FileSystemDownloadTask } = require('../../../../node_modules/expo-file-system/src/ExpoFileSystem').default;
  jest.spyOn(FileSystemDownloadTask.prototype, 'start').mockImplementation(async (url, target) => {
    target.write(url);
    return target.uri;
  });
  const [spool, watcher] = [await createSpool(), watch()];
  await spool.download(URL, watcher);
  expect(Buffer.from(await spool.read(0, await spool.size())).toString()).toContain(URL);
  expect(watcher.onBytes).toHaveBeenLastCalledWith(await spool.size());
});

test('a write that fails is a full phone', async () => {
  const spool = await createSpool();
  const fail = () => {
    throw new Error('Unable to write to a file handle');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes: fail, close() {} });
  await expect(spool.append(Uint8Array.of(1))).rejects.toThrow('out of storage');
});

test('a photo is written and read whole, and a short write is an error', async () => {
  await writeFile('photos/a.jpg', Uint8Array.of(1, 2, 3));
  expect([[...(await readFile('photos/a.jpg'))], await readFile('photos/gone.jpg')]).toEqual([[1, 2, 3], null]);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {});
  await expect(writeFile('photos/b.jpg', Uint8Array.of(1))).rejects.toThrow('No space');
});
