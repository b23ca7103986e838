import { getRandomValues } from 'expo-crypto';

import { createPaymentGateway, createRecoveryCode, type Payer, type PaymentGateway } from '@parchi/backend';
import * as records from '@parchi/records';

import { listUpiApps, openUpiApp } from '../../device/upi';
import { recordsApi } from '../recordsApi';
import { server } from '../server/server';
import type { Thunk } from '../store';

export const premiumChanged = () => recordsApi.util.invalidateTags(['Entitlement']);

export const gateway =
  (signal?: AbortSignal): Thunk<PaymentGateway> =>
  (dispatch, _getState, { database }) => {
    let code = '';
    const payer: Payer = {
      listUpiApps,
      openUpiApp,
      recoveryCode: async () =>
        (code = await records.ensureRecoveryCode(database, createRecoveryCode(getRandomValues))),
      async remember({ txnId, link }, plan) {
        await records.addPurchase(database, { txnId, link, plan, code });
        dispatch(premiumChanged());
      },
    };
    return createPaymentGateway(server, payer, signal);
  };
