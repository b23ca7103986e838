import {
  canMove,
  formatDateTime,
  formatPhone,
  isOpen,
  type Job,
  STAGE_LABELS,
  STAGES,
  type Status,
} from '@parchi/rules';
import { Action, Glyph, ListRow, Panel, Across, Sheet, usePresent, Words } from '@parchi/widgets';

import { STATUS_LOOK } from '../../../components/statusLook';
import { useAction } from '../../../hooks/useAction';
import { useStatusChange } from '../useStatusChange';

export function StatusPanel({ job }: { job: Job }) {
  const present = usePresent();
  const changeStatus = useStatusChange();
  const { icon, tone } = STATUS_LOOK[job.status];
  const choices = STAGES.filter((stage) => canMove(job.status, stage));

  const chooseStatus = () =>
    present<Status>((close) => (
      <Sheet title="Change status" onClose={() => close()}>
        {choices.map((stage) => (
          <ListRow key={stage} {...STATUS_LOOK[stage]} title={STAGE_LABELS[stage]} onPress={() => close(stage)} />
        ))}
      </Sheet>
    ));

  const move = useAction('The status was not changed', async (known?: Status) => {
    const to = known ?? (await chooseStatus());
    if (to) await changeStatus(job, to);
  });

  return (
    <Panel stripe={tone}>
      <Across role="group" aria-label="Status">
        <Glyph name={icon} tone={tone} />
        <Words kind="strong" tone={tone}>
          {STAGE_LABELS[job.status]}
        </Words>
      </Across>
      <Words selectable kind="title">
        {job.customerName}
      </Words>
      <Words selectable>
        {formatPhone(job.phone)}
        {job.messagePhone ? ` · messages to ${formatPhone(job.messagePhone)}` : ''}
      </Words>
      <Words kind="caption" tone="secondary">
        Taken in {formatDateTime(job.createdAt)}
      </Words>
      <Across>
        {choices.length > 0 && <Action label="Change status" grow onPress={move} />}
        {isOpen(job.status) && <Action label="Mark delivered" grow onPress={() => move('delivered')} />}
      </Across>
    </Panel>
  );
}
