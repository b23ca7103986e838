import type { JobFilter } from '@parchi/rules';

import { reading } from './database/operation';
import { selectNumber } from './database/session';
import { selectionOf } from './jobs/filters';
import { PAID } from './jobs/selectJob';

export const getDashboard = reading(async (session) => {
  const figure = (filter: JobFilter, measure = 'count(*)') => {
    const { table, condition, params } = selectionOf(filter, session.now);
    return selectNumber(session, `SELECT ${measure} FROM ${table} WHERE ${condition}`, params);
  };
  const [open, ready, today, dues] = await Promise.all([
    figure('open'),
    figure('ready'),
    figure('today'),
    figure('dues', `sum(estimatedCost - ${PAID})`),
  ]);
  return { open, ready, today, dues };
});
