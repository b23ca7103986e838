/*
 * The sieve spares a search from reading every job, since expo-sqlite has no full-text search in a browser. For each
 * gram it has one bit a job. A job that lacks a bit cannot match, and the few that remain are tested against their text.
 */
import type { SearchEntry, SearchWord } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import { jsonRows } from '../database/jsonRows';

import { ENTRY_PARTS, forEachGram, GRAM_COUNT, gramsOf } from './grams';

/** Bits are stored as text, six to a character, because the driver binds no blobs. */
const BITS = 6;
const ALL_BITS = 2 ** BITS - 1;
const NO_BITS = '0'.charCodeAt(0);
const WIDTH = 340;
export const SEGMENT = BITS * WIDTH;

type Row = SearchEntry & { job: number };

function bitsByGram(entries: Row[]) {
  const rows = new Array<Uint8Array | undefined>(GRAM_COUNT);
  for (const entry of entries) {
    const at = Math.floor((entry.job % SEGMENT) / BITS);
    const bit = 1 << (entry.job % BITS);
    const mark = (gram: number) => {
      const row = (rows[gram] ??= new Uint8Array(WIDTH));
      row[at] = (row[at] ?? 0) | bit;
    };
    for (const part of ENTRY_PARTS) forEachGram(part, entry[part], mark);
  }
  return rows.flatMap((row, gram) => (row ? [[gram, String.fromCharCode(...row.map((bits) => bits + NO_BITS))]] : []));
}

/** Takes all the entries of one segment. A gram that none of them has any more may stay, which does no harm. */
export async function storeSieve(sql: SqlDriver, segment: number, entries: Row[]) {
  await sql.all('INSERT OR REPLACE INTO search_sieve (gram, segment, bits) SELECT key, ?, value FROM json_each(?)', [
    segment,
    JSON.stringify(Object.fromEntries(bitsByGram(entries))),
  ]);
}

type Segments = Record<number, string | undefined>;

/** One segment's bits: for each word its needles, and for each needle its grams. */
type Rows = string[][][];

function bitsAt(words: Rows, at: number) {
  let allWords = ALL_BITS;
  for (const needles of words) {
    let anyNeedle = 0;
    for (const grams of needles) {
      let bits = allWords;
      for (let gram = 0; bits !== 0 && gram < grams.length; gram++)
        bits &= (grams[gram]?.charCodeAt(at) ?? 0) - NO_BITS;
      anyNeedle |= bits;
    }
    allWords = anyNeedle;
    if (allWords === 0) break;
  }
  return allWords;
}

/** Serves one search, and reads no gram twice. */
export function openSieve(sql: SqlDriver) {
  const read = new Map<number, Segments>();
  let lastSegment = -1;

  async function readGrams(grams: number[]) {
    const unread = [...new Set(grams)].filter((gram) => !read.has(gram));
    if (unread.length === 0) return;
    const rows = await jsonRows<[number, Segments]>(
      sql,
      'json_array(value, json((SELECT json_group_object(segment, bits) FROM search_sieve WHERE gram = value)))',
      'json_each(?)',
      [JSON.stringify(unread)],
    );
    for (const [gram, segments] of rows) {
      read.set(gram, segments);
      lastSegment = Math.max(lastSegment, ...Object.keys(segments).map(Number));
    }
  }

  /** The newest `count` sieved jobs below `before` that may match. */
  return async function candidates(words: SearchWord[], before: number, count: number) {
    const grams = words.map((needles) => needles.map(gramsOf));
    await readGrams(grams.flat(2));
    const jobs: number[] = [];
    for (let segment = Math.min(lastSegment, Math.floor(before / SEGMENT)); segment >= 0; segment--) {
      const rows = grams.map((needles) =>
        needles
          .map((needle) => needle.map((gram) => read.get(gram)?.[segment] ?? ''))
          .filter((bits) => !bits.includes('')),
      );
      for (let at = WIDTH - 1; at >= 0; at--) {
        const bits = bitsAt(rows, at);
        for (let bit = BITS - 1; bits !== 0 && bit >= 0; bit--) {
          const job = segment * SEGMENT + at * BITS + bit;
          if (bits & (1 << bit) && job < before && jobs.push(job) === count) return jobs;
        }
      }
    }
    return jobs;
  };
}
