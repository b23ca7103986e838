import {
  amountAsTyped,
  defineForm,
  formatBalance,
  type Job,
  type JobAmounts,
  type Paise,
  type Parser,
  t,
} from '@parchi/rules';
import { Button, Field, LabelledValue, Sheet, Text, usePresent } from '@parchi/widgets';

import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

interface Wording<Amount> {
  title: string;
  text?: string;
  label: string;
  button: string;
  parse: Parser<Amount>;
}

interface Props<Amount> extends Wording<Amount> {
  initial: Paise | null;
  amounts: JobAmounts;
  save: (amount: Amount) => Promise<unknown>;
  close: (saved?: true) => void;
}

/** Asks for an amount that becomes the job's estimate, and shows the balance that would follow. */
export function AmountSheet<Amount extends Paise | null>(props: Props<Amount>) {
  const { title, text, label, button, parse, initial, amounts, save, close } = props;
  const form = useForm(defineForm({ amount: parse }), { amount: amountAsTyped(initial) });
  const value = form.values?.amount;

  const submit = useAction(t('The amount was not saved'), async () => {
    const values = form.submit();
    if (!values) return;
    await save(values.amount);
    close(true);
  });

  return (
    <Sheet
      title={title}
      holdsInput={form.changed}
      onClose={() => close()}
      footer={<Button label={button} look="filled" onPress={submit} />}
    >
      {text ? <Text>{text}</Text> : null}
      <Field
        label={label}
        {...form.field('amount')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {value !== undefined && (
        <LabelledValue label={t('Balance')} value={formatBalance({ ...amounts, estimatedCost: value })} />
      )}
    </Sheet>
  );
}

/** Gives true once the estimate is stored. */
export function useEstimateSheet() {
  const present = usePresent();
  const dispatch = useAppDispatch();
  return (job: Job, wording: Wording<Paise | null>) => {
    const save = (estimatedCost: Paise | null) =>
      dispatch(recordsApi.endpoints.setEstimate.initiate({ jobId: job.id, estimatedCost }, { track: false })).unwrap();
    return present<true>((close) => (
      <AmountSheet {...wording} initial={job.estimatedCost} amounts={job} save={save} close={close} />
    ));
  };
}
