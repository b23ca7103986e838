import { defineForm, INTAKE_FIELDS, type Job, t } from '@parchi/rules';
import { Field } from '@parchi/widgets';

import { FormSheet } from '../../../components/FormSheet';
import { useAction } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';
import { useMutation } from '../../../hooks/useMutation';
import { recordsApi } from '../../../store/recordsApi';

const noteForm = defineForm({ privateNote: INTAKE_FIELDS.privateNote.parse });

export function PrivateNoteSheet({ job, close }: { job: Job; close: () => void }) {
  const form = useForm(noteForm, { privateNote: job.privateNote });
  const amendJob = useMutation(recordsApi.endpoints.amendJob);

  const save = useAction(t('The note was not saved'), async () => {
    const changes = form.submit();
    if (!changes) return;
    await amendJob({ jobId: job.id, changes });
    close();
  });

  return (
    <FormSheet title={t('Private note')} form={form} submit={{ label: t('Save note'), onPress: save }} close={close}>
      <Field
        {...form.field('privateNote')}
        label={t('Private note')}
        hint={t('Never printed or sent.')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
