import { type JobFilter, parseSearch, type SearchWord } from '@parchi/rules';

import { reading } from '../database/operation';
import type { Session } from '../database/session';
import { allOf, clause, type Clause } from '../search/clause';
import { searchAll, searchAmong, type Stretch } from '../search/findJobs';

import { selectionOf } from './filters';
import { type KeyedSummary, selectSummaries } from './selectJob';

export interface JobQuery {
  filter: JobFilter;
  search: string;
  /** Keeps to one customer's jobs. */
  customerId?: string;
}

const PAGE_SIZE = 30;
/** These hold the shop's whole past. The other filters leave few enough jobs to test each one. */
const LONG_LISTS: JobFilter[] = ['all', 'delivered', 'cancelled'];
/** A place in a list is one number: its stretch times this, plus the job's key. */
const STRETCH = 2 ** 40;

/** Money to chase comes before money for work in progress. */
const groupsOf = (filter: JobFilter) =>
  filter === 'dues' ? [`status = 'delivered'`, `status != 'delivered'`] : ['true'];

function stretchesOf(session: Session, filter: JobFilter, table: string, chosen: Clause, words?: SearchWord[]) {
  if (words && LONG_LISTS.includes(filter)) return searchAll(session, chosen, words);
  return groupsOf(filter).flatMap((group): Stretch[] => {
    const test = allOf([chosen, clause(group)]);
    if (words) return searchAmong(session, table, test, words);
    const source = `${table} WHERE ${test.sql} AND jobs.key < ? ORDER BY jobs.key DESC LIMIT ?`;
    return [(before, limit) => selectSummaries(session, source, [...test.params, before, limit])];
  });
}

async function pageOf(stretches: Stretch[], from: number) {
  const jobs: KeyedSummary[] = [];
  const first = Math.floor(from / STRETCH);
  for (const [index, stretch] of stretches.entries()) {
    if (index < first) continue;
    jobs.push(...(await stretch(index === first ? from % STRETCH : STRETCH, PAGE_SIZE - jobs.length)));
    const last = jobs[PAGE_SIZE - 1];
    if (last) return { jobs, next: index * STRETCH + last.key };
  }
  return { jobs, next: null };
}

/**
 * A page of jobs: an exact job number, then the closest matches before the looser ones, and each kind newest first.
 * Pass `next` as `before` for the following page.
 */
export const listJobs = reading(async (session, query: JobQuery & { before: number | null }) => {
  const { table, condition, params } = selectionOf(query.filter, session.now);
  const theirs = query.customerId
    ? [clause('customer = (SELECT key FROM customers WHERE id = ?)', query.customerId)]
    : [];
  const chosen = allOf([clause(`(${condition})`, ...params), ...theirs]);
  const search = parseSearch(query.search);
  const numbered = search?.exact
    ? selectSummaries(session, `jobs WHERE key = ? AND jobNumber = coalesce(?, jobNumber) AND ${chosen.sql}`, [
        search.exact.sequence,
        search.exact.jobNumber,
        ...chosen.params,
      ])
    : [];

  const stretches = stretchesOf(session, query.filter, table, chosen, search?.words);
  const [exact, { jobs, next }] = await Promise.all([numbered, pageOf(stretches, query.before ?? STRETCH - 1)]);
  const rest = jobs.filter((job) => job.key !== exact[0]?.key);
  return { jobs: query.before === null ? [...exact, ...rest] : rest, next };
});
