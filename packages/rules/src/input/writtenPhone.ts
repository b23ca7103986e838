// How a number is shown. Its digits alone cannot tell Bengaluru's 080 2345 6789 from the mobile 80234 56789.
import type { Job } from '../model';

import { parserOf, refusing, typedAs } from './form';
import { formatPhone, INDIA, parsePhone } from './phone';
import { digitsOf, plainText } from './text';

/** An area code that stands apart, after a trunk zero or India's code. With neither, only one of two digits counts. */
const LANDLINE =
  /(?:(?:\+ ?91|0091)\W*0?|^\D*0|^\D*(?=\d\d\W+\d{4}\W?\d{4}\D*$))\W*([1-8]\d{1,3})([ ).-]+\d[\d .-]*\d)/;
const MOBILE = /\d{5}\W\d{5}\D*$/;
const TOLL_FREE = /^18[06]0\d{4,9}$/;

/** The form in which a typed number is to be shown, or null where the typing says no more than the digits. */
export function writtenPhoneIn(typed: string) {
  const { value: stored, warning } = parsePhone(typed);
  if (!stored) return null;
  if (!stored.startsWith(INDIA)) return warning ? stored : `+${stored}`;
  const text = plainText(typed);
  const [, code = '', rest = ''] = LANDLINE.exec(text) ?? [];
  if (!warning && INDIA + digitsOf(code + rest) === stored) return `0${code}${rest.replace(/^\) ?/, ' ')}`;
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
