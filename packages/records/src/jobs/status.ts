import { isOpen, type Paise, Refusal, STAGE_LABELS, type Status, statusRoute, t } from '@parchi/rules';

import { selectNumber, type Session, updateRow } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import { storeEstimate } from './estimate';
import type { KeyedSummary } from './selectJob';

/** Moves a job along the status flow, logging each step on the way. */
export async function moveJob(session: Session, job: KeyedSummary, to: Status, collectedBy = '') {
  const route = statusRoute(job.status, to);
  if (route.length === 0) {
    throw new Refusal(
      t('A job cannot go from {status} to {to}.', { status: STAGE_LABELS[job.status], to: STAGE_LABELS[to] }),
    );
  }
  await updateRow(session, 'jobs', job.key, {
    status: to,
    told: 0,
    deliveredAt: to === 'delivered' ? session.now : null,
    warrantyDays: to === 'delivered' ? await selectNumber(session, 'SELECT warrantyDays FROM shop') : 0,
    approvalAskedAt: isOpen(to) ? job.approvalAskedAt : null,
  });
  await logEvents(
    session,
    job.key,
    route.map((step, index) => ({
      kind: 'status',
      from: route[index - 1] ?? job.status,
      to: step,
      ...(step === to && collectedBy && { collectedBy }),
    })),
  );
}

interface StatusChange {
  jobId: string;
  to: Status;
  /** What the shop charges for a job that it cancels. Nothing, unless it is given. */
  charge?: Paise;
}

export const changeStatus = changingJob(async (session, job, { to, charge = 0 }: StatusChange) => {
  if (to === job.status) return 'unchanged';
  if (to === 'cancelled') await storeEstimate(session, job, charge);
  await moveJob(session, job, to);
});
