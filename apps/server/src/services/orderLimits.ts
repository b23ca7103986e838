import { ApiError } from '../apiError';

import type { Database } from './database';

type Count = { today: number; ever: number };

const DAY_MS = 24 * 60 * 60 * 1000;
const FOR_ACCOUNT: Count = { today: 20, ever: 200 };
/** Wider, because a mobile network puts many shops behind one address. */
const FOR_CALLER: Count = { today: 100, ever: 2000 };

/** No order is ever dropped, since its money may yet arrive. So it is new ones that are refused. */
export function createOrderLimits(db: Database) {
  const unpaidBy = (column: 'made_for' | 'caller') =>
    db.prepare<[number, string], Count>(
      `SELECT total(created_at > ?) AS today, count(*) AS ever FROM orders WHERE ${column} = ? AND caller IS NOT NULL`,
    );
  const [byAccount, byCaller] = [unpaidBy('made_for'), unpaidBy('caller')];
  const selectPaid = db.prepare(
    'SELECT 1 FROM orders JOIN receipts USING (txn_id) WHERE account = @account AND made_for = @account',
  );
  const reached = (limit: Count, count?: Count) => count && (count.today >= limit.today || count.ever >= limit.ever);

  return (account: string, caller: string) => {
    const since = Date.now() - DAY_MS;
    // A stranger at the same address must not keep a paying shop from renewing.
    const callerIsFull = !selectPaid.get({ account }) && reached(FOR_CALLER, byCaller.get(since, caller));
    if (callerIsFull || reached(FOR_ACCOUNT, byAccount.get(since, account))) {
      throw new ApiError('too_many_orders', 'Too many payments were started and left unpaid.');
    }
  };
}
