import type { PaidPlan } from '@parchi/backend';
import type { HeldCode } from '@parchi/records';
import { formatDate, msg, t, translated } from '@parchi/rules';

export const PLAN_NAMES = translated<PaidPlan>({
  monthly: msg('Monthly'),
  yearly: msg('Yearly'),
  lifetime: msg('Lifetime'),
});

/** Enough to tell two codes apart, on paper too. */
export const endOfCode = (code: string) => code.slice(-4);

export function describePlan({ grant, active }: Pick<HeldCode, 'grant' | 'active'>) {
  if (!grant) return t('No payment has been confirmed yet.');
  const plan = PLAN_NAMES[grant.plan];
  if (grant.validUntil === null) return t('{plan} plan.', { plan });
  const end = formatDate(grant.validUntil);
  return active ? t('{plan} plan, until {end}.', { plan, end }) : t('The plan ended on {end}.', { end });
}
