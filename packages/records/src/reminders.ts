import type { Instant } from '@parchi/rules';

import type { SqlDriver } from './database/driver';

export interface Notifier {
  schedule(id: string, at: Instant, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Scheduled {
  id: string;
  at: Instant;
  text: string;
}

export async function storeReminders(sql: SqlDriver, reminders: Scheduled[]) {
  await sql.all(
    `INSERT OR REPLACE INTO reminders (id, at, text)
     SELECT value ->> 'id', value ->> 'at', value ->> 'text' FROM json_each(?)`,
    [JSON.stringify(reminders)],
  );
}

/** Keeps reminders in the database, where To tell reads them. It needs no permission and no network. */
export const storedNotifier = (sql: SqlDriver): Notifier => ({
  schedule: (id, at, text) => storeReminders(sql, [{ id, at, text }]),
  async cancel(id) {
    await sql.all('DELETE FROM reminders WHERE id = ?', [id]);
  },
});
