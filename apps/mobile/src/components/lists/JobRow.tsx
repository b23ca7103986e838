import { memo } from 'react';

import {
  awaitsReturn,
  awaitsTelling,
  balanceOf,
  deviceTitle,
  formatBalance,
  formatDate,
  type Instant,
  isLate,
  type JobSummary,
  msg,
  problemIn,
  STAGE_LABELS,
  t,
} from '@parchi/rules';
import { HStack, ListRow, Text } from '@parchi/widgets';

import { useOpenJob } from '../../hooks/useOpenJob';
import { BALANCE_TONES, STATUS_LOOK } from '../statusLook';

function balanceInWords(job: JobSummary) {
  if (balanceOf(job).state !== 'settled') return formatBalance(job);
  return job.paid > 0 ? t(msg('Paid', 'in full')) : t('No charge');
}

export const JobRow = memo(function JobRow({ job, today }: { job: JobSummary; today: Instant }) {
  const openJob = useOpenJob();
  const look = STATUS_LOOK[job.status];
  const warnings = [
    isLate(job, today) && t('Late'),
    awaitsReturn(job) && t('Still in the shop'),
    awaitsTelling(job) && t('Customer not told'),
  ].filter(Boolean);
  return (
    <ListRow {...look} onPress={() => openJob(job.id)}>
      <HStack spread>
        <Text kind="strong" numberOfLines={2}>
          {job.customerName}
        </Text>
        <Text kind="label" tone={BALANCE_TONES[balanceOf(job).state]}>
          {balanceInWords(job)}
        </Text>
      </HStack>
      <Text kind="caption" tone="secondary" numberOfLines={2}>
        {job.jobNumber} · {deviceTitle(job)}
      </Text>
      <Text kind="caption" numberOfLines={1}>
        {problemIn(job.problem).replace(/\s+/g, ' ')}
      </Text>
      {job.createdAt !== job.enteredAt && (
        <Text kind="caption" tone="secondary">
          {t('Taken in {date}', { date: formatDate(job.createdAt) })}
        </Text>
      )}
      <HStack spread>
        <Text kind="caption" tone={look.tone}>
          {STAGE_LABELS[job.status]}
        </Text>
        {warnings.length > 0 && (
          <Text kind="label" tone="danger">
            {warnings.join(' · ')}
          </Text>
        )}
      </HStack>
    </ListRow>
  );
});
