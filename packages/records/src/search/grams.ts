// A gram is a number for one, two or three characters in a row, in one part of an entry. Several may share a number.
import type { Needle, SearchEntry } from '@parchi/rules';

const CLASSES = 136;
const FIRST_PAIR = CLASSES;
const FIRST_TRIPLE = FIRST_PAIR + CLASSES * CLASSES;
const PER_PART = FIRST_TRIPLE + 512;
const LEAST_PAIRS = 2;
const LONG_NEEDLE = 10;

/** `shortest` is the least length of a needle for that part. Its triples share 2 ** `hashBits` numbers. */
const PARTS = {
  text: { base: 0, shortest: 1, hashBits: 9 },
  common: { base: PER_PART, shortest: 1, hashBits: 6 },
  imeis: { base: 2 * PER_PART, shortest: 2, hashBits: 6 },
  sounds: { base: 3 * PER_PART, shortest: 3, hashBits: 8 },
} satisfies Record<keyof SearchEntry, unknown>;

export const ENTRY_PARTS = Object.keys(PARTS) as (keyof SearchEntry)[];
export const GRAM_COUNT = ENTRY_PARTS.length * PER_PART;

/** Writes a text's grams into `grams`, and gives their count. It needs room for three a character. */
export function writeGrams(part: keyof SearchEntry, text: string, grams: Int32Array) {
  const { base, shortest, hashBits } = PARTS[part];
  let end = 0;
  let triple = 0;
  let previous = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    const kind = code < 128 ? code : 128 + (code & 7);
    triple = ((triple & 0xfffff) << 10) | (code & 0x3ff);
    if (shortest <= 1) grams[end++] = base + kind;
    if (shortest <= 2 && at >= 1) grams[end++] = base + FIRST_PAIR + previous * CLASSES + kind;
    if (at >= 2) grams[end++] = base + FIRST_TRIPLE + (Math.imul(triple, 0x9e3779b1) >>> (32 - hashBits));
    previous = kind;
  }
  return end;
}

function spreadOver(grams: number[], most: number) {
  const step = Math.max(1, (grams.length - 1) / (most - 1));
  return grams.filter((_, at) => Math.round(Math.round(at / step) * step) === at);
}

/** A few of the grams that an entry with this needle must have. */
export function gramsOf({ part, text }: Needle) {
  // Each gram costs a read. Digits need more of them, since every job has thirty.
  const most = /\d/.test(text) ? 6 : 4;
  const room = new Int32Array(3 * text.length);
  // Without its space, a long number reads the same grams as an IMEI's beginning and as its end.
  const piece = text.length > LONG_NEEDLE ? text.trim() : text;
  const grams = new Set(room.subarray(0, writeGrams(part, piece, room)));
  const between = (from: number, to: number) =>
    [...grams].filter((gram) => gram % PER_PART >= from && gram % PER_PART < to);
  const triples = spreadOver(between(FIRST_TRIPLE, PER_PART), most - LEAST_PAIRS);
  const pairs = spreadOver(between(FIRST_PAIR, FIRST_TRIPLE), most - triples.length);
  return [...pairs, ...triples, ...between(0, FIRST_PAIR)].slice(0, most);
}
