import { parseImei } from '../input/imei';
import { parsePhone } from '../input/phone';
import { digitsOf, foldText } from '../input/text';
import type { Status } from '../model';

import { parseJobNumber } from './jobNumber';

export type JobFilter = 'all' | 'open' | 'today' | 'dues' | 'late' | 'uncollected' | 'not_returned' | Status;

const MAX_QUERY = 200;
const PASTED_IMEI = /^imei|^[\d -]{14,}\/ ?\d{1,2}$/;
const LOOKS_LIKE_NUMBER = /^[\d\s+().-]*\d[\d\s+().-]*$/;

function numberForms(text: string) {
  if (PASTED_IMEI.test(text)) return [parseImei(text).value?.toLowerCase()];
  if (!LOOKS_LIKE_NUMBER.test(text)) return [];
  const digits = digitsOf(text);
  // A zero before a long number is the trunk prefix; before a short one it is a job number's padding.
  const withoutTrunk = /^0[1-9]\d{4,}$/.test(digits) ? digits.slice(1) : undefined;
  const phone = parsePhone(text).value;
  return [digits, withoutTrunk, phone];
}

/** What a search box's text may stand for: pieces to look for, and a job number that would come first. */
export function parseSearch(typed: string) {
  const text = foldText(typed.slice(0, MAX_QUERY));
  if (text === '') return null;
  const forms = [...new Set([text, ...numberForms(text)])].filter((form) => form !== undefined);
  // A form that ends with a shorter one finds no more than that one does.
  const needles = forms.filter((form) => !forms.some((other) => other !== form && form === `91${other}`));
  return { needles, exact: parseJobNumber(text) };
}
