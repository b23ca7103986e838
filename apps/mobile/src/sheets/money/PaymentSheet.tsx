import { useState } from 'react';

import {
  afterPayment,
  amountAsTyped,
  amountDue,
  formatBalance,
  formatMoney,
  type Job,
  METHOD_LABELS,
  parsePaymentAmount,
  PAYMENT_METHODS,
  paymentForm,
  t,
} from '@parchi/rules';
import { Button, Chip, ChipChoice, ChipGroup, Field, LabelledValue, Notice, Sheet, usePresent } from '@parchi/widgets';

import { DateTimeField } from '../../device/DateTimeField';
import { newId } from '../../device/ids';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { recordsApi } from '../../store/recordsApi';

function PaymentSheet({ job, close }: { job: Job; close: (saved?: true) => void }) {
  const form = useForm(paymentForm('payment', job, Date.now()), {
    amount: '',
    method: 'cash',
    note: '',
    paidAt: Date.now(),
  });
  const [id] = useState(() => newId());
  const [addPayment] = recordsApi.useAddPaymentMutation();
  const due = amountDue(job);
  const dateError = form.errorOf('paidAt');
  const amount = form.field('amount');

  const save = useAction(t('The payment was not saved'), async () => {
    const values = form.submit();
    if (!values) return;
    await addPayment({ ...values, id, jobId: job.id }).unwrap();
    close(true);
  });

  return (
    <Sheet
      title={t('Add payment')}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button label={t('Save payment')} look="filled" onPress={save} />}
    >
      <Field
        {...amount}
        label={t('Amount')}
        inputMode="decimal"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {due > 0 && (
        <ChipGroup label={t('Suggestions')}>
          <Chip
            label={t('Full balance {amount}', { amount: formatMoney(due) })}
            onPress={() => amount.onChangeText(amountAsTyped(due))}
          />
        </ChipGroup>
      )}
      <ChipChoice
        label={t('Paid by')}
        options={PAYMENT_METHODS}
        labels={METHOD_LABELS}
        value={form.typed.method}
        onChange={(method) => form.set('method', method)}
      />
      <Field {...form.field('note')} label={t('Note')} returnKeyType="done" onSubmitEditing={save} />
      <DateTimeField label={t('Date')} value={form.typed.paidAt} onChange={(paidAt) => form.set('paidAt', paidAt)} />
      {dateError && <Notice tone="danger" text={dateError} />}
      <LabelledValue
        label={t('Balance after this')}
        value={formatBalance(afterPayment(job, parsePaymentAmount(amount.value).value ?? 0))}
      />
    </Sheet>
  );
}

/** Gives true once a payment is stored. */
export function usePaymentSheet() {
  const present = usePresent();
  return (job: Job) => present<true>((close) => <PaymentSheet job={job} close={close} />);
}
