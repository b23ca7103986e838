import { clause, type Clause } from './clause';
import type { openSieve, SievedWord } from './openSieve';

const FIRST_CANDIDATES = 128;

interface Walk<Row> {
  sieve: ReturnType<typeof openSieve>;
  words: SievedWord[];
  before: number;
  limit: number;
  /** `keys` is a query for the jobs worth testing, of all from `from` up to the stride before. */
  test(keys: Clause, wanted: number, from: number): Promise<Row[]>;
}

/** Goes back through what the sieve lets through, and the jobs that it does not know yet, in ever longer strides. */
export async function walkCandidates<Row>({ sieve, words, before, limit, test }: Walk<Row>) {
  const rows: Row[] = [];
  for (let [to, count] = [before, FIRST_CANDIDATES]; to > 0 && rows.length < limit; count *= 8) {
    const sieved = await sieve(words, to, count);
    const from = sieved[count - 1] ?? 0;
    const keys = clause(
      'SELECT value FROM json_each(?) UNION ALL SELECT job FROM job_search WHERE NOT sieved AND job >= ? AND job < ?',
      JSON.stringify(sieved),
      from,
      to,
    );
    rows.push(...(await test(keys, limit - rows.length, from)));
    to = from;
  }
  return rows;
}
