import type { CustomerHistory } from '@parchi/records';
import { deviceName, deviceTitle, draftFields, formatMoney, STAGE_LABELS, t } from '@parchi/rules';
import { Notice } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { useCustomerHistory } from '../FromRecords';

const MAX_LISTED = 3;

/** Said of the number, which several people may share. */
function standingOf({ openJobs: { length: count }, dues }: NonNullable<CustomerHistory>) {
  const due = formatMoney(dues);
  if (count === 0) return dues > 0 ? t('This number has {due} due.', { due }) : '';
  return dues > 0
    ? t('This number has {count, plural, one {# open job} other {# open jobs}} and {due} due.', { count, due })
    : t('This number has {count, plural, one {# open job} other {# open jobs}}.', { count });
}

/** The number's open jobs and dues, and the device that is being taken in, which may be out of sight. */
export function CustomerStanding({ listsJobs }: { listsJobs?: boolean }) {
  const history = useCustomerHistory();
  const device = useDraft((draft) => deviceName(draftFields(draft)));
  if (!history) return null;
  const jobs = listsJobs ? history.openJobs.slice(0, MAX_LISTED) : [];
  const lines = [
    standingOf(history),
    ...jobs.map((job) => `${job.jobNumber} · ${deviceTitle(job)} · ${STAGE_LABELS[job.status]}`),
    t('Device: {device}', { device: device || t('not chosen') }),
  ];
  return <Notice tone={history.dues > 0 ? 'warning' : 'info'} text={lines.filter(Boolean).join('\n')} />;
}
