import type { StoredBackup } from '../backupContract';
import { type Entry, writeArchive } from '../format/archive';
import { createEnvelope } from '../format/envelope';
import { type BackupKey, textBytes } from '../format/keys';
import { joinSources, sourceOf } from '../format/source';
import { sealJobCount } from '../format/summary';

import type { BackupTools } from './tools';

export interface OutgoingRecords {
  code: string;
  key: BackupKey;
  id: string;
  replaces?: string;
  /** Tells the server one phone's backups from another's. */
  phone: string;
  jobCount: number;
  entries: Entry[];
  photoNames: string[];
}

/** The backup counts from the moment that the server has the last piece. */
export async function sendRecords(tools: BackupTools, outgoing: OutgoingRecords): Promise<StoredBackup> {
  const { store, crypto, signal, retrying, onProgress } = tools;
  const { code, key, id, replaces, phone } = outgoing;
  const names = textBytes(JSON.stringify(outgoing.photoNames));
  const bytes = joinSources([writeArchive(await createEnvelope(crypto, key), outgoing.entries), sourceOf(names)]);
  const summary = await sealJobCount(crypto, code, outgoing.jobCount);
  const upload = { id, replaces, phone, summary, bytes, namesBytes: names.length };

  for (let offset = 0; ;) {
    const answer = await retrying(() => store.put(code, upload, offset, signal));
    if (typeof answer !== 'number') return answer;
    offset = answer;
    onProgress('uploading', offset / bytes.length);
  }
}
