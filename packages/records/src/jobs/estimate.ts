import { isOpen, type Paise, Refusal, t } from '@parchi/rules';

import { firstRow, type Session, updateRow } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import type { KeyedSummary } from './selectJob';

async function lastFinding(session: Session, job: KeyedSummary) {
  const row = await firstRow<{ found: string | null }>(
    session,
    `SELECT detail ->> 'found' AS found FROM job_events WHERE job = ? AND kind = 'estimate' ORDER BY key DESC LIMIT 1`,
    [job.key],
  );
  return row?.found ?? '';
}

/** With `found` left out, only a change of price counts. */
export async function storeEstimate(session: Session, job: KeyedSummary, to: Paise | null, found?: string) {
  const from = job.estimatedCost;
  if (to === from && (found === undefined || found === (await lastFinding(session, job)))) return 'unchanged';
  // A reply to the price that was asked would be no consent to a higher one.
  const questionStands = to !== null && from !== null && to <= from;
  await updateRow(session, 'jobs', job.key, { estimatedCost: to, ...(!questionStands && { approvalAskedAt: null }) });
  await logEvents(session, job.key, [{ kind: 'estimate', from, to, found: found ?? '' }]);
}

export const setEstimate = changingJob(
  (session, job, input: { jobId: string; estimatedCost: Paise | null; found?: string }) =>
    storeEstimate(session, job, input.estimatedCost, input.found),
);

/** Asking again does not restart the wait. */
export async function awaitApproval(session: Session, job: KeyedSummary) {
  if (!isOpen(job.status) || job.estimatedCost === null) return;
  await updateRow(session, 'jobs', job.key, { approvalAskedAt: job.approvalAskedAt ?? session.now });
}

/** Keeps the customer's answer to the price that the operator saw. */
export const answerApproval = changingJob(
  async (session, job, { approved, amount }: { jobId: string; approved: boolean; amount: Paise }) => {
    if (!isOpen(job.status) || amount !== job.estimatedCost) {
      throw new Refusal(t('The job has changed. Check its price and try again.'));
    }
    await updateRow(session, 'jobs', job.key, { approvalAskedAt: null });
    await logEvents(session, job.key, [{ kind: 'approval', approved, amount }]);
  },
);
