import {
  assertPaise,
  type Direction,
  type NewPayment,
  type Paise,
  type Payment,
  refundObjection,
  Refusal,
  removalObjection,
} from '@parchi/rules';

import { firstRow, insertRows, type Session } from '../database/session';

import { changingJob, logEvents } from './changeJob';
import { storeEstimate } from './estimate';
import type { JobState } from './jobState';
import type { KeyedSummary } from './selectJob';

interface PaymentInput extends NewPayment {
  jobId: string;
  /** A new price that goes with the money, such as a fee on a cancelled job. */
  price?: Paise;
}

export const isStored = (job: JobState, { id }: Pick<NewPayment, 'id'>) => job.paymentIds.includes(id);

/** A payment that is entered late counts by its date. */
async function wasReceivedAt(session: Session, job: KeyedSummary, at: number) {
  if (job.status === 'received') return true;
  const move = await firstRow(
    session,
    `SELECT 1 FROM job_events WHERE job = ? AND kind = 'status' AND detail ->> 'from' = 'received' AND at <= ? LIMIT 1`,
    [job.key, at],
  );
  return !move;
}

export async function storePayment(
  session: Session,
  job: KeyedSummary,
  { id, amount, method, paidAt, note, direction }: NewPayment & { direction: Direction },
  whileReceived = false,
) {
  if (direction === 'refund' && amount > job.paid) throw new Refusal(refundObjection(job));
  const kind = direction === 'refund' ? 'refund' : 'part';
  await insertRows(session, 'payments', [
    { id, job: job.key, amount: assertPaise(amount), method, kind, paidAt, note, whileReceived: Number(whileReceived) },
  ]);
}

/** Storing the same row again changes nothing. */
const storing = (direction: Direction) =>
  changingJob(async (session, job, { price, ...row }: PaymentInput) => {
    if (isStored(job, row)) return 'unchanged';
    if (price !== undefined) await storeEstimate(session, job, price);
    const whileReceived = direction === 'payment' && (await wasReceivedAt(session, job, row.paidAt));
    await storePayment(session, job, { ...row, direction }, whileReceived);
  });

export const addPayment = storing('payment');
export const giveRefund = storing('refund');

/** Undoes a payment or a refund. */
export const removePayment = changingJob(async (session, job, input: { jobId: string; paymentId: string }) => {
  const row = await firstRow<Omit<Payment, 'id'>>(
    session,
    'DELETE FROM payments WHERE id = ? AND job = ? RETURNING amount, method, kind, paidAt, note',
    [input.paymentId, job.key],
  );
  if (!row) return 'unchanged';
  const objection = removalObjection(job, row);
  if (objection) throw new Refusal(objection);
  await logEvents(session, job.key, [{ ...row, kind: row.kind === 'refund' ? 'refund_removed' : 'payment_removed' }]);
});
