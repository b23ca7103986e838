import type { SqlDriver, SqlValue, SqlWriter } from './driver';

/**
 * Lets `work` prepare its next write while SQLite's thread runs the last. The next is
 * sent only once the last has succeeded, since on a full disk SQLite leaves the transaction.
 */
export async function writingAhead(sql: SqlDriver, work: (writer: SqlWriter) => Promise<void>) {
  let last: Promise<unknown> = Promise.resolve();
  async function all(query: string, params?: SqlValue[]) {
    await last;
    (last = sql.all(query, params)).catch(() => undefined);
  }
  await work({ all }).finally(() => last);
}
