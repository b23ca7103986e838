import type { Grant, PaidPlan, PurchaseStatus } from '@parchi/backend';
import { hasPremium, type Instant } from '@parchi/rules';

import { reading, writing } from '../database/operation';
import { insertRows } from '../database/session';

import { selectEntitlement } from './entitlement';
import { selectCodeInUse, storeGrant, updateEntitlement } from './recoveryCodes';

export interface Purchase {
  txnId: string;
  code: string;
  plan: PaidPlan;
  link: string;
  status: PurchaseStatus;
  startedAt: Instant;
}

export interface Premium {
  code: string | null;
  grant: Grant | null;
  active: boolean;
  /** The newest payment, and every other that is still pending. Newest first. */
  purchases: Purchase[];
}

interface ServerNews {
  code: string;
  grant: Grant | null;
  statuses: { txnId: string; status: PurchaseStatus }[];
}

export const getPremium = reading(async (session): Promise<Premium> => {
  const { code, grant } = await selectCodeInUse(session);
  const purchases = await session.all<Purchase>(
    `SELECT txnId, code, plan, link, status, startedAt FROM purchases
     WHERE status = 'pending' OR key = (SELECT max(key) FROM purchases) ORDER BY key DESC`,
  );
  return {
    code,
    grant,
    active: grant !== null && hasPremium(await selectEntitlement(session), session.now),
    purchases,
  };
});

export const addPurchase = writing(async (session, purchase: Omit<Purchase, 'status' | 'startedAt'>) => {
  await insertRows(session, 'purchases', [{ ...purchase, status: 'pending', startedAt: session.now }]);
  await updateEntitlement(session);
});

/** Unsettled payments under a code that has bought nothing yet, and so has nothing else to keep it. */
export const getFirstPurchases = reading((session) =>
  session.all<Pick<Purchase, 'txnId' | 'code'>>(
    "SELECT txnId, code FROM purchases JOIN recovery_codes USING (code) WHERE status != 'success' AND recovery_codes.plan IS NULL",
  ),
);

export const movePurchase = writing(async (session, { txnId, code }: Pick<Purchase, 'txnId' | 'code'>) => {
  await session.all('UPDATE purchases SET code = ? WHERE txnId = ?', [code, txnId]);
});

/** Stores a payment's success and what it bought together. A server that knows no purchase takes nothing away. */
export const settlePurchases = writing(async (session, { code, grant, statuses }: ServerNews) => {
  for (const { txnId, status } of statuses) {
    await session.all("UPDATE purchases SET status = ? WHERE txnId = ? AND status != 'success'", [status, txnId]);
  }
  if (grant) await storeGrant(session, code, grant);
  await updateEntitlement(session);
});
