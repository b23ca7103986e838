// Stands in for the native halves of the libraries. Their JavaScript halves run as on a phone.
require('react-native-gesture-handler/jestSetup');

jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('./nativeKeyboard'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
// Here React Native has no real version number, so React Navigation's stack reaches for a deprecated API.
jest.mock('react-native/Libraries/Utilities/warnOnce');

const mockDefault = (value) => ({ __esModule: true, default: value });
jest.mock('expo-image-picker/src/ExponentImagePicker', () => mockDefault(require('./nativeCamera').imagePicker));
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () =>
  mockDefault(require('./nativeCamera').imageManipulator),
);
jest.mock('expo-camera/build/ExpoCameraManager', () => mockDefault(require('./nativeCamera').permissions));
jest.mock('expo-camera/build/ExpoCamera', () => mockDefault(require('./nativeCamera').Viewfinder));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => mockDefault({ startActivity: jest.fn() }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const parchiDevice = { activitiesFor: jest.fn(async () => []) };
  const requireOptionalNativeModule = (name) =>
    name === 'ParchiDevice' ? parchiDevice : expo.requireOptionalNativeModule(name);
  return { ...expo, __esModule: true, requireOptionalNativeModule };
});
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () =>
    mockDefault({ open: jest.fn() }),
  );
}

// Nothing is laid out here, so a list is told that it has room for its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(60),
  };
});
