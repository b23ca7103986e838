import type { SearchEntry, SearchWord } from '@parchi/rules';

import type { Session } from '../database/session';
import { type KeyedSummary, selectSummaries } from '../jobs/selectJob';

import { allOf, anyOf, clause, type Clause, holdsAny, not, within } from './clause';
import { openSieve } from './sieve';

/** Gives the newest jobs below `before`, of one stretch of a list. */
export type Stretch = (before: number, limit: number) => Promise<KeyedSummary[]>;

/** From the closest matches to the loosest. */
const RANKS: { parts: (keyof SearchEntry)[]; presentName: boolean }[] = [
  { parts: ['text', 'imeis'], presentName: false },
  { parts: ['text', 'imeis', 'sounds'], presentName: true },
  { parts: ['text', 'imeis', 'sounds', 'common'], presentName: true },
];
const FIRST_CANDIDATES = 128;

function customersNamed(needles: SearchWord) {
  const { sql, params } = holdsAny(within(needles, ['text', 'sounds']));
  return clause(`customer IN (SELECT customer FROM present_names WHERE ${sql})`, ...params);
}

/** Each rank's test leaves out the jobs of the ranks before it. */
function rankedTests(words: SearchWord[]) {
  const tests = RANKS.map(({ parts, presentName }) =>
    allOf(words.map((word) => anyOf([holdsAny(within(word, parts)), ...(presentName ? [customersNamed(word)] : [])]))),
  );
  return RANKS.map((rank, index) => ({
    ...rank,
    test: allOf([...tests.slice(index, index + 1), ...tests.slice(Math.max(0, index - 1), index).map(not)]),
  }));
}

/** Tests every job of a short list. */
export const searchAmong = (session: Session, table: string, filter: Clause, words: SearchWord[]) =>
  rankedTests(words).map(({ test }): Stretch => (before, limit) => {
    const { sql, params } = allOf([filter, clause('jobs.key < ?', before), test]);
    const source = `${table} CROSS JOIN job_search ON job = jobs.key WHERE ${sql} ORDER BY jobs.key DESC LIMIT ?`;
    return selectSummaries(session, source, [...params, limit]);
  });

/** Tests what the sieve lets through, and what it does not know: changed jobs, and names that are not the job's own. */
export function searchAll(session: Session, filter: Clause, words: SearchWord[]) {
  const candidates = openSieve(session);
  return rankedTests(words).map(({ parts, presentName, test }): Stretch => {
    const needles = words.map((word) => within(word, parts));
    const named = presentName ? customersNamed(words.flat()) : clause('false');
    const { sql, params } = allOf([test, filter]);
    const source = `job_search CROSS JOIN jobs ON jobs.key = job WHERE job IN (
        SELECT value FROM json_each(?)
        UNION ALL SELECT job FROM job_search WHERE NOT sieved AND job >= ? AND job < ?
        UNION ALL SELECT key FROM jobs WHERE ${named.sql} AND key >= ? AND key < ?
      ) AND ${sql} ORDER BY job DESC LIMIT ?`;

    return async (before, limit) => {
      const jobs: KeyedSummary[] = [];
      for (let [to, count] = [before, FIRST_CANDIDATES]; to > 0 && jobs.length < limit; count *= 8) {
        const keys = await candidates(needles, to, count);
        const from = keys[count - 1] ?? 0;
        const values = [JSON.stringify(keys), from, to, ...named.params, from, to, ...params, limit - jobs.length];
        jobs.push(...(await selectSummaries(session, source, values)));
        to = from;
      }
      return jobs;
    };
  });
}
