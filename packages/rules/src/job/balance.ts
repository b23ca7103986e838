import { msg, t, translated } from '../i18n/translate';
import { formatMoney } from '../input/money';
import type { JobAmounts, Paise } from '../model';

export interface Balance {
  state: 'pending' | 'due' | 'settled' | 'refund';
  /** What is due or to be refunded; never negative. */
  amount: Paise;
}

/** The price less what was paid. A cancelled job's price is what the shop charges for it. */
export function balanceOf({ estimatedCost, paid }: JobAmounts): Balance {
  if (estimatedCost === null) return { state: 'pending', amount: 0 };
  if (paid === estimatedCost) return { state: 'settled', amount: 0 };
  return { state: paid > estimatedCost ? 'refund' : 'due', amount: Math.abs(estimatedCost - paid) };
}

const amountIn = (wanted: Balance['state']) => (amounts: JobAmounts) => {
  const { state, amount } = balanceOf(amounts);
  return state === wanted ? amount : 0;
};

export const amountToCollect = amountIn('due');
export const amountToRefund = amountIn('refund');

/** What a job adds to the dues, which leave cancelled jobs out. */
export const amountDue = (amounts: JobAmounts): Paise =>
  amounts.status === 'cancelled' ? 0 : amountToCollect(amounts);

export const leftOwing = (amounts: JobAmounts) => amounts.status === 'delivered' && amountDue(amounts) > 0;

export const sumOf = (amounts: Paise[]): Paise => amounts.reduce((sum, amount) => sum + amount, 0);

const BALANCE_WORDS = translated({ pending: msg('Estimate pending'), refund: msg('Refund due') });

export function formatBalance(amounts: JobAmounts, words = BALANCE_WORDS) {
  const { state, amount } = balanceOf(amounts);
  if (state === 'pending') return words.pending;
  return state === 'refund' ? `${words.refund} ${formatMoney(amount)}` : formatMoney(amount);
}

export const formatEstimate = (estimatedCost: Paise | null) =>
  estimatedCost === null ? t('Pending') : formatMoney(estimatedCost);

export const priceLabel = ({ status }: Pick<JobAmounts, 'status'>) =>
  status === 'cancelled' ? t('Charge') : t('Estimate');

export const afterPayment = (amounts: JobAmounts, amount: Paise): JobAmounts => ({
  ...amounts,
  paid: amounts.paid + amount,
});
