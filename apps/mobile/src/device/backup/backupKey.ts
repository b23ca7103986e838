import * as SecureStore from 'expo-secure-store';

import { type BackupKey, importBackupKey, type KeyMaterial } from '@parchi/backend';

import { loadBackupCrypto } from './backupCrypto';

/** The key stays out of the system's own backups, and off any other phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const nameOf = (code: string) => `backup-key-${code}`;

export const keepBackupKey = (code: string, { salt, bits }: KeyMaterial): Promise<void> =>
  SecureStore.setItemAsync(nameOf(code), JSON.stringify([[...salt], [...bits]]), OPTIONS);

/** Answers without loading the cipher. */
export const hasBackupKey = async (code: string): Promise<boolean> =>
  Boolean(await SecureStore.getItemAsync(nameOf(code), OPTIONS));

export async function loadBackupKey(code: string): Promise<BackupKey | undefined> {
  const stored = await SecureStore.getItemAsync(nameOf(code), OPTIONS);
  if (!stored) return;
  const [salt, bits]: [number[], number[]] = JSON.parse(stored);
  return importBackupKey(loadBackupCrypto(), { salt: Uint8Array.from(salt), bits: Uint8Array.from(bits) });
}

export const forgetBackupKey = (code: string): Promise<void> => SecureStore.deleteItemAsync(nameOf(code), OPTIONS);
