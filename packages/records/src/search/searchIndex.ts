import { SEARCHED_COLUMNS, type SearchedFields, type SearchEntry, searchEntry } from '@parchi/rules';

import type { SqlDriver, SqlWriter } from '../database/driver';
import { boundRows, jsonObjectOf, jsonRows } from '../database/jsonRows';

import { SEGMENT } from './bits';
import { ENTRY_PARTS } from './grams';
import { storeSieve } from './sieve';

/** A new or changed job waits outside the sieve, where every search tests it, so that a save writes one short row. */
const SIEVE_EVERY = SEGMENT / 2;

type SearchedJob = SearchedFields & { key: number; jobNumber: string };
type Entry = SearchEntry & { job: number };

const entriesOf = (jobs: SearchedJob[]) => jobs.map((job): Entry => Object.assign(searchEntry(job), { job: job.key }));

async function storeEntries(sql: SqlWriter, entries: Entry[], sieved: boolean) {
  await sql.all(
    `INSERT OR REPLACE INTO job_search (sieved, job, ${ENTRY_PARTS.join(', ')}) ${boundRows(ENTRY_PARTS.length + 2)}`,
    [JSON.stringify(entries.map((entry) => [Number(sieved), entry.job, ...ENTRY_PARTS.map((part) => entry[part])]))],
  );
}

/** The newest segment, and the one in which most corrections have gathered. */
async function sieveWaitingJobs(sql: SqlDriver) {
  const fullest = await sql.all<{ segment: number }>(
    `SELECT job / ${SEGMENT} AS segment FROM job_search WHERE NOT sieved GROUP BY 1 ORDER BY count(*) DESC LIMIT 2`,
  );
  for (const { segment } of fullest) {
    const range = [segment * SEGMENT, (segment + 1) * SEGMENT - 1];
    const row = jsonObjectOf(['job', ...ENTRY_PARTS]);
    await storeSieve(sql, segment, await jsonRows<Entry>(sql, row, 'job_search WHERE job BETWEEN ? AND ?', range));
    await sql.all('UPDATE job_search SET sieved = 1 WHERE NOT sieved AND job BETWEEN ? AND ?', range);
  }
}

export async function indexForSearch(sql: SqlDriver, jobs: SearchedJob[]) {
  await storeEntries(sql, entriesOf(jobs), false);
  if (jobs.some(({ key }) => (key + 1) % SIEVE_EVERY === 0)) await sieveWaitingJobs(sql);
}

/** After a change to a job, which mostly leaves its text as it was. */
export async function reindex(sql: SqlDriver, was: SearchedJob, job: SearchedJob) {
  if (SEARCHED_COLUMNS.some((column) => was[column] !== job[column])) await indexForSearch(sql, [job]);
}

/** For a rebuild, which has all the jobs of a segment at hand. */
export async function indexSegment(sql: SqlWriter, segment: number, jobs: SearchedJob[], lastKey: number) {
  const entries = entriesOf(jobs);
  const sieved = lastKey + 1 >= SIEVE_EVERY;
  await storeEntries(sql, entries, sieved);
  if (sieved) await storeSieve(sql, segment, entries);
}
