import { useState } from 'react';

import { type JobAmounts, amountAsTyped, formatBalance, type Job, type Paise, type Parser } from '@parchi/rules';
import { Button, LabelledValue, Field, Sheet, usePresent, Text } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { recordsApi } from '../../../store/recordsApi';
import { useAppDispatch } from '../../../store/store';

interface Wording<Amount> {
  title: string;
  text?: string;
  label: string;
  button: string;
  read: Parser<Amount>;
}

interface Props<Amount> extends Wording<Amount> {
  initial: Paise | null;
  amounts: JobAmounts;
  save: (amount: Amount) => Promise<unknown>;
  close: (saved?: true) => void;
}

/** Asks for an amount that becomes the job's estimate, and shows the balance that would follow. */
export function AmountSheet<Amount extends Paise | null>(props: Props<Amount>) {
  const { title, text, label, button, read, initial, amounts, save, close } = props;
  const [typed, setTyped] = useState(amountAsTyped(initial));
  const [tried, setTried] = useState(false);
  const { value, error } = read(typed);

  const submit = useAction('The amount was not saved', async () => {
    setTried(true);
    if (value === undefined) return;
    await save(value);
    close(true);
  });

  return (
    <Sheet
      title={title}
      holdsInput={typed !== amountAsTyped(initial)}
      onClose={() => close()}
      footer={<Button label={button} look="filled" onPress={submit} />}
    >
      {text ? <Text>{text}</Text> : null}
      <Field
        label={label}
        value={typed}
        onChangeText={setTyped}
        error={tried ? error : undefined}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {value !== undefined && (
        <LabelledValue label="Balance" value={formatBalance({ ...amounts, estimatedCost: value })} />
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
