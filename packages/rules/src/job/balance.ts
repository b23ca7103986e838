import { msg, t, translated } from '../i18n/translate';
import { defineForm, picked } from '../input/form';
import { amountUpTo, formatMoney, parseAmount, parsePaymentAmount } from '../input/money';
import { paymentDateParser } from '../input/paymentDate';
import { optionalText } from '../input/text';
import type { Instant, JobAmounts, Paise, Payment, PaymentKind, PaymentMethod } from '../model';

export interface Balance {
  state: 'pending' | 'due' | 'settled' | 'refund';
  /** What is due or to be refunded; never negative. */
  amount: Paise;
}

export function balanceOf({ status, estimatedCost, paid }: JobAmounts): Balance {
  if (estimatedCost === null && status !== 'cancelled') return { state: 'pending', amount: 0 };
  // A job that was cancelled unpriced has earned nothing.
  const price = estimatedCost ?? 0;
  if (paid > price) return { state: 'refund', amount: paid - price };
  if (paid === price || status === 'cancelled') return { state: 'settled', amount: 0 };
  return { state: 'due', amount: price - paid };
}

export const amountDue = (amounts: JobAmounts): Paise => {
  const { state, amount } = balanceOf(amounts);
  return state === 'due' ? amount : 0;
};

const BALANCE_WORDS = translated({ pending: msg('Estimate pending'), refund: msg('Refund due') });

export function formatBalance(amounts: JobAmounts, words = BALANCE_WORDS) {
  const { state, amount } = balanceOf(amounts);
  if (state === 'pending') return words.pending;
  return state === 'refund' ? `${words.refund} ${formatMoney(amount)}` : formatMoney(amount);
}

export const formatEstimate = (estimatedCost: Paise | null) =>
  estimatedCost === null ? t('Pending') : formatMoney(estimatedCost);

export const totalOf = (payments: Pick<Payment, 'amount'>[]): Paise =>
  payments.reduce((sum, { amount }) => sum + amount, 0);

export const afterPayment = (amounts: JobAmounts, amount: Paise): JobAmounts => ({
  ...amounts,
  paid: amounts.paid + amount,
});

export function kindOfPayment(amounts: JobAmounts, amount: Paise): PaymentKind {
  const due = amountDue(amounts);
  return due > 0 && amount >= due ? 'final' : 'part';
}

/** For what the shop keeps of a cancelled job's payments. */
export const keptAmountParser = ({ paid }: JobAmounts) =>
  amountUpTo(parseAmount, paid, () => t('More than the {paid} that was paid.', { paid: formatMoney(paid) }));

export const paymentForm = (now: Instant) =>
  defineForm({
    amount: parsePaymentAmount,
    method: picked<PaymentMethod>(),
    note: optionalText('note'),
    paidAt: paymentDateParser(now),
  });
