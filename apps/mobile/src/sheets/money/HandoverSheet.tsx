import { useState } from 'react';

import {
  afterMoney,
  amountAsTyped,
  balanceOf,
  formatBalance,
  formatMoney,
  handoverForm,
  type Job,
  listItems,
  type Paise,
  type PaymentMethod,
  standingAt,
  t,
} from '@parchi/rules';
import { Button, Field, HStack, LabelledValue, Notice, Sheet, Text } from '@parchi/widgets';

import { newId } from '../../device/ids';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMutation } from '../../hooks/useMutation';
import { recordsApi } from '../../store/recordsApi';

import { AmountFields } from './AmountFields';
import { handoverWords } from './handoverWords';

/** All that is settled as a device leaves: delivered, or returned after cancelling. */
export function HandoverSheet({ job, close }: { job: Job; close: (done?: true) => void }) {
  const blank = { price: amountAsTyped(job.estimatedCost), amount: '', method: 'cash', collectedBy: '' } as const;
  const form = useForm(handoverForm(job), blank);
  const [id] = useState(() => newId());
  const [typesAmount, setTypesAmount] = useState(false);
  const handOver = useMutation(recordsApi.endpoints.handOver);
  const { amounts, direction } = standingAt(job, form.typed.price);
  const { state, amount: whole } = balanceOf(amounts);
  const words = handoverWords(job, direction);
  const unpriced = job.estimatedCost === null;
  const offersWhole = whole > 0 && !typesAmount;
  const typedAmount = form.values?.amount;

  const finish = useAction(t('The device was not handed over'), async (chosen?: [Paise, PaymentMethod]) => {
    const values = form.submit();
    if (!values) return;
    const [amount, method] = chosen ?? [values.amount, values.method];
    const money = amount === null ? undefined : { id, amount, method, direction };
    const price = unpriced ? values.price : undefined;
    await handOver({ jobId: job.id, price, money, collectedBy: values.collectedBy });
    close(true);
  });

  const oneTap = (
    <>
      <Text kind="label">{t(words.withMoney, { amount: formatMoney(whole) })}</Text>
      <HStack>
        <Button label={t(words.cash)} look="filled" grow onPress={() => finish([whole, 'cash'])} />
        <Button label={t(words.upi)} look="filled" grow onPress={() => finish([whole, 'upi'])} />
      </HStack>
    </>
  );
  const withoutMoney = t(whole > 0 ? words.anyway : words.settled);
  const asTyped = (
    <>
      {typesAmount && (
        <LabelledValue
          label={t('Balance after this')}
          value={formatBalance(afterMoney(direction, amounts, typedAmount ?? 0))}
        />
      )}
      <Button
        label={typedAmount ? t(words.withMoney, { amount: formatMoney(typedAmount) }) : withoutMoney}
        look="filled"
        onPress={() => finish()}
      />
    </>
  );

  return (
    <Sheet
      title={t(words.title, { jobNumber: job.jobNumber })}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={offersWhole ? oneTap : asTyped}
    >
      {unpriced && <Field {...form.field('price')} label={t('Final amount')} inputMode="decimal" autoFocus />}
      {state === 'settled' && <Notice tone="good" text={t('Nothing is due.')} />}
      {whole > 0 && <Notice tone="warning" text={t(words.balance, { amount: formatMoney(whole) })} />}
      {job.leftItems.length > 0 && (
        <Notice icon="bag-personal-outline" text={t('Hand back: {items}', { items: listItems(job.leftItems) })} />
      )}
      {typesAmount && (
        <AmountFields
          direction={direction}
          amounts={amounts}
          amount={form.field('amount')}
          method={form.typed.method}
          onMethod={(method) => form.set('method', method)}
        />
      )}
      <Field {...form.field('collectedBy')} label={t('Collected by')} autoCapitalize="words" returnKeyType="done" />
      {offersWhole && (
        <HStack>
          <Button label={t(words.other)} grow onPress={() => setTypesAmount(true)} />
          <Button label={t(words.anyway)} grow onPress={() => finish()} />
        </HStack>
      )}
    </Sheet>
  );
}
