import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import { changesJob, draftOfJob, type Job, parseIntake, resumeCorrection, t } from '@parchi/rules';

import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { unsavedEditOf } from '../../store/intake/drafts';
import { closeDraft } from '../../store/intake/intake';
import { recordsApi } from '../../store/recordsApi';
import { useAppSelector, useAppStore } from '../../store/store';

import { IntakeForm } from './IntakeForm';

function Correction({ job }: { job: Job }) {
  const store = useAppStore();
  const [opening] = useState(() => {
    const unsaved = unsavedEditOf(store.getState(), job.id);
    return unsaved ? resumeCorrection(unsaved, job) : draftOfJob(job);
  });
  const changed = useAppSelector(({ drafts }) => {
    const { intake } = parseIntake(drafts.edit ?? opening);
    return !intake || changesJob(job, intake);
  });
  const leave = useLeaveGuard(changed, () => store.dispatch(closeDraft('edit')));
  // After a reload in a browser, the job's screen is not under this one.
  const openJob = () => leave(StackActions.popTo('Job', { jobId: job.id }));

  return <IntakeForm title={t('Edit {jobNumber}', { jobNumber: job.jobNumber })} opening={opening} onSaved={openJob} />;
}

export function EditIntakeScreen({ route }: ScreenProps<'EditIntake'>) {
  const query = recordsApi.useJobQuery(route.params.jobId);
  if (query.data && !query.error) return <Correction key={query.data.id} job={query.data} />;
  return (
    <Screen title={t('Edit intake')}>
      <Loaded query={query} />
    </Screen>
  );
}
