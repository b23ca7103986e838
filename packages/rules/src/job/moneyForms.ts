import { defineForm, picked } from '../input/form';
import { amountUpTo, parseAmount, parseOptionalAmount, parsePaymentAmount } from '../input/money';
import { paymentDateParser } from '../input/paymentDate';
import { optionalText } from '../input/text';
import type { Instant, JobAmounts, PaymentMethod } from '../model';

import { refundObjection } from './payments';
import { isOpen } from './status';

/** Money that comes in, or that is handed back. */
export type Direction = 'payment' | 'refund';

export const amountParser = (direction: Direction, amounts: JobAmounts) =>
  direction === 'payment'
    ? parsePaymentAmount
    : amountUpTo(parsePaymentAmount, amounts.paid, () => refundObjection(amounts));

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
