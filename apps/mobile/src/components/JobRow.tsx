import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { awaitsTelling, balanceOf, deviceTitle, formatBalance, type JobSummary, STAGE_LABELS, t } from '@parchi/rules';
import { HStack, ListRow, Text } from '@parchi/widgets';

import { loadJob } from '../store/recordsApi';
import { useAppDispatch } from '../store/store';

import { BALANCE_TONES, STATUS_LOOK } from './statusLook';

export const JobRow = memo(function JobRow({ job }: { job: JobSummary }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const open = () => dispatch(loadJob(job.id)).then(() => navigation.navigate('Job', { jobId: job.id }));
  const look = STATUS_LOOK[job.status];
  return (
    <ListRow {...look} onPress={open}>
      <HStack spread>
        <Text kind="strong" numberOfLines={2}>
          {job.customerName}
        </Text>
        <Text kind="label" tone={BALANCE_TONES[balanceOf(job).state]}>
          {formatBalance(job)}
        </Text>
      </HStack>
      <Text kind="caption" tone="secondary" numberOfLines={2}>
        {job.jobNumber} · {deviceTitle(job)}
      </Text>
      <HStack spread>
        <Text kind="caption" tone={look.tone}>
          {STAGE_LABELS[job.status]}
        </Text>
        {awaitsTelling(job) && (
          <Text kind="label" tone="danger">
            {t('Customer not told')}
          </Text>
        )}
      </HStack>
    </ListRow>
  );
});
