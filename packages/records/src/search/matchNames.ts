import { parseSearch, type SearchEntry, type SearchWord } from '@parchi/rules';

import { queryRows } from '../database/jsonRows';
import type { Session } from '../database/session';

import { bitsOf, combined } from './bits';
import { allOf, anyOf, clause, holdsAny, not, within } from './clause';
import { openSieve } from './openSieve';
import { walkCandidates } from './walkCandidates';

interface NameMatch {
  /** The customer's. */
  id: string;
  phone: string;
  writtenPhone: string | null;
  /** The one that matched, which may be a relative's on the same number. */
  name: string;
}

const RANKS: (keyof SearchEntry)[][] = [['text'], ['text', 'sounds']];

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
  const words = parseSearch(typed)?.words.map((word) => within(word, RANKS.flat()));
  if (!words) return [];
  const sieve = await openSieve(session, words);
  const matches = new Map<string, NameMatch>();
  let closer = clause('false');
  for (const parts of RANKS) {
    if (matches.size >= limit) break;
    const holdsAll = allOf(words.map((word) => holdsWord(word, parts)));
    const { sql, params } = allOf([holdsAll, not(closer)]);
    // A name is in the text of the job that last used it. One that no job has is under 0.
    const inJobs = combined(
      words.map((word) => sieve(within(word, parts))),
      'and',
    );
    const rows = await walkCandidates(combined([inJobs, bitsOf([0])], 'or'), Infinity, limit, (keys, wanted) =>
      queryRows<NameMatch>(
        session,
        ['id', 'phone', 'writtenPhone', 'name'],
        `SELECT DISTINCT customers.id, phone, writtenPhone,
           iif(used.name IN (SELECT value FROM json_each(formerNames)), customers.name, used.name) AS name
         FROM customer_names used CROSS JOIN customers ON key = customer
         WHERE lastUsed IN (SELECT value FROM json_each(?)) AND ${sql} ORDER BY lastUsed DESC LIMIT ?`,
        [JSON.stringify(keys), ...params, wanted],
      ),
    );
    for (const row of rows) matches.set(`${row.phone} ${row.name}`, row);
    closer = holdsAll;
  }
  return [...matches.values()].slice(0, limit);
}
