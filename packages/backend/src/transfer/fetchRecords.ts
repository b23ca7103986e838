import { t } from '@parchi/rules';

import type { StoredBackup } from '../backupContract';
import { BackendError } from '../errors';
import { readArchive } from '../format/archive';
import type { Bytes } from '../format/bytes';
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

  let piece: { start: number; bytes: Bytes } = { start: 0, bytes: new Uint8Array() };

  /** One piece holds many chunks on a fast link, and part of one on a slow link. */
  async function downloadedFrom(offset: number) {
    if (offset < piece.start || offset >= piece.start + piece.bytes.length) {
      const range = () => ({ offset, length: Math.min(sizeBytes - offset, store.pieceBytes()) });
      const bytes = await retrying(() => store.get(secrets.code, id, range(), signal)).catch(explainPruned);
      piece = { start: offset, bytes };
      onProgress('downloading', (offset + bytes.length) / sizeBytes);
    }
    return piece.bytes.subarray(offset - piece.start);
  }

  async function read(start: number, wanted: number) {
    const bytes = new Uint8Array(wanted);
    for (let filled = 0; filled < wanted;) {
      const part = (await downloadedFrom(start + filled)).subarray(0, wanted - filled);
      bytes.set(part, filled);
      filled += part.length;
    }
    return bytes;
  }
  return { format: cipher.version, next: readArchive(cipher, read, sizeBytes) };
}
