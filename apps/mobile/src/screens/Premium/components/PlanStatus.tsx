import type { Premium } from '@parchi/records';
import { formatDate, FREE_JOB_LIMIT } from '@parchi/rules';
import { Card, Text } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { PLAN_NAMES } from '../plans';

export function PlanStatus({ premium: { grant, active } }: { premium: Premium }) {
  const { data: jobsLeft } = recordsApi.useJobsLeftQuery();
  const end = grant?.validUntil && formatDate(grant.validUntil);

  if (grant && active) {
    return (
      <Card title="Premium active" stripe="good">
        <Text>{`${PLAN_NAMES[grant.plan]} plan${end ? `, until ${end}` : ''}. Unlimited job cards and encrypted backup.`}</Text>
        {grant.renews && (
          <Text kind="caption" tone="secondary">
            {end
              ? 'AutoPay is on. To stop it, cancel the mandate in your UPI app.'
              : 'An earlier AutoPay is still on. Cancel it in your UPI app, as you no longer need it.'}
          </Text>
        )}
      </Card>
    );
  }
  return (
    <Card title={end ? `Premium ended on ${end}` : 'Free plan'} stripe={jobsLeft === 0 ? 'warning' : 'info'}>
      {typeof jobsLeft === 'number' && (
        <Text>
          {jobsLeft === 0
            ? `All ${FREE_JOB_LIMIT} free job cards are used. Your existing jobs keep working.`
            : `${jobsLeft} of ${FREE_JOB_LIMIT} free job cards left.`}
        </Text>
      )}
      <Text kind="caption" tone="secondary">
        Premium gives unlimited job cards, and an encrypted backup that you can restore on a new phone.
      </Text>
    </Card>
  );
}
