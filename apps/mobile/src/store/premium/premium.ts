import { type PaidPlan, type PayMethod, type PriceList, settleInSandbox, type UpiApp } from '@parchi/backend';
import * as records from '@parchi/records';

import { logError } from '../errorLog';
import { server } from '../server/server';
import { runServerTask } from '../server/serverTasks';
import type { Thunk } from '../store';

import { checkPremiumNow } from './followPremium';
import { gateway, premiumChanged } from './paymentGateway';
import { fetchPremium } from './premiumSync';

export type PlanOffers = PriceList & { apps: UpiApp[] };

export const loadPlanOffers = (): Thunk<Promise<PlanOffers | undefined>> => (dispatch) =>
  dispatch(
    runServerTask('prices', async ({ signal }) => {
      const payments = dispatch(gateway(signal));
      const prices = await payments.prices();
      // The QR can be paid without the list.
      return { ...prices, apps: (await payments.listUpiApps().catch(logError)) ?? [] };
    }),
  );

/** What the shop has as the server now sees it. A renewal or a late payment may have made a sale needless. */
export const checkBeforeSale =
  (): Thunk<Promise<records.Premium | undefined>> =>
  (dispatch, _getState, { database }) =>
    dispatch(
      runServerTask('payment', async ({ signal }) => {
        await dispatch(fetchPremium('everything', signal));
        return records.getPremium(database);
      }),
    );

export const startPayment =
  (plan: PaidPlan, method: PayMethod): Thunk<Promise<string | undefined>> =>
  (dispatch) =>
    dispatch(runServerTask('payment', ({ signal }) => dispatch(gateway(signal)).start(plan, method))).finally(
      checkPremiumNow,
    );

export const putAwayPayment =
  (txnId: string): Thunk =>
  async (dispatch, _getState, { database }) => {
    await records.putAwayPurchase(database, txnId);
    dispatch(premiumChanged());
  };

export async function answerAsSandboxBank(txnId: string, event: 'paid' | 'failed') {
  await settleInSandbox(server, txnId, event);
  checkPremiumNow();
}
