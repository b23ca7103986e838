import { lockInProblem } from '@parchi/rules';

import { type Session, updateRow } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import { replaceLock } from './locks';

const BLOTTED = '•••';

/** Once a lock is out of a job's problem, it goes from the messages and corrections that quoted the problem too. */
export async function blotOutLock(session: Session, job: number, was: string, now: string) {
  const written = lockInProblem(was)?.written;
  if (!written || now.includes(written)) return;
  const quoted = [JSON.stringify(written).slice(1, -1), BLOTTED, job];
  await session.all('UPDATE job_events SET detail = replace(detail, ?, ?) WHERE job = ?', quoted);
  await session.all('UPDATE message_edits SET edit = replace(edit, ?, ?) WHERE job = ?', quoted);
}

export const moveLockFromProblem = changingJob<{ jobId: string }>(async (session, job) => {
  const found = lockInProblem(job.problem);
  if (!found) return 'unchanged';
  const problem = found.rest || '-';
  await updateRow(session, 'jobs', job.key, { problem });
  await logEvents(session, job.key, [
    { kind: 'details', changes: [{ field: 'problem', from: job.problem, to: problem }] },
  ]);
  await blotOutLock(session, job.key, job.problem, problem);
  await replaceLock(session, job.key, found.lock);
});
