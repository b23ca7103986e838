import type { SearchEntry, SearchWord } from '@parchi/rules';

import { onlyRow, type Session } from '../database/session';
import { type KeyedSummary, selectSummaries } from '../jobs/selectJob';

import { type Bits, bitsOf, combined } from './bits';
import { allOf, anyOf, clause, type Clause, holdsAny, not, within } from './clause';
import { openSieve, type Sieve } from './openSieve';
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

/**
 * For each word, the jobs of customers whose present name holds it, since the sieve knows only a job's own text.
 * Those that it does not know yet may hold any of the other words.
 */
async function jobsByPresentName(session: Session, words: SearchWord[]) {
  const tests = words.map(nameHolds);
  const some = anyOf(tests);
  const keysFor = ({ sql }: Clause) =>
    `json_group_array(key) FILTER (WHERE ${sql} OR key IN (SELECT job FROM job_search WHERE NOT sieved))`;
  const { named } = await onlyRow<{ named: string }>(
    session,
    `SELECT json_array(${tests.map(keysFor).join(', ')}) AS named
     FROM present_names CROSS JOIN jobs USING (customer) WHERE ${some.sql}`,
    [...some.params, ...some.params],
  );
  return (JSON.parse(named) as number[][]).map(bitsOf);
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
  const [closestAmongNewest] = searchAmong(session, 'jobs', allOf([filter, clause(NEWEST)]), words);
  let opened: Promise<[Sieve, Bits[]]> | undefined;
  const listed = new Set<number>();

  return rankedTests(words).map(({ parts, presentName, test }, rank): Stretch => async (before, limit) => {
    const newest = rank === 0 ? await closestAmongNewest?.(before, limit) : undefined;
    if (newest?.length === limit) return newest;

    const [sieve, named] = await (opened ??= Promise.all([
      openSieve(session, words),
      jobsByPresentName(session, words),
    ]));
    const mayHold = (needles: SearchWord, byName: Bits[]) =>
      combined([sieve(needles), ...(presentName ? byName : [])], 'or');
    const everyWord = words.map((word, index) => mayHold(within(word, parts), named.slice(index, index + 1)));
    // What this rank adds to the one before has to match some word.
    const added = rank === 0 ? [] : [mayHold(within(words.flat(), parts.slice(-1)), named)];
    const { sql, params } = allOf([test, filter]);
    const source = `job_search CROSS JOIN jobs ON jobs.key = job
      WHERE job IN (SELECT value FROM json_each(?)) AND ${sql} ORDER BY job DESC LIMIT ?`;

    const jobs = await walkCandidates(
      combined([...everyWord, ...added], 'and'),
      before,
      limit,
      async (keys, wanted) => {
        const unlisted = keys.filter((key) => !listed.has(key));
        return unlisted.length > 0
          ? selectSummaries(session, source, [JSON.stringify(unlisted), ...params, wanted])
          : [];
      },
    );
    for (const { key } of jobs) listed.add(key);
    return jobs;
  });
}
