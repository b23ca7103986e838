// How a number is shown. Its digits alone cannot tell Bengaluru's 080 2345 6789 from the mobile 80234 56789.
import type { Job } from '../model';

import { parserOf, refusing, typedAs } from './form';
import { formatPhone, INDIA, parsePhone } from './phone';
import { digitsOf, plainText } from './text';

/** A trunk zero or none, an area code that stands apart, and the rest of the number. */
const GROUPED = /^\D*(?:(?:\+ ?|00)91\W*)?(0?)\W*([1-8]\d{1,3})([ ).-]+)(\d[\d .-]*\d)/;
const MOBILE = /\d{5}\W\d{5}\D*$/;
const TOLL_FREE = /^18[06]0\d{4,9}$/;

function landlineIn(text: string) {
  const [, zero, code = '', gap = '', rest = ''] = GROUPED.exec(text) ?? [];
  // Without the zero, a mobile is often grouped so too: 802 345 6789.
  const shows = Boolean(zero) || (code.length === 2 && /^\d{4}\W?\d{4}$/.test(rest));
  return shows ? `0${code}${gap.includes('-') ? '-' : ' '}${rest}` : null;
}

/** The form in which a typed number is to be shown, or null where the typing says no more than the digits. */
export function writtenPhoneIn(typed: string) {
  const { value: stored, warning } = parsePhone(typed);
  if (!stored) return null;
  if (warning) return stored;
  if (!stored.startsWith(INDIA)) return `+${stored}`;
  const text = plainText(typed);
  const landline = landlineIn(text);
  if (landline && INDIA + digitsOf(landline).slice(1) === stored) return landline;
  return MOBILE.test(text) ? formatPhone(stored) : null;
}

/** A job's or a customer's number, as it is shown. */
export const phoneOf = ({ phone, writtenPhone }: { phone: string; writtenPhone?: string | null }) =>
  writtenPhone ?? formatPhone(phone);

export const secondPhoneOf = (job: Pick<Job, 'messagePhone' | 'writtenMessagePhone'>) =>
  job.messagePhone && phoneOf({ phone: job.messagePhone, writtenPhone: job.writtenMessagePhone });

export const isLandline = (shown: string) => shown.startsWith('0');

const isTollFree = (typed: string) => TOLL_FREE.test(plainText(typed).replace(/[ ().-]/g, ''));

/** The shop's own number is only ever printed, so it is checked and then kept as it was typed. */
export const parseShopPhone = parserOf(
  typedAs(plainText).test(refusing((typed) => !isTollFree(typed) && parsePhone(typed).error)),
  (_phone, typed) => (isTollFree(typed) ? undefined : parsePhone(typed).warning),
);
