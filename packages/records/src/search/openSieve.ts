import type { Needle } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';

import { type Bits, bitsOf, combined, decoded, LABEL, newestIn } from './bits';
import { gramsOf } from './grams';

export interface SievedWord {
  needles: Needle[];
  /** Jobs to let through whatever their text. */
  also?: number[];
}

/** A gram's rows in one text, each after the number of its segment. */
const GRAM_ROWS = `SELECT gram, group_concat(printf('%0${LABEL}d', segment) || bits, '') AS rows FROM search_sieve
  WHERE gram IN (SELECT value FROM json_each(?)) GROUP BY gram`;

/** Serves one search, whose ranks and strides share most of their needles. */
export function openSieve(sql: SqlDriver) {
  const known = new Map<Needle, Bits>();
  const none = new Uint8Array();

  async function readNeedles(needles: Needle[]) {
    const grams = new Map(needles.map((needle) => [needle, gramsOf(needle)]));
    const found = await sql.all<{ gram: number; rows: string }>(GRAM_ROWS, [
      JSON.stringify([...grams.values()].flat()),
    ]);
    const read = new Map(found.map(({ gram, rows }) => [gram, decoded(rows)]));
    for (const [needle, ofNeedle] of grams)
      known.set(
        needle,
        combined(
          ofNeedle.map((gram) => read.get(gram) ?? none),
          'and',
        ),
      );
  }

  /** The newest `count` sieved jobs below `before` that may match. */
  return async function candidates(words: SievedWord[], before: number, count: number) {
    const unread = words.flatMap(({ needles }) => needles).filter((needle) => !known.has(needle));
    if (unread.length > 0) await readNeedles(unread);
    const ofWord = ({ needles, also }: SievedWord) =>
      combined([...needles.map((needle) => known.get(needle) ?? none), bitsOf(also)], 'or');
    return newestIn(combined(words.map(ofWord), 'and'), before, count);
  };
}
