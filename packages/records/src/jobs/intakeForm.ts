import { type Intake, itemOf } from '@parchi/rules';

import { firstRow, type Session } from '../database/session';

/** The row that holds these terms and the intake's items. Jobs share it, and it never changes. */
export async function formKeyFor(session: Session, terms: string, { deviceKind, checklist }: Intake) {
  const form = [terms, deviceKind, JSON.stringify(checklist.map(itemOf))];
  const keyFrom = async (sql: string) => (await firstRow<{ key: number }>(session, sql, form))?.key;
  return (
    (await keyFrom('SELECT key FROM intake_forms WHERE terms = ? AND deviceKind = ? AND checkItems = ?')) ??
    (await keyFrom('INSERT INTO intake_forms (terms, deviceKind, checkItems) VALUES (?, ?, ?) RETURNING key')) ??
    null
  );
}
