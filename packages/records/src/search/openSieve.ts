import type { Needle, SearchWord } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import { onlyRow } from '../database/session';

import { type Bits, bitsOf, combined, decoded, PLACES_PER_GRAM } from './bits';
import { allOf, holds, holdsAny } from './clause';
import { gramsOf } from './grams';

/** The jobs that may hold one of these needles. */
export type Sieve = (needles: Needle[]) => Bits;

/** The rows of some grams in one text, and the place of each. */
const GRAM_ROWS = `SELECT json_group_array(place) AS places, group_concat(bits, '') AS rows
  FROM json_each(?) CROSS JOIN search_sieve
    ON place >= value * ${PLACES_PER_GRAM} AND place < (value + 1) * ${PLACES_PER_GRAM}`;

/** Reads all that one search needs. The jobs that the sieve does not know yet are tested in the same call, once. */
export async function openSieve(sql: SqlDriver, words: SearchWord[]): Promise<Sieve> {
  const needles = words.flat();
  const grams = needles.map(gramsOf);
  const [each, matching] = [needles.map(holds), allOf(words.map(holdsAny))];
  const found = await onlyRow<{ places: string; rows: string | null; waiting: string }>(
    sql,
    `SELECT (SELECT json_group_array(json_array(job, ${each.map((one) => one.sql).join(', ')}))
       FROM job_search WHERE NOT sieved AND ${matching.sql}) AS waiting, places, rows FROM (${GRAM_ROWS})`,
    [...each.flatMap(({ params }) => params), ...matching.params, JSON.stringify([...new Set(grams.flat())])],
  );
  const ofGram = decoded(JSON.parse(found.places), found.rows ?? '');
  const waiting: [job: number, ...places: number[]][] = JSON.parse(found.waiting);
  const none = bitsOf([]);

  function bitsFor(index: number) {
    const sieved = combined(grams[index]?.map((gram) => ofGram.get(gram) ?? none) ?? [], 'and');
    return combined([sieved, bitsOf(waiting.filter((row) => row[index + 1]).map((row) => row[0]))], 'or');
  }
  const known = new Map(needles.map((needle, index) => [needle, bitsFor(index)]));
  return (some) =>
    combined(
      some.map((needle) => known.get(needle) ?? none),
      'or',
    );
}
