import {
  awaitsReturn,
  canMove,
  formatDateTime,
  isOpen,
  type Job,
  phoneOf,
  secondPhoneOf,
  STAGE_LABELS,
  STAGES,
  type Status,
  t,
} from '@parchi/rules';
import { Button, Card, HStack, ListRow, Notice, Sheet, Text, ThemedIcon, usePresent } from '@parchi/widgets';

import { STATUS_LOOK } from '../../../components/statusLook';
import { useAction } from '../../../hooks/useAction';
import { useStatusChange } from '../../../sheets/money/useStatusChange';

import { ApprovalNotice } from './ApprovalNotice';

export function StatusPanel({ job }: { job: Job }) {
  const present = usePresent();
  const changeStatus = useStatusChange();
  const { icon, tone } = STATUS_LOOK[job.status];
  const secondPhone = secondPhoneOf(job);
  const choices = STAGES.filter((stage) => canMove(job.status, stage));

  const chooseStatus = () =>
    present<Status>((close) => (
      <Sheet title={t('Change status')} onClose={() => close()}>
        {choices.map((stage) => (
          <ListRow key={stage} {...STATUS_LOOK[stage]} title={STAGE_LABELS[stage]} onPress={() => close(stage)} />
        ))}
      </Sheet>
    ));

  const move = useAction(t('The status was not changed'), async (known?: Status | 'returned') => {
    const to = known ?? (await chooseStatus());
    if (to) await changeStatus(job, to);
  });

  return (
    <Card stripe={tone}>
      <HStack role="group" aria-label={t('Status')}>
        <ThemedIcon name={icon} tone={tone} />
        <Text kind="strong" tone={tone}>
          {STAGE_LABELS[job.status]}
        </Text>
      </HStack>
      <Text selectable kind="title">
        {job.customerName}
      </Text>
      <Text selectable>{phoneOf(job)}</Text>
      {secondPhone && <Text selectable>{t('Messages to {phone}', { phone: secondPhone })}</Text>}
      <Text kind="caption" tone="secondary">
        {t('Taken in {date}', { date: formatDateTime(job.createdAt) })}
      </Text>
      {job.returnedAt !== null && (
        <Text kind="caption" tone="secondary">
          {t('Returned {date}', { date: formatDateTime(job.returnedAt) })}
        </Text>
      )}
      <ApprovalNotice job={job} />
      {awaitsReturn(job) && <Notice tone="warning" icon="store-outline" text={t('Still in the shop')} />}
      <HStack>
        {choices.length > 0 && <Button label={t('Change status')} grow onPress={move} />}
        {awaitsReturn(job) && <Button label={t('Device returned')} grow onPress={() => move('returned')} />}
        {isOpen(job.status) && <Button label={t('Mark delivered')} grow onPress={() => move('delivered')} />}
      </HStack>
    </Card>
  );
}
