import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@parchi/records';

import { explainSqliteError } from './fullStorage';

const rethrow = async (error: unknown): Promise<never> => Promise.reject(await explainSqliteError(error));

/** Each call into SQLite crosses a thread, so statements are kept prepared between uses. */
export async function openSqlite(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName).catch(rethrow);
  const idle = new Map<string, SQLiteStatement[]>();

  return {
    exec: (sql) => connection.execAsync(sql).catch(rethrow),
    async all<Row>(sql: string, params: SqlValue[] = []) {
      const statement = idle.get(sql)?.pop() ?? (await connection.prepareAsync(sql).catch(rethrow));
      try {
        const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
        idle.set(sql, [...(idle.get(sql) ?? []), statement]);
        return rows;
      } catch (error) {
        // Finalizing a failed statement repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
        return rethrow(error);
      }
    },
  };
}
