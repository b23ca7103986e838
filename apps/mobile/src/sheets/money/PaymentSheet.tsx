import { useState } from 'react';

import {
  afterMoney,
  amountParser,
  type Direction,
  formatBalance,
  formatMoney,
  type Job,
  msg,
  paymentDateWarning,
  paymentForm,
  priceToMatch,
  t,
} from '@parchi/rules';
import { Button, CheckboxRow, Field, LabelledValue, Notice, Sheet, usePresent } from '@parchi/widgets';

import { DateTimeField } from '../../device/dates/DateTimeField';
import { newId } from '../../device/ids';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMutation } from '../../hooks/useMutation';
import { useNow } from '../../hooks/useNow';
import { recordsApi } from '../../store/recordsApi';

import { AmountFields } from './AmountFields';

const WORDS = {
  payment: {
    title: msg('Add payment'),
    save: msg('Save payment'),
    failure: msg('The payment was not saved'),
    reprice: msg('Raise the charge to {price}'),
  },
  refund: {
    title: msg('Give refund'),
    save: msg('Save refund'),
    failure: msg('The refund was not saved'),
    reprice: msg('Lower the price to {price}'),
  },
};

function PaymentSheet({ job, direction, close }: { job: Job; direction: Direction; close: () => void }) {
  const words = WORDS[direction];
  const now = useNow();
  const blank = { amount: '', method: 'cash', note: '', paidAt: now } as const;
  const form = useForm(paymentForm(direction, job, now), blank);
  const [id] = useState(() => newId());
  const [reprices, setReprices] = useState(direction === 'payment');
  const store = useMutation(recordsApi.endpoints[direction === 'payment' ? 'addPayment' : 'giveRefund']);

  const amount = amountParser(direction, job)(form.typed.amount).value ?? 0;
  const matchingPrice = priceToMatch(direction, job, amount);
  const price = (reprices ? matchingPrice : null) ?? undefined;
  const after = afterMoney(direction, { ...job, estimatedCost: price ?? job.estimatedCost }, amount);
  const dateError = form.errorOf('paidAt');
  const dateRemark = dateError ?? paymentDateWarning(form.typed.paidAt, job.createdAt);

  const save = useAction(t(words.failure), async () => {
    const values = form.submit();
    if (!values) return;
    await store({ ...values, id, jobId: job.id, price });
    close();
  });

  return (
    <Sheet
      title={t(words.title)}
      holdsInput={form.changed}
      onClose={close}
      footer={
        <>
          {matchingPrice !== null && (
            <CheckboxRow
              label={t(words.reprice, { price: formatMoney(matchingPrice) })}
              ticked={reprices}
              onChange={setReprices}
            />
          )}
          <LabelledValue label={t('Balance after this')} value={formatBalance(after)} />
          <Button label={t(words.save)} look="filled" onPress={save} />
        </>
      }
    >
      <AmountFields
        direction={direction}
        amounts={job}
        amount={{ ...form.field('amount'), onSubmitEditing: save }}
        method={form.typed.method}
        onMethod={(method) => form.set('method', method)}
      />
      <Field {...form.field('note')} label={t('Note')} returnKeyType="done" onSubmitEditing={save} />
      {/* Above its field, which is the last thing in view in a short window. */}
      {dateRemark && <Notice tone={dateError ? 'danger' : 'warning'} text={dateRemark} />}
      <DateTimeField label={t('Date')} value={form.typed.paidAt} onChange={(paidAt) => form.set('paidAt', paidAt)} />
    </Sheet>
  );
}

export function usePaymentSheet() {
  const present = usePresent();
  return (job: Job, direction: Direction = 'payment') =>
    present((close) => <PaymentSheet job={job} direction={direction} close={() => close()} />);
}
