import Sqlite from 'better-sqlite3';

import type { SqlDriver, SqlParam } from '@parchi/records';

interface SqliteFile extends SqlDriver {
  close(): void;
}

/** better-sqlite3 binds every number as a float, where expo-sqlite binds a whole one as an integer. */
const bindable = (value: SqlParam) => (typeof value === 'number' && Number.isInteger(value) ? BigInt(value) : value);

/** Opens a file, or ":memory:", as expo-sqlite does on a phone: foreign keys off, and no pragma refused. */
export function openSqlite(file: string): SqliteFile {
  const connection = new Sqlite(file).unsafeMode();
  connection.pragma('foreign_keys = OFF');
  const statements = new Map<string, Sqlite.Statement>();

  return {
    async exec(sql) {
      connection.exec(sql);
    },
    async all<Row>(sql: string, params: SqlParam[] = []) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(params.map(bindable)) as Row[];
      statement.run(params.map(bindable));
      return [];
    },
    close: () => void connection.close(),
  };
}
