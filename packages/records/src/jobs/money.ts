import { assertPaise, kindOfPayment, type NewPayment, type Paise, type Payment } from '@parchi/rules';

import { firstRow, insertRows, type Session, updateRow } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import type { KeyedSummary } from './selectJob';

/** Adding the same payment again changes nothing. */
export const addPayment = changingJob(async (session, job, input: NewPayment & { jobId: string }) => {
  const { id, amount, method, paidAt, note } = input;
  if (await firstRow(session, 'SELECT 1 FROM payments WHERE id = ?', [id])) return 'unchanged';
  const kind = kindOfPayment(job, assertPaise(amount));
  await insertRows(session, 'payments', [{ id, job: job.key, amount, method, kind, paidAt, note }]);
});

export const removePayment = changingJob(async (session, job, input: { jobId: string; paymentId: string }) => {
  const removed = await session.all<Pick<Payment, 'amount' | 'method' | 'paidAt'>>(
    'DELETE FROM payments WHERE id = ? AND job = ? RETURNING amount, method, paidAt',
    [input.paymentId, job.key],
  );
  await logEvents(
    session,
    job.key,
    removed.map((payment) => ({ kind: 'payment_removed', ...payment })),
  );
});

export async function storeEstimate(session: Session, job: KeyedSummary, estimatedCost: Paise | null) {
  if (estimatedCost === job.estimatedCost) return 'unchanged';
  await updateRow(session, 'jobs', job.key, { estimatedCost });
  await logEvents(session, job.key, [{ kind: 'estimate', from: job.estimatedCost, to: estimatedCost }]);
}

export const setEstimate = changingJob((session, job, input: { jobId: string; estimatedCost: Paise | null }) =>
  storeEstimate(session, job, input.estimatedCost),
);
