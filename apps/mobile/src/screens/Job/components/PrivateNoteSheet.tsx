import { defineForm, INTAKE_FIELDS, type Job, t } from '@parchi/rules';
import { Button, Field, Sheet } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { useForm } from '../../../hooks/useForm';
import { recordsApi } from '../../../store/recordsApi';

const noteForm = defineForm({ privateNote: INTAKE_FIELDS.privateNote.parse });

export function PrivateNoteSheet({ job, close }: { job: Job; close: () => void }) {
  const form = useForm(noteForm, { privateNote: job.privateNote });
  const [amendJob] = recordsApi.useAmendJobMutation();

  const save = useAction(t('The note was not saved'), async () => {
    const changes = form.submit();
    if (!changes) return;
    await amendJob({ jobId: job.id, changes }).unwrap();
    close();
  });

  return (
    <Sheet
      title={t('Private note')}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button label={t('Save note')} look="filled" onPress={save} />}
    >
      <Field
        {...form.field('privateNote')}
        label={t('Private note')}
        hint={t('Never printed or sent.')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
