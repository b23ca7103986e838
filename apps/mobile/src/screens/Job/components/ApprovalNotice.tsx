import { type Approval, approvalOf, describeAnswer, formatMoney, type Job, type Paise, t } from '@parchi/rules';
import { Button, HStack, Notice } from '@parchi/widgets';

import { useAction } from '../../../hooks/useAction';
import { useMutation } from '../../../hooks/useMutation';
import { useStatusChange } from '../../../sheets/money/useStatusChange';
import { recordsApi } from '../../../store/recordsApi';

const TONES = { awaiting: 'warning', unapproved: 'warning', approved: 'good', declined: 'danger' } as const;

function describe(approval: Approval, price: Paise) {
  const amount = formatMoney(price);
  if (approval.state === 'awaiting') return t('Awaiting approval of {amount}', { amount });
  if (approval.state !== 'unapproved') return describeAnswer(approval.state === 'approved', approval.amount);
  return approval.approvedAmount === null
    ? t('{amount} is not approved', { amount })
    : t('{amount} is not approved. The customer agreed to {agreed}.', {
        amount,
        agreed: formatMoney(approval.approvedAmount),
      });
}

/** A mark on the job, which never stands in the way of the work. */
export function ApprovalNotice({ job }: { job: Job }) {
  const changeStatus = useStatusChange();
  const answerApproval = useMutation(recordsApi.endpoints.answerApproval);
  const answer = useAction(t('The answer was not saved'), async (approved: boolean, amount: Paise) => {
    await answerApproval({ jobId: job.id, approved, amount });
    if (!approved) await changeStatus(job, 'cancelled');
  });

  const [approval, price] = [approvalOf(job), job.estimatedCost];
  if (!approval || price === null) return null;
  const { state } = approval;
  return (
    <>
      <Notice tone={TONES[state]} text={describe(approval, price)} />
      {state !== 'approved' && (
        <HStack>
          <Button label={t('Approved')} icon="check" tone="good" grow onPress={() => answer(true, price)} />
          {state !== 'declined' && (
            <Button label={t('Declined')} icon="close" tone="danger" grow onPress={() => answer(false, price)} />
          )}
        </HStack>
      )}
    </>
  );
}
