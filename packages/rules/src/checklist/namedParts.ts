import { foldText, TEXT_LIMITS } from '../input/text';

import type { CheckId, CheckItem } from './items';
import { PART_WORDS } from './partWords';

/** Spaces, punctuation and emoji. All else is a letter, in whatever script. */
const BETWEEN_WORDS = /(?:[\s!-/:-@[-`{-~\u0964\u0965\u2010-\u2bff\ud800-\udfff]|\ufe0f)+/;
const BETWEEN_PHRASES = /[,;&/+\n\u0964]|\.\s|\s(?:and|or|aur|और|या)\s/i;
const LONGEST_PHRASE = 3;
/** Shorter words of a shop's label, such as the "ID" of Face ID, count only with their neighbours. */
const TELLING_LENGTH = 4;
const FILLERS = ['check', 'test', 'working', 'condition', 'with', 'phone', 'laptop', 'जांच'];

/** Without the nukta and the moon on a nasal, which Hindi typists use or leave as they please. */
const spelledPlainly = (text: string) =>
  foldText(text)
    .replace(/'|\u093c/g, '')
    .replace(/\u0901/g, '\u0902');

const wordsOf = (text: string) => spelledPlainly(text).split(BETWEEN_WORDS).filter(Boolean);

const phrasesOf = (text: string) =>
  text
    .slice(0, 2 * TEXT_LIMITS.problem)
    .split(BETWEEN_PHRASES)
    .map(wordsOf);

let partsByPhrase: Map<string, CheckId[]> | undefined;

function partsCalled(words: string[]) {
  partsByPhrase ??= new Map(
    PART_WORDS.flatMap(([ids, list]) =>
      spelledPlainly(list)
        .split(', ')
        .map((phrase) => [phrase, ids] as const),
    ),
  );
  const phrase = words.join(' ');
  return partsByPhrase.get(phrase) ?? partsByPhrase.get(phrase.replace(/s$/, ''));
}

function partsIn(words: string[]) {
  const parts: CheckId[] = [];
  for (let start = 0; start < words.length;) {
    let length = LONGEST_PHRASE;
    while (length > 1 && !partsCalled(words.slice(start, start + length))) length -= 1;
    parts.push(...(partsCalled(words.slice(start, start + length)) ?? []));
    start += length;
  }
  return parts;
}

/** The built-in parts that a text speaks of, in its order. A word inside another word names nothing. */
export const partsNamedIn = (text: string) => phrasesOf(text).flatMap(partsIn);

const joined = (words: string[]) => ` ${words.map((word) => word.replace(/s$/, '')).join(' ')} `;
const isTelling = (word: string) => word.length >= TELLING_LENGTH && !FILLERS.includes(word);

/** Gives the test of whether a problem speaks of an item, by the words for its part or by the shop's own label. */
export function namedBy(problem: string) {
  const phrases = phrasesOf(problem);
  const parts = phrases.flatMap(partsIn);
  const text = phrases.map(joined).join('');
  const holds = (words: string[]) => words.length > 0 && text.includes(joined(words));

  const namesPhrase = (words: string[]) => {
    const known = partsIn(words);
    if (known.length > 0) return known.some((id) => parts.includes(id));
    return holds(words) || holds([words.join('')]) || words.some((word) => isTelling(word) && holds([word]));
  };
  return ({ id, label }: CheckItem) => (label === null ? parts.includes(id) : phrasesOf(label).some(namesPhrase));
}
