import type { PaidPlan } from '@parchi/backend';

export const PLAN_NAMES: Record<PaidPlan, string> = { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' };

const PERIODS = { monthly: 'month', yearly: 'year' };

export function termsOf({ plan, autoPay }: { plan: PaidPlan; autoPay: boolean }) {
  if (plan === 'lifetime') return 'One payment, for good';
  return autoPay ? `Renews each ${PERIODS[plan]} by UPI AutoPay` : `One ${PERIODS[plan]}; does not renew`;
}
