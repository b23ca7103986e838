import { amountAsTyped, cancellingForm, formatBalance, formatMoney, type Job, t } from '@parchi/rules';
import { Button, Chip, ChipGroup, Field, HStack, LabelledValue, Sheet, Text } from '@parchi/widgets';

import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMutation } from '../../hooks/useMutation';
import { recordsApi } from '../../store/recordsApi';

/** Cancelling is for good, so only the red button does it, and never the keyboard's Return. */
export function CancelSheet({ job, close }: { job: Job; close: (cancelled?: true) => void }) {
  const form = useForm(cancellingForm, { charge: amountAsTyped(0) });
  const changeStatus = useMutation(recordsApi.endpoints.changeStatus);
  const paid = formatMoney(job.paid);

  const cancel = useAction(t('The job was not cancelled'), async () => {
    const values = form.submit();
    if (!values) return;
    await changeStatus({ ...values, jobId: job.id, to: 'cancelled' });
    close(true);
  });

  return (
    <Sheet
      title={t('Cancel {jobNumber}?', { jobNumber: job.jobNumber })}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={
        <HStack>
          <Button label={t('Keep job')} grow onPress={() => close()} />
          <Button label={t('Cancel job')} look="filled" tone="danger" grow onPress={cancel} />
        </HStack>
      }
    >
      <Text>{t('A cancelled job cannot be opened again.')}</Text>
      <Field
        {...form.field('charge')}
        label={t('The shop charges')}
        inputMode="decimal"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      {job.paid > 0 && (
        <ChipGroup label={t('Suggestions')}>
          <Chip
            label={t('Keep the {paid} paid', { paid })}
            onPress={() => form.set('charge', amountAsTyped(job.paid))}
          />
        </ChipGroup>
      )}
      <LabelledValue label={t('Paid')} value={paid} />
      {form.values && (
        <LabelledValue label={t('Balance')} value={formatBalance({ ...job, estimatedCost: form.values.charge })} />
      )}
    </Sheet>
  );
}
