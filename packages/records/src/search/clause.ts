import type { Needle, SearchEntry, SearchWord } from '@parchi/rules';

import type { SqlValue } from '../database/driver';

/** A piece of SQL with its values. */
export interface Clause {
  sql: string;
  params: SqlValue[];
}

export const clause = (sql: string, ...params: SqlValue[]): Clause => ({ sql, params });

const joinedBy = (operator: string, ifNone: string) => (clauses: Clause[]) =>
  clause(`(${clauses.map(({ sql }) => sql).join(operator) || ifNone})`, ...clauses.flatMap(({ params }) => params));

export const allOf = joinedBy(' AND ', 'true');
export const anyOf = joinedBy(' OR ', 'false');
export const not = ({ sql, params }: Clause) => clause(`NOT ${sql}`, ...params);

export const within = (word: SearchWord, parts: (keyof SearchEntry)[]) =>
  word.filter(({ part }) => parts.includes(part));

/** For a table with a column for each part that the needles name. */
export const holds = ({ part, text }: Needle) => clause(`instr(${part}, ?)`, text);
export const holdsAny = (needles: Needle[]) => anyOf(needles.map(holds));
