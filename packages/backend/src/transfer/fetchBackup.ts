import { hex } from '@scure/base';

import { t } from '@parchi/rules';

import type { StoredBackup } from '../contract';
import { BackendError } from '../errors';
import { type Entry, readArchive } from '../format/archive';
import { openEnvelope, type Secrets } from '../format/envelope';

import { type BackupTools, formatSize } from './tools';

export interface FetchedBackup {
  /** Starts a pass over the entries. */
  entries(onProgress?: (fraction: number) => void): () => Promise<Entry | null>;
  discard(): Promise<void>;
}

const NEARLY_FULL_BYTES = 10e6;

/** A platform's downloader fails alike for every cause, so those that no retry can mend are looked for afterwards. */
async function causeOfFailedDownload({ store, freeBytes }: BackupTools, code: string, id: string) {
  if ((await freeBytes()) < NEARLY_FULL_BYTES) return new BackendError('phone_full');
  const { backups } = await store.account(code);
  if (backups.some((backup) => backup.id === id)) return null;
  return new BackendError('not_found', t('A newer backup has taken this one’s place. Find the backups again.'));
}

/** A wrong passphrase, or too little room, is found before anything is downloaded. */
export async function fetchBackup(tools: BackupTools, secrets: Secrets, backup: StoredBackup): Promise<FetchedBackup> {
  const { id, opening, sizeBytes } = backup;
  const cipher = await openEnvelope(tools.crypto, secrets, hex.decode(opening));
  const spool = await tools.createSpool();
  try {
    // The encrypted file and what comes out of it are on the phone together.
    if ((await tools.freeBytes()) < 2 * sizeBytes) {
      throw new BackendError(
        'phone_full',
        t('This restore needs {name} of free storage on this phone.', { name: formatSize(2 * sizeBytes) }),
      );
    }
    const onBytes = (received: number) => tools.onProgress('downloading', received / sizeBytes);
    await tools.store.get(secrets.code, id, spool, { signal: tools.signal, onBytes }).catch(async (error: unknown) => {
      throw (await causeOfFailedDownload(tools, secrets.code, id)) ?? error;
    });
    const size = await spool.size();
    if (size !== sizeBytes) throw new BackendError('damaged');
    return { entries: (onProgress) => readArchive(cipher, spool.read, size, onProgress), discard: spool.discard };
  } catch (error) {
    await spool.discard();
    throw error;
  }
}
