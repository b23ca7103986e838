import { BackendError, isOutage } from '@parchi/backend';
import * as records from '@parchi/records';

import { backupStore } from '../server/server';
import type { Thunk } from '../store';

import { gateway, premiumChanged } from './paymentGateway';
import { checked } from './premiumCheck';

/** With 'payments', a code's account is asked for only if one of its payments has news. */
export type SyncScope = 'payments' | 'everything';

/** The server's "no" about one payment must not hold up the others. */
function unlessRefused(error: unknown) {
  if (!(error instanceof BackendError) || isOutage(error)) throw error;
  return undefined;
}

/** Lets every piece finish. A failure on this phone is then thrown ahead of any of the server's. */
async function finishAll(work: Promise<unknown>[]) {
  const errors = (await Promise.allSettled(work)).flatMap((end): unknown[] => ('reason' in end ? [end.reason] : []));
  if (errors.length > 0) throw errors.find((error) => !(error instanceof BackendError)) ?? errors[0];
}

/** A first payment goes to the code now in use, and comes back when that change is undone. */
const movePayments =
  (signal?: AbortSignal): Thunk =>
  async (dispatch, _getState, { database }) => {
    for (const { txnId, code, meantFor } of await records.getUnsettledPurchases(database)) {
      if (code === meantFor) continue;
      const moved = await dispatch(gateway(signal))
        .move(txnId, { from: code, to: meantFor })
        .then(() => true, unlessRefused);
      if (moved) await records.movePurchase(database, { txnId, code: meantFor });
    }
  };

/** Asks after every unsettled payment, and then for what each code has paid for. What goes unanswered stays as it was. */
export const fetchPremium =
  (scope: SyncScope, signal?: AbortSignal): Thunk =>
  async (dispatch, _getState, { database }) => {
    await dispatch(movePayments(signal));
    const codes = await records.getRecoveryCodes(database);
    const unsettled = await records.getUnsettledPurchases(database);
    const unknown: string[] = [];

    async function newsOf({ txnId, status: before }: (typeof unsettled)[number]) {
      const status = await dispatch(gateway(signal)).status(txnId).catch(unlessRefused);
      if (!status) unknown.push(txnId);
      return status && status !== before ? [{ txnId, status }] : [];
    }
    async function syncCode(code: string) {
      const begunHere = unsettled.filter((purchase) => purchase.code === code);
      const statuses = (await Promise.all(begunHere.map(newsOf))).flat();
      if (scope === 'payments' && statuses.length === 0) return;
      const { grant, premium, pending, receipts } = await backupStore.account(code, signal);
      await records.settlePurchases(database, { code, grant, premium, receipts, statuses });
      dispatch(premiumChanged());
      const clockIsAhead = premium && (grant?.validUntil ?? Infinity) <= Date.now();
      if (code === codes[0]) dispatch(checked({ clockIsAhead, pendingElsewhere: pending && begunHere.length === 0 }));
    }
    await finishAll(codes.map(syncCode));
    dispatch(checked({ unknown, unanswered: false, failure: undefined }));
  };

/** The same, for a check that nobody waits on. Gives whether the server answered, and throws only this phone's errors. */
export const syncPremium =
  (scope: SyncScope): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await dispatch(fetchPremium(scope));
      return true;
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      dispatch(checked({ unanswered: true, clockIsAhead: false, pendingElsewhere: false }));
      return false;
    }
  };
