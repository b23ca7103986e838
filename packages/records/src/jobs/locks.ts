import { type Lock, type LockEntry, parseStoredLock } from '@parchi/rules';

import { reading } from '../database/operation';
import { firstRow, type Session } from '../database/session';

/**
 * Deleting one row wipes only that row, and SQLite leaves copies behind when it moves rows between pages. So the table
 * is emptied, and the other locks are put back.
 */
export async function eraseLock(session: Session, job: number) {
  const row = await firstRow<{ others: string }>(
    session,
    `SELECT (SELECT json_group_array(json_array(job, lock)) FROM locks WHERE job != own.job) AS others
     FROM locks AS own WHERE job = ?`,
    [job],
  );
  if (!row) return;
  await session.exec('DELETE FROM locks');
  await session.all('INSERT INTO locks (job, lock) SELECT value ->> 0, value ->> 1 FROM json_each(?)', [row.others]);
}

export async function addLock(session: Session, job: number, lock: LockEntry) {
  if (lock === null || lock === 'kept') return;
  await session.all('INSERT INTO locks (job, lock) VALUES (?, ?)', [job, JSON.stringify(lock)]);
}

export async function replaceLock(session: Session, job: number, lock: LockEntry) {
  if (lock === 'kept') return;
  await eraseLock(session, job);
  await addLock(session, job, lock);
}

export const getLock = reading(async (session, jobId: string): Promise<Lock | null> => {
  const row = await firstRow<{ lock: string }>(
    session,
    'SELECT lock FROM locks JOIN jobs ON jobs.key = job WHERE jobs.id = ?',
    [jobId],
  );
  return row ? parseStoredLock(JSON.parse(row.lock)) : null;
});
