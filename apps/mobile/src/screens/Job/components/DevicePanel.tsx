import { useNavigation } from '@react-navigation/native';

import { deviceTitle, type Job, parseImei, t } from '@parchi/rules';
import { Button, Card, LabelledValue, Text } from '@parchi/widgets';

export function DevicePanel({ job }: { job: Job }) {
  const navigation = useNavigation();
  const doubt = parseImei(job.imei ?? '').warning;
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
      <Text selectable>{job.problem}</Text>
      {job.imei ? <LabelledValue label={t('IMEI')} value={job.imei} /> : null}
      {doubt ? (
        <Text kind="caption" tone="warning">
          {doubt}
        </Text>
      ) : null}
    </Card>
  );
}
