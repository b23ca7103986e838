import { foldText, searchedTexts } from '@parchi/rules';

import type { SqlDriver } from '../database/driver';
import type { JobFacts } from '../derived';

import { patternFor, storedForm } from './searchText';

/** Part of the stored format: a block holds the text of this many consecutive job numbers. */
const BLOCK = 32;
const LAST_CHARACTER = '\u{10ffff}';

export async function rebuildSearchBlocks(sql: SqlDriver, jobKeys: number[]) {
  await sql.all(
    `INSERT OR REPLACE INTO search_blocks (block, blockText)
     SELECT value, (SELECT coalesce(group_concat(text, char(10)), '') FROM job_search
       WHERE job BETWEEN value * ${BLOCK} AND value * ${BLOCK} + ${BLOCK - 1}) FROM json_each(?)`,
    [JSON.stringify([...new Set(jobKeys.map((key) => Math.floor(key / BLOCK)))])],
  );
}

/** Folded text has no line break, so no query can match across two fields. */
const searchTextOf = (job: JobFacts) => storedForm([job.jobNumber, ...searchedTexts(job)].map(foldText).join('\n'));

export async function indexForSearch(sql: SqlDriver, jobs: JobFacts[]) {
  await sql.all('INSERT OR REPLACE INTO job_search (job, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(jobs.map((job) => [job.key, searchTextOf(job)])),
  ]);
  await rebuildSearchBlocks(
    sql,
    jobs.map(({ key }) => key),
  );
}

function anyOf(needles: string[], test: string) {
  const valuesOf = (needle: string) => [
    patternFor(needle),
    needle.toUpperCase(),
    needle.toUpperCase() + LAST_CHARACTER,
  ];
  return { sql: `(${needles.map(() => test).join(' OR ')})`, params: needles.flatMap(valuesOf) };
}

/** Follows the jobs table in a query, and keeps the jobs whose text holds a needle or whose IMEI begins with one. */
export function matchingJobs(needles: string[]) {
  const { sql, params } = anyOf(needles, 'text GLOB ? OR +imei BETWEEN ? AND ?');
  return { sql: `CROSS JOIN job_search ON job = jobs.key AND ${sql}`, params };
}

/** The jobs of only those blocks that hold a match. A block is far quicker to test than its jobs one by one. */
export function inMatchingBlocks(table: string, needles: string[], before: number) {
  const { sql, params } = anyOf(
    needles,
    `blockText GLOB ? OR +block IN (SELECT key / ${BLOCK} FROM jobs WHERE imei BETWEEN ? AND ?)`,
  );
  return {
    sql: `search_blocks CROSS JOIN ${table}
      ON block <= ? AND ${sql} AND jobs.key BETWEEN block * ${BLOCK} AND block * ${BLOCK} + ${BLOCK - 1}`,
    params: [Math.floor(before / BLOCK), ...params],
  };
}
