import { type JobFilter, readSearch } from '@parchi/rules';

import { reading } from '../database/operation';

import { selectionOf } from './filters';
import { readSummaries } from './readJob';

export interface JobQuery {
  filter: JobFilter;
  search: string;
}

const PAGE_SIZE = 30;
/** The IMEI comes last, so a first match no later than its start is in another field or is the IMEI's prefix. */
const MATCH = 'instr(text, ?) BETWEEN 1 AND imeiAt';

/** A page of jobs, newest first after an exact job number. Pass `next` as `before` for the following page. */
export const listJobs = reading(async (session, query: JobQuery & { before: number | null }) => {
  const { table, condition, params } = selectionOf(query.filter, session.now);
  const search = readSearch(query.search);
  const needles = search?.needles ?? [];
  const exact = search?.exact
    ? await readSummaries(session, `jobs WHERE key = ? AND jobNumber = coalesce(?, jobNumber) AND ${condition}`, [
        search.exact.sequence,
        search.exact.jobNumber,
        ...params,
      ])
    : [];

  // Where the filter lets most jobs through, the narrow search table is the cheaper one to walk.
  const walksSearch = search && (query.filter === 'all' || query.filter === 'delivered');
  const tables = walksSearch ? 'job_search CROSS JOIN jobs' : `${table} CROSS JOIN job_search`;
  const key = walksSearch ? 'job' : 'jobs.key';
  const source = search ? `${tables} ON job = jobs.key AND (${needles.map(() => MATCH).join(' OR ')})` : table;
  const page = await readSummaries(
    session,
    `${source} WHERE ${condition} AND ${key} < ? ORDER BY ${key} DESC LIMIT ${PAGE_SIZE}`,
    [...needles, ...params, query.before ?? Number.MAX_SAFE_INTEGER],
  );

  const rest = page.filter((job) => job.key !== exact[0]?.key);
  return { jobs: query.before === null ? [...exact, ...rest] : rest, next: page[PAGE_SIZE - 1]?.key ?? null };
});
