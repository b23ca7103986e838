import { getLocale, type Locale, LOCALES, msg, translate } from './i18n/translate';
import { defineForm } from './input/form';
import { optionalText, requiredText } from './input/text';
import { parseUpiId } from './input/upiId';
import { parseShopPhone } from './input/writtenPhone';
import { parseJobPrefix } from './job/jobNumber';
import type { ShopDetails } from './model';

const TERMS = [
  msg('Bring this card to collect your device.'),
  msg('The estimate may change after inspection. We will ask you first.'),
  msg('Back up your data. We are not responsible for data lost in repair.'),
  msg('Items marked Not checked were not tested at intake.'),
  msg('Please collect your device within 30 days of it being ready.'),
];

const defaultTerms = (locale: Locale) => TERMS.map((term) => translate(locale, term)).join('\n');

/** The default terms follow the app's language. Once a shop has edited them, they are its own words. */
export const termsShown = (terms: string) =>
  LOCALES.some((locale) => terms === defaultTerms(locale)) ? defaultTerms(getLocale()) : terms;

/** What Setup starts with. */
export const newShop = (): ShopDetails => ({
  name: '',
  phone: '',
  upiId: '',
  address: '',
  jobPrefix: 'JOB',
  terms: defaultTerms(getLocale()),
});

export const parseShopDetails = defineForm({
  name: requiredText('shopName', msg('Enter the shop’s name.')),
  phone: parseShopPhone,
  upiId: parseUpiId,
  address: optionalText('address'),
  terms: optionalText('terms'),
  jobPrefix: parseJobPrefix,
});
