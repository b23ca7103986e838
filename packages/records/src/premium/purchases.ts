import type { PaidPlan, PurchaseStatus } from '@parchi/backend';
import type { Instant } from '@parchi/rules';

import { reading, writing } from '../database/operation';
import { insertRows, type Session } from '../database/session';

import { type Standing, storeStanding, updateEntitlement } from './recoveryCodes';

export interface StoredPurchase {
  txnId: string;
  /** The code that the server has it under. */
  code: string;
  begunUnder: string;
  /** The code that it is to pay for. Until it is paid, a first payment follows the code in use. */
  meantFor: string;
  plan: PaidPlan;
  link: string;
  status: PurchaseStatus;
  startedAt: Instant;
  /** The bank's, once it is paid. */
  reference: string | null;
  putAway: number;
}

type NewPurchase = Pick<StoredPurchase, 'txnId' | 'code' | 'plan' | 'link'>;

interface ServerNews extends Standing {
  statuses: { txnId: string; status: PurchaseStatus }[];
  receipts?: { txnId: string; reference: string }[];
}

/** An older payment that is paid late still counts, since the code's account tells of it. */
const MOST_ASKED_AFTER = 10;

/** Newest first. */
export const selectPurchases = (session: Session) =>
  session.all<StoredPurchase>(
    `SELECT txnId, purchases.code, begunUnder, purchases.plan, link, status, startedAt, reference, putAway,
       CASE WHEN status = 'success' THEN purchases.code
            WHEN origin.plan IS NULL THEN (SELECT code FROM recovery_codes WHERE inUse)
            ELSE begunUnder END AS meantFor
     FROM purchases LEFT JOIN recovery_codes origin ON origin.code = begunUnder ORDER BY purchases.key DESC`,
  );

/** Those that were put away or have failed are among them, since their money may yet arrive. */
export const getUnsettledPurchases = reading(async (session) =>
  (await selectPurchases(session)).filter(({ status }) => status !== 'success').slice(0, MOST_ASKED_AFTER),
);

export const addPurchase = writing(async (session, purchase: NewPurchase) => {
  const row = { ...purchase, begunUnder: purchase.code, status: 'pending', startedAt: session.now };
  await insertRows(session, 'purchases', [row]);
  await updateEntitlement(session);
});

export const putAwayPurchase = writing(async (session, txnId: string) => {
  await session.all('UPDATE purchases SET putAway = 1 WHERE txnId = ?', [txnId]);
  await updateEntitlement(session);
});

export const movePurchase = writing(async (session, { txnId, code }: Pick<StoredPurchase, 'txnId' | 'code'>) => {
  await session.all('UPDATE purchases SET code = ? WHERE txnId = ?', [code, txnId]);
});

/** Stores a payment's success and what it bought together. */
export const settlePurchases = writing(async (session, { statuses, receipts = [], ...standing }: ServerNews) => {
  for (const { txnId, status } of statuses) {
    await session.all("UPDATE purchases SET status = ? WHERE txnId = ? AND status != 'success'", [status, txnId]);
  }
  await session.all(
    `UPDATE purchases SET status = 'success', code = ?, reference = value ->> 'reference'
     FROM json_each(?) WHERE txnId = value ->> 'txnId'`,
    [standing.code, JSON.stringify(receipts)],
  );
  await storeStanding(session, standing);
});
