import type { SearchWord } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';

import { gramsOf } from './grams';
import { BITS, NO_BITS, WIDTH } from './sieve';

const LABEL = 6;
/** A gram's rows in one text, each after the number of its segment. */
const GRAM_ROWS = `SELECT gram, group_concat(printf('%0${LABEL}d', segment) || bits, '') AS rows FROM search_sieve
  WHERE gram IN (SELECT value FROM json_each(?)) GROUP BY gram`;

/** The bits of the whole shop, which end at its last segment with any. */
type Bits = Uint8Array;

function decoded(rows: string): Bits {
  const bytes = new TextEncoder().encode(rows);
  const starts = Array.from({ length: rows.length / (LABEL + WIDTH) }, (_, row) => row * (LABEL + WIDTH));
  const segments = starts.map((start) => Number(rows.slice(start, start + LABEL)));
  const bits = new Uint8Array((Math.max(...segments) + 1) * WIDTH);
  starts.forEach((start, row) =>
    bits.set(bytes.subarray(start + LABEL, start + LABEL + WIDTH), (segments[row] ?? 0) * WIDTH),
  );
  return bits;
}

/** Four characters at a time. */
function combined(all: Bits[], how: 'and' | 'or'): Bits {
  const lengths = all.map((bits) => bits.length);
  const length = how === 'and' ? Math.min(...lengths) : Math.max(0, ...lengths);
  const result = new Int32Array(length / 4).fill(how === 'and' ? -1 : 0);
  for (const bits of all) {
    const other = new Int32Array(bits.buffer, 0, Math.min(length, bits.length) / 4);
    if (how === 'and') for (let at = 0; at < other.length; at++) result[at] = (result[at] ?? 0) & (other[at] ?? 0);
    else for (let at = 0; at < other.length; at++) result[at] = (result[at] ?? 0) | (other[at] ?? 0);
  }
  return new Uint8Array(result.buffer);
}

function newestIn(bits: Bits, before: number, count: number) {
  const jobs: number[] = [];
  for (let at = Math.min(bits.length - 1, Math.floor(before / BITS)); at >= 0; at--) {
    const six = (bits[at] ?? 0) % NO_BITS;
    for (let bit = BITS - 1; six !== 0 && bit >= 0; bit--) {
      const job = at * BITS + bit;
      if (six & (1 << bit) && job < before && jobs.push(job) === count) return jobs;
    }
  }
  return jobs;
}

/** Serves one search, and reads no gram twice. */
export function openSieve(sql: SqlDriver) {
  const read = new Map<number, Bits>();
  const none = new Uint8Array();

  /** The newest `count` sieved jobs below `before` that may match. */
  return async function candidates(words: SearchWord[], before: number, count: number) {
    const grams = words.map((needles) => needles.map(gramsOf));
    const unread = [...new Set(grams.flat(2))].filter((gram) => !read.has(gram));
    if (unread.length > 0) {
      const found = await sql.all<{ gram: number; rows: string }>(GRAM_ROWS, [JSON.stringify(unread)]);
      for (const gram of unread) read.set(gram, none);
      for (const { gram, rows } of found) read.set(gram, decoded(rows));
    }
    const ofNeedle = (needle: number[]) =>
      combined(
        needle.map((gram) => read.get(gram) ?? none),
        'and',
      );
    return newestIn(
      combined(
        grams.map((needles) => combined(needles.map(ofNeedle), 'or')),
        'and',
      ),
      before,
      count,
    );
  };
}
