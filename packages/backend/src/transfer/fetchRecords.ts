import { t } from '@parchi/rules';

import type { StoredBackup } from '../backupContract';
import { BackendError } from '../errors';
import { readArchive } from '../format/archive';
import { openEnvelope } from '../format/envelope';
import type { Secrets } from '../format/keys';

import type { BackupTools } from './tools';

function explainPruned(error: unknown): never {
  if (!(error instanceof BackendError && error.reason === 'not_found')) throw error;
  throw new BackendError('not_found', t('A newer backup has taken this one’s place. Find the backups again.'));
}

/** Tests the passphrase, and gives the entries, which are downloaded as they are read. */
export async function fetchRecords(tools: BackupTools, secrets: Secrets, { id, opening, sizeBytes }: StoredBackup) {
  const { store, signal, retrying, onProgress } = tools;
  const cipher = await openEnvelope(tools.crypto, secrets, opening);

  async function read(start: number, wanted: number) {
    const bytes = new Uint8Array(wanted);
    for (let filled = 0; filled < wanted;) {
      const range = () => ({ offset: start + filled, length: Math.min(wanted - filled, store.pieceBytes()) });
      const piece = await retrying(() => store.get(secrets.code, id, range(), signal)).catch(explainPruned);
      bytes.set(piece, filled);
      filled += piece.length;
      onProgress('downloading', (start + filled) / sizeBytes);
    }
    return bytes;
  }
  return { format: cipher.version, next: readArchive(cipher, read, sizeBytes) };
}
