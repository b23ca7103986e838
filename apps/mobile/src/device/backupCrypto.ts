import { getRandomValues } from 'expo-crypto';

import type { BackupCrypto } from '@parchi/backend';
import { Refusal } from '@parchi/rules';

/** Loaded on first use, so that the rest of the app runs in Expo Go, which lacks the library's native half. */
export async function loadBackupCrypto(): Promise<BackupCrypto> {
  try {
    const { subtle } = await import('react-native-quick-crypto');
    // The library declares WebCrypto's methods with types of its own.
    return { subtle: subtle as unknown as SubtleCrypto, getRandomValues };
  } catch {
    throw new Refusal('Backup needs the installed app. It cannot run in Expo Go.');
  }
}
