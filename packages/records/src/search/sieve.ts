/*
 * The sieve spares a search from reading every job, since expo-sqlite has no full-text search in a browser. For each
 * gram it has one bit a job. A job that lacks a bit cannot match, and the few that remain are tested against their text.
 */
import type { SearchEntry } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';

import { BITS, NO_BITS, SEGMENT, WIDTH } from './bits';
import { ENTRY_PARTS, forEachGram, GRAM_COUNT } from './grams';

type Row = SearchEntry & { job: number };

function bitsByGram(entries: Row[]) {
  const rows = new Array<Uint8Array | undefined>(GRAM_COUNT);
  const written: Record<number, string> = {};
  let [at, bit] = [0, 0];
  const mark = (gram: number) => {
    const row = (rows[gram] ??= new Uint8Array(WIDTH).fill(NO_BITS));
    row[at] = (row[at] ?? 0) | bit;
  };
  for (const entry of entries) {
    [at, bit] = [Math.floor((entry.job % SEGMENT) / BITS), 1 << (entry.job % BITS)];
    for (const part of ENTRY_PARTS) forEachGram(part, entry[part], mark);
  }
  const decoder = new TextDecoder();
  rows.forEach((row, gram) => void (written[gram] = decoder.decode(row)));
  return written;
}

/** Takes all the entries of one segment. A gram that none of them has any more may stay, which does no harm. */
export async function storeSieve(sql: SqlDriver, segment: number, entries: Row[]) {
  await sql.all('INSERT OR REPLACE INTO search_sieve (gram, segment, bits) SELECT key, ?, value FROM json_each(?)', [
    segment,
    JSON.stringify(bitsByGram(entries)),
  ]);
}
