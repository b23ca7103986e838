import { useNavigation } from '@react-navigation/native';

import { deviceTitle, type Job, readImei } from '@parchi/rules';
import { Action, Fact, Panel, Words } from '@parchi/widgets';

export function DevicePanel({ job }: { job: Job }) {
  const navigation = useNavigation();
  const doubt = readImei(job.imei ?? '').warning;
  return (
    <Panel
      title={deviceTitle(job)}
      action={
        <Action look="plain" label="Edit intake" onPress={() => navigation.navigate('EditIntake', { jobId: job.id })} />
      }
    >
      <Words selectable>{job.problem}</Words>
      {job.imei ? <Fact label="IMEI" value={job.imei} /> : null}
      {doubt ? (
        <Words kind="caption" tone="warning">
          {doubt}
        </Words>
      ) : null}
    </Panel>
  );
}
