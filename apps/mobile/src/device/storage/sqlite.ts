import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlParam } from '@parchi/records';

interface Statement {
  native: Parameters<SQLiteDatabase['nativeDatabase']['prepareAsync']>[0];
  columns?: Promise<string[]>;
}

function byPlace(params: SqlParam[]) {
  const plain: Record<number, Exclude<SqlParam, Uint8Array>> = {};
  const blobs: Record<number, Uint8Array> = {};
  params.forEach((value, at) => (value instanceof Uint8Array ? (blobs[at] = value) : (plain[at] = value)));
  return { plain, blobs };
}

/**
 * Each call into SQLite crosses a thread, and expo-sqlite's own statements make three for every query. So statements
 * are kept prepared with their column names, and are run by the native calls that those statements wrap.
 */
export async function openSqlite(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName);
  const { nativeDatabase } = connection;
  const idle = new Map<string, Statement[]>();
  const rewinding = new Set<Promise<void>>();

  const prepare = async (sql: string): Promise<Statement> => ({
    native: (await connection.prepareAsync(sql))['nativeStatement'],
  });
  const keep = (sql: string, statement: Statement) => void idle.set(sql, [...(idle.get(sql) ?? []), statement]);
  // Finalizing a failed statement repeats its error.
  const discard = ({ native }: Statement) => native.finalizeAsync(nativeDatabase).catch(() => undefined);

  /** Nobody waits for this but `exec`, since a statement that stands on a row keeps a table from being dropped. */
  function rewind(sql: string, statement: Statement) {
    const done: Promise<void> = statement.native
      .resetAsync(nativeDatabase)
      .then(
        () => keep(sql, statement),
        () => discard(statement),
      )
      .finally(() => rewinding.delete(done));
    rewinding.add(done);
  }

  async function run(sql: string, statement: Statement, params: SqlParam[], firstOnly: boolean) {
    const { native } = statement;
    const { plain, blobs } = byPlace(params);
    const { firstRowValues } = await native.runAsync(nativeDatabase, plain, blobs, true);
    if (firstRowValues.length === 0) {
      keep(sql, statement);
      return [];
    }
    const [columns, rest] = await Promise.all([
      (statement.columns ??= native.getColumnNamesAsync()),
      firstOnly ? [] : native.getAllAsync(nativeDatabase),
    ]);
    (firstOnly ? rewind : keep)(sql, statement);
    return [firstRowValues, ...rest].map((values) => Object.fromEntries(columns.map((name, at) => [name, values[at]])));
  }

  return {
    async exec(sql) {
      await Promise.all(rewinding);
      await connection.execAsync(sql);
    },
    async all<Row>(sql: string, params: SqlParam[] = [], firstOnly = false) {
      const statement = idle.get(sql)?.pop() ?? (await prepare(sql));
      try {
        return (await run(sql, statement, params, firstOnly)) as Row[];
      } catch (error) {
        await discard(statement);
        throw error;
      }
    },
  };
}
