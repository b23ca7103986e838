// A store on a real database, whose server is the two stand-ins: the map of blobs and the scripted gateway.
import NetInfo from '@react-native-community/netinfo';
import { Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { openDatabase, setUpShop } from '@parchi/records';

import { createBlobMap, createScriptedGateway } from '../../../../packages/backend/test/support/standIns';
import { SHOP } from '../../../../packages/records/test/support/testShop';
import { newId } from '../../src/device/ids';
import { openSqlite } from '../../src/device/storage/sqlite';
import { backupStore } from '../../src/store/server/server';
import { createStore } from '../../src/store/store';

const mockServer = { gateway: null };
const mockSystem = { keychain: new Map(), awakeTags: new Set() };
export const { keychain, awakeTags } = mockSystem;

jest.mock('../../src/device/backup/backupCrypto', () => ({ loadBackupCrypto: () => require('node:crypto').webcrypto }));
jest.mock('../../../../packages/backend/src/client/paymentGateway', () => ({
  createPaymentGateway: (_address, payer) => Object.assign(mockServer.gateway, { payer }),
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (name) => mockSystem.keychain.get(name) ?? null,
  setValueWithKeyAsync: async (value, name) => void mockSystem.keychain.set(name, value),
  deleteValueWithKeyAsync: async (name) => void mockSystem.keychain.delete(name),
}));
jest.mock('../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => void mockSystem.awakeTags.add(tag),
  deactivate: async (tag) => void mockSystem.awakeTags.delete(tag),
}));

const listeners = new Set();
const listen = (listener) => (listeners.add(listener), () => listeners.delete(listener));

export const reconnect = () => [false, true].forEach((isConnected) => listeners.forEach((on) => on({ isConnected })));
export const foreground = () => listeners.forEach((on) => on('active'));

export function freshServer() {
  [listeners, keychain, awakeTags].forEach((held) => held.clear());
  NetInfo.addEventListener.mockImplementation((listener) => listen((news) => news !== 'active' && listener(news)));
  AppState.addEventListener.mockImplementation((_, listener) => ({ remove: listen(listener) }));
  for (const entry of Paths.document.list()) entry.delete();
  const blobs = createBlobMap();
  Object.assign(backupStore, blobs);
  mockServer.gateway = createScriptedGateway();
  return { blobs, gateway: mockServer.gateway };
}

/** The same name opens the same phone again, as after a restart. */
export async function openPhone(name = newId()) {
  const driver = await openSqlite(`${name}.db`);
  const database = await openDatabase(driver, { now: Date.now, newId });
  await setUpShop(database, SHOP);
  const store = createStore({ database });
  return { ...store, name, store, driver, database, task: (task) => store.getState().serverTasks[task] };
}
