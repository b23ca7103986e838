import { amountAsTyped, estimateForm, findingOf, formatBalance, isOpen, type Job, t } from '@parchi/rules';
import { Field, LabelledValue, usePresent } from '@parchi/widgets';

import { FormSheet } from '../../components/FormSheet';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMutation } from '../../hooks/useMutation';
import { recordsApi } from '../../store/recordsApi';

export const estimateWords = ({ status }: Job) =>
  status === 'cancelled'
    ? { title: t('Edit charge'), label: t('The shop charges'), button: t('Save charge') }
    : { title: t('Edit estimate'), label: t('Estimated cost'), button: t('Save estimate') };

function EstimateSheet({ job, close }: { job: Job; close: (saved?: true) => void }) {
  const form = useForm(estimateForm(job), { estimatedCost: amountAsTyped(job.estimatedCost), found: findingOf(job) });
  const setEstimate = useMutation(recordsApi.endpoints.setEstimate);
  const { title, label, button } = estimateWords(job);

  const save = useAction(t('The amount was not saved'), async () => {
    const values = form.submit();
    if (!values) return;
    await setEstimate({ ...values, jobId: job.id });
    close(true);
  });
  const done = { returnKeyType: 'done', onSubmitEditing: save } as const;

  return (
    <FormSheet title={title} form={form} submit={{ label: button, onPress: save }} close={close}>
      <Field {...form.field('estimatedCost')} {...done} label={label} inputMode="decimal" autoFocus selectTextOnFocus />
      {isOpen(job.status) && (
        <Field
          {...form.field('found')}
          {...done}
          label={t('What was found')}
          hint={t('Optional. It goes in the message that asks for approval.')}
        />
      )}
      {form.values && <LabelledValue label={t('Balance')} value={formatBalance({ ...job, ...form.values })} />}
    </FormSheet>
  );
}

/** Gives true once the estimate is stored. */
export function useEstimateSheet() {
  const present = usePresent();
  return (job: Job) => present<true>((close) => <EstimateSheet job={job} close={close} />);
}
