import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { encodeMessage, Refusal, t } from '@parchi/rules';

/** Opens the chat with the text filled in, or else the share sheet. Null is a dismissal, which only iOS reports. */
export async function openChat(phone: string, text: string): Promise<'whatsapp' | 'shared' | null> {
  try {
    // canOpenURL says no on Android 11 and later. WhatsApp Business answers the same scheme.
    await openURL(`whatsapp://send?phone=${phone}&text=${encodeMessage(text)}`);
    return 'whatsapp';
  } catch {
    const { action } = await Share.share({ message: text });
    return action === Share.sharedAction ? 'shared' : null;
  }
}

export async function openSms(phone: string, text: string): Promise<'sms'> {
  await openURL(`sms:+${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeMessage(text)}`).catch((cause) => {
    throw new Refusal(t('This device has no app for SMS.'), { cause });
  });
  return 'sms';
}

export async function openDialler(phone: string): Promise<void> {
  await openURL(`tel:+${phone}`).catch(() => {
    // iOS asks before it calls, and reports Cancel as a failure.
    throw new Refusal(t('It was cancelled, or this device cannot make calls.'));
  });
}
