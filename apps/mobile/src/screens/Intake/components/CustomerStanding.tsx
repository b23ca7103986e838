import { deviceName, deviceTitle, draftFields, formatMoney, STAGE_LABELS, t } from '@parchi/rules';
import { Notice } from '@parchi/widgets';

import { useDraft } from '../draftContext';
import { useCustomerHistory } from '../useCustomerHistory';

type History = NonNullable<ReturnType<typeof useCustomerHistory>>;

const MAX_LISTED = 3;

const standingOf = ({ people, openJobs, dues }: History) =>
  openJobs.length > 0 || dues > 0
    ? [
        t('{name} has {count, plural, one {# open job} other {# open jobs}} and {due} due.', {
          name: people[0]?.name ?? '',
          count: openJobs.length,
          due: dues > 0 ? formatMoney(dues) : t('nothing'),
        }),
      ]
    : [];

function Standing({ history, lines }: { history: History; lines: string[] }) {
  const text = [...standingOf(history), ...lines].join('\n');
  return text ? <Notice tone={history.dues > 0 ? 'warning' : 'info'} text={text} /> : null;
}

/** A returning customer's open jobs and dues, while they stand at the counter. */
export function CustomerStanding() {
  const history = useCustomerHistory();
  if (!history) return null;
  const jobs = history.openJobs.slice(0, MAX_LISTED);
  const lines = jobs.map((job) => `${job.jobNumber} · ${deviceTitle(job)} · ${STAGE_LABELS[job.status]}`);
  return <Standing history={history} lines={lines} />;
}

/** The Device step opens scrolled past what was prefilled, so this keeps it and the dues in sight. */
export function PinnedStanding() {
  const history = useCustomerHistory();
  const device = useDraft((draft) => deviceName(draftFields(draft)));
  return history ? (
    <Standing history={history} lines={[t('Device: {device}', { device: device || t('not chosen') })]} />
  ) : null;
}
