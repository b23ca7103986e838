import type { PaidPlan } from '@parchi/backend';
import { msg, t, translated } from '@parchi/rules';

export const PLAN_NAMES = translated<PaidPlan>({
  monthly: msg('Monthly'),
  yearly: msg('Yearly'),
  lifetime: msg('Lifetime'),
});

export function termsOf({ plan, autoPay }: { plan: PaidPlan; autoPay: boolean }) {
  if (plan === 'lifetime') return t('One payment, for good');
  if (plan === 'monthly') return autoPay ? t('Renews each month by UPI AutoPay') : t('One month; does not renew');
  return autoPay ? t('Renews each year by UPI AutoPay') : t('One year; does not renew');
}
