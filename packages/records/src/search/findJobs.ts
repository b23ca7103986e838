import type { SearchEntry, SearchWord } from '@parchi/rules';

import type { Session } from '../database/session';
import { type KeyedSummary, selectSummaries } from '../jobs/selectJob';

import { allOf, anyOf, clause, type Clause, holdsAny, not, within } from './clause';
import { openSieve } from './openSieve';
import { walkCandidates } from './walkCandidates';

/** Gives the newest jobs below `before`, of one stretch of a list. */
export type Stretch = (before: number, limit: number) => Promise<KeyedSummary[]>;

/** From the closest matches to the loosest. */
const RANKS: { parts: (keyof SearchEntry)[]; presentName: boolean }[] = [
  { parts: ['text', 'imeis'], presentName: false },
  { parts: ['text', 'imeis', 'sounds'], presentName: true },
  { parts: ['text', 'imeis', 'sounds', 'common'], presentName: true },
];
/** The first letters of a word fill a page from this many jobs, with no need for the sieve. */
const NEWEST = 'jobs.key > (SELECT max(key) FROM jobs) - 256';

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

/** Tests only the jobs that may match by their own text, and those of customers whose present name does. */
export function searchAll(session: Session, filter: Clause, words: SearchWord[]) {
  const sieve = openSieve(session);
  const [closestAmongNewest] = searchAmong(session, 'jobs', allOf([filter, clause(NEWEST)]), words);
  return rankedTests(words).map(({ parts, presentName, test }, rank): Stretch => {
    // What this rank adds to the one before has to match some word.
    const added = rank === 0 ? [] : [within(words.flat(), parts.slice(-1))];
    const needles = [...words.map((word) => within(word, parts)), ...added];
    const named = presentName ? customersNamed(words.flat()) : clause('false');
    const { sql, params } = allOf([test, filter]);

    return async (before, limit) => {
      const newest = rank === 0 ? await closestAmongNewest?.(before, limit) : undefined;
      if (newest?.length === limit) return newest;
      return walkCandidates({
        sieve,
        words: needles,
        before,
        limit,
        test: (keys, range, wanted) =>
          selectSummaries(
            session,
            `job_search CROSS JOIN jobs ON jobs.key = job
             WHERE job IN (${keys.sql} UNION ALL SELECT key FROM jobs WHERE ${named.sql} AND key >= ? AND key < ?)
               AND ${sql} ORDER BY job DESC LIMIT ?`,
            [...keys.params, ...named.params, ...range, ...params, wanted],
          ),
      });
    };
  });
}
