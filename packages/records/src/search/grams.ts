// A gram is a number for one, two or three characters in a row, in one part of an entry. Several may share a number.
import type { Needle, SearchEntry } from '@parchi/rules';

const CLASSES = 144;
const TRIPLES = 512;
const PER_PART = CLASSES + CLASSES * CLASSES;
const MOST_PER_NEEDLE = 5;

/** In the order of their numbers. `shortest` is the least length of a needle for that part. */
const PARTS = {
  text: { index: 0, shortest: 1 },
  common: { index: 1, shortest: 1 },
  imeis: { index: 2, shortest: 2 },
  sounds: { index: 3, shortest: 3 },
} satisfies Record<keyof SearchEntry, unknown>;

export const ENTRY_PARTS = Object.keys(PARTS) as (keyof SearchEntry)[];
export const GRAM_COUNT = TRIPLES + ENTRY_PARTS.length * PER_PART;

const classOf = (code: number) => (code < 128 ? code : 128 + (code & 15));

export function forEachGram(part: keyof SearchEntry, text: string, visit: (gram: number) => void) {
  const { index, shortest } = PARTS[part];
  const base = TRIPLES + index * PER_PART;
  let first = 0;
  let second = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (shortest <= 1) visit(base + classOf(code));
    if (shortest <= 2 && at >= 1) visit(base + CLASSES * (1 + classOf(second)) + classOf(code));
    if (at >= 2) visit((Math.imul(((index * 131 + first) * 131 + second) * 131 + code, 0x9e3779b1) >>> 23) % TRIPLES);
    first = second;
    second = code;
  }
}

function spreadOver(grams: number[], most: number) {
  if (grams.length <= most) return grams;
  return grams.filter((_, at) => Math.floor(((at + 1) * most) / grams.length) > Math.floor((at * most) / grams.length));
}

/** A few of the grams that an entry with this needle must have. Triples rule out the most. */
export function gramsOf({ part, text }: Needle) {
  const grams = new Set<number>();
  forEachGram(part, text, (gram) => grams.add(gram));
  const triples = [...grams].filter((gram) => gram < TRIPLES);
  const shorter = [...grams].filter((gram) => gram >= TRIPLES).sort((one, other) => other - one);
  return [...spreadOver(triples, MOST_PER_NEEDLE), ...shorter].slice(0, MOST_PER_NEEDLE);
}
