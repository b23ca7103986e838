/** On a phone, SQLite itself says when the disk is full. */
export const explainSqliteError = async (error: unknown): Promise<unknown> => error;
