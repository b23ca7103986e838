import { defineForm, parserOf, picked } from '../input/form';
import { amountUpTo, parseAmount, parseOptionalAmount, parsePaymentAmount, parseRefundAmount } from '../input/money';
import { paymentDateParser } from '../input/paymentDate';
import { optionalText, unlessEmpty } from '../input/text';
import type { Instant, JobAmounts, PaymentMethod } from '../model';

import { balanceOf } from './balance';
import { type Direction, refundObjection } from './payments';
import { isOpen } from './status';

export const amountParser = (direction: Direction, amounts: JobAmounts) =>
  direction === 'payment'
    ? parsePaymentAmount
    : amountUpTo(parseRefundAmount, amounts.paid, () => refundObjection(amounts));

export const paymentForm = (direction: Direction, amounts: JobAmounts, now: Instant) =>
  defineForm({
    amount: amountParser(direction, amounts),
    method: picked<PaymentMethod>(),
    note: optionalText('note'),
    paidAt: paymentDateParser(now),
  });

/** Only an open job can wait for its price. */
export const estimateForm = ({ status }: JobAmounts) =>
  defineForm({ estimatedCost: isOpen(status) ? parseOptionalAmount : parseAmount, found: optionalText('note') });

export const cancellingForm = defineForm({ charge: parseAmount });

interface TypedHandover {
  price: string;
  /** Empty where no money changes hands. */
  amount: string;
  method: PaymentMethod;
  collectedBy: string;
}

/** The job at the price that is typed, and which way its money has to go. */
export function standingAt(job: JobAmounts, typedPrice: string) {
  const amounts = { status: job.status, paid: job.paid, estimatedCost: parseAmount(typedPrice).value ?? null };
  const direction: Direction = balanceOf(amounts).state === 'refund' ? 'refund' : 'payment';
  return { amounts, direction };
}

export const handoverForm = (job: JobAmounts) => (typed: TypedHandover) =>
  defineForm({
    price: parseAmount,
    amount: parserOf(unlessEmpty(amountParser(standingAt(job, typed.price).direction, job).schema)),
    method: picked<PaymentMethod>(),
    collectedBy: optionalText('name'),
  })(typed);
