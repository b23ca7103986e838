import type { Instant } from '@parchi/rules';

import type { SqlDriver } from './database/driver';

export interface Notifier {
  schedule(id: string, at: Instant, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** Keeps reminders in the database, where the dashboard reads them. It needs no permission and no network. */
export const storedNotifier = (sql: SqlDriver): Notifier => ({
  async schedule(id, at, text) {
    await sql.all('INSERT OR REPLACE INTO reminders (id, at, text) VALUES (?, ?, ?)', [id, at, text]);
  },
  async cancel(id) {
    await sql.all('DELETE FROM reminders WHERE id = ?', [id]);
  },
});
