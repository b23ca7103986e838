import { requireOptionalNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { expo as appConfig } from '../../app.json';
import { listUpiApps, openUpiApp } from '../../src/device/upi';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const MANDATE = 'upi://mandate?pa=owner@invalid&am=99.00';
beforeEach(() => jest.resetAllMocks());

if (Platform.OS === 'android') {
  const activity = (packageName, label, className) => ({ packageName, label, className });
  const bank = activity('in.some.bank', 'Some Bank', 'Any');
  const activitiesFor = async (link) =>
    link.startsWith('upi://mandate')
      ? [activity('com.phonepe.app', 'PhonePe', 'Mandate'), bank]
      : [activity('com.phonepe.app', 'PhonePe', 'Pay'), activity('net.one97.paytm', 'Paytm', 'Pay'), bank, bank];
  beforeEach(() => requireOptionalNativeModule.mockReturnValue({ activitiesFor }));

  test('an app takes mandates only if it is known to, and its installed version answers them', async () => {
    expect(await listUpiApps()).toEqual([
      { id: 'com.phonepe.app', name: 'PhonePe', takesMandates: true },
      { id: 'net.one97.paytm', name: 'Paytm', takesMandates: false },
      { id: 'in.some.bank', name: 'Some Bank', takesMandates: false },
    ]);
  });

  test('the link opens in the chosen app’s activity for that kind of link', async () => {
    await openUpiApp({ id: 'com.phonepe.app', name: 'PhonePe' }, MANDATE);
    const target = { data: MANDATE, packageName: 'com.phonepe.app', className: 'Mandate' };
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', target);
    await expect(openUpiApp({ id: 'gone', name: 'BHIM' }, MANDATE)).rejects.toThrow('BHIM could not be opened');
  });

  test('without the local module, as in Expo Go, no app is listed', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(await listUpiApps()).toEqual([]);
  });
} else {
  test('installed apps are found by the schemes that app.json declares, and opened through them', async () => {
    canOpenURL.mockImplementation(async (url) => url.startsWith('gpay:'));
    const apps = await listUpiApps();
    expect(apps).toMatchObject([{ name: 'Google Pay' }]);
    const asked = canOpenURL.mock.calls.map(([url]) => url.split(':')[0]);
    expect(appConfig.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(expect.arrayContaining(asked));
    await openUpiApp(apps[0], MANDATE);
    expect(openURL).toHaveBeenCalledWith('gpay://upi/mandate?pa=owner@invalid&am=99.00');
  });
}
