import type { Paise } from '../model';

import type { Parser } from './form';
import { plainText, unlessEmpty } from './text';

export const MAX_AMOUNT: Paise = 999_999_999;
const MAX_TYPED = 60;

const CURRENCY = '(?:₹|rs\\.?|inr|rupees?|रुपये|रुपए|रु\\.?|रू\\.?)';
const ORNAMENTS = new RegExp(`^${CURRENCY}\\s*:?\\s*|\\s*${CURRENCY}?\\s*(?:/[-=]?)?\\s*(?:only)?$`, 'gi');
/** Indian or Western grouping: the last group has three digits, and one kind of mark parts them all. */
const GROUPED = /^[1-9]\d{0,2}([, ])(?:\d{2,3}\1)*\d{3}$/;

export function assertPaise(amount: number): Paise {
  if (!Number.isSafeInteger(amount)) throw new TypeError(`An amount must be whole paise, not ${amount}`);
  return amount;
}

/** Hermes' Intl cannot be trusted with lakhs, so the grouping is done here. */
export function formatMoney(amount: Paise) {
  const digits = String(Math.abs(assertPaise(amount))).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  return `${amount < 0 ? '-' : ''}₹${rupees}.${digits.slice(-2)}`;
}

/** An amount as an operator would type it, to start a field with. */
export const amountAsTyped = (amount: Paise | null) =>
  amount === null ? '' : formatMoney(amount).replace(/[₹,]|\.00$/g, '');

export const parseAmount: Parser<Paise> = (typed) => {
  const notAnAmount = { error: 'Not an amount. Type rupees, such as 1500 or 1499.50.' };
  if (typed.length > MAX_TYPED) return notAnAmount;
  const text = plainText(typed).replace(ORNAMENTS, '');
  if (text === '') return { error: 'Enter the amount.' };
  if (text.startsWith('-')) return { error: 'An amount cannot be negative.' };
  if (/\d\s*(-|~|to)\D*\d/i.test(text)) return { error: 'This is a range. Enter one amount.' };

  const [, rupees, decimals = ''] = /^([\d, ]*)(?:\.(\d*))?$/.exec(text) ?? [];
  if (/,\d{1,2}$/.test(text)) return { error: 'A comma stands where the decimal point goes. Use a point for paise.' };
  if (rupees === undefined || !/\d/.test(text)) return notAnAmount;
  if (/\D/.test(rupees) && !GROUPED.test(rupees)) return { error: 'A comma or space is out of place.' };
  if (decimals.length > 2) return { error: 'Three or more decimals: paise have only two.' };

  const value = Number(rupees.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return value > MAX_AMOUNT ? { error: `Above the limit of ${formatMoney(MAX_AMOUNT)}.` } : { value };
};

export const parseOptionalAmount = unlessEmpty(parseAmount);

export const parsePaymentAmount: Parser<Paise> = (typed) => {
  const reading = parseAmount(typed);
  return reading.value === 0 ? { error: 'A payment must be more than zero.' } : reading;
};
