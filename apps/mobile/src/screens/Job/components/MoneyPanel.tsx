import {
  findingOf,
  formatEstimate,
  formatMoney,
  isRefund,
  type Job,
  type Payment,
  removalObjection,
  t,
} from '@parchi/rules';
import { Button, Card, LabelledValue, Text, useAsk } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { useMutation } from '../../../hooks/useMutation';
import { estimateWords, useEstimateSheet } from '../../../sheets/money/EstimateSheet';
import { usePaymentSheet } from '../../../sheets/money/PaymentSheet';
import { recordsApi } from '../../../store/recordsApi';

import { LatestRows } from './LatestRows';
import { PaymentRow } from './PaymentRow';

function removalQuestion(payment: Payment) {
  const amount = formatMoney(payment.amount);
  return isRefund(payment)
    ? { title: t('Remove this refund of {amount}?', { amount }), choices: { remove: t('Remove refund') } }
    : { title: t('Remove this payment of {amount}?', { amount }), choices: { remove: t('Remove payment') } };
}

export function MoneyPanel({ job }: { job: Job }) {
  const ask = useAsk();
  const openEstimate = useEstimateSheet();
  const openPayment = usePaymentSheet();
  const removePayment = useMutation(recordsApi.endpoints.removePayment);
  const { title, label } = estimateWords(job);
  const found = findingOf(job);

  const remove = useAction(t('Nothing was removed'), async (payment: Payment) => {
    const objection = removalObjection(job, payment);
    if (objection) return ask({ title: t('Nothing was removed'), text: objection, dismiss: t('OK') });
    const question = { ...removalQuestion(payment), text: t('The job’s log will say so.'), dismiss: t('Keep it') };
    if (!(await ask({ ...question, destructive: true }))) return;
    await removePayment({ jobId: job.id, paymentId: payment.id });
  });

  return (
    <Card title={t('Payments')} action={<Button look="plain" label={title} onPress={() => openEstimate(job)} />}>
      <LabelledValue label={label} value={formatEstimate(job.estimatedCost)} />
      {found ? <Text kind="caption">{t('Found: {found}', { found })}</Text> : null}
      {job.payments.length === 0 && <Text tone="secondary">{t('Nothing paid yet.')}</Text>}
      <LatestRows label={t('Payments')} rows={job.payments}>
        {(payment) => <PaymentRow payment={payment} onRemove={() => remove(payment)} />}
      </LatestRows>
      {job.paid > 0 && <Button label={t('Give refund')} onPress={() => openPayment(job, 'refund')} />}
    </Card>
  );
}
