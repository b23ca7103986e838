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

const nameHolds = (word: SearchWord) => holdsAny(within(word, ['text', 'sounds']));

function presentNameHolds(word: SearchWord) {
  const { sql, params } = nameHolds(word);
  return clause(`EXISTS (SELECT 1 FROM present_names WHERE customer = jobs.customer AND ${sql})`, ...params);
}

/** For each word, the jobs of customers whose present name holds it. The sieve knows only a job's own text. */
async function jobsByPresentName(session: Session, words: SearchWord[]): Promise<number[][]> {
  const tests = words.map(nameHolds);
  const keysFor = ({ sql }: Clause) =>
    `SELECT json_group_array(key) AS keys FROM present_names CROSS JOIN jobs USING (customer) WHERE ${sql}`;
  const rows = await session.all<{ keys: string }>(
    tests.map(keysFor).join(' UNION ALL '),
    tests.flatMap(({ params }) => params),
  );
  return rows.map(({ keys }) => JSON.parse(keys));
}

/** Each rank's test leaves out the jobs of the ranks before it. */
function rankedTests(words: SearchWord[]) {
  const tests = RANKS.map(({ parts, presentName }) =>
    allOf(
      words.map((word) => anyOf([holdsAny(within(word, parts)), ...(presentName ? [presentNameHolds(word)] : [])])),
    ),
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

/** Tests only the jobs that may match. */
export function searchAll(session: Session, filter: Clause, words: SearchWord[]) {
  const sieve = openSieve(session);
  const [closestAmongNewest] = searchAmong(session, 'jobs', allOf([filter, clause(NEWEST)]), words);
  let named: number[][] | undefined;

  return rankedTests(words).map(({ parts, presentName, test }, rank): Stretch => async (before, limit) => {
    const newest = rank === 0 ? await closestAmongNewest?.(before, limit) : undefined;
    if (newest?.length === limit) return newest;

    const also = presentName ? (named ??= await jobsByPresentName(session, words)) : [];
    // What this rank adds to the one before has to match some word.
    const added = rank === 0 ? [] : [{ needles: within(words.flat(), parts.slice(-1)), also: also.flat() }];
    const { sql, params } = allOf([test, filter]);
    return walkCandidates({
      sieve,
      words: [...words.map((word, index) => ({ needles: within(word, parts), also: also[index] })), ...added],
      before,
      limit,
      test: (keys, wanted) =>
        selectSummaries(
          session,
          `job_search CROSS JOIN jobs ON jobs.key = job WHERE job IN (${keys.sql}) AND ${sql} ORDER BY job DESC LIMIT ?`,
          [...keys.params, ...params, wanted],
        ),
    });
  });
}
