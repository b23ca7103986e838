export type SqlValue = string | number | null;

/** All that the records ask of SQLite, over one connection. */
export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, if it has any. */
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}
