import { type JobFilter, parseSearch } from '@parchi/rules';

import { reading } from '../database/operation';
import { inMatchingBlocks, matchingJobs } from '../search/searchIndex';

import { selectionOf } from './filters';
import { selectSummaries } from './selectJob';

export interface JobQuery {
  filter: JobFilter;
  search: string;
}

const PAGE_SIZE = 30;
/** These hold the shop's whole past. The other filters leave few enough jobs to test each one. */
const LONG_LISTS: JobFilter[] = ['all', 'delivered', 'cancelled'];
/** One or two digits fill a page from the newest jobs, far sooner than all the IMEIs that they begin can be listed. */
const COMMON_NEEDLE = /^\d\d?$/;

function pageSource(filter: JobFilter, table: string, needles: string[] | undefined, before: number) {
  const newestFirst = 'jobs.key < ? ORDER BY jobs.key DESC';
  if (!needles) return { sql: table, params: [], ending: newestFirst };
  const jobs = matchingJobs(needles);
  const byBlocks = LONG_LISTS.includes(filter) && !needles.some((needle) => COMMON_NEEDLE.test(needle));
  if (!byBlocks) return { sql: `${table} ${jobs.sql}`, params: jobs.params, ending: newestFirst };
  const blocks = inMatchingBlocks(table, needles, before);
  return {
    sql: `${blocks.sql} ${jobs.sql}`,
    params: [...blocks.params, ...jobs.params],
    // The plus keeps SQLite from taking this bound in place of the block's.
    ending: '+jobs.key < ? ORDER BY block DESC, jobs.key DESC',
  };
}

/** A page of jobs, newest first after an exact job number. Pass `next` as `before` for the following page. */
export const listJobs = reading(async (session, query: JobQuery & { before: number | null }) => {
  const { table, condition, params } = selectionOf(query.filter, session.now);
  const search = parseSearch(query.search);
  const exact = search?.exact
    ? await selectSummaries(session, `jobs WHERE key = ? AND jobNumber = coalesce(?, jobNumber) AND ${condition}`, [
        search.exact.sequence,
        search.exact.jobNumber,
        ...params,
      ])
    : [];

  const before = query.before ?? Number.MAX_SAFE_INTEGER;
  const source = pageSource(query.filter, table, search?.needles, before);
  const page = await selectSummaries(
    session,
    `${source.sql} WHERE ${condition} AND ${source.ending} LIMIT ${PAGE_SIZE}`,
    [...source.params, ...params, before],
  );

  const rest = page.filter((job) => job.key !== exact[0]?.key);
  return { jobs: query.before === null ? [...exact, ...rest] : rest, next: page[PAGE_SIZE - 1]?.key ?? null };
});
