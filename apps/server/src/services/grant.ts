import { addMonths } from 'date-fns/addMonths';

import type { Grant, PaidPlan } from '@parchi/backend';

export interface Credit {
  plan: PaidPlan;
  paidAt: number;
  /** Paid under a mandate, and that mandate still stands. */
  renews: boolean;
  /** A mandate's second or later debit. */
  isRenewal: boolean;
}

const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** What a shop's payments add up to. It is worked out afresh each time, so the order of callbacks cannot matter. */
export function grantFrom(oldestFirst: Credit[]): Grant | null {
  const latest = oldestFirst.at(-1);
  if (!latest) return null;
  const renews = oldestFirst.some((credit) => credit.renews);
  if (oldestFirst.some(({ plan }) => plan === 'lifetime')) return { plan: 'lifetime', validUntil: null, renews };

  // Months are counted from the start of an unbroken run, so a plan begun on the 31st does not slip to the 28th.
  let start = 0;
  let months = 0;
  let yearPaidUntil = 0;
  const paidUntil = () => addMonths(start, months).getTime();
  for (const { plan, paidAt, isRenewal } of oldestFirst) {
    if (paidAt > paidUntil() + (isRenewal ? GRACE_MS : 0)) [start, months] = [paidAt, 0];
    months += plan === 'yearly' ? 12 : 1;
    if (plan === 'yearly') yearPaidUntil = paidUntil();
  }
  // A month added to a year that is still running does not make it a monthly plan.
  const plan = yearPaidUntil > latest.paidAt + (latest.isRenewal ? GRACE_MS : 0) ? 'yearly' : latest.plan;
  return { plan, validUntil: paidUntil() + (renews ? GRACE_MS : 0), renews };
}

export const isInForce = (grant: Grant | null) => grant !== null && (grant.validUntil ?? Infinity) > Date.now();
