/*
 * The sieve spares a search from reading every job, since expo-sqlite has no full-text search in a browser. For each
 * gram it has one bit a job. A job that lacks a bit cannot match, and the few that remain are tested against their text.
 */
import type { SearchEntry } from '@parchi/rules';

import type { SqlWriter } from '../database/driver';

import { BITS, NO_BITS, PLACES_PER_GRAM, SEGMENT, WIDTH } from './bits';
import { ENTRY_PARTS, GRAM_COUNT, writeGrams } from './grams';

type Row = SearchEntry & { job: number };

/** The grams that these entries have, and their rows of bits end to end. A rebuild comes by here 30 million times. */
function sieveOf(entries: Row[]) {
  const grams: number[] = [];
  const starts = new Int32Array(GRAM_COUNT).fill(-1);
  let rows = new Uint8Array(0);
  let found = new Int32Array(0);

  function addRow(gram: number) {
    const start = (starts[gram] = (grams.push(gram) - 1) * WIDTH);
    if (start === rows.length) {
      const wider = new Uint8Array(2 * start + WIDTH).fill(NO_BITS);
      wider.set(rows);
      rows = wider;
    }
    return start;
  }
  for (const entry of entries) {
    const [at, bit] = [Math.floor((entry.job % SEGMENT) / BITS), 1 << (entry.job % BITS)];
    for (const part of ENTRY_PARTS) {
      if (found.length < 3 * entry[part].length) found = new Int32Array(3 * entry[part].length);
      for (let next = writeGrams(part, entry[part], found) - 1; next >= 0; next--) {
        const gram = found[next] ?? 0;
        const start = starts[gram] ?? 0;
        const place = (start < 0 ? addRow(gram) : start) + at;
        rows[place] = (rows[place] ?? 0) | bit;
      }
    }
  }
  return { grams, rows: rows.slice(0, grams.length * WIDTH) };
}

/** Takes all the entries of one segment. A gram that none of them has any more may stay, which does no harm. */
export async function storeSieve(sql: SqlWriter, segment: number, entries: Row[]) {
  const { grams, rows } = sieveOf(entries);
  await sql.all(
    `INSERT OR REPLACE INTO search_sieve (place, bits)
     SELECT value * ${PLACES_PER_GRAM} + ?, CAST(substr(?, key * ${WIDTH} + 1, ${WIDTH}) AS TEXT)
     FROM json_each(?)`,
    [segment, rows, JSON.stringify(grams)],
  );
}
