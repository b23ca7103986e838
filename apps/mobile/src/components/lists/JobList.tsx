import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { JobQuery } from '@parchi/records';
import { formatDate, isSearch, type JobFilter, type JobSummary, t } from '@parchi/rules';
import { colors, EmptyState, space, Text } from '@parchi/widgets';

import { useToday } from '../../hooks/useToday';
import { ONCE, recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';
import { Loaded } from '../Loaded';

import { JobRow } from './JobRow';
import { PagedList } from './PagedList';

function headingOf(job: JobSummary, filter: JobFilter) {
  if (filter !== 'dues') return formatDate(job.enteredAt);
  return job.status === 'delivered' ? t('Delivered and not paid') : t('Work in progress');
}

function withHeadings(jobs: JobSummary[], filter: JobFilter) {
  const headings = jobs.map((job) => headingOf(job, filter));
  return jobs.map((job, index) => ({ job, heading: headings[index] === headings[index - 1] ? '' : headings[index] }));
}

function emptyText({ filter, search, customerId }: JobQuery) {
  if (customerId) return t('No jobs for this customer.');
  if (isSearch(search)) {
    return filter === 'all'
      ? t('No job matches. Try part of the name, phone, device, problem, IMEI or job number.')
      : t('No match under this filter.');
  }
  return filter === 'all'
    ? t('No jobs yet — create your first job card.')
    : t('No jobs here. Choose All to see every job.');
}

interface Props extends JobQuery {
  /** It makes way for a search's results. */
  header?: ReactElement;
  /** A new one starts at the top, as a new search does. */
  visit?: number;
}

export function JobList({ header, visit, ...query }: Props) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { data, currentData, error, refetch } = recordsApi.useJobsInfiniteQuery(query);
  const { filter, customerId } = query;
  // The list stays as it is until a new search has its answer, and is then drawn once.
  const [search, setSearch] = useState(query.search);
  if ((currentData || error) && search !== query.search) setSearch(query.search);
  const shown = { filter, search, customerId };
  const pages = error ? undefined : data?.pages;

  function loadMore() {
    if ((pages?.at(-1)?.next ?? null) === null) return;
    void dispatch(recordsApi.endpoints.jobs.initiate(shown, { ...ONCE, direction: 'forward' }));
  }

  return (
    <PagedList
      contentKey={`${visit} ${search}`}
      data={withHeadings(pages?.flatMap(({ jobs }) => jobs) ?? [], filter)}
      extraData={today}
      renderItem={({ item: { job, heading } }) => (
        <>
          {heading ? (
            <Text kind="label" style={styles.heading}>
              {heading}
            </Text>
          ) : null}
          <JobRow job={job} today={today} />
        </>
      )}
      keyExtractor={({ job }) => job.id}
      onEndReached={loadMore}
      header={isSearch(search) ? undefined : header}
      ListEmptyComponent={
        <Loaded query={{ data, error, refetch }}>
          {() => <EmptyState icon="clipboard-text-outline" text={emptyText(shown)} />}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.xs, textAlign: 'center', backgroundColor: colors.band },
});
