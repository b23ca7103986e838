import type { PaidPlan, PurchaseStatus } from '@parchi/backend';

import { ApiError } from '../apiError';

import { createAccounts } from './accounts';
import type { Database } from './database';

interface OrderRow {
  plan: PaidPlan;
  amount: number;
  autoPay: number;
  status: PurchaseStatus;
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
  const selectReceipt = db.prepare<[string], string>('SELECT txn_id FROM receipts WHERE bank_reference = ?').pluck();
  const insertReceipt = db.prepare(
    'INSERT INTO receipts (bank_reference, txn_id, paid_at, by_owner) VALUES (?, ?, ?, ?)',
  );
  const dropOwnersReceipt = db.prepare('DELETE FROM receipts WHERE txn_id = ? AND by_owner AND paid_at >= ?');
  const forgetCaller = db.prepare('UPDATE orders SET caller = NULL WHERE txn_id = ?');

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
    forgetCaller.run(txnId);
    return expected.status === 'success' && !expected.autoPay && !replaced ? 'paid_twice' : 'credited';
  });

  return {
    ...createAccounts(db),
    order,
    receive: (receipt: Receipt) => receive.immediate(receipt),
    mark(txnId: string, flag: 'failed' | 'revoked') {
      db.prepare(`UPDATE orders SET ${flag} = 1 WHERE txn_id = ?`).run(txnId);
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
