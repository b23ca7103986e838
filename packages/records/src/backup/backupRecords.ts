import type { Instant } from '@parchi/rules';

import { reading, writing } from '../database/operation';
import { firstRow, insertRows, type Session } from '../database/session';

export interface BackupRecord {
  id: string;
  createdAt: Instant;
  sizeBytes: number;
}

/**
 * An attempt is on record as failed before it starts, so a kill needs no tidying. Its id is also its key on the
 * server, which lets the phone recognise an upload whose answer was lost.
 */
export const beginBackup = writing(async (session) => {
  const id = session.newId();
  await insertRows(session, 'backup_records', [
    { id, createdAt: session.now, sizeBytes: 0, remoteKey: id, status: 'failed' },
  ]);
  return id;
});

export async function storeGoodBackup(session: Session, { id, createdAt, sizeBytes }: BackupRecord) {
  await session.all(
    `INSERT INTO backup_records (id, createdAt, sizeBytes, remoteKey, status) VALUES (?, ?, ?, ?, 'ok')
     ON CONFLICT DO UPDATE SET sizeBytes = excluded.sizeBytes, status = 'ok'`,
    [id, createdAt, sizeBytes, id],
  );
}

export const completeBackup = writing(storeGoodBackup);

/** Whether this phone made or restored the backup. */
export const knowsBackup = reading(async (session, remoteKey: string) =>
  Boolean(await firstRow(session, 'SELECT 1 FROM backup_records WHERE remoteKey = ?', [remoteKey])),
);

export const getLastBackup = reading(
  async (session) =>
    (await firstRow<BackupRecord>(
      session,
      "SELECT id, createdAt, sizeBytes FROM backup_records WHERE status = 'ok' ORDER BY createdAt DESC",
    )) ?? null,
);
