import { BackendError, type BackupTools, openEnvelope, openJobCount, type StoredBackup } from '@parchi/backend';
import * as records from '@parchi/records';

/** What the operator must answer before a backup may go on. */
export type BackupQuestion =
  | { about: 'otherPhone'; backup: StoredBackup; jobsThere: number | null; jobsHere: number }
  | { about: 'otherPassphrase' };

export interface BackupRequest {
  /** Only while the phone has no key for its code. */
  passphrase?: string;
  /** The id of another phone's backup that the operator has agreed to follow. */
  replacing?: string;
  /** The operator has agreed that the passphrase differs from the last backup's. */
  newPassphrase?: boolean;
}

const unlessLocked = <Result>(opening: Promise<Result>) =>
  opening.catch((error: unknown) => {
    if (error instanceof BackendError && error.reason === 'cannot_decrypt') return null;
    throw error;
  });

/** Format 1 tells its job count only to its passphrase. */
async function countJobsIn(tools: BackupTools, code: string, backup: StoredBackup, passphrase?: string) {
  if (backup.summary) return openJobCount(tools.crypto, code, backup.summary);
  const opened = passphrase && (await unlessLocked(records.openBackup(tools, { code, passphrase }, backup)));
  return opened ? opened.manifest.jobCount : null;
}

export async function questionBefore(
  database: records.Database,
  tools: BackupTools,
  { code, newest }: { code: string; newest: StoredBackup },
  { passphrase, replacing, newPassphrase }: BackupRequest,
): Promise<BackupQuestion | undefined> {
  if (newest.id !== replacing && !(await records.knowsBackup(database, newest.id))) {
    const jobsThere = await countJobsIn(tools, code, newest, passphrase);
    return { about: 'otherPhone', backup: newest, jobsThere, jobsHere: await records.countJobs(database) };
  }
  if (!passphrase || newPassphrase) return;
  if (!(await unlessLocked(openEnvelope(tools.crypto, { code, passphrase }, newest.opening)))) {
    return { about: 'otherPassphrase' };
  }
}
