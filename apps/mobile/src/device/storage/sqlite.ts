import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@parchi/records';

/** Each call into SQLite crosses a thread, so statements are kept prepared between uses. */
export async function openSqlite(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName);
  const idle = new Map<string, SQLiteStatement[]>();

  return {
    exec: (sql) => connection.execAsync(sql),
    async all<Row>(sql: string, params: SqlValue[] = []) {
      const statement = idle.get(sql)?.pop() ?? (await connection.prepareAsync(sql));
      try {
        const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
        idle.set(sql, [...(idle.get(sql) ?? []), statement]);
        return rows;
      } catch (error) {
        // Finalizing a failed statement repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
