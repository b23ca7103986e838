import { handsetKey, parseImei } from '../input/imei';
import { parsePhone } from '../input/phone';
import { digitsOf, foldText } from '../input/text';
import { parseJobNumber } from '../job/jobNumber';

import { nationalNumber, type SearchEntry } from './entry';
import { soundOf } from './sound';

/** A piece of text to look for in one part of an entry. */
export interface Needle {
  part: keyof SearchEntry;
  text: string;
}

/** A word matches when any one of its needles does, and a search when all its words do. */
export type SearchWord = Needle[];

const MAX_QUERY = 200;
const MAX_WORDS = 8;
const WHOLE_NUMBER_DIGITS = 10;
const MIN_IMEI_ENDING = 4;
/** A shorter sound begins too many names, and so has to be a whole one. */
const MIN_SOUND_BEGINNING = 4;
const PASTED_IMEI = /^imei.*\d|^[\d -]{14,}\/ ?\d{1,2}$/;
const NUMBER = /^[+().-]*\d[\d+().-]*$/;
/** Too long for a job number's prefix, and not begun in the country code, so the text has all its matches. */
const WITHOUT_COUNTRY_CODE = /^(?!9?1)\d{10,}$/;

function numberForms(typed: string) {
  const digits = digitsOf(typed);
  // A zero before a long number is the trunk prefix; before a short one it is a job number's padding.
  const withoutDialling = /^\(?\+ ?91./.test(typed)
    ? digits.replace(/^910?/, '')
    : digits.replace(/^0(?=[1-9]\d{4})/, '');
  return [digits, withoutDialling, nationalNumber(parsePhone(typed).value ?? '')];
}

/** Numbers in a row are one number in groups or, while they are short, perhaps several. */
function formsOfNumbers(groups: string[]) {
  const typed = groups.join(' ');
  const asOne = numberForms(typed);
  if (typed.includes('+') || digitsOf(typed).length >= WHOLE_NUMBER_DIGITS) return [[typed, ...asOne]];
  return groups.map((group) => [group, digitsOf(group), ...asOne]);
}

function formsOfWord(word: string) {
  const pieces = /\d/.test(word) ? [word.replace(/[.,]+$/, '')] : word.split(/[.,-]/).filter(Boolean);
  return (pieces.length > 0 ? pieces : [word]).map((piece) => [piece, piece.replaceAll("'", '')]);
}

/** Each word, with the ways in which it may have been stored. */
function wordsOf(text: string) {
  const imei = PASTED_IMEI.test(text) && parseImei(text).value;
  if (imei) return [[text, imei.toLowerCase()]];
  const runs: string[][] = [];
  for (const word of text.replace(/\+ (?=\d)/g, '+').split(' ')) {
    const run = runs.at(-1);
    if (run?.every((earlier) => NUMBER.test(earlier)) && NUMBER.test(word)) run.push(word);
    else runs.push([word]);
  }
  return runs.flatMap((run) =>
    run.every((word) => NUMBER.test(word)) ? formsOfNumbers(run) : run.flatMap(formsOfWord),
  );
}

function needlesFor(form: string): Needle[] {
  const sound = soundOf(form);
  const needles: (Needle | false)[] = [
    { part: 'text', text: form },
    { part: 'imeis', text: ` ${handsetKey(form)}` },
    form.length >= MIN_IMEI_ENDING && /\d/.test(form) && { part: 'imeis', text: `${form} ` },
    sound.length > 1 && { part: 'sounds', text: ` ${sound}${sound.length < MIN_SOUND_BEGINNING ? ' ' : ''}` },
    !WITHOUT_COUNTRY_CODE.test(form) && { part: 'common', text: form },
  ];
  return needles.filter((needle) => needle !== false);
}

/** What a search box's text may stand for: words to look for, and a job number that would come first. */
export function parseSearch(typed: string) {
  const text = foldText(typed.slice(0, MAX_QUERY));
  if (text === '') return null;
  const words = wordsOf(text)
    .sort(([one = ''], [other = '']) => other.length - one.length)
    .slice(0, MAX_WORDS)
    .map((forms): SearchWord => [...new Set(forms)].filter(Boolean).flatMap(needlesFor));
  return { words, exact: parseJobNumber(text) };
}

/** Spaces and invisible marks are no search. */
export const isSearch = (typed: string) => foldText(typed.slice(0, MAX_QUERY)) !== '';
