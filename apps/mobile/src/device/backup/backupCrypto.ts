import { isRunningInExpoGo } from 'expo';
import { getRandomValues } from 'expo-crypto';

import type { BackupCrypto } from '@parchi/backend';
import { Refusal, t } from '@parchi/rules';

/** Loaded on first use, so that the rest of the app runs in Expo Go, which lacks the library's native half. */
export function loadBackupCrypto(): BackupCrypto {
  if (isRunningInExpoGo()) throw new Refusal(t('Backup needs the installed app. It cannot run in Expo Go.'));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at start-up
  const { subtle } = require('react-native-quick-crypto') as Pick<BackupCrypto, 'subtle'>;
  return { subtle, getRandomValues };
}
