import { t } from '@parchi/rules';
import { accountSchema, BACKUP_ID_HEADER, NO_BACKUP, REPLACES_HEADER, storedBackupSchema } from '../contract';
import type { Account, StoredBackup } from '../contract';
import type { Spool, TransferWatch } from '../transfer/spool';

import { withStallTimeout, parseReply, request, urlOf, type ServerAddress } from './request';

export interface BackupStore {
  account(code: string): Promise<Account>;
  put(code: string, ids: { id: string; replaces?: string }, spool: Spool, watch: TransferWatch): Promise<StoredBackup>;
  get(code: string, id: string, spool: Spool, watch: TransferWatch): Promise<void>;
}

export function createBackupStore(server: ServerAddress): BackupStore {
  function watched<T>(watch: TransferWatch, transfer: (timed: TransferWatch) => Promise<T>) {
    const call = (signal: AbortSignal, alive: () => void) =>
      transfer({
        signal,
        onBytes(soFar) {
          if (signal.aborted) return;
          alive();
          watch.onBytes(soFar);
        },
      });
    return withStallTimeout(server.stallTimeoutMs ?? 60_000, call, watch.signal);
  }

  return {
    account: (code) => request(server, `/accounts/${code}`, accountSchema),
    async put(code, { id, replaces = NO_BACKUP }, spool, watch) {
      const url = urlOf(server, `/backup/${code}`);
      const headers = {
        'Content-Type': 'application/octet-stream',
        [BACKUP_ID_HEADER]: id,
        [REPLACES_HEADER]: replaces,
      };
      return parseReply(await watched(watch, (timed) => spool.upload(url, headers, timed)), storedBackupSchema);
    },
    async get(code, id, spool, watch) {
      const url = urlOf(server, `/backup/${code}?id=${encodeURIComponent(id)}`);
      await watched(watch, (timed) => spool.download(url, timed));
    },
  };
}
