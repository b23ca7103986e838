import {
  amountAsTyped,
  amountToSettle,
  type Direction,
  formatMoney,
  type JobAmounts,
  METHOD_LABELS,
  PAYMENT_METHODS,
  type PaymentMethod,
  t,
} from '@parchi/rules';
import { Chip, ChipChoice, ChipGroup, Field, type FieldProps } from '@parchi/widgets';

interface Props {
  direction: Direction;
  amounts: JobAmounts;
  amount: Omit<FieldProps, 'label'>;
  method: PaymentMethod;
  onMethod: (method: PaymentMethod) => void;
}

/** How much changes hands, and by what method. */
export function AmountFields({ direction, amounts, amount, method, onMethod }: Props) {
  const whole = amountToSettle(direction, amounts);
  const refunds = direction === 'refund';
  const figure = { amount: formatMoney(whole) };
  return (
    <>
      <Field {...amount} label={t('Amount')} inputMode="decimal" autoFocus returnKeyType="done" />
      {whole > 0 && (
        <ChipGroup label={t('Suggestions')}>
          <Chip
            label={refunds ? t('Full refund {amount}', figure) : t('Full balance {amount}', figure)}
            onPress={() => amount.onChangeText(amountAsTyped(whole))}
          />
        </ChipGroup>
      )}
      <ChipChoice
        label={refunds ? t('Refunded by') : t('Paid by')}
        options={PAYMENT_METHODS}
        labels={METHOD_LABELS}
        value={method}
        onChange={onMethod}
      />
    </>
  );
}
