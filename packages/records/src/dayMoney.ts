import { daysAfter, type Instant, lastMidnight, type Paise, type Payment, takingsOf } from '@parchi/rules';

import { reading } from './database/operation';
import { firstRow } from './database/session';
import { jsonObjectOf, SIGNED_AMOUNT } from './jobs/selectJob';

export interface DayRow extends Payment {
  jobId: string;
  jobNumber: string;
  customerName: string;
}

const ON_DAY = 'paidAt >= ? AND paidAt < ?';
const ROW = jsonObjectOf(['amount', 'method', 'kind', 'paidAt', 'note', 'jobNumber', 'customerName'], {
  id: 'payments.id',
  jobId: 'jobs.id',
});

const boundsOf = (at: Instant) => [lastMidnight(at), daysAfter(lastMidnight(at), 1)];

export const getTakenToday = reading(async (session) => {
  const query = `SELECT sum(${SIGNED_AMOUNT}) AS total FROM payments WHERE ${ON_DAY}`;
  return (await firstRow<{ total: Paise | null }>(session, query, boundsOf(session.now)))?.total ?? 0;
});

/** The payments and refunds of a day, newest first, and their totals. Null stands for today. */
export const getDayMoney = reading(async (session, chosen: Instant | null) => {
  const day = lastMidnight(chosen ?? session.now);
  const found = await firstRow<{ json: string }>(
    session,
    `SELECT json_group_array(${ROW} ORDER BY paidAt DESC, payments.key DESC) AS json
     FROM payments JOIN jobs ON jobs.key = job WHERE ${ON_DAY}`,
    boundsOf(day),
  );
  const rows: DayRow[] = JSON.parse(found?.json ?? '[]');
  return { day, today: lastMidnight(session.now), rows, takings: takingsOf(rows) };
});
