import { t } from '../i18n/translate';

import { parserOf, refusing, typedAs } from './form';
import { plainText, tooLong, unlessEmpty, wellFormed } from './text';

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

function doubtAbout(imei: string) {
  if (/\D/.test(imei)) return t('Not an IMEI. It is kept as a serial number.');
  if (imei.length !== IMEI_DIGITS) return t('{count} digits of {needed}.', { count: imei.length, needed: IMEI_DIGITS });
  if (/^0+$/.test(imei)) return t('All zeros: this device has no real IMEI.');
  return passesLuhn(imei) ? undefined : t('The check digit is wrong. Look for a mistyped digit.');
}

/** What names the handset. The check digit or software version after an IMEI's first 14 digits does not. */
export const handsetKey = (imei: string) => (/^\d{14,17}$/.test(imei) ? imei.slice(0, 14) : imei);

const capitals = (typed: string) => plainText(wellFormed(typed.slice(0, MAX_TYPED))).toUpperCase();

function toImei(typed: string) {
  const text = capitals(typed);
  const bare = text.replace(LABEL, '') || text;
  const digits = bare.replace(SOFTWARE_VERSION, '$1').replace(/[\s./-]/g, '');
  return /^\d+$/.test(digits) ? digits : bare;
}

const imeisIn = (typed: string) => capitals(typed).match(/\d(?:[\s-]?\d){14}/g) ?? [];

const imeiSchema = typedAs(toImei)
  .test(refusing((typed) => typed.length > MAX_TYPED && tooLong(MAX_SERIAL)))
  .test(refusing((typed) => imeisIn(typed).length > 1 && t('This is two IMEIs. Keep the first.')))
  .test(refusing((typed) => toImei(typed).length > MAX_SERIAL && tooLong(MAX_SERIAL)));

/** A doubtful IMEI warns and still saves, since the device on the counter may really show it. */
export const parseImei = parserOf(unlessEmpty(imeiSchema), doubtAbout);

/** The IMEI in a scanned code, or null for the serial and product codes printed beside it. */
export function imeiInCode(scanned: string) {
  const numbers = scanned.split(/[^A-Za-z0-9]+|IMEI(?:[12](?=\D|\d{15}))?/i);
  return numbers.find((number) => /^\d+$/.test(number) && !doubtAbout(number)) ?? null;
}
