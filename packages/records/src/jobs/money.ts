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
import { storePaymentKinds } from './paymentKinds';
import type { KeyedSummary } from './selectJob';

type PaymentInput = NewPayment & { jobId: string };

export const isStored = async (session: Session, { id }: Pick<NewPayment, 'id'>) =>
  (await firstRow(session, 'SELECT 1 FROM payments WHERE id = ?', [id])) !== undefined;

/** A payment that is entered late counts by its date. */
async function wasReceivedAt(session: Session, job: KeyedSummary, at: number) {
  if (job.status === 'received') return true;
  const moves = await session.all(
    `SELECT 1 FROM job_events WHERE job = ? AND kind = 'status' AND detail ->> 'from' = 'received' AND at <= ? LIMIT 1`,
    [job.key, at],
  );
  return moves.length === 0;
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
  await storePaymentKinds(session, job.key, job.key);
}

/** Adding the same payment again changes nothing. `charge` raises a cancelled job's price to take in a late fee. */
export const addPayment = changingJob(async (session, job, { charge, ...input }: PaymentInput & { charge?: Paise }) => {
  if (await isStored(session, input)) return 'unchanged';
  if (charge !== undefined) await storeEstimate(session, job, charge);
  await storePayment(session, job, { ...input, direction: 'payment' }, await wasReceivedAt(session, job, input.paidAt));
});

export const giveRefund = changingJob(async (session, job, input: PaymentInput) => {
  if (await isStored(session, input)) return 'unchanged';
  await storePayment(session, job, { ...input, direction: 'refund' });
});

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
  await storePaymentKinds(session, job.key, job.key);
});
