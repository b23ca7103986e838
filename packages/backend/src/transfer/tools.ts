import type { BackupStore } from '../client/backupStore';
import type { BackupCrypto } from '../format/envelope';

import type { Spool } from './spool';

export interface BackupTools {
  store: BackupStore;
  crypto: BackupCrypto;
  /** Gives an empty spool. Only one is in use at a time. */
  createSpool(): Promise<Spool>;
  freeBytes(): Promise<number>;
  /** Cancels an upload or a download. */
  signal: AbortSignal;
  onProgress(step: 'encrypting' | 'uploading' | 'downloading', fraction: number): void;
}

export function formatSize(bytes: number) {
  const [unit, name] = bytes >= 1e9 ? [1e9, 'GB'] : bytes >= 1e6 ? [1e6, 'MB'] : [1e3, 'kB'];
  return `${Math.ceil((bytes / unit) * 10) / 10} ${name}`;
}
