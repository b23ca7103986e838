import { open } from 'node:fs/promises';

import { type AccountStatus, NO_BACKUP, type StoredBackup } from '@parchi/backend';

import { ApiError } from '../apiError';
import type { RecordsPiece } from '../validation/uploads';

import type { Database } from './database';
import { hasCode, removeFiles } from './disk';
import type { Ledger } from './ledger';
import type { Photos } from './photos';
import type { ReceivedRecords, RecordsFolder } from './recordsFolder';
import { backupsToKeep, type Dated } from './retention';

/** A backup of format 1 holds its photos, so a shop's files together may be this many times the limit. */
const FILES_SHARE = 3;

type Row = StoredBackup & Dated & { file: string };

const listing = ({ file, phone, followedAt, ...backup }: Row): StoredBackup => backup;

export function createBackups(db: Database, ledger: Ledger, folder: RecordsFolder, photos: Photos, limitBytes: number) {
  const select = db.prepare<[string], Row>(
    `SELECT id, created_at AS createdAt, size_bytes AS sizeBytes, photo_bytes AS photoBytes, opening, summary,
       file, phone, followed_at AS followedAt
     FROM backups WHERE account = ? ORDER BY seq DESC`,
  );
  const follow = db.prepare('UPDATE backups SET followed_at = ? WHERE account = ? AND followed_at IS NULL');
  const insert = db.prepare(
    `INSERT INTO backups (account, id, file, size_bytes, opening, created_at, phone, summary, photo_bytes, photo_names)
     VALUES (@account, @id, @file, @sizeBytes, @opening, @createdAt, @phone, @summary, @photoBytes, @photoNames)`,
  );
  const remove = db.prepare('DELETE FROM backups WHERE account = ? AND id = ?');
  const tooLarge = () => new ApiError('too_large', `A backup may be ${limitBytes} bytes at most.`);

  function checkSuccession(account: string, { id, replaces }: RecordsPiece) {
    const held = select.all(account);
    if (held.some((backup) => backup.id === id) || (replaces && replaces !== (held[0]?.id ?? NO_BACKUP))) {
      throw new ApiError('other_backup', 'Another backup has been stored since.');
    }
  }

  /** Gives the backup, and the files of those that are no longer kept. */
  const commit = db.transaction((account: string, piece: RecordsPiece, received: ReceivedRecords) => {
    checkSuccession(account, piece);
    const { file, sizeBytes, opening, photoNames } = received;
    const photoBytes = photos.sizeOfAll(account, photoNames);
    if (sizeBytes + photoBytes > limitBytes) throw tooLarge();
    const createdAt = Date.now();
    const backup = { id: piece.id, createdAt, sizeBytes, photoBytes, opening, summary: piece.summary ?? null };
    follow.run(createdAt, account);
    insert.run({ ...backup, account, file, phone: piece.phone, photoNames: JSON.stringify(photoNames) });
    const held = select.all(account);
    const kept = backupsToKeep(held, createdAt, FILES_SHARE * limitBytes);
    const pruned = held.filter((one) => !kept.includes(one));
    pruned.forEach(({ id }) => remove.run(account, id));
    return { backup, unwanted: pruned.map((old) => old.file) };
  });

  return {
    describe: (account: string): AccountStatus => ({
      ...ledger.standing(account),
      backups: select.all(account).map(listing),
      backupLimitBytes: limitBytes,
    }),
    /** Gives the backup once it is whole, and until then where its next piece must start. */
    async store(account: string, piece: RecordsPiece, body: AsyncIterable<Buffer>): Promise<StoredBackup | number> {
      ledger.claimStorage(account);
      if (piece.totalBytes - piece.namesBytes > limitBytes) throw tooLarge();
      // The answer to the last piece may have been lost.
      const stored = piece.resumable && select.all(account).find(({ id }) => id === piece.id);
      if (stored) return listing(stored);
      checkSuccession(account, piece);
      const received = await folder.receive(account, piece, body);
      if (typeof received === 'number') return received;
      let unwanted = [received.file];
      try {
        const outcome = commit.immediate(account, piece, received);
        unwanted = outcome.unwanted;
        await photos.dropUnnamed(account);
        return outcome.backup;
      } finally {
        await removeFiles(unwanted.map(folder.pathOf));
      }
    },
    /** The file is opened at once, so that a download survives its being pruned. */
    async open(account: string, id?: string) {
      const backup = select.all(account).find((held) => !id || held.id === id);
      if (!backup) throw new ApiError('not_found', 'No such backup is stored under this recovery code.');
      const handle = await open(folder.pathOf(backup.file)).catch((error: unknown) => {
        throw hasCode(error, 'ENOENT') ? new ApiError('file_missing', 'This backup’s file is gone.') : error;
      });
      return { handle, sizeBytes: (await handle.stat()).size };
    },
  };
}
