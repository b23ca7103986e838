import { countOf, deviceTitle, formatMoney, STAGE_LABELS } from '@parchi/rules';
import { Notice } from '@parchi/widgets';

import { useCustomerHistory } from '../useCustomerHistory';

const MAX_LISTED = 3;

/** A returning customer's open jobs and dues, while they stand at the counter. */
export function CustomerStanding() {
  const history = useCustomerHistory();
  if (!history || (history.openJobs.length === 0 && history.dues === 0)) return null;
  const { name, openJobs, dues } = history;
  const lines = [
    `${name} has ${countOf(openJobs.length, 'open job')} and ${dues > 0 ? `${formatMoney(dues)} due` : 'nothing due'}.`,
    ...openJobs
      .slice(0, MAX_LISTED)
      .map((job) => `${job.jobNumber} · ${deviceTitle(job)} · ${STAGE_LABELS[job.status]}`),
  ];
  return <Notice tone={dues > 0 ? 'warning' : 'info'} text={lines.join('\n')} />;
}
