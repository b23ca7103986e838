import { type Device, type EarlierPrice, lastPriceOf, type Paise, repairKey } from '@parchi/rules';

import { queryRows } from './database/jsonRows';
import { reading } from './database/operation';

/** How far back extra words are looked through. The very same problem is found however old it is. */
const RECENT_ON_MODEL = 100;
const RECENT_JOBS = 100;
// Worded as in the schema, or SQLite would not use the indexes on them.
const IS_PRICED = `estimatedCost > 0 AND status != 'cancelled'`;
const IS_CHARGED = `(status = 'delivered' OR NOT owing)`;
const MODEL = `substr(repairKey, 1, instr(repairKey, ','))`;

const latest = (condition: string, limit: number) =>
  `SELECT * FROM (SELECT key, repairKey, problem, estimatedCost AS amount, ${IS_CHARGED} AS charged FROM jobs
     WHERE ${IS_PRICED} AND ${condition} ORDER BY key DESC LIMIT ${limit})`;

/** What the shop last charged, or else quoted, for these problems on this model. */
export const getLastPrice = reading(async (session, repair: Device & { problem: string }) => {
  const key = repairKey(repair);
  if (!key) return null;
  const [model, ...problems] = key.split(',');
  const rows = await queryRows<Omit<EarlierPrice, 'charged'> & { charged: number }>(
    session,
    ['problem', 'amount', 'charged'],
    `SELECT max(key), problem, amount, charged FROM (
       ${latest('repairKey = ?', 1)} UNION ALL ${latest(`repairKey = ? AND ${IS_CHARGED}`, 1)}
       UNION ALL ${latest(`${MODEL} = ?`, RECENT_ON_MODEL)}
     ) WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(substr(repairKey, instr(repairKey, ',')), value))
     GROUP BY repairKey, charged ORDER BY 1 DESC`,
    [key, key, `${model},`, JSON.stringify(problems)],
  );
  return lastPriceOf(
    repair.problem,
    rows.map((row) => ({ ...row, charged: row.charged === 1 })),
  );
});

/** The advances taken more than once lately, the most frequent first. Paying the whole price is no habit of amount. */
export const getUsualAdvances = reading(async (session) => {
  const rows = await queryRows<{ amount: Paise }>(
    session,
    ['amount'],
    `SELECT amount FROM jobs CROSS JOIN payments ON job = jobs.key
     WHERE jobs.key BETWEEN (SELECT max(key) FROM jobs) - ${RECENT_JOBS} AND (SELECT max(key) FROM jobs)
       AND kind = 'advance' AND amount IS NOT estimatedCost
     GROUP BY amount HAVING count(*) > 1 ORDER BY count(*) DESC, max(job) DESC`,
  );
  return rows.map(({ amount }) => amount);
});
