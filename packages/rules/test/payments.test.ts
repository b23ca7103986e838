import {
  afterMoney,
  amountToSettle,
  balanceOf,
  handoverForm,
  paymentDateWarning,
  paymentForm,
  paymentKinds,
  priceToMatch,
  signedAmount,
} from '../src';
import { amounts as cardAmounts } from '../src/jobCard/amounts';

import { fc } from './support/checks';
import { RECEIVED_AT, sampleJob, samplePayment } from './support/samples';

const anyRow = fc.oneof(
  fc.record({
    amount: fc.integer({ min: 1, max: 9 }),
    kind: fc.constantFrom('part', 'final'),
    whileReceived: fc.boolean(),
  }),
  fc.record({ amount: fc.integer({ min: 1, max: 4 }), kind: fc.constant('refund'), whileReceived: fc.constant(false) }),
);

test('a job has one advance and one final payment at most, and no final one while it owes', () =>
  fc.assert(
    fc.property(fc.array(anyRow), fc.option(fc.nat(20)), (rows, price) => {
      const kinds = paymentKinds(rows, price);
      const count = (kind) => kinds.filter((other) => other === kind).length;
      const paid = rows.reduce((sum, row) => sum + signedAmount(row), 0);
      expect(count('advance')).toBe(Number(rows.some((row) => row.whileReceived)));
      expect(count('final')).toBeLessThanOrEqual(price === null || paid < price ? 0 : 1);
      expect(kinds.map((kind) => kind === 'refund')).toEqual(rows.map(({ kind }) => kind === 'refund'));
      expect(
        paymentKinds(
          rows.map((row, index) => ({ ...row, kind: kinds[index] })),
          price,
        ),
      ).toEqual(kinds);
    }),
  ));

test('at the matching price, money on a cancelled job opens no new balance', () =>
  fc.assert(
    fc.property(
      fc.constantFrom('payment', 'refund'),
      fc.nat(9),
      fc.nat(9),
      fc.nat(9),
      (way, estimatedCost, paid, amount) => {
        fc.pre(way === 'payment' || amount <= paid);
        const job = { status: 'cancelled', estimatedCost, paid };
        const price = priceToMatch(way, job, amount) ?? estimatedCost;
        const after = afterMoney(way, { ...job, estimatedCost: price }, amount);
        const otherWay = way === 'payment' ? 'refund' : 'payment';
        expect(price).toBeGreaterThanOrEqual(0);
        expect(amountToSettle(otherWay, after)).toBe(amountToSettle(otherWay, job));
        expect(balanceOf(after).amount).toBeLessThanOrEqual(balanceOf(job).amount);
      },
    ),
  ));

test.each([
  ['payment', 'ready'],
  ['payment', 'delivered'],
  ['refund', 'ready'],
])('a %s on a %s job never puts its price in question', (way, status) => {
  expect(priceToMatch(way, { status, estimatedCost: 500, paid: 500 }, 100)).toBeNull();
});

test.each([
  ['Rs. 500/-', undefined],
  ['500.01', 'More than the ₹500.00 that was paid.'],
  ['0', 'A refund must be more than zero.'],
])('a refund of %s, with 500 paid', (amount, error) => {
  const form = paymentForm('refund', sampleJob(), RECEIVED_AT);
  expect(form({ amount, method: 'cash', note: '', paidAt: RECEIVED_AT }).errors?.amount).toBe(error);
});

test('at a handover the typed price decides which way money goes, and no amount is credit', () => {
  const parse = (price, amount) => handoverForm(sampleJob())({ price, amount, method: 'cash', collectedBy: ' Sita ' });
  expect(parse('2000', ' ').values).toEqual({ price: 200000, amount: null, method: 'cash', collectedBy: 'Sita' });
  expect(parse('2000', '600').values.amount).toBe(60000);
  expect(parse('100', '600').errors).toEqual({ amount: 'More than the ₹500.00 that was paid.' });
  expect(parse('', '').errors).toEqual({ price: 'Enter the amount.' });
});

test('a payment is warned of only if it is dated before the minute of its intake', () => {
  expect(paymentDateWarning(RECEIVED_AT, RECEIVED_AT + 59_000)).toBeUndefined();
  expect(paymentDateWarning(RECEIVED_AT - 60_000, RECEIVED_AT)).toBe(
    'This is before the job was taken in, on 6 Jan 2027, 3:45 pm.',
  );
});

test.each([
  ['received', 200000, {}, 'Estimate ₹2,000.00 Advance ₹0.00 Balance ₹2,000.00'],
  ['delivered', 200000, { final: 200000 }, 'Estimate ₹2,000.00 Paid ₹2,000.00 Balance ₹0.00'],
  ['cancelled', 30000, {}, 'Charge ₹300.00 Advance ₹0.00 Balance ₹300.00'],
  [
    'cancelled',
    20000,
    { advance: 50000, part: 10000, refund: 40000 },
    'Charge ₹200.00 Advance ₹500.00 Paid later ₹100.00 Refunded ₹400.00 Balance ₹0.00',
  ],
])('the card of a %s job at %d with %j adds up', (status, estimatedCost, rows, text) => {
  const payments = Object.entries(rows).map(([kind, amount]) => samplePayment(amount, kind));
  const paid = payments.reduce((sum, row) => sum + signedAmount(row), 0);
  const { source } = cardAmounts(sampleJob({ status, estimatedCost, payments, paid }));
  expect(source.replace(/(<[^>]*>|\s)+/g, ' ').trim()).toBe(text);
});
