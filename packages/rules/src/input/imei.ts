import { t } from '../i18n/translate';

import { parserOf, refusing, typedAs } from './form';
import { digitsOf, plainText, tooLong, unlessEmpty, wellFormed } from './text';

const IMEI_DIGITS = 15;
/** With the software version after the check digit. */
const LONGEST_FORM = 17;
const MAX_SERIAL = 40;
const MAX_TYPED = 200;
/** The first eight digits, the type allocation code, name the make and model. */
export const TYPE_CODE_DIGITS = 8;

/** As in "IMEI:", "IMEI No. 2", "IMEI (SIM slot 1)" and "IMEI1" run together with the number. */
const LABEL =
  /^IMEI(?:NO|NUMBER|MEID|SIM|SLOT|[\s.:#=/()-])*(?:[12](?=\D*\d(?:\D?\d){14}(?: ?\/ ?\d\d?)?$)|[12](?=[:)]))?[\s:#=)-]*/;
const SERIAL_LABEL = /^(?:S\/N|SN|SERIAL(?: NO\.?| NUMBER)?|SERVICE TAG)(?: ?[:#=] ?| )/;
/** What a spreadsheet makes of a long number. */
const ROUNDED = /^\d[.,]\d+E\+?\d\d$/;
/** Only after all fifteen digits: older labels part the check digit with a slash too. */
const SOFTWARE_VERSION = /^(\d(?:\D?\d){14}) ?\/ ?\d\d?$/;

export function passesLuhn(digits: string) {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 === 1 ? 2 : 1));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

function doubtAbout(imei: string) {
  if (ROUNDED.test(imei)) return t('A spreadsheet has rounded this number. Take the IMEI from the device.');
  if (/\D/.test(imei)) return t('Not an IMEI. It is kept as a serial number.');
  if (imei.length !== IMEI_DIGITS) return t('{count} digits of {needed}.', { count: imei.length, needed: IMEI_DIGITS });
  if (!identifiesDevice(imei)) return t('All zeros: this device has no real IMEI.');
  return passesLuhn(imei) ? undefined : t('The check digit is wrong. Look for a mistyped digit.');
}

/** What names the handset. The check digit or software version after an IMEI's first 14 digits does not. */
export const handsetKey = (imei: string) => (/^\d{14,17}$/.test(imei) ? imei.slice(0, 14) : imei);

const capitals = (typed: string) => plainText(wellFormed(typed.slice(0, MAX_TYPED))).toUpperCase();

function toImei(typed: string) {
  const text = capitals(typed);
  const bare = text.replace(LABEL, '').replace(SERIAL_LABEL, '') || text;
  const digits = bare.replace(SOFTWARE_VERSION, '$1').replace(/[\s./-]/g, '');
  return /^\d+$/.test(digits) ? digits : bare;
}

/** The different IMEIs in a text, each written in one piece or all of them in groups. */
function imeisIn(typed: string): string[] {
  const bare = capitals(typed).replace(/IMEI\D*(?:[12](?=\D|\d(?:[ -]?\d){14}(?!\d)))?/g, ';');
  const whole = (bare.match(/\d+/g) ?? []).filter(({ length }) => length >= IMEI_DIGITS && length <= LONGEST_FORM);
  if (whole.length > 1) return [...new Set(whole)];
  // Only the check digits show that thirty digits part in the middle.
  const halves = /^(\d{15})(\d{15})$/.exec(digitsOf(bare.replace(/\/ ?\d\d(?= ?(?:[;,]|$))/g, '')))?.slice(1) ?? [];
  return halves.every(passesLuhn) ? [...new Set(halves)] : [];
}

/** Both of a phone's IMEIs, where they were typed or pasted together. */
export function twoImeisIn(typed: string) {
  const [imei, imei2 = '', third] = typed.length > MAX_TYPED ? [] : imeisIn(typed);
  return imei && !third ? { imei, imei2 } : null;
}

const imeiSchema = typedAs(toImei)
  .test(refusing((typed) => typed.length > MAX_TYPED && tooLong(MAX_SERIAL)))
  .test(refusing((typed) => imeisIn(typed).length > 1 && t('A device has at most two IMEIs. Enter one in each field.')))
  .test(refusing((typed) => toImei(typed).length > MAX_SERIAL && tooLong(MAX_SERIAL)));

/** A doubtful IMEI warns and still saves, since the device on the counter may really show it. */
export const parseImei = parserOf(unlessEmpty(imeiSchema), doubtAbout);

/** The IMEIs in a scanned code. The serial and product codes printed beside them hold none. */
export function imeisInCode(scanned: string) {
  const numbers = scanned.split(/[^A-Za-z0-9]+|IMEI(?:[12](?=\D|\d{15}))?/i);
  return numbers.filter((number) => /^\d+$/.test(number) && !doubtAbout(number));
}

/** The serial number in a scanned code. A product code has digits alone, and a part number has signs in it. */
export const serialsInCode = (scanned: string) => /^(?=.*[A-Z])(?=.*\d)[A-Z\d]{7,24}$/.exec(toImei(scanned)) ?? [];

/** Many cheap or repaired phones show the same row of zeros, which identifies none of them. */
export const identifiesDevice = (imei: string | null) => /[^0]/.test(imei ?? '');
