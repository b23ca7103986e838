import { type Bits, newestIn } from './bits';

const FIRST_CANDIDATES = 128;

/** Gives the rows that pass among some jobs, the newest first. */
type Test<Row> = (jobs: number[], wanted: number) => Promise<Row[]>;

/** Goes back through the jobs that may match, in ever longer strides, until it has `limit` rows. */
export async function walkCandidates<Row>(candidates: Bits, before: number, limit: number, test: Test<Row>) {
  const rows: Row[] = [];
  for (let [to, count] = [before, FIRST_CANDIDATES]; to > 0 && rows.length < limit; count *= 8) {
    const jobs = newestIn(candidates, to, count);
    if (jobs.length > 0) rows.push(...(await test(jobs, limit - rows.length)));
    to = jobs[count - 1] ?? 0;
  }
  return rows;
}
