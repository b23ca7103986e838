import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { databasePath, openDatabase } from './services/database';
import { createLedger } from './services/ledger';
import { rupees } from './services/upiLink';
import { type Env, parseSettings } from './settings';
import { bankReferenceSchema, txnIdSchema, valid } from './validation/requests';

/** The owner's way to confirm money seen on the bank statement. Safe beside a running server. */
export async function confirmPayment(
  env: Env,
  typedTxnId: string,
  typedReference: string,
  statementShows: (amount: string) => Promise<boolean>,
): Promise<string> {
  const txnId = valid(txnIdSchema, typedTxnId);
  const bankReference = valid(bankReferenceSchema, typedReference);
  const { dataDir } = parseSettings(env);
  if (!existsSync(databasePath(dataDir))) throw new Error(`No server data is in ${resolve(dataDir)}. Set DATA_DIR.`);
  const db = openDatabase(dataDir);
  try {
    const ledger = createLedger(db);
    const { plan, amount, status } = ledger.order(txnId);
    if (status === 'success') return `${txnId} was already confirmed. Nothing was added.`;
    if (!(await statementShows(`₹${rupees(amount)}`))) throw new Error('The amount must match. Nothing was added.');
    ledger.receive({ txnId, bankReference, amount, paidAt: Date.now(), byOwner: true });
    return `Confirmed ${txnId}: ${plan}, ₹${rupees(amount)}.`;
  } finally {
    db.close();
  }
}
