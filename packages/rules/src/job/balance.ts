import { defineForm, type Reader } from '../input/form';
import { formatMoney, readAmount, readPaymentAmount } from '../input/money';
import { optionalText } from '../input/text';
import type { Account, Paise, Payment, PaymentKind } from '../model';

export interface Balance {
  state: 'pending' | 'due' | 'settled' | 'refund';
  /** What is due or to be refunded; never negative. */
  amount: Paise;
}

export function balanceOf({ status, estimatedCost, paid }: Account): Balance {
  if (estimatedCost === null && status !== 'cancelled') return { state: 'pending', amount: 0 };
  // A job that was cancelled unpriced has earned nothing.
  const price = estimatedCost ?? 0;
  if (paid > price) return { state: 'refund', amount: paid - price };
  if (paid === price || status === 'cancelled') return { state: 'settled', amount: 0 };
  return { state: 'due', amount: price - paid };
}

export const amountDue = (account: Account): Paise => {
  const { state, amount } = balanceOf(account);
  return state === 'due' ? amount : 0;
};

export const BALANCE_WORDS = { pending: 'Estimate pending', refund: 'Refund due' };

export function formatBalance(account: Account, words = BALANCE_WORDS) {
  const { state, amount } = balanceOf(account);
  if (state === 'pending') return words.pending;
  return state === 'refund' ? `${words.refund} ${formatMoney(amount)}` : formatMoney(amount);
}

export const formatEstimate = (estimatedCost: Paise | null) =>
  estimatedCost === null ? 'Pending' : formatMoney(estimatedCost);

export const totalOf = (payments: Pick<Payment, 'amount'>[]): Paise =>
  payments.reduce((sum, { amount }) => sum + amount, 0);

export const afterPayment = (account: Account, amount: Paise): Account => ({ ...account, paid: account.paid + amount });

export function kindOfPayment(account: Account, amount: Paise): PaymentKind {
  const due = amountDue(account);
  return due > 0 && amount >= due ? 'final' : 'part';
}

/** Reads what the shop keeps of a cancelled job's payments. */
export const readKeptAmount =
  ({ paid }: Account): Reader<Paise> =>
  (typed) => {
    const reading = readAmount(typed);
    return (reading.value ?? 0) > paid ? { error: `More than the ${formatMoney(paid)} that was paid.` } : reading;
  };

export const readPayment = defineForm({ amount: readPaymentAmount, note: optionalText('note') });
