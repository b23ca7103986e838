import { t } from '../i18n/translate';
import type { Paise } from '../model';

import { parserOf, refusing, typedAs } from './form';
import { digitsOf, plainText, unlessEmpty } from './text';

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

const bareAmount = (typed: string) => plainText(typed.slice(0, MAX_TYPED)).replace(ORNAMENTS, '');

function partsOf(bare: string) {
  const [, rupees = '', decimals = ''] = /^([\d, ]*)(?:\.(\d*))?$/.exec(bare) ?? [];
  return { rupees, decimals };
}

function toPaise(typed: string): Paise {
  const { rupees, decimals } = partsOf(bareAmount(typed));
  return Number(digitsOf(rupees) + decimals.padEnd(2, '0'));
}

const notAnAmount = () => t('Not an amount. Type rupees, such as 1500 or 1499.50.');

const refusingAmount = (objection: (bare: string, parts: ReturnType<typeof partsOf>) => string | false) =>
  refusing((typed) => objection(bareAmount(typed), partsOf(bareAmount(typed))));

const amountSchema = typedAs(toPaise)
  .test(refusing((typed) => typed.length > MAX_TYPED && notAnAmount()))
  .test(refusingAmount((bare) => bare === '' && t('Enter the amount.')))
  .test(refusingAmount((bare) => bare.startsWith('-') && t('An amount cannot be negative.')))
  .test(refusingAmount((bare) => /\d\s*(-|~|to)\D*\d/i.test(bare) && t('This is a range. Enter one amount.')))
  .test(
    refusingAmount(
      (bare) => /,\d{1,2}$/.test(bare) && t('A comma stands where the decimal point goes. Use a point for paise.'),
    ),
  )
  .test(refusingAmount((_, { rupees, decimals }) => !/\d/.test(rupees + decimals) && notAnAmount()))
  .test(
    refusingAmount(
      (_, { rupees }) => /\D/.test(rupees) && !GROUPED.test(rupees) && t('A comma or space is out of place.'),
    ),
  )
  .test(refusingAmount((_, { decimals }) => decimals.length > 2 && t('Three or more decimals: paise have only two.')))
  .test(
    refusing(
      (typed) => toPaise(typed) > MAX_AMOUNT && t('Above the limit of {limit}.', { limit: formatMoney(MAX_AMOUNT) }),
    ),
  );

export const parseAmount = parserOf(amountSchema);
export const parseOptionalAmount = parserOf(unlessEmpty(amountSchema));

const aboveZero = (objection: () => string) =>
  parserOf(amountSchema.test(refusing((typed) => toPaise(typed) === 0 && objection())));

export const parsePaymentAmount = aboveZero(() => t('A payment must be more than zero.'));
export const parseRefundAmount = aboveZero(() => t('A refund must be more than zero.'));

/** An amount that may not pass a bound, such as what was paid. */
export const amountUpTo = (parser: typeof parseAmount, most: Paise, objection: () => string) =>
  parserOf(parser.schema.test(refusing((typed) => toPaise(typed) > most && objection())));
