import { getRandomValues } from 'expo-crypto';

import {
  createPaymentGateway,
  createRecoveryCode,
  type PaidPlan,
  type PaymentGateway,
  type PayMethod,
  settleInSandbox,
} from '@parchi/backend';
import * as records from '@parchi/records';

import { onChanceToRetry } from '../device/connection';
import { listUpiApps, openUpiApp } from '../device/upi';

import { recordsApi } from './recordsApi';
import { backupStore, server } from './server';
import { runServerTask } from './serverTasks';
import type { AppStore, Thunk } from './store';

export const premiumChanged = () => recordsApi.util.invalidateTags(['Entitlement']);

const gateway =
  (): Thunk<PaymentGateway> =>
  (dispatch, _getState, { database }) => {
    let code = '';
    return createPaymentGateway(server, {
      listUpiApps,
      openUpiApp,
      recoveryCode: async () =>
        (code = await records.ensureRecoveryCode(database, createRecoveryCode(getRandomValues))),
      async remember({ txnId, link }, plan) {
        await records.addPurchase(database, { txnId, link, plan, code });
        dispatch(premiumChanged());
      },
    });
  };

export type PlanOffers = Awaited<ReturnType<typeof fetchPlanOffers>>;

async function fetchPlanOffers(payments: PaymentGateway) {
  return { ...(await payments.prices()), apps: await payments.listUpiApps().catch(() => []) };
}

export const loadPlanOffers = (): Thunk<Promise<PlanOffers | undefined>> => (dispatch) =>
  dispatch(runServerTask('prices', () => fetchPlanOffers(dispatch(gateway()))));

export const startPayment =
  (plan: PaidPlan, method: PayMethod): Thunk<Promise<string | undefined>> =>
  (dispatch) =>
    dispatch(runServerTask('payment', () => dispatch(gateway()).start(plan, method)));

/**
 * Asks after every unsettled payment, and then for what each code has paid for. Whatever goes unanswered stays as it
 * was. With 'payments', the second question is put only if the first brought news.
 */
export const syncPremium =
  (scope: 'payments' | 'everything'): Thunk =>
  async (dispatch, _getState, { database }) => {
    const { purchases } = await records.getPremium(database);

    async function newsOf({ txnId, status: before }: records.Purchase) {
      const status = await dispatch(gateway())
        .status(txnId)
        .catch(() => before);
      return status === before ? [] : [{ txnId, status }];
    }
    async function syncCode(code: string) {
      const unsettled = purchases.filter((purchase) => purchase.code === code && purchase.status !== 'success');
      const statuses = (await Promise.all(unsettled.map(newsOf))).flat();
      if (scope === 'payments' && statuses.length === 0) return;
      const { grant } = await backupStore.account(code);
      await records.settlePurchases(database, { code, grant, statuses });
      dispatch(premiumChanged());
    }
    await Promise.allSettled((await records.getRecoveryCodes(database)).map(syncCode));
  };

/** A payment begun on a new phone, before its owner found their old code, adds to that code's time. */
export const movePaymentsTo =
  (to: string): Thunk =>
  async (dispatch, _getState, { database }) => {
    for (const { txnId, code } of await records.getFirstPurchases(database)) {
      await dispatch(gateway()).move(txnId, { from: code, to });
      await records.movePurchase(database, { txnId, code: to });
    }
  };

export const answerAsSandboxBank =
  (txnId: string, event: 'paid' | 'failed'): Thunk =>
  async (dispatch) => {
    await settleInSandbox(server, txnId, event);
    await dispatch(syncPremium('payments'));
  };

/** Catches up on launch, on return to the app and on reconnection. */
export function followPremium({ dispatch }: AppStore) {
  const sync = () => void dispatch(syncPremium('everything'));
  sync();
  return onChanceToRetry(sync);
}
