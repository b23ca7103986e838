import { skipToken } from '@reduxjs/toolkit/query';

import {
  accountOfDraft,
  amountAsTyped,
  balanceOf,
  draftFields,
  formatBalance,
  formatMoney,
  METHOD_LABELS,
  type PaymentMethod,
  repairKey,
} from '@parchi/rules';
import { Fact, Notice, Pill, PillChoice, Pills } from '@parchi/widgets';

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
    <Pills label="From an earlier job">
      <Pill icon="history" label={`Last charged ${formatMoney(amount)}`} onPress={use} />
    </Pills>
  );
}

function LiveBalance() {
  const account = useDraft(accountOfDraft);
  if (!account) return null;
  const { state, amount } = balanceOf(account);
  return (
    <>
      <Fact label="Balance" value={formatBalance(account)} tone={BALANCE_TONES[state]} />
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
      <PillChoice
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
