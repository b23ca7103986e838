import { daysAfter, type Instant, lastMidnight } from '@parchi/rules';

const OLD_AFTER_DAYS = 3;
const NEARLY_FULL = 0.75;
const MOST_RECENT_TRIES = 5;

export interface LastBackup {
  id: string;
  createdAt: Instant;
  sizeBytes: number;
  /** Null for a backup that was restored, or made by release 1.0. */
  limitBytes: number | null;
  /** Photos that did not fit. */
  leftOut: number;
  /** Photos with no file on this phone. */
  missing: number;
}

export interface BackupState {
  now: Instant;
  code: string | null;
  last: LastBackup | null;
  daily: boolean;
  /** The shop has changed since the last backup. */
  changed: boolean;
  /** An attempt has begun since the last backup. */
  tried: boolean;
  /** How many attempts since the last backup began in the past hour. */
  recentTries: number;
  /** The newest attempt is still running, or the app was closed on it. */
  interrupted: boolean;
  /** An attempt since the last backup has failed. One that never ended has no message. */
  failed: { message: string | null } | null;
  /** Room is short in a way that the operator has not yet seen. */
  roomIsNews: boolean;
}

export type Room = 'plenty' | 'little' | 'none';

export function roomOf(last: LastBackup | null): Room {
  if (last?.leftOut) return 'none';
  return last?.limitBytes && last.sizeBytes >= NEARLY_FULL * last.limitBytes ? 'little' : 'plenty';
}

export const isBackupOld = ({ last, now }: BackupState) => !!last && now > daysAfter(last.createdAt, OLD_AFTER_DAYS);

/** Any other day will do, earlier or later, so that a clock which was wrong holds nothing up. */
export function isBackupDue({ now, last, daily, changed, tried, recentTries, interrupted }: BackupState) {
  // Should a backup be what closes the app, it must not do so at every start.
  if (interrupted) return recentTries < MOST_RECENT_TRIES;
  if (!daily || (!changed && !tried)) return false;
  if (recentTries > 0) return false;
  // The first backup is the operator's to start.
  return last !== null && (tried || lastMidnight(last.createdAt) !== lastMidnight(now));
}
