import { createStore, del, get, set } from 'idb-keyval';

import { type BackupKey, importBackupKey, type KeyMaterial } from '@parchi/backend';

const keys = createStore('parchi-keys', 'keys');

/** A page cannot reach the system's keychain. It stores a key that scripts can use but never read. */
export const keepBackupKey = async (code: string, material: KeyMaterial): Promise<void> =>
  set(code, await importBackupKey(crypto, material), keys);

export const loadBackupKey = (code: string): Promise<BackupKey | undefined> => get(code, keys);

export const hasBackupKey = async (code: string): Promise<boolean> => Boolean(await loadBackupKey(code));

export const forgetBackupKey = (code: string): Promise<void> => del(code, keys);
