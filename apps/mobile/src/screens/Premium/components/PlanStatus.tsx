import type { Premium } from '@parchi/records';
import { formatDate, FREE_JOB_LIMIT, t } from '@parchi/rules';
import { Card, Notice, Text } from '@parchi/widgets';

import { describePlan } from '../../../components/premium/planWords';
import { recordsApi } from '../../../store/recordsApi';
import { useAppSelector } from '../../../store/store';

export function PlanStatus({ premium: { grant, active } }: { premium: Premium }) {
  const { data: jobsLeft } = recordsApi.useJobsLeftQuery();
  const { unanswered, clockIsAhead, pendingElsewhere } = useAppSelector(({ premiumCheck }) => premiumCheck);
  const end = grant?.validUntil && formatDate(grant.validUntil);

  if (grant && active) {
    return (
      <Card title={t('Premium active')} stripe="good">
        <Text>
          {describePlan({ grant, active })} {t('Unlimited job cards and encrypted backup.')}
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
  if (end && clockIsAhead) {
    return (
      <Card title={t('Check this phone’s date')} stripe="warning">
        <Text>
          {t('Premium is paid until {end}, but this phone’s date is later. Correct it in the phone’s settings.', {
            end,
          })}
        </Text>
      </Card>
    );
  }
  const lapsed = grant?.renews
    ? t('AutoPay renewal not confirmed yet')
    : t('Premium ended on {end}', { end: end || '' });
  return (
    <Card title={end ? lapsed : t('Free plan')} stripe={jobsLeft === 0 ? 'warning' : 'info'}>
      {grant?.renews && end ? (
        <Text>{t('Premium lasted until {end}. It comes back when the bank confirms the renewal.', { end })}</Text>
      ) : null}
      {pendingElsewhere && (
        <Notice
          tone="warning"
          text={t(
            'A payment that was begun on another phone is pending. If you paid it, wait for it instead of paying twice.',
          )}
        />
      )}
      {grant && unanswered ? (
        <Notice tone="warning" icon="wifi-off" text={t('The server could not be asked about a newer payment.')} />
      ) : null}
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
