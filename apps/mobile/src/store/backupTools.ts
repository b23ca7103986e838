import { createKeyMaterial, type Secrets } from '@parchi/backend';
import { createQueue, type ShopTools } from '@parchi/records';

import { loadBackupCrypto } from '../device/backupCrypto';
import { keepBackupKey } from '../device/backupKey';
import { fileSize, readFile, writeFile } from '../device/files';

import { backupStore } from './server';
import type { ServerTask } from './serverTasks';

export const toolsFor = (task: ServerTask): ShopTools => ({
  ...task,
  store: backupStore,
  crypto: loadBackupCrypto(),
  readFile,
  writeFile,
  fileSize,
});

/** A restore would change what a backup reads, so each waits for the other to end. */
export const withShop = createQueue();

/** From now on, backups under this code open with this passphrase. */
export const adoptPassphrase = async (secrets: Secrets) =>
  keepBackupKey(secrets.code, await createKeyMaterial(loadBackupCrypto(), secrets));
