import type { BackupStore } from '../client/backupStore';
import type { BackupCrypto } from '../format/keys';

export interface BackupTools {
  store: BackupStore;
  crypto: BackupCrypto;
  signal: AbortSignal;
  /** Repeats work that an outage stopped, until it ends some other way. One piece of work at a time. */
  retrying<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Throws once the task is cancelled. */
  onProgress(step: 'encrypting' | 'uploading' | 'downloading' | 'checking' | 'restoring', fraction: number): void;
}

export function formatSize(bytes: number) {
  const [unit, name] = bytes >= 1e9 ? [1e9, 'GB'] : bytes >= 1e6 ? [1e6, 'MB'] : [1e3, 'kB'];
  return `${Math.ceil((bytes / unit) * 10) / 10} ${name}`;
}
