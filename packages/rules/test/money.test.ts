import { amountAsTyped, formatMoney, MAX_AMOUNT, parsePaymentAmount } from '../src';
import { parseAmount, parseOptionalAmount } from '../src/input/money';

import { anyScript, anyText, expectRow, fc, inScript } from './support/checks';
import typedInput from './typedInput.json';

test.each([
  ...typedInput.amountInPaise,
  { typed: '0', stored: 0 },
  { typed: 'Rs.5', stored: 500 },
  { typed: 'INR 1,500.00 only', stored: 150000 },
  { typed: '१५०० रुपये', stored: 150000 },
  { typed: '1 50 000', stored: 15000000 },
  { typed: '9999999.99', stored: MAX_AMOUNT },
  { typed: '10000000', refused: 'above the limit' },
  { typed: '1.500,50', refused: 'a comma where the decimal point goes' },
  { typed: '1500,500', refused: 'out of place' },
  { typed: '1,500 200', refused: 'out of place' },
  { typed: '₹\u2212500', refused: 'negative' },
  { typed: '₹1500 to ₹2000', refused: 'a range' },
  { typed: '1500 \u2013 2000', refused: 'a range' },
  ...['.', '1.2.3', '0x10', 'Infinity', '2k', '500+200'].map((typed) => ({ typed, refused: 'not an amount' })),
])('amount $typed', (row) => expectRow(parseAmount, row));

const paise = fc.integer({ min: 0, max: MAX_AMOUNT });
const inRupees = (locale, amount) => (amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

test('amounts are grouped as Node’s Intl groups them for India', () =>
  fc.assert(fc.property(paise, (amount) => formatMoney(amount) === `₹${inRupees('en-IN', amount)}`)));

test('an amount reads back to the paisa from every way of writing it', () =>
  fc.assert(
    fc.property(paise, anyScript, (amount, script) => {
      const forms = [formatMoney(amount), amountAsTyped(amount), `Rs. ${inRupees('en-US', amount)}/-`];
      for (const typed of forms) expect(parseAmount(inScript(typed, script))).toEqual({ value: amount });
    }),
  ));

test('any text gives whole paise within the limit, or a message', () =>
  fc.assert(
    fc.property(fc.oneof(anyText, fc.stringMatching(/^[\d,. ₹/-]{1,12}$/)), (typed) => {
      const { value, error } = parseAmount(typed);
      return error ? value === undefined : Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT;
    }),
  ));

test('empty is not zero, and zero is no payment', () => {
  expect([' ', '0'].map(parseOptionalAmount)).toEqual([{ value: null }, { value: 0 }]);
  expect([null, 0, 150000, 150050].map(amountAsTyped)).toEqual(['', '0', '1500', '1500.50']);
  expect(parsePaymentAmount('0.00').error).toMatch(/more than zero/);
  expect(parsePaymentAmount('').error).toMatch(/Enter the amount/);
});

test.each([0.5, NaN, Infinity])('%d paise throws', (amount) => {
  expect(() => formatMoney(amount)).toThrow('whole paise');
});
