import type { JobQuery } from '@parchi/records';
import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { recordsApi } from '../../store/recordsApi';

const useFirstPage = (query: JobQuery) => recordsApi.useJobsInfiniteQuery(query).data?.pages[0];

/** Says so when the filter keeps the search's best match, or any of its few, out of the list. */
export function HiddenMatches({ onShowAll, ...query }: JobQuery & { onShowAll: () => void }) {
  const shown = useFirstPage(query);
  const all = useFirstPage({ ...query, filter: 'all' });
  if (!shown || !all) return null;
  const expected = shown.next === null ? all.jobs : all.jobs.slice(0, 1);
  if (expected.every((job) => shown.jobs.some(({ id }) => id === job.id))) return null;
  return (
    <Notice icon="filter-outline" text={t('The filter hides jobs that match.')}>
      <Button look="plain" label={t('Search all jobs')} onPress={onShowAll} />
    </Notice>
  );
}
