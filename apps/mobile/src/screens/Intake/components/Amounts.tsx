import { skipToken } from '@reduxjs/toolkit/query';

import {
  amountAsTyped,
  amountsOfDraft,
  balanceOf,
  draftFields,
  formatBalance,
  formatMoney,
  METHOD_LABELS,
  type PaymentMethod,
  repairKey,
  t,
} from '@parchi/rules';
import { Chip, ChipChoice, ChipGroup, LabelledValue, Notice } from '@parchi/widgets';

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
    <ChipGroup label={t('From an earlier job')}>
      <Chip icon="history" label={t('Last charged {amount}', { amount: formatMoney(amount) })} onPress={use} />
    </ChipGroup>
  );
}

function LiveBalance() {
  const amounts = useDraft(amountsOfDraft);
  if (!amounts) return null;
  const { state, amount } = balanceOf(amounts);
  return (
    <>
      <LabelledValue label={t('Balance')} value={formatBalance(amounts)} tone={BALANCE_TONES[state]} />
      {state === 'refund' && (
        <Notice
          tone="warning"
          text={t('The advance is {amount} above the estimate.', { amount: formatMoney(amount) })}
        />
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
      <DraftField name="estimatedCost" then="advance" inputMode="decimal" placeholder={t('Empty until diagnosis')} />
      <DraftField name="advance" inputMode="decimal" />
      <ChipChoice
        label={t('Paid by')}
        options={ADVANCE_METHODS}
        labels={METHOD_LABELS}
        value={method}
        onChange={(advanceMethod) => change({ advanceMethod })}
      />
      <LiveBalance />
    </>
  );
}
