import type { PaidPlan } from '@parchi/backend';
import type { Premium } from '@parchi/records';
import { t } from '@parchi/rules';

import { describePlan } from '../../components/premium/planWords';

export function termsOf({ plan, autoPay }: { plan: PaidPlan; autoPay: boolean }) {
  if (plan === 'lifetime') return t('One payment, for good');
  if (plan === 'monthly') return autoPay ? t('Renews each month by UPI AutoPay') : t('One month; does not renew');
  return autoPay ? t('Renews each year by UPI AutoPay') : t('One year; does not renew');
}

/** Why a payment may not be wanted after all. `seen` is what the screen showed when Pay was pressed. */
export function doubtsAbout(premium: Premium, seen: Premium) {
  const { purchases, grant, active } = premium;
  return [
    active && !seen.active && t('Premium is already active. {plan}', { plan: describePlan(premium) }),
    purchases[0]?.status === 'pending' &&
      t('Your last payment is still pending. If money has left your account, wait for it instead of paying twice.'),
    grant?.renews && t('Your AutoPay goes on as well, until you cancel it in your UPI app.'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
