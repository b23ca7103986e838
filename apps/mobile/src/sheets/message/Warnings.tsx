import { describeStale, doubtAboutRecipient, isLate, showsLock, t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { JobLockNotice } from '../../components/JobLockNotice';
import { useAction } from '../../hooks/useAction';
import { useEstimateSheet } from '../money/EstimateSheet';
import { usePromisedDaySheet } from '../register/usePromisedDaySheet';

import type { MessageState } from './useMessage';

/** All that the operator should know before the message goes, each with its remedy. */
export function Warnings({ message }: { message: MessageState }) {
  const { job, kind, now, error, stale } = message;
  const openEstimate = useEstimateSheet();
  const openPromisedDay = useAction(t('The promised day was not changed'), usePromisedDaySheet());
  const doubt = doubtAboutRecipient(job);
  const exposed = [job, ...message.companions].find(({ problem }) => showsLock(message.text, problem));
  return (
    <>
      {error && <Notice tone="danger" text={error} />}
      {exposed && <JobLockNotice job={exposed} />}
      {doubt && <Notice tone="warning" text={doubt} />}
      {message.isReaddressed && (
        <Notice tone="warning" text={t('The job’s details changed after you edited this text.')} />
      )}
      {stale.length > 0 && (
        <Notice tone="warning" text={describeStale(stale)}>
          <Button look="plain" label={t('Update it')} onPress={() => message.write(message.corrected)} />
        </Notice>
      )}
      {(kind === 'ready' || kind === 'collect') && job.estimatedCost === null && (
        <Notice tone="warning" text={t('This job has no price yet.')}>
          <Button look="plain" label={t('Price it first')} onPress={() => openEstimate(job)} />
        </Notice>
      )}
      {kind === 'late' && isLate(job, now) && (
        <Notice tone="warning" text={t('No new day is promised yet.')}>
          <Button look="plain" label={t('Set the new day')} onPress={() => openPromisedDay(job)} />
        </Notice>
      )}
    </>
  );
}
