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

interface Stretches<Rows> {
  lastKey: number;
  length: number;
  read(first: number): Promise<Rows>;
  write(ahead: SqlWriter, rows: Rows, first: number): Promise<unknown>;
  onProgress?(fraction: number): void;
}

/** Goes through a table by its keys, and reads each stretch while the one before is worked on. */
export async function inStretches<Rows>(sql: SqlDriver, stretches: Stretches<Rows>) {
  const { lastKey, length, read, write, onProgress } = stretches;
  if (lastKey < 0) return;
  await pipelined(sql, async (ahead) => {
    let next = await ahead.start(() => read(0));
    for (let first = 0; first <= lastKey; first += length) {
      const rows = await next.rows;
      if (first + length <= lastKey) next = await ahead.start(() => read(first + length));
      await write(ahead, rows, first);
      onProgress?.(Math.min(1, (first + length) / (lastKey + 1)));
    }
  });
}
