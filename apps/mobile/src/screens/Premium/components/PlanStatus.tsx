import type { Premium } from '@parchi/records';
import { formatDate, FREE_JOB_LIMIT, t } from '@parchi/rules';
import { Card, Text } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { PLAN_NAMES } from '../plans';

export function PlanStatus({ premium: { grant, active } }: { premium: Premium }) {
  const { data: jobsLeft } = recordsApi.useJobsLeftQuery();
  const end = grant?.validUntil && formatDate(grant.validUntil);

  if (grant && active) {
    const plan = PLAN_NAMES[grant.plan];
    return (
      <Card title={t('Premium active')} stripe="good">
        <Text>
          {end ? t('{plan} plan, until {end}.', { plan, end }) : t('{plan} plan.', { plan })}{' '}
          {t('Unlimited job cards and encrypted backup.')}
        </Text>
        {grant.renews && (
          <Text kind="caption" tone="secondary">
            {end
              ? t('AutoPay is on. To stop it, cancel the mandate in your UPI app.')
              : t('An earlier AutoPay is still on. Cancel it in your UPI app, as you no longer need it.')}
          </Text>
        )}
      </Card>
    );
  }
  return (
    <Card
      title={end ? t('Premium ended on {end}', { end }) : t('Free plan')}
      stripe={jobsLeft === 0 ? 'warning' : 'info'}
    >
      {typeof jobsLeft === 'number' && (
        <Text>
          {jobsLeft === 0
            ? t('All {limit} free job cards are used. Your existing jobs keep working.', { limit: FREE_JOB_LIMIT })
            : t('{jobsLeft} of {limit} free job cards left.', { jobsLeft, limit: FREE_JOB_LIMIT })}
        </Text>
      )}
      <Text kind="caption" tone="secondary">
        {t('Premium gives unlimited job cards, and an encrypted backup that you can restore on a new phone.')}
      </Text>
    </Card>
  );
}
