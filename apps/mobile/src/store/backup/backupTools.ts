import { createKeyMaterial, type Secrets } from '@parchi/backend';
import { createQueue, type ShopTools } from '@parchi/records';

import { loadBackupCrypto } from '../../device/backup/backupCrypto';
import { keepBackupKey } from '../../device/backup/backupKey';
import { fileSize, readFile, writeFile } from '../../device/storage/files';
import { backupStore } from '../server/server';
import type { ServerTask } from '../server/serverTasks';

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
