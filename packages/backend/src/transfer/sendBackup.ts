import { t } from '@parchi/rules';

import type { StoredBackup } from '../contract';
import { BackendError } from '../errors';
import { type AddEntry, writeArchive } from '../format/archive';
import { createEnvelope, type Secrets } from '../format/envelope';

import { type BackupTools, formatSize } from './tools';

export interface Outgoing {
  id: string;
  /** Whether this phone may put its backup on top of the server's newest. */
  mayReplace(newest: StoredBackup): Promise<boolean>;
  fill(add: AddEntry, onProgress: (fraction: number) => void): Promise<void>;
}

/** Asks the server first, so that a backup which would be refused costs no time and no data. */
export async function sendBackup(tools: BackupTools, secrets: Secrets, outgoing: Outgoing): Promise<StoredBackup> {
  const { store, crypto, signal, onProgress } = tools;
  const { premium, backups, backupLimitBytes } = await store.account(secrets.code);
  if (!premium) throw new BackendError('premium_needed');
  const [newest] = backups;
  if (newest && !(await outgoing.mayReplace(newest))) throw new BackendError('other_backup');

  const spool = await tools.createSpool();
  try {
    let size = 0;
    await writeArchive(
      await createEnvelope(crypto, secrets),
      async (bytes) => {
        size += bytes.length;
        if (size > backupLimitBytes) {
          throw new BackendError(
            'too_large',
            t('This backup is over the limit of {name}.', { name: formatSize(backupLimitBytes) }),
          );
        }
        await spool.append(bytes);
      },
      (add) => outgoing.fill(add, (fraction) => onProgress('encrypting', fraction)),
    );
    await spool.finish();
    const ids = { id: outgoing.id, replaces: newest?.id };
    return await store.put(secrets.code, ids, spool, {
      signal,
      onBytes: (sent) => onProgress('uploading', sent / size),
    });
  } finally {
    await spool.discard();
  }
}
