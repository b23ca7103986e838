import { parseSearch, type SearchEntry, type SearchWord } from '@parchi/rules';

import type { Session } from '../database/session';

import { allOf, anyOf, clause, holdsAny, not, within } from './clause';

export interface NameMatch {
  /** The customer's. */
  id: string;
  phone: string;
  /** The one that matched, which may be a relative's on the same number. */
  name: string;
}

/** Digits beside a name may be part of the number, as in "ravi 3210". */
function holdsWord(word: SearchWord, parts: (keyof SearchEntry)[]) {
  const inPhone = within(word, ['text'])
    .filter(({ text }) => /^\d+$/.test(text))
    .map(({ text }) => clause('instr((SELECT phone FROM customers WHERE key = customer), ?)', text));
  return anyOf([holdsAny(within(word, parts)), ...inPhone]);
}

/**
 * The names used on any number that match, by the rule of the job search: as typed, then by sound, and the latest
 * visitor first. A spelling that the operator has corrected still matches, and gives the corrected name.
 */
export async function matchNames(session: Session, typed: string, limit: number) {
  const words = parseSearch(typed)?.words.sort((one, other) => one.length - other.length);
  if (!words) return [];
  const asTyped = allOf(words.map((word) => holdsWord(word, ['text'])));
  const bySound = allOf([allOf(words.map((word) => holdsWord(word, ['text', 'sounds']))), not(asTyped)]);
  const sounded = words.flat().some(({ part }) => part === 'sounds');

  const matches = new Map<string, NameMatch>();
  for (const { sql, params } of sounded ? [asTyped, bySound] : [asTyped]) {
    if (matches.size >= limit) break;
    const rows = await session.all<NameMatch>(
      `SELECT DISTINCT customers.id, phone,
         iif(used.name IN (SELECT value FROM json_each(formerNames)), customers.name, used.name) AS name
       FROM customer_names used INDEXED BY customer_names_by_use CROSS JOIN customers ON key = customer
       WHERE ${sql} ORDER BY lastUsed DESC LIMIT ?`,
      [...params, limit],
    );
    for (const row of rows) matches.set(`${row.phone} ${row.name}`, row);
  }
  return [...matches.values()].slice(0, limit);
}
