import { File, Paths } from 'expo-file-system';

import { discardOldSpool } from '../../src/device/backup/oldSpool';
import { fileSize, readFile, writeFile } from '../../src/device/storage/files';

afterEach(() => jest.restoreAllMocks());

test('a photo is written over its own half, and a short write is an error', async () => {
  await writeFile('photos/a.jpg', Uint8Array.of(1));
  await writeFile('photos/a.jpg', Uint8Array.of(1, 2, 3));
  expect([[...(await readFile('photos/a.jpg'))], await readFile('photos/gone.jpg')]).toEqual([[1, 2, 3], null]);
  expect([await fileSize('photos/a.jpg'), await fileSize('photos/gone.jpg')]).toEqual([3, null]);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {});
  await expect(writeFile('photos/b.jpg', Uint8Array.of(1))).rejects.toThrow('No space');
});

test('the scratch file that release 1.0 left is deleted', async () => {
  new File(Paths.cache, 'backup.spool').create();
  await discardOldSpool();
  expect(Paths.cache.list()).toEqual([]);
});
