import type { SqlDriver, SqlWriter } from './driver';

interface Ahead extends SqlWriter {
  /** Starts a read in its turn. */
  start<Rows>(read: () => Promise<Rows>): Promise<{ rows: Promise<Rows> }>;
}

/**
 * Lets `work` prepare its next call while SQLite's thread runs the last. A call is sent only once the last has
 * succeeded, since on a full disk even a read can end the transaction, and a later write would then stay.
 */
export async function pipelined(sql: SqlDriver, work: (ahead: Ahead) => Promise<void>) {
  let last: Promise<unknown> = Promise.resolve();
  async function start<Rows>(call: () => Promise<Rows>) {
    await last;
    const rows = call();
    (last = rows).catch(() => undefined);
    return { rows };
  }
  await work({ start, all: (query, params) => start(() => sql.all(query, params)) }).finally(() => last);
}
