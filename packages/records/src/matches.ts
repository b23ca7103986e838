import { type PastJob, peopleOn, phoneFragment } from '@parchi/rules';

import { jsonObjectOf, jsonRows } from './database/jsonRows';
import { reading } from './database/operation';
import type { Session } from './database/session';
import { recentJobsAs } from './history';
import { matchNames } from './search/matchNames';

export interface PersonMatch {
  name: string;
  phone: string;
  writtenPhone?: string | null;
}

const MAX_MATCHES = 5;
/** So that a number under which a shop puts every walk-in leaves room for others. */
const MAX_NAMES_OF_ONE = 4;

/** Customers whose number begins or ends with the typed digits, the latest visitor first. `row` is a JSON object. */
export async function selectByNumber<Row>(session: Session, row: string, typed: string, limit: number) {
  const fragment = phoneFragment(typed);
  if (!fragment) return [];
  // ":" is the character after "9".
  const starts = fragment.starts.map(() => 'UNION SELECT key, latestJob FROM customers WHERE phone >= ? AND phone < ?');
  return jsonRows<Row>(
    session,
    `${row} ORDER BY latestJob DESC`,
    `customers WHERE key IN (SELECT key FROM (
       SELECT key, latestJob FROM customers WHERE substr(phone, -4) = substr(?, -4) AND phone GLOB '*' || ?
       ${starts.join(' ')} ORDER BY latestJob DESC LIMIT ${limit}
     ))`,
    [fragment.end, fragment.end, ...fragment.starts.flatMap((start) => [start, `${start}:`])],
  );
}

const firstMatches = (groups: PersonMatch[][]) => {
  const matches = groups.flatMap((names) => names.slice(0, MAX_NAMES_OF_ONE)).slice(0, MAX_MATCHES);
  return { matches, more: groups.flat().length > matches.length };
};

/** Each name used on the numbers that part of a number could be. */
export const matchPeopleByNumber = reading(async (session, typed: string) => {
  const row = jsonObjectOf(['phone', 'writtenPhone', 'name'], {
    formerNames: 'json(formerNames)',
    jobs: recentJobsAs(['customerName']),
  });
  type Row = PersonMatch & { formerNames: string[]; jobs: Pick<PastJob, 'customerName'>[] };
  const rows = await selectByNumber<Row>(session, row, typed, MAX_MATCHES + 1);
  return firstMatches(
    rows.map(({ formerNames, jobs, ...customer }) =>
      peopleOn(customer.name, formerNames, jobs).map(({ name }) => ({ ...customer, name })),
    ),
  );
});

export const matchPeopleByName = reading(async (session, typed: string) =>
  firstMatches((await matchNames(session, typed, MAX_MATCHES + 1)).map((match) => [match])),
);
