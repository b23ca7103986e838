import type { JobFilter } from '@parchi/rules';

import { reading } from './database/operation';
import { firstRow } from './database/session';
import { selectionOf } from './jobs/filters';
import { PAID } from './jobs/selectJob';

export const getDashboard = reading(async (session) => {
  const figure = async (filter: JobFilter, measure = 'count(*)') => {
    const { table, condition, params } = selectionOf(filter, session.now);
    const query = `SELECT ${measure} AS figure FROM ${table} WHERE ${condition}`;
    return (await firstRow<{ figure: number | null }>(session, query, params))?.figure ?? 0;
  };
  const [open, ready, today, dues] = await Promise.all([
    figure('open'),
    figure('ready'),
    figure('today'),
    figure('dues', `sum(estimatedCost - ${PAID})`),
  ]);
  return { open, ready, today, dues };
});
