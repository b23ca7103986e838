import type { Readable } from 'node:stream';

import { type Account, NO_BACKUP, type StoredBackup } from '@parchi/backend';

import { ApiError } from '../apiError';

import type { BlobFolder } from './blobFolder';
import type { Database } from './database';
import type { Ledger } from './ledger';

/** The newest and the two before it. */
const KEPT = 3;

interface Upload {
  id: string;
  replaces?: string;
  sizeBytes: number;
}

export function createBackups(db: Database, ledger: Ledger, blobs: BlobFolder, limitBytes: number) {
  const select = db.prepare<[string], StoredBackup & { file: string }>(
    `SELECT id, created_at AS createdAt, size_bytes AS sizeBytes, opening, file
     FROM backups WHERE account = ? ORDER BY seq DESC`,
  );
  const insert = db.prepare(
    `INSERT INTO backups (account, id, file, size_bytes, opening, created_at)
     VALUES (@account, @id, @file, @sizeBytes, @opening, @createdAt)`,
  );
  const remove = db.prepare('DELETE FROM backups WHERE account = ? AND id = ?');
  const uploading = new Map<string, AbortController>();

  function checkSuccession(account: string, { id, replaces }: Upload) {
    const held = select.all(account);
    if (held.some((backup) => backup.id === id) || (replaces && replaces !== (held[0]?.id ?? NO_BACKUP))) {
      throw new ApiError('other_backup', 'Another backup has been stored since.');
    }
  }

  const commit = db.transaction((account: string, upload: Upload, backup: StoredBackup, file: string) => {
    checkSuccession(account, upload);
    insert.run({ ...backup, account, file });
    const pruned = select.all(account).slice(KEPT);
    pruned.forEach(({ id }) => remove.run(account, id));
    return pruned.map((old) => old.file);
  });

  /** A shop has one upload at a time. A retry ends the attempt before it, which may be hanging on a dead link. */
  async function receive(account: string, body: Readable, sizeBytes: number) {
    uploading.get(account)?.abort();
    const attempt = new AbortController();
    uploading.set(account, attempt);
    try {
      return await blobs.receive(body, sizeBytes, attempt.signal);
    } finally {
      if (uploading.get(account) === attempt) uploading.delete(account);
    }
  }

  return {
    describe(account: string): Account {
      const backups = select.all(account).map(({ file, ...backup }) => backup);
      return { ...ledger.standing(account), backups, backupLimitBytes: limitBytes };
    },
    async store(account: string, upload: Upload, body: Readable): Promise<StoredBackup> {
      const { id, sizeBytes } = upload;
      ledger.claimStorage(account);
      if (sizeBytes > limitBytes) throw new ApiError('too_large', `A backup may be ${limitBytes} bytes at most.`);
      checkSuccession(account, upload);
      const { file, opening } = await receive(account, body, sizeBytes);
      const backup = { id, sizeBytes, opening, createdAt: Date.now() };
      let unwanted = [file];
      try {
        unwanted = commit.immediate(account, upload, backup, file);
        return backup;
      } finally {
        await Promise.all(unwanted.map(blobs.remove));
      }
    },
    open(account: string, id?: string) {
      const backup = select.all(account).find((held) => !id || held.id === id);
      if (!backup) throw new ApiError('not_found', 'No such backup is stored under this recovery code.');
      return { sizeBytes: backup.sizeBytes, stream: blobs.read(backup.file) };
    },
  };
}
