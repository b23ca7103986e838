import { parsePaymentAmount } from '@parchi/rules';

import {
  orderSchema,
  type PaidPlan,
  type PaymentOrder,
  type PriceList,
  priceListSchema,
  type PurchaseStatus,
  statusSchema,
} from '../contract';

import { request, type ServerAddress } from './request';

export interface UpiApp {
  id: string;
  name: string;
  takesMandates: boolean;
}

export type PayMethod = UpiApp | 'qr';

export interface PaymentGateway {
  prices(): Promise<PriceList>;
  listUpiApps(): Promise<UpiApp[]>;
  /** Gives the txnId. The payment is on record before any UPI app opens. */
  start(plan: PaidPlan, method: PayMethod): Promise<string>;
  /** Rejects when the server cannot say, which leaves the payment as it was. */
  status(txnId: string): Promise<PurchaseStatus>;
  /** Credits a payment to another recovery code. */
  move(txnId: string, codes: { from: string; to: string }): Promise<unknown>;
}

/** What the gateway needs from the phone that it runs on. */
export interface Payer {
  listUpiApps(): Promise<UpiApp[]>;
  openUpiApp(app: UpiApp, link: string): Promise<void>;
  recoveryCode(): Promise<string>;
  remember(order: PaymentOrder, plan: PaidPlan): Promise<void>;
}

/** `signal` cancels whichever call is under way. */
export const createPaymentGateway = (server: ServerAddress, payer: Payer, signal?: AbortSignal): PaymentGateway => ({
  prices: () => request(server, '/plans', priceListSchema, { signal }),
  listUpiApps: payer.listUpiApps,
  async start(plan, method) {
    const json = { plan, recoveryCode: await payer.recoveryCode() };
    const order = await request(server, '/payments', orderSchema, { json, signal });
    await payer.remember(order, plan);
    if (method !== 'qr') await payer.openUpiApp(method, order.link);
    return order.txnId;
  },
  status: async (txnId) =>
    (await request(server, `/payments/${encodeURIComponent(txnId)}`, statusSchema, { signal })).status,
  move: (txnId, codes) =>
    request(server, `/payments/${encodeURIComponent(txnId)}/move`, statusSchema, { json: codes, signal }),
});

/** What a link asks for, as a UPI app will read it. */
export const parseUpiLink = (link: string) => ({
  amount: parsePaymentAmount(/[?&]am=([\d.]+)/.exec(link)?.[1] ?? '').value,
  autoPay: link.startsWith('upi://mandate'),
});

/** Only the sandbox server has this route; its price list says `sandbox`. */
export const settleInSandbox = (server: ServerAddress, txnId: string, event: 'paid' | 'failed') =>
  request(server, '/sandbox/events', statusSchema, { json: { txnId, event } });
