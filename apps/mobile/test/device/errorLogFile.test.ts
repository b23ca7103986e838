import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { loadErrorLog, shareErrorLog } from '../../src/device/storage/errorLogFile';
import { logError } from '../../src/store/errorLog';

beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test('the log starts empty, and grows in the document directory, which no backup of the phone copies', () => {
  expect(loadErrorLog()).toBe('');

  logError(new TypeError('undefined is not a function'));
  logError(new RangeError('invalid range'));

  expect(Paths.document.list().map(({ name }) => name)).toEqual(['errors.log']);
  expect(loadErrorLog()).toMatch(/TypeError: undefined is not a function.*RangeError: invalid range/s);
});

test('sharing gives the log’s text, with nothing of a customer in it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  logError(new Error('unique constraint failed: Asha 9123456780'));
  await shareErrorLog();

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('unique constraint failed …') });
  expect(share.mock.lastCall[0].message).not.toMatch(/Asha|9123456780/);
});

test('a disk too full for the log raises no second error', () => {
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  logError(new Error('disk full'));
  write.mockRestore();

  expect(loadErrorLog()).toBe('');
});
