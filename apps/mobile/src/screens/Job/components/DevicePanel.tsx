import { useNavigation } from '@react-navigation/native';

import {
  anotherDeviceOf,
  describeWarranty,
  deviceTitle,
  isUnderWarranty,
  type Job,
  parseImei,
  problemIn,
  t,
} from '@parchi/rules';
import { Button, Card, HStack, LabelledValue, Text } from '@parchi/widgets';

import { useNewJob } from '../../../hooks/useNewJob';
import { useNow } from '../../../hooks/useNow';
import { useOpenJob } from '../../../hooks/useOpenJob';
import { recordsApi } from '../../../store/recordsApi';

function Imei({ label, value }: { label: string; value: string }) {
  const doubt = parseImei(value).warning;
  return (
    <>
      <LabelledValue label={label} value={value} />
      {doubt ? (
        <Text kind="caption" tone="warning">
          {doubt}
        </Text>
      ) : null}
    </>
  );
}

/** Opens the earlier job, unless that has been deleted. */
function WarrantyLink({ jobNumber }: { jobNumber: string }) {
  const openJob = useOpenJob('push');
  const { data: jobId } = recordsApi.useJobByNumberQuery(jobNumber);
  const label = t('Warranty return of {jobNumber}', { jobNumber });
  if (!jobId) return <Text kind="label">{label}</Text>;
  return <Button label={label} icon="shield-check-outline" look="plain" onPress={() => openJob(jobId)} />;
}

export function DevicePanel({ job }: { job: Job }) {
  const navigation = useNavigation();
  const startJob = useNewJob();
  const now = useNow();
  const warranty = describeWarranty(job, now);
  const First = job.deviceKind === 'laptop' ? LabelledValue : Imei;
  return (
    <Card
      title={deviceTitle(job)}
      action={
        <Button
          look="plain"
          label={t('Edit intake')}
          onPress={() => navigation.navigate('EditIntake', { jobId: job.id })}
        />
      }
    >
      <Text selectable>{problemIn(job.problem)}</Text>
      {job.imei ? (
        <First label={job.deviceKind === 'laptop' ? t('Serial number') : t('IMEI')} value={job.imei} />
      ) : null}
      {job.imei2 ? <Imei label={t('Second IMEI')} value={job.imei2} /> : null}
      {warranty ? (
        <Text kind="label" tone={isUnderWarranty(job, now) ? 'good' : 'secondary'}>
          {warranty}
        </Text>
      ) : null}
      <HStack>
        {job.warrantyOf ? <WarrantyLink jobNumber={job.warrantyOf} /> : null}
        <Button label={t('Another device')} icon="plus" onPress={() => startJob(anotherDeviceOf(job))} />
      </HStack>
    </Card>
  );
}
