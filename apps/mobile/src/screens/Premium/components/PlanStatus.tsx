import type { Premium } from '@parchi/records';
import { formatDate, FREE_JOB_LIMIT } from '@parchi/rules';
import { Panel, Words } from '@parchi/widgets';

import { recordsApi } from '../../../store/recordsApi';
import { PLAN_NAMES } from '../plans';

export function PlanStatus({ premium: { grant, active } }: { premium: Premium }) {
  const { data: jobsLeft } = recordsApi.useJobsLeftQuery();
  const end = grant?.validUntil && formatDate(grant.validUntil);

  if (grant && active) {
    return (
      <Panel title="Premium active" stripe="good">
        <Words>{`${PLAN_NAMES[grant.plan]} plan${end ? `, until ${end}` : ''}. Unlimited job cards and encrypted backup.`}</Words>
        {grant.renews && (
          <Words kind="caption" tone="secondary">
            {end
              ? 'AutoPay is on. To stop it, cancel the mandate in your UPI app.'
              : 'An earlier AutoPay is still on. Cancel it in your UPI app, as you no longer need it.'}
          </Words>
        )}
      </Panel>
    );
  }
  return (
    <Panel title={end ? `Premium ended on ${end}` : 'Free plan'} stripe={jobsLeft === 0 ? 'warning' : 'info'}>
      {typeof jobsLeft === 'number' && (
        <Words>
          {jobsLeft === 0
            ? `All ${FREE_JOB_LIMIT} free job cards are used. Your existing jobs keep working.`
            : `${jobsLeft} of ${FREE_JOB_LIMIT} free job cards left.`}
        </Words>
      )}
      <Words kind="caption" tone="secondary">
        Premium gives unlimited job cards, and an encrypted backup that you can restore on a new phone.
      </Words>
    </Panel>
  );
}
