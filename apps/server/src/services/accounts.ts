import type { PaidPlan } from '@parchi/backend';

import { ApiError } from '../apiError';

import type { Database } from './database';
import { grantFrom, isInForce } from './grant';

interface CreditRow {
  txnId: string;
  reference: string;
  plan: PaidPlan;
  paidAt: number;
  renews: number;
  isRenewal: number;
}

const PENDING_MS = 7 * 24 * 60 * 60 * 1000;
const MOST_RECEIPTS = 20;
const IS_PAID = 'EXISTS (SELECT 1 FROM receipts WHERE txn_id = orders.txn_id)';

/** What each account has paid for. */
export function createAccounts(db: Database) {
  // A one-off order counts once, however many receipts name it.
  const selectCredits = db.prepare<[string], CreditRow>(
    `SELECT txn_id AS txnId, bank_reference AS reference, plan, paid_at AS paidAt,
       auto_pay AND NOT revoked AS renews, nth > 1 AS isRenewal
     FROM (SELECT *, row_number() OVER (PARTITION BY txn_id ORDER BY paid_at, bank_reference) AS nth
           FROM orders JOIN receipts USING (txn_id) WHERE account = ?)
     WHERE auto_pay OR nth = 1 ORDER BY paid_at, bank_reference`,
  );
  const selectPending = db.prepare(
    `SELECT 1 FROM orders WHERE account = ? AND created_at > ? AND NOT (failed OR revoked OR ${IS_PAID})`,
  );
  const anchor = db.prepare(`UPDATE orders SET anchored = 1 WHERE account = ? AND NOT anchored AND ${IS_PAID}`);
  const selectOwner = db.prepare<[string], { account: string; anchored: number }>(
    'SELECT account, anchored FROM orders WHERE txn_id = ?',
  );
  const moveOrder = db.prepare('UPDATE orders SET account = ? WHERE txn_id = ?');

  const grantOf = (credits: CreditRow[]) =>
    grantFrom(credits.map((row) => ({ ...row, renews: !!row.renews, isRenewal: !!row.isRenewal })));

  return {
    standing(account: string) {
      const credits = selectCredits.all(account);
      const paidFor = grantOf(credits);
      const firstDebits = credits.filter(({ isRenewal }) => !isRenewal).slice(-MOST_RECEIPTS);
      return {
        grant: paidFor,
        premium: isInForce(paidFor),
        pending: selectPending.get(account, Date.now() - PENDING_MS) !== undefined,
        receipts: firstDebits.map(({ txnId, reference }) => ({ txnId, reference })),
      };
    },
    /** Comes before every upload. From then on the account's payments cannot move, and so pay for no other. */
    claimStorage(account: string) {
      if (!isInForce(grantOf(selectCredits.all(account))))
        throw new ApiError('premium_needed', 'Uploading needs Premium.');
      anchor.run(account);
    },
    move(txnId: string, from: string, to: string) {
      const order = selectOwner.get(txnId);
      if (order?.account === to) return;
      if (order?.account !== from) throw new ApiError('not_found', 'This code has no such payment.');
      if (order.anchored) throw new ApiError('payment_in_use', 'This payment pays for the backups of its code.');
      moveOrder.run(to, txnId);
    },
  };
}
