import type { BackupCrypto } from '@parchi/backend';

export const loadBackupCrypto = async (): Promise<BackupCrypto> => crypto;
