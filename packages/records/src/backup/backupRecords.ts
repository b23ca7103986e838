import type { StoredBackup } from '@parchi/backend';

import { reading, writing } from '../database/operation';
import { firstRow, insertRows, type Session } from '../database/session';

export interface Attempt {
  id: string;
  code: string;
  phone: string;
}

/**
 * An attempt is on record as failed before it starts, so a kill needs no tidying. Its id is also its key on the
 * server, which lets the phone recognise an upload whose answer was lost.
 */
export const beginBackup = writing(async (session, code: string): Promise<Attempt> => {
  const id = session.newId();
  const row = { id, code, createdAt: session.now, sizeBytes: 0, remoteKey: id, status: 'failed' };
  await insertRows(session, 'backup_records', [row]);
  const [state] = await session.all<{ phoneId: string }>(
    'UPDATE backup_state SET phoneId = coalesce(phoneId, ?) RETURNING phoneId',
    [session.newId()],
  );
  return { id, code, phone: state?.phoneId ?? '' };
});

/** With no failure, the operator called it off. */
export const abandonBackup = writing(async (session, { id, failure }: { id: string; failure?: string }) => {
  await session.all('UPDATE backup_records SET failure = ?, cancelled = ? WHERE id = ?', [
    failure ?? null,
    Number(failure === undefined),
    id,
  ]);
});

interface GoodBackup {
  backup: StoredBackup;
  code: string;
  /** Of the shop as the backup holds it. */
  revision: number;
  limitBytes?: number;
  /** Photos that did not fit. */
  leftOut?: number;
  /** Photos with no file on this phone. */
  missing?: number;
}

/** The newest row is the last backup, whatever any clock said. */
export async function storeGoodBackup(session: Session, { backup, ...facts }: GoodBackup, createdAt: number) {
  const { id, createdAt: storedAt, sizeBytes, photoBytes } = backup;
  await session.all('DELETE FROM backup_records WHERE id = ?', [id]);
  await insertRows(session, 'backup_records', [
    { id, remoteKey: id, status: 'ok', createdAt, storedAt, sizeBytes: sizeBytes + photoBytes, ...facts },
  ]);
}

export const completeBackup = writing(async (session, good: GoodBackup) => {
  await storeGoodBackup(session, good, session.now);
  await session.exec('DELETE FROM photo_copies WHERE id NOT IN (SELECT id FROM photos)');
});

/** Whether this phone made or restored the backup. */
export const knowsBackup = reading(async (session, remoteKey: string) =>
  Boolean(await firstRow(session, 'SELECT 1 FROM backup_records WHERE remoteKey = ?', [remoteKey])),
);
