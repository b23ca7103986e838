import { t } from '../i18n/translate';

import { parserOf, refusing, typedAs } from './form';
import { digitsOf, plainText, unlessEmpty } from './text';

export const INDIA = '91';
const NATIONAL_DIGITS = 10;
const MAX_DIGITS = 15;
const MAX_TYPED = 200;
/** Countries whose numbers keep a leading zero after the country code. */
const KEEPS_ZERO = /^(39|378|379|225|229|241|242)/;
/** No country code begins another, so its length follows from its first digits. */
const COUNTRY_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})0?/;

/** "unknown" is too long to be Indian, and has no plus to say that it is foreign. */
interface Dialled {
  region: 'india' | 'foreign' | 'unknown';
  /** Without India's code or a trunk zero. */
  digits: string;
}

const inIndia = (national: string): Dialled => ({ region: 'india', digits: national.replace(/^0/, '') });

function dialledAbroad(number: string): Dialled {
  if (number.startsWith(INDIA)) return inIndia(number.slice(INDIA.length));
  return { region: 'foreign', digits: KEEPS_ZERO.test(number) ? number : number.replace(COUNTRY_CODE, '$1') };
}

function dialledAtHome(digits: string): Dialled {
  const withCountry = /^0?91(0?\d{10})$/.exec(digits)?.[1];
  const bare = digits.replace(/^0/, '');
  if (withCountry || bare.length <= NATIONAL_DIGITS) return inIndia(withCountry ?? digits);
  return { region: 'unknown', digits: bare };
}

/** Words before or after the number, as in "Mob: …", are dropped. */
function phonePartsOf(typed: string) {
  const text = plainText(typed.slice(0, MAX_TYPED));
  const { 0: written = '', index = 0 } = /\d(.*\d)?/.exec(text) ?? {};
  const all = digitsOf(written);
  const international = /\+[\s(]*$/.test(text.slice(0, index)) || all.startsWith('00');
  const number = all.replace(/^00/, '');
  const dialled = international ? dialledAbroad(number) : dialledAtHome(all);
  return { ...dialled, written, number, stored: (dialled.region === 'india' ? INDIA : '') + dialled.digits };
}

function holdsTwoNumbers(written: string) {
  const long = written.split(/[^\d\s().-]+/).filter((part) => digitsOf(part).length >= 7);
  return long.length > 1 || (digitsOf(written).length >= 2 * NATIONAL_DIGITS && /\d{5}\D.*\d{5}/.test(written));
}

const refusingPhone = (objection: (parts: ReturnType<typeof phonePartsOf>) => string | false) =>
  refusing((typed) => objection(phonePartsOf(typed)));

const phoneSchema = typedAs((typed) => phonePartsOf(typed).stored)
  .test(refusing((typed) => typed.length > MAX_TYPED && t('Too long for a phone number.')))
  .test(refusingPhone(({ written }) => written === '' && t('Enter the phone number.')))
  .test(refusingPhone(({ written }) => holdsTwoNumbers(written) && t('This is two numbers. Enter one.')))
  .test(
    refusingPhone(
      ({ written }) =>
        /[^\d\s().-]/.test(written) && t('A phone number has only digits, with no letters or signs between.'),
    ),
  )
  .test(
    refusingPhone(({ region, number }) => {
      if (region !== 'foreign') return false;
      if (number.startsWith('0')) return t('A country code does not begin with 0.');
      return number.replace(COUNTRY_CODE, '').startsWith('0') && t('Too many zeros after the country code.');
    }),
  )
  .test(
    refusingPhone(
      ({ digits: { length: count } }) =>
        count < NATIONAL_DIGITS && t('Too few digits: {count} of {needed}.', { count, needed: NATIONAL_DIGITS }),
    ),
  )
  .test(
    refusingPhone(
      ({ region, digits }) =>
        region === 'india' && digits.startsWith('0') && t('An Indian number does not begin with 0.'),
    ),
  )
  .test(
    refusingPhone(
      ({ stored }) => stored.length > MAX_DIGITS && t('Too many digits: at most {most}.', { most: MAX_DIGITS }),
    ),
  );

function doubtAbout(_stored: string, typed: string) {
  const { region, digits } = phonePartsOf(typed);
  if (region === 'foreign' || digits.length === NATIONAL_DIGITS) return undefined;
  return t(
    '{count} digits is not an Indian number, so a message could reach a stranger. Start a foreign number with +.',
    { count: digits.length },
  );
}

/** Gives international digits. */
export const parsePhone = parserOf(phoneSchema, doubtAbout);
export const parseOptionalPhone = parserOf(unlessEmpty(phoneSchema), doubtAbout);

const MOBILE_WITH_A_SLIP = /^[6-9]\d{10}$/;

/** Shows a stored number, of which only the digits are known, in a form that reads back as the same number. */
export function formatPhone(stored: string) {
  // No mobile number begins below 6, and an area code has no fixed length.
  if (/^91[1-5]\d{9}$/.test(stored)) return `0${stored.slice(INDIA.length)}`;
  const indian = /^91([6-9]\d{4})(\d{5})$/.exec(stored);
  if (indian) return `${indian[1]} ${indian[2]}`;
  // A number that was saved despite its warning may mean another one, or none, once it has a plus.
  return !MOBILE_WITH_A_SLIP.test(stored) && parsePhone(`+${stored}`).value === stored ? `+${stored}` : stored;
}

const MIN_PHONE_FRAGMENT = 4;

/** The ways that part of a number could begin or end a stored one; null until it is long enough to look up. */
export function phoneFragment(typed: string) {
  const text = plainText(typed.slice(0, MAX_TYPED));
  const digits = digitsOf(text);
  if (digits.length < MIN_PHONE_FRAGMENT) return null;
  const bare = digits.replace(/^0+/, '');
  const international = text.includes('+');
  const starts = international ? [bare] : [INDIA + bare, ...(bare.startsWith(INDIA) && bare.length < 6 ? [] : [bare])];
  return { starts: bare.length < MIN_PHONE_FRAGMENT ? [] : starts, end: international ? null : digits };
}
