import { type Instant, lastMidnight, midnightAfter, type Payment, takingsOf } from '@parchi/rules';

import { jsonObjectOf, jsonRows } from './database/jsonRows';
import { reading } from './database/operation';
import { selectNumber } from './database/session';
import { SIGNED_AMOUNT } from './jobs/jobSql';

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

const boundsOf = (at: Instant) => [lastMidnight(at), midnightAfter(at, 1)];

export const getTakenToday = reading((session) =>
  selectNumber(session, `SELECT sum(${SIGNED_AMOUNT}) FROM payments WHERE ${ON_DAY}`, boundsOf(session.now)),
);

/** The payments and refunds of a day, newest first, and their totals. Null stands for today. */
export const getDayMoney = reading(async (session, chosen: Instant | null) => {
  const day = lastMidnight(chosen ?? session.now);
  const rows = await jsonRows<DayRow>(
    session,
    `${ROW} ORDER BY paidAt DESC, payments.key DESC`,
    `payments JOIN jobs ON jobs.key = job WHERE ${ON_DAY}`,
    boundsOf(day),
  );
  return { day, today: lastMidnight(session.now), rows, takings: takingsOf(rows) };
});
