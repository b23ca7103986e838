// Triggers that last as long as the connection note which rows change. They keep keys, and no other value.
import type { Database } from '../database/database';
import type { SqlDriver, SqlValue } from '../database/driver';
import { reading } from '../database/operation';
import { firstRow } from '../database/session';

import { describeBackedUpTables } from './contents';

/** A trigger would stop SQLite from emptying these whole, which is what wipes their pages. They are small. */
export const UNWATCHED_TABLES = ['locks'];

const ROWS_OF = { insert: ['new'], update: ['old', 'new'], delete: ['old'] };

export async function installWatch(sql: SqlDriver) {
  const watched = (await describeBackedUpTables(sql)).filter(({ name }) => !UNWATCHED_TABLES.includes(name));
  const triggers = watched.flatMap(({ name, key }) =>
    Object.entries(ROWS_OF).map(
      ([change, rows]) => `
        CREATE TEMP TRIGGER IF NOT EXISTS watch_${name}_${change} AFTER ${change} ON main.${name} BEGIN
          INSERT INTO changed_rows VALUES ${rows.map((row) => `('${name}', ${row}.${key})`).join(', ')};
          UPDATE backup_state SET revision = revision + 1;
        END;`,
    ),
  );
  // Without recursive triggers, a row that REPLACE deletes would go unnoticed.
  await sql.exec(`
    PRAGMA recursive_triggers = ON;
    CREATE TEMP TABLE IF NOT EXISTS changed_rows (tableName, rowKey);
    ${triggers.join('')}`);
}

const findComparedBackup = reading((session) =>
  firstRow(session, 'SELECT 1 FROM backup_records WHERE revision IS NOT NULL'),
);

/** Must end before the shop's first change after each start. A shop with no backup to compare with pays nothing. */
export async function watchForChanges(database: Database) {
  if (await findComparedBackup(database)) await database.write(installWatch);
}

/** The rows that have changed since the last call. */
export async function takeChanges(sql: SqlDriver) {
  const changes = await sql.all<{ tableName: string; rowKey: SqlValue }>('SELECT DISTINCT * FROM changed_rows');
  await sql.exec('DELETE FROM changed_rows');
  return changes;
}
