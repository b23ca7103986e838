import type { Parser, Parsed } from './form';
import { digitsOf, plainText } from './text';

export const INDIA = '91';
const NATIONAL_DIGITS = 10;
const MAX_DIGITS = 15;
const MAX_TYPED = 200;
/** Countries whose numbers keep a leading zero after the country code. */
const KEEPS_ZERO = /^(39|378|379|225|229|241|242)/;
/** No country code begins another, so its length follows from its first digits. */
const COUNTRY_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})0?/;

const tooFew = (count: number) => ({ error: `Too few digits: ${count} of ${NATIONAL_DIGITS}.` });

function parseIndian(national: string): Parsed<string> {
  const digits = national.replace(/^0/, '');
  if (digits.length < NATIONAL_DIGITS) return tooFew(digits.length);
  if (digits.startsWith('0')) return { error: 'An Indian number does not begin with 0.' };
  return digits.length > NATIONAL_DIGITS ? doubtful(INDIA + digits, digits.length) : { value: INDIA + digits };
}

const doubtful = (value: string, count: number): Parsed<string> => ({
  value,
  warning: `${count} digits is not an Indian number, so a message could reach a stranger. Start a foreign number with +.`,
});

function parseInternational(number: string): Parsed<string> {
  if (number.startsWith(INDIA)) return parseIndian(number.slice(INDIA.length));
  if (number.startsWith('0')) return { error: 'A country code does not begin with 0.' };
  if (number.replace(COUNTRY_CODE, '').startsWith('0')) return { error: 'Too many zeros after the country code.' };
  const digits = KEEPS_ZERO.test(number) ? number : number.replace(COUNTRY_CODE, '$1');
  return digits.length < NATIONAL_DIGITS ? tooFew(digits.length) : { value: digits };
}

function parseNational(digits: string): Parsed<string> {
  const withCountry = /^0?91(0?\d{10})$/.exec(digits)?.[1];
  if (withCountry) return parseIndian(withCountry);
  const bare = digits.replace(/^0/, '');
  return bare.length <= NATIONAL_DIGITS ? parseIndian(digits) : doubtful(bare, bare.length);
}

/** Reads a phone number into international digits. Words before or after it, as in "Mob: …", are dropped. */
export const parsePhone: Parser<string> = (typed) => {
  if (typed.length > MAX_TYPED) return { error: 'Too long for a phone number.' };
  const text = plainText(typed);
  const number = /\d(.*\d)?/.exec(text);
  if (!number) return { error: 'Enter the phone number.' };

  const [written] = number;
  const digits = digitsOf(written);
  const parts = written.split(/[^\d\s().-]+/).filter((part) => digitsOf(part).length >= 7);
  if (parts.length > 1 || (digits.length >= 2 * NATIONAL_DIGITS && /\d{5}\D.*\d{5}/.test(written))) {
    return { error: 'This is two numbers. Enter one.' };
  }
  if (/[^\d\s().-]/.test(written))
    return { error: 'A phone number has only digits, with no letters or signs between.' };

  const international = /\+[\s(]*$/.test(text.slice(0, number.index)) || digits.startsWith('00');
  const reading = international ? parseInternational(digits.replace(/^00/, '')) : parseNational(digits);
  return (reading.value?.length ?? 0) > MAX_DIGITS ? { error: `Too many digits: at most ${MAX_DIGITS}.` } : reading;
};

/** Shows a stored number in a form that reads back as the same number. */
export function formatPhone(stored: string) {
  const indian = /^91([1-9]\d{4})(\d{5})$/.exec(stored);
  if (indian) return `${indian[1]} ${indian[2]}`;
  // A number that was saved despite its warning may mean another one, or none, once it has a plus.
  return parseInternational(stored).value === stored ? `+${stored}` : stored;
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
