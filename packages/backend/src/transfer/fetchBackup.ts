import { hex } from '@scure/base';

import type { StoredBackup } from '../contract';
import { Failure } from '../failure';
import { readArchive, type Entry } from '../format/archive';
import { openEnvelope, type Secrets } from '../format/envelope';

import type { BackupTools } from './tools';

export interface FetchedBackup {
  /** Starts a pass over the entries. */
  entries(onProgress?: (fraction: number) => void): () => Promise<Entry | null>;
  discard(): Promise<void>;
}

/** A wrong passphrase is found before anything is downloaded. */
export async function fetchBackup(tools: BackupTools, secrets: Secrets, backup: StoredBackup): Promise<FetchedBackup> {
  const { id, opening, sizeBytes } = backup;
  const cipher = await openEnvelope(tools.crypto, secrets, hex.decode(opening));
  const spool = await tools.createSpool();
  try {
    await tools.store.get(secrets.code, id, spool, (received) => tools.onProgress('downloading', received / sizeBytes));
    const size = await spool.size();
    if (size !== sizeBytes) throw new Failure('damaged');
    return { entries: (onProgress) => readArchive(cipher, spool.read, size, onProgress), discard: spool.discard };
  } catch (error) {
    await spool.discard();
    throw error;
  }
}
