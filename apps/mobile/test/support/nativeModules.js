// Stands in for the native halves of the libraries. Their JavaScript halves run as on a phone.
require('react-native-gesture-handler/jestSetup');

jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
