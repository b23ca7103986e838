import { type Paise, type Payment, PAYMENT_METHODS, type PaymentMethod } from '../model';

import { sumOf } from './balance';
import { isRefund, signedAmount, totalOf } from './payments';

type Row = Pick<Payment, 'amount' | 'method' | 'kind'>;

const netOf = (rows: Row[]): Paise => sumOf(rows.map(signedAmount));

/** What was taken by each method and in all, less refunds. */
export const takingsOf = (rows: Row[]) => ({
  byMethod: Object.fromEntries(
    PAYMENT_METHODS.map((method) => [method, netOf(rows.filter((row) => row.method === method))]),
  ) as Record<PaymentMethod, Paise>,
  refunded: totalOf(rows.filter(isRefund)),
  total: netOf(rows),
});

export type Takings = ReturnType<typeof takingsOf>;
