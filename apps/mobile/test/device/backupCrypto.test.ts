import { isRunningInExpoGo } from 'expo';

import { loadBackupCrypto } from '../../src/device/backup/backupCrypto';

const mockLibrary = jest.fn(() => ({ subtle: 'native' }));
jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('react-native-quick-crypto', () => mockLibrary());

test('the native cipher loads on first use, and never in Expo Go', () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(loadBackupCrypto).toThrow('cannot run in Expo Go');
  expect(mockLibrary).not.toHaveBeenCalled();
  expect(loadBackupCrypto().subtle).toBe('native');
});
