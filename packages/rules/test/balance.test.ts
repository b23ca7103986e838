import { amountDue, balanceOf, formatBalance, STATUSES } from '../src';
import { afterPayment } from '../src/job/balance';
import { totalOf } from '../src/job/payments';

import { fc } from './support/checks';

test.each([
  ['received', 200000, 120000, '₹800.00', 80000],
  ['delivered', 200000, 50000, '₹1,500.00', 150000],
  ['ready', 200000, 200000, '₹0.00', 0],
  ['ready', 200000, 250000, 'Refund due ₹500.00', 0],
  ['received', null, 50000, 'Estimate pending', 0],
  ['received', 0, 50000, 'Refund due ₹500.00', 0],
  ['cancelled', 90000, 60000, '₹300.00', 0],
  ['cancelled', 60000, 60000, '₹0.00', 0],
  ['cancelled', 0, 60000, 'Refund due ₹600.00', 0],
])('%s, estimate %s, paid %d reads %s', (status, estimatedCost, paid, text, due) => {
  expect(formatBalance({ status, estimatedCost, paid })).toBe(text);
  expect(amountDue({ status, estimatedCost, paid })).toBe(due);
});

test('the balance is the estimate less all payments', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...STATUSES),
      fc.nat(5000),
      fc.array(fc.nat(2000)),
      (status, estimatedCost, amounts) => {
        const account = amounts.reduce(afterPayment, { status, estimatedCost, paid: 0 });
        const left = amounts.reduce((rest, amount) => rest - amount, estimatedCost);
        const state = ['refund', 'settled', 'due'][Math.sign(left) + 1];
        expect(balanceOf(account)).toEqual({ state, amount: Math.abs(left) });
        expect(totalOf(amounts.map((amount) => ({ amount })))).toBe(account.paid);
      },
    ),
  ));
