export type SqlValue = string | number | null;
/** A long text is best bound as bytes, since a phone's TextDecoder is written in JavaScript. */
export type SqlParam = SqlValue | Uint8Array;

/** All that the records ask of SQLite, over one connection. */
export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, if it has any. With `firstOnly` it may stop at the first. */
  all<Row>(sql: string, params?: SqlParam[], firstOnly?: boolean): Promise<Row[]>;
}

/** For code that only writes, and so takes no rows back. */
export interface SqlWriter {
  all(sql: string, params?: SqlParam[]): Promise<unknown>;
}
