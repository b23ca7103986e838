import type { BackupCrypto } from '@parchi/backend';

export const loadBackupCrypto = (): BackupCrypto => crypto;
