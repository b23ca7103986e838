import type { JobFilter } from '@parchi/rules';

import { reading } from './database/operation';
import { onlyRow } from './database/session';
import { selectionOf } from './jobs/filters';
import { PAID } from './jobs/jobSql';

type Tiles = Record<'open' | 'ready' | 'today' | 'dues', number>;

const MEASURES: Record<keyof Tiles & JobFilter, string> = {
  open: 'count(*)',
  ready: 'count(*)',
  today: 'count(*)',
  dues: `coalesce(sum(estimatedCost - ${PAID}), 0)`,
};

export const getDashboard = reading((session) => {
  const tiles = Object.entries(MEASURES).map(([filter, measure]) => {
    const { table, condition, params } = selectionOf(filter as JobFilter, session.now);
    return { column: `(SELECT ${measure} FROM ${table} WHERE ${condition}) AS ${filter}`, params };
  });
  return onlyRow<Tiles>(
    session,
    `SELECT ${tiles.map(({ column }) => column).join(', ')}`,
    tiles.flatMap(({ params }) => params),
  );
});
