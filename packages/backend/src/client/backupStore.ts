import { accountSchema, BACKUP_ID_HEADER, NO_BACKUP, REPLACES_HEADER, storedBackupSchema } from '../contract';
import type { Account, StoredBackup } from '../contract';
import type { Spool, TransferWatch } from '../transfer/spool';

import { patiently, readReply, request, urlOf, type ServerAddress } from './request';

type OnBytes = TransferWatch['onBytes'];

export interface BackupStore {
  account(code: string): Promise<Account>;
  put(code: string, ids: { id: string; replaces?: string }, spool: Spool, onBytes: OnBytes): Promise<StoredBackup>;
  get(code: string, id: string, spool: Spool, onBytes: OnBytes): Promise<void>;
}

export function createBackupStore(server: ServerAddress): BackupStore {
  const watched = <T>(onBytes: OnBytes, transfer: (watch: TransferWatch) => Promise<T>) =>
    patiently(server.patienceMs ?? 60_000, (signal, alive) =>
      transfer({
        signal,
        onBytes(soFar) {
          alive();
          onBytes(soFar);
        },
      }),
    );

  return {
    account: (code) => request(server, `/accounts/${code}`, accountSchema),
    async put(code, { id, replaces = NO_BACKUP }, spool, onBytes) {
      const url = urlOf(server, `/backup/${code}`);
      const headers = {
        'Content-Type': 'application/octet-stream',
        [BACKUP_ID_HEADER]: id,
        [REPLACES_HEADER]: replaces,
      };
      return readReply(await watched(onBytes, (watch) => spool.upload(url, headers, watch)), storedBackupSchema);
    },
    async get(code, id, spool, onBytes) {
      const url = urlOf(server, `/backup/${code}?id=${encodeURIComponent(id)}`);
      await watched(onBytes, (watch) => spool.download(url, watch));
    },
  };
}
