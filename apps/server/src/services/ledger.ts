import type { PaidPlan, PurchaseStatus } from '@parchi/backend';

import { ApiError } from '../apiError';

import type { Database } from './database';
import { grantFrom } from './grant';

interface OrderRow {
  plan: PaidPlan;
  amount: number;
  autoPay: number;
  status: PurchaseStatus;
}

interface CreditRow {
  plan: PaidPlan;
  paidAt: number;
  renews: number;
  isRenewal: number;
}

export interface Receipt {
  txnId: string;
  amount: number;
  bankReference: string;
  paidAt: number;
  /** Given by `confirm`, and dated when that ran. */
  byOwner?: boolean;
}

/** What the bank has said about each order. A repeat or a late arrival is harmless. */
export function createLedger(db: Database) {
  const selectOrder = db.prepare<[string], OrderRow>(
    `SELECT plan, amount, auto_pay AS autoPay,
       CASE WHEN EXISTS (SELECT 1 FROM receipts WHERE txn_id = orders.txn_id) THEN 'success'
            WHEN failed OR revoked THEN 'failed' ELSE 'pending' END AS status
     FROM orders WHERE txn_id = ?`,
  );
  // A one-off order counts once, however many receipts name it.
  const selectCredits = db.prepare<[string], CreditRow>(
    `SELECT plan, paid_at AS paidAt, auto_pay AND NOT revoked AS renews, nth > 1 AS isRenewal
     FROM (SELECT *, row_number() OVER (PARTITION BY txn_id ORDER BY paid_at, bank_reference) AS nth
           FROM orders JOIN receipts USING (txn_id) WHERE account = ?)
     WHERE auto_pay OR nth = 1 ORDER BY paid_at, bank_reference`,
  );
  const selectReceipt = db.prepare<[string], string>('SELECT txn_id FROM receipts WHERE bank_reference = ?').pluck();
  const insertReceipt = db.prepare(
    'INSERT INTO receipts (bank_reference, txn_id, paid_at, by_owner) VALUES (?, ?, ?, ?)',
  );
  const dropOwnersReceipt = db.prepare('DELETE FROM receipts WHERE txn_id = ? AND by_owner AND paid_at >= ?');
  const moveOrder = db.prepare('UPDATE orders SET account = ? WHERE txn_id = ? AND account IN (?, ?)');

  function order(txnId: string) {
    const row = selectOrder.get(txnId);
    if (!row) throw new ApiError('not_found', 'No payment has this txnId.');
    return row;
  }

  const receive = db.transaction(({ txnId, amount, bankReference, paidAt, byOwner = false }: Receipt) => {
    const expected = order(txnId);
    if (amount !== expected.amount) throw new ApiError('wrong_amount', `This payment is for ${expected.amount} paise.`);
    const usedBy = selectReceipt.get(bankReference);
    if (usedBy === txnId) return 'repeat';
    if (usedBy) throw new ApiError('reference_used', `This bank reference has already confirmed ${usedBy}.`);
    // The bank may report, under another reference, the very debit that the owner has since confirmed by hand.
    const replaced = dropOwnersReceipt.run(txnId, paidAt).changes > 0;
    insertReceipt.run(bankReference, txnId, paidAt, Number(byOwner));
    return expected.status === 'success' && !expected.autoPay && !replaced ? 'paid_twice' : 'credited';
  });

  return {
    order,
    receive: (receipt: Receipt) => receive.immediate(receipt),
    mark(txnId: string, flag: 'failed' | 'revoked') {
      db.prepare(`UPDATE orders SET ${flag} = 1 WHERE txn_id = ?`).run(txnId);
    },
    move(txnId: string, from: string, to: string) {
      if (moveOrder.run(to, txnId, from, to).changes === 0)
        throw new ApiError('not_found', 'This code has no such payment.');
    },
    grant: (account: string) =>
      grantFrom(
        selectCredits.all(account).map((row) => ({ ...row, renews: !!row.renews, isRenewal: !!row.isRenewal })),
      ),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
