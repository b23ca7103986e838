import { t } from '../i18n/translate';
import { formatMoney, MAX_AMOUNT } from '../input/money';
import { METHOD_LABELS, PAYMENT_KIND_LABELS } from '../labels';
import type { JobAmounts, Paise, Payment, PaymentKind } from '../model';

import { afterPayment, amountToCollect, amountToRefund, sumOf } from './balance';
import { isOpen } from './status';

/** Money that comes in, or that is handed back. */
export type Direction = 'payment' | 'refund';

type Row = Pick<Payment, 'amount' | 'kind'>;

export interface PaymentFacts extends Row {
  /** It was made while the job was Received, and not at its handover or cancelling. */
  whileReceived: boolean;
}

export const isRefund = ({ kind }: Pick<Payment, 'kind'>) => kind === 'refund';

/** Every row's amount is positive, so a refund gets its sign here. */
export const signedAmount = (row: Row): Paise => (isRefund(row) ? -row.amount : row.amount);

export const describePayment = ({ kind, method }: Pick<Payment, 'kind' | 'method'>) =>
  `${PAYMENT_KIND_LABELS[kind]}, ${METHOD_LABELS[method]}`;

export const totalOf = (rows: Pick<Payment, 'amount'>[]) => sumOf(rows.map(({ amount }) => amount));

/** The row that last took the job from owing to paid, or -1 while it owes. */
function settlingRow(rows: Row[], price: Paise) {
  let [paid, settling] = [0, -1];
  rows.forEach((row, index) => {
    const owed = paid < price;
    paid += signedAmount(row);
    if (paid < price) settling = -1;
    else if (owed) settling = index;
  });
  return settling;
}

/** The kind that each of a job's rows has now. They are given in the order in which they were entered. */
export function paymentKinds(rows: PaymentFacts[], price: Paise | null): PaymentKind[] {
  const advance = rows.findIndex((row) => row.kind === 'advance' || row.whileReceived);
  const final = price === null ? -1 : settlingRow(rows, price);
  return rows.map((row, index) => {
    if (isRefund(row)) return 'refund';
    if (index === advance) return 'advance';
    return index === final ? 'final' : 'part';
  });
}

export const refundObjection = ({ paid }: JobAmounts) =>
  t('More than the {paid} that was paid.', { paid: formatMoney(paid) });

/** Why a row cannot be removed, if it cannot: refunds may never come to more than payments. */
export const removalObjection = ({ paid }: JobAmounts, row: Row) =>
  signedAmount(row) > paid
    ? t('More would then be refunded than was paid. Add the right payment, or remove the refund, first.')
    : undefined;

/** What would settle the job, of money that goes this way. */
export const amountToSettle = (direction: Direction, amounts: JobAmounts) =>
  direction === 'payment' ? amountToCollect(amounts) : amountToRefund(amounts);

export const afterMoney = (direction: Direction, amounts: JobAmounts, amount: Paise) =>
  afterPayment(amounts, direction === 'payment' ? amount : -amount);

/**
 * The price at which this money would open no new balance, or null where the price is not in question.
 * A fee paid on a cancelled job is not owed back, and money returned on a closed job is seldom owed again.
 */
export function priceToMatch(direction: Direction, amounts: JobAmounts, amount: Paise): Paise | null {
  const { status, estimatedCost } = amounts;
  const excess = amount - amountToSettle(direction, amounts);
  if (estimatedCost === null || excess <= 0 || isOpen(status)) return null;
  if (direction === 'refund') return estimatedCost - excess;
  return status === 'cancelled' && estimatedCost + excess <= MAX_AMOUNT ? estimatedCost + excess : null;
}
