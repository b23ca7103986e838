import { defineForm, type Parser } from '../input/form';
import { formatMoney, parseAmount, parsePaymentAmount } from '../input/money';
import { optionalText } from '../input/text';
import type { JobAmounts, Paise, Payment, PaymentKind } from '../model';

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

export const BALANCE_WORDS = { pending: 'Estimate pending', refund: 'Refund due' };

export function formatBalance(amounts: JobAmounts, words = BALANCE_WORDS) {
  const { state, amount } = balanceOf(amounts);
  if (state === 'pending') return words.pending;
  return state === 'refund' ? `${words.refund} ${formatMoney(amount)}` : formatMoney(amount);
}

export const formatEstimate = (estimatedCost: Paise | null) =>
  estimatedCost === null ? 'Pending' : formatMoney(estimatedCost);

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

/** Reads what the shop keeps of a cancelled job's payments. */
export const parseKeptAmount =
  ({ paid }: JobAmounts): Parser<Paise> =>
  (typed) => {
    const reading = parseAmount(typed);
    return (reading.value ?? 0) > paid ? { error: `More than the ${formatMoney(paid)} that was paid.` } : reading;
  };

export const parsePayment = defineForm({ amount: parsePaymentAmount, note: optionalText('note') });
