import { act, screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import IntentLauncher from 'expo-intent-launcher/build/ExpoIntentLauncher';
import { Linking, Platform } from 'react-native';

import { server } from '../../src/store/server/server';
import { expectText, launchShop, rows, settle, stack, tap } from '../support/phone';

const LINK = 'upi://pay?pa=owner@invalid&am=99.00';
const REPLIES = {
  '/plans': { offers: [{ plan: 'monthly', price: 9900, autoPay: false }], sandbox: false },
  '/payments': { txnId: 'TXN1', link: LINK },
  '/payments/TXN1': { status: 'pending' },
};
const launcher = Platform.OS === 'android' ? IntentLauncher.startActivity : Linking.openURL;
const realFetch = globalThis.fetch;

beforeEach(async () => {
  server.url = 'http://localhost';
  globalThis.fetch = async (url) => ({ status: 200, text: async () => JSON.stringify(REPLIES[new URL(url).pathname]) });
  jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => url.startsWith('phonepe:'));
  requireOptionalNativeModule('ParchiDevice').activitiesFor.mockResolvedValue([
    { packageName: 'com.phonepe.app', className: 'Pay', label: 'PhonePe' },
  ]);
  await launchShop();
  act(() => stack().navigate('Premium'));
  await settle();
});

afterEach(() => {
  server.url = null;
  globalThis.fetch = realFetch;
});

test('Premium lists the installed apps, and the payment is on record before one opens', async () => {
  let onOpening;
  // Android answers only when the UPI app closes, which the app may not live to see.
  launcher.mockImplementationOnce(() => new Promise(() => (onOpening = rows('SELECT txnId, status FROM purchases'))));
  expect(screen.getAllByRole('button', { name: /^Pay with/ })).toHaveLength(1);

  await tap('Pay with PhonePe');

  expect(onOpening).toEqual([{ txnId: 'TXN1', status: 'pending' }]);
  expect(launcher.mock.lastCall).toEqual(
    Platform.select({
      android: ['android.intent.action.VIEW', { data: LINK, packageName: 'com.phonepe.app', className: 'Pay' }],
      ios: ['phonepe://pay?pa=owner@invalid&am=99.00'],
    }),
  );
});

test('an app that does not open is named, and the QR code remains', async () => {
  launcher.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await tap('Pay with PhonePe');

  expectText(/PhonePe could not be opened/);
  expect(screen.getByRole('button', { name: 'Pay by QR' })).toBeEnabled();
});
