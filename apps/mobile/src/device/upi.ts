import { requireOptionalNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { UpiApp } from '@parchi/backend';
import { Refusal, t } from '@parchi/rules';

interface DeviceModule {
  activitiesFor(link: string): Promise<{ packageName: string; className: string; label: string }[]>;
}

/** Many apps answer every upi:// link, and then fail at a mandate. */
const MANDATE_PACKAGES = [
  'com.phonepe.app',
  'com.google.android.apps.nbu.paisa.user',
  'net.one97.paytm',
  'in.org.npci.upiapp',
  'in.amazon.mShop.android.shopping',
];

/** On iOS each app has a scheme of its own, which stands in for upi://. They are also listed in app.json. */
const IOS_APPS: UpiApp[] = [
  { id: 'phonepe://', name: 'PhonePe', takesMandates: true },
  { id: 'gpay://upi/', name: 'Google Pay', takesMandates: true },
  { id: 'paytmmp://', name: 'Paytm', takesMandates: true },
];

/** Expo Go lacks the local module, which leaves the QR code. */
const activitiesFor = async (link: string) =>
  (await requireOptionalNativeModule<DeviceModule>('ParchiDevice')?.activitiesFor(link)) ?? [];

export async function listUpiApps(): Promise<UpiApp[]> {
  if (Platform.OS === 'ios') {
    const installed = await Promise.all(IOS_APPS.map(({ id }) => canOpenURL(id).catch(() => false)));
    return IOS_APPS.filter((_, index) => installed[index]);
  }
  const labels = new Map((await activitiesFor('upi://pay')).map(({ packageName, label }) => [packageName, label]));
  const mandates = (await activitiesFor('upi://mandate')).map(({ packageName }) => packageName);
  return [...labels].map(([id, name]) => ({
    id,
    name,
    takesMandates: mandates.includes(id) && MANDATE_PACKAGES.includes(id),
  }));
}

async function launch(id: string, link: string) {
  if (Platform.OS === 'ios') return openURL(link.replace('upi://', id));
  const activity = (await activitiesFor(link)).find(({ packageName }) => packageName === id);
  if (!activity) throw new Error('The app is gone');
  // The launcher ignores a package without a class. What the UPI app answers proves nothing, and is not read.
  return startActivityAsync('android.intent.action.VIEW', {
    data: link,
    packageName: id,
    className: activity.className,
  });
}

export async function openUpiApp({ id, name }: UpiApp, link: string): Promise<void> {
  await launch(id, link).catch((cause: unknown) => {
    throw new Refusal(t('{name} could not be opened. Choose another app, or pay by QR.', { name }), { cause });
  });
}
