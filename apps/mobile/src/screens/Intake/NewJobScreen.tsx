import { useState } from 'react';

import { blankDraft, t } from '@parchi/rules';
import { IconButton, useAsk } from '@parchi/widgets';

import { newId } from '../../device/ids';
import type { ScreenProps } from '../../navigation/routes';
import { begunDraft } from '../../store/intake/drafts';
import { closeDraft } from '../../store/intake/intake';
import { useAppStore } from '../../store/store';

import { IntakeForm } from './IntakeForm';

/** Leaving keeps the draft, and the dashboard offers it again. */
export function NewJobScreen({ navigation }: ScreenProps<'NewJob'>) {
  const store = useAppStore();
  const ask = useAsk();
  const [opening] = useState(() => begunDraft(store.getState()) ?? blankDraft(newId()));

  async function discard() {
    const question = { title: t('Discard this intake?'), text: t('What you typed and its photos will be deleted.') };
    if (
      begunDraft(store.getState()) &&
      !(await ask({ ...question, choices: { discard: t('Discard') }, destructive: true, dismiss: t('Keep it') }))
    )
      return;
    navigation.goBack();
    await store.dispatch(closeDraft('fresh'));
  }

  function openJob() {
    navigation.replace('Job', { jobId: opening.jobId });
    void store.dispatch(closeDraft('fresh'));
  }

  return (
    <IntakeForm
      title={t('New job')}
      opening={opening}
      actions={<IconButton label={t('Discard draft')} icon="trash-can-outline" onPress={discard} />}
      onSaved={openJob}
    />
  );
}
