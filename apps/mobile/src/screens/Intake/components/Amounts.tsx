import { skipToken } from '@reduxjs/toolkit/query';

import {
  amountsOfDraft,
  amountAsTyped,
  balanceOf,
  draftFields,
  formatBalance,
  formatMoney,
  METHOD_LABELS,
  type PaymentMethod,
  repairKey,
} from '@parchi/rules';
import { LabelledValue, Notice, Chip, ChipChoice, ChipGroup } from '@parchi/widgets';

import { BALANCE_TONES } from '../../../components/statusLook';
import { recordsApi } from '../../../store/recordsApi';
import { useDraft, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

const ADVANCE_METHODS: PaymentMethod[] = ['cash', 'upi', 'card'];

function LastCharge() {
  const { change, focus } = useIntake();
  const repair = useDraft((draft) => {
    const { brand, model, problem } = draftFields(draft);
    return { brand, model, problem };
  });
  const { currentData: amount } = recordsApi.useLastChargeQuery(repairKey(repair) ? repair : skipToken);
  if (!amount) return null;

  const use = () => {
    change({ estimatedCost: amountAsTyped(amount) });
    focus('advance');
  };
  return (
    <ChipGroup label="From an earlier job">
      <Chip icon="history" label={`Last charged ${formatMoney(amount)}`} onPress={use} />
    </ChipGroup>
  );
}

function LiveBalance() {
  const amounts = useDraft(amountsOfDraft);
  if (!amounts) return null;
  const { state, amount } = balanceOf(amounts);
  return (
    <>
      <LabelledValue label="Balance" value={formatBalance(amounts)} tone={BALANCE_TONES[state]} />
      {state === 'refund' && (
        <Notice tone="warning" text={`The advance is ${formatMoney(amount)} above the estimate.`} />
      )}
    </>
  );
}

export function Amounts() {
  const { change } = useIntake();
  const method = useDraft((draft) => draft.advanceMethod);
  return (
    <>
      <LastCharge />
      <DraftField
        name="estimatedCost"
        then="advance"
        label="Estimated cost"
        inputMode="decimal"
        placeholder="Empty until diagnosis"
      />
      <DraftField name="advance" label="Advance" inputMode="decimal" />
      <ChipChoice
        label="Paid by"
        options={ADVANCE_METHODS}
        labels={METHOD_LABELS}
        value={method}
        onChange={(advanceMethod) => change({ advanceMethod })}
      />
      <LiveBalance />
    </>
  );
}
