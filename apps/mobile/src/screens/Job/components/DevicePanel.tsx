import { useNavigation } from '@react-navigation/native';

import { deviceTitle, type Job, parseImei } from '@parchi/rules';
import { Button, LabelledValue, Card, Text } from '@parchi/widgets';

export function DevicePanel({ job }: { job: Job }) {
  const navigation = useNavigation();
  const doubt = parseImei(job.imei ?? '').warning;
  return (
    <Card
      title={deviceTitle(job)}
      action={
        <Button look="plain" label="Edit intake" onPress={() => navigation.navigate('EditIntake', { jobId: job.id })} />
      }
    >
      <Text selectable>{job.problem}</Text>
      {job.imei ? <LabelledValue label="IMEI" value={job.imei} /> : null}
      {doubt ? (
        <Text kind="caption" tone="warning">
          {doubt}
        </Text>
      ) : null}
    </Card>
  );
}
