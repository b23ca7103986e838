import { randomBytes } from 'node:crypto';

import { type Offer, PAID_PLANS, type PaidPlan, type PaymentOrder } from '@parchi/backend';

import { ApiError } from '../apiError';
import type { Merchant } from '../settings';

import type { Database } from './database';
import { createOrderLimits } from './orderLimits';
import { upiLink } from './upiLink';

export function createSales(db: Database, merchant: Merchant | null) {
  const insert = db.prepare(
    `INSERT INTO orders (txn_id, account, made_for, caller, plan, amount, auto_pay, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
  );
  const checkLimits = createOrderLimits(db);

  function seller() {
    if (!merchant) throw new ApiError('payments_not_set_up', 'Payments are not set up on this server.');
    return merchant;
  }

  function offerFor(plan: PaidPlan): Offer {
    const { prices, autoPay } = seller();
    return { plan, price: prices[plan], autoPay: autoPay && plan !== 'lifetime' };
  }

  return {
    offers: () => PAID_PLANS.map(offerFor),
    start(account: string, plan: PaidPlan, caller: string): PaymentOrder {
      const offer = offerFor(plan);
      checkLimits(account, caller);
      const txnId = `PCH${randomBytes(12).toString('hex').toUpperCase()}`;
      const now = new Date();
      insert.run(txnId, account, account, caller, plan, offer.price, Number(offer.autoPay), now.getTime());
      return { txnId, link: upiLink(seller(), offer, txnId, now) };
    },
  };
}
