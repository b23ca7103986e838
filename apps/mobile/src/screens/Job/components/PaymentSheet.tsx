import { useState } from 'react';

import {
  afterPayment,
  amountAsTyped,
  amountDue,
  formatBalance,
  formatMoney,
  type Job,
  METHOD_LABELS,
  PAYMENT_METHODS,
  paymentDateError,
  type PaymentMethod,
  parsePayment,
  parsePaymentAmount,
} from '@parchi/rules';
import { Button, LabelledValue, Field, Notice, Chip, ChipChoice, ChipGroup, Sheet, usePresent } from '@parchi/widgets';

import { DateTimeField } from '../../../device/DateTimeField';
import { newId } from '../../../device/ids';
import { useAction } from '../../../hooks/useAction';
import { useTypedForm } from '../../../hooks/useTypedForm';
import { recordsApi } from '../../../store/recordsApi';

function PaymentSheet({ job, close }: { job: Job; close: (saved?: true) => void }) {
  const form = useTypedForm(parsePayment, { amount: '', note: '' });
  const [id] = useState(() => newId());
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [paidAt, setPaidAt] = useState(Date.now);
  const [addPayment] = recordsApi.useAddPaymentMutation();
  const due = amountDue(job);
  const dateError = paymentDateError(paidAt, Date.now());
  const amount = form.field('amount');

  const save = useAction('The payment was not saved', async () => {
    const values = form.submit();
    if (!values || dateError) return;
    await addPayment({ ...values, id, jobId: job.id, method, paidAt }).unwrap();
    close(true);
  });

  return (
    <Sheet
      title="Add payment"
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button label="Save payment" look="filled" onPress={save} />}
    >
      <Field {...amount} label="Amount" inputMode="decimal" autoFocus returnKeyType="done" onSubmitEditing={save} />
      {due > 0 && (
        <ChipGroup label="Suggestions">
          <Chip label={`Full balance ${formatMoney(due)}`} onPress={() => amount.onChangeText(amountAsTyped(due))} />
        </ChipGroup>
      )}
      <ChipChoice
        label="Paid by"
        options={PAYMENT_METHODS}
        labels={METHOD_LABELS}
        value={method}
        onChange={setMethod}
      />
      <Field {...form.field('note')} label="Note" returnKeyType="done" onSubmitEditing={save} />
      <DateTimeField label="Date" value={paidAt} onChange={setPaidAt} />
      {dateError && <Notice tone="danger" text={dateError} />}
      <LabelledValue
        label="Balance after this"
        value={formatBalance(afterPayment(job, parsePaymentAmount(amount.value).value ?? 0))}
      />
    </Sheet>
  );
}

/** Gives true once a payment is stored. */
export function useTakePayment() {
  const present = usePresent();
  return (job: Job) => present<true>((close) => <PaymentSheet job={job} close={close} />);
}
