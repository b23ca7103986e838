import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { databasePath, openDatabase } from './services/database';
import { createLedger } from './services/ledger';
import { rupees } from './services/upiLink';
import { readSettings, type Env } from './settings';
import { bankReferenceSchema, txnIdSchema, valid } from './validation/requests';

/** The owner's way to confirm money seen on the bank statement. Safe beside a running server. */
export function confirmPayment(env: Env, typedTxnId: string, typedReference: string): string {
  const txnId = valid(txnIdSchema, typedTxnId);
  const bankReference = valid(bankReferenceSchema, typedReference);
  const { dataDir } = readSettings(env);
  if (!existsSync(databasePath(dataDir))) throw new Error(`No server data is in ${resolve(dataDir)}. Set DATA_DIR.`);
  const db = openDatabase(dataDir);
  try {
    const ledger = createLedger(db);
    const { plan, amount } = ledger.order(txnId);
    return ledger.receive({ txnId, bankReference, amount, paidAt: Date.now() }) === 'credited'
      ? `Confirmed ${txnId}: ${plan}, ₹${rupees(amount)}.`
      : `${txnId} was already confirmed. Nothing was added.`;
  } finally {
    db.close();
  }
}
