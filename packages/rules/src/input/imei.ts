import type { Parser } from './form';
import { plainText, unlessEmpty, wellFormed } from './text';

const IMEI_DIGITS = 15;
const MAX_SERIAL = 40;
const MAX_TYPED = 200;
/** The first eight digits, the type allocation code, name the make and model. */
export const TYPE_CODE_DIGITS = 8;

/** As in "IMEI:", "IMEI No. 2", "IMEI (SIM slot 1)" and "IMEI1" run together with the number. */
const LABEL =
  /^IMEI(?:NO|NUMBER|MEID|SIM|SLOT|[\s.:#=/()-])*(?:[12](?=\D*\d(?:\D?\d){14}(?: ?\/ ?\d\d?)?$)|[12](?=[:)]))?[\s:#=)-]*/;
/** Only after all fifteen digits: older labels part the check digit with a slash too. */
const SOFTWARE_VERSION = /^(\d(?:\D?\d){14}) ?\/ ?\d\d?$/;

export function passesLuhn(digits: string) {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 === 1 ? 2 : 1));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

function doubtAbout(digits: string) {
  if (digits.length !== IMEI_DIGITS) return `${digits.length} digits of ${IMEI_DIGITS}.`;
  if (/^0+$/.test(digits)) return 'All zeros: this device has no real IMEI.';
  return passesLuhn(digits) ? undefined : 'The check digit is wrong. Look for a mistyped digit.';
}

/** A doubtful IMEI warns and still saves, since the device on the counter may really show it. */
export const parseImei: Parser<string | null> = unlessEmpty((typed) => {
  const tooLong = { error: `Too long: the limit is ${MAX_SERIAL} characters.` };
  if (typed.length > MAX_TYPED) return tooLong;
  const text = plainText(wellFormed(typed)).toUpperCase();
  if ((text.match(/\d(?:[\s-]?\d){14}/g) ?? []).length > 1) return { error: 'This is two IMEIs. Keep the first.' };

  const bare = text.replace(LABEL, '') || text;
  const digits = bare.replace(SOFTWARE_VERSION, '$1').replace(/[\s./-]/g, '');
  const isNumber = /^\d+$/.test(digits);
  const value = isNumber ? digits : bare;
  if (value.length > MAX_SERIAL) return tooLong;
  return { value, warning: isNumber ? doubtAbout(digits) : 'Not an IMEI. It is kept as a serial number.' };
});

/** The IMEI in a scanned code, or null for the serial and product codes printed beside it. */
export function imeiInCode(scanned: string) {
  const numbers = scanned.split(/[^A-Za-z0-9]+|IMEI(?:[12](?=\D|\d{15}))?/i);
  return numbers.find((number) => /^\d+$/.test(number) && !doubtAbout(number)) ?? null;
}
