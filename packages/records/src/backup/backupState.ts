import { reading, writing } from '../database/operation';
import { firstRow, selectNumber, type Session } from '../database/session';
import { selectCodes } from '../premium/recoveryCodes';

import { type BackupState, type LastBackup, type Room, roomOf } from './backupRules';

const HOUR_MS = 3_600_000;

/** A backup of release 1.0 has no code on record. */
const newestWhere = (condition: string) =>
  `FROM backup_records WHERE coalesce(code = ?, true) AND (${condition}) ORDER BY rowid DESC`;

async function selectLastBackup(session: Session, code: string | null) {
  // A date that is still to come was taken from a clock that has since been put right.
  const last = await firstRow<LastBackup & { position: number; revision: number | null }>(
    session,
    `SELECT id, rowid AS position, revision, sizeBytes, limitBytes, leftOut, missing,
       iif(createdAt > ?, coalesce(storedAt, ?), createdAt) AS createdAt ${newestWhere("status = 'ok'")} LIMIT 1`,
    [session.now, session.now, code],
  );
  return last ?? null;
}

/** How backups stand for the recovery code in use. */
export const getBackupState = reading(async (session): Promise<BackupState> => {
  const code = (await selectCodes(session))[0]?.code ?? null;
  const last = await selectLastBackup(session, code);
  const [settings] = await session.all<{ daily: number; revision: number; seenRoom: Room | null }>(
    'SELECT daily, revision, seenRoom FROM backup_state',
  );
  const since = await session.all<{ failure: string | null; cancelled: number; isRecent: number }>(
    `SELECT failure, cancelled, abs(createdAt - ?) < ? AS isRecent ${newestWhere('rowid > ?')} LIMIT 20`,
    [session.now, HOUR_MS, code, last?.position ?? 0],
  );
  const failed = since.find(({ cancelled }) => !cancelled);
  return {
    now: session.now,
    code,
    last,
    daily: settings?.daily === 1,
    changed: last?.revision !== settings?.revision,
    tried: since.length > 0,
    recentTries: since.filter(({ isRecent }) => isRecent).length,
    interrupted: failed === since[0] && failed?.failure === null,
    failed: failed ? { message: failed.failure } : null,
    roomIsNews: roomOf(last) !== 'plenty' && roomOf(last) !== settings?.seenRoom,
  };
});

export const setDailyBackup = writing(async (session, daily: boolean) => {
  await session.all('UPDATE backup_state SET daily = ?', [Number(daily)]);
});

export const markRoomSeen = writing(async (session, room: Room) => {
  await session.all('UPDATE backup_state SET seenRoom = ?', [room]);
});

export const countJobs = reading((session) => selectNumber(session, 'SELECT count(*) FROM jobs'));
