import {
  daysAfter,
  deviceTitle,
  type Paise,
  Refusal,
  STAGE_LABELS,
  type Status,
  statusRoute,
  t,
  UNCOLLECTED_AFTER_DAYS,
} from '@parchi/rules';

import { updateRow } from '../database/session';
import { requireShop } from '../shop';

import { changingJob, logEvents } from './changeJob';
import { storeEstimate } from './money';

interface StatusChange {
  jobId: string;
  to: Status;
  /** An amount settled with the change: the final price, or what the shop keeps of a cancelled job. */
  estimatedCost?: Paise;
}

/** Moves a job along the status flow, logging each step on the way. */
export const changeStatus = changingJob(async (session, job, { to, estimatedCost }: StatusChange) => {
  if (to === job.status) return 'unchanged';
  const route = statusRoute(job.status, to);
  if (route.length === 0) {
    throw new Refusal(
      t('A job cannot go from {status} to {to}.', { status: STAGE_LABELS[job.status], to: STAGE_LABELS[to] }),
    );
  }
  if (estimatedCost !== undefined) await storeEstimate(session, job, estimatedCost);
  await updateRow(session, 'jobs', job.key, {
    status: to,
    told: 0,
    deliveredAt: to === 'delivered' ? session.now : null,
    warrantyDays: to === 'delivered' ? (await requireShop(session)).warrantyDays : 0,
  });
  await logEvents(
    session,
    job.key,
    route.map((step, index) => ({ kind: 'status', from: route[index - 1] ?? job.status, to: step })),
  );

  if (job.status === 'ready') await session.notifier.cancel(job.id);
  if (to === 'ready') {
    const text = `${deviceTitle(job)} (${job.jobNumber})`;
    await session.notifier.schedule(job.id, daysAfter(session.now, UNCOLLECTED_AFTER_DAYS), text);
  }
});
