import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { JobQuery } from '@parchi/records';
import { formatDate, type JobSummary, lastMidnight, t } from '@parchi/rules';
import { colors, EmptyState, space, Text } from '@parchi/widgets';

import { recordsApi } from '../store/recordsApi';

import { JobRow } from './JobRow';
import { Loaded } from './Loaded';

type Line = JobSummary | { id: string; day: string };

const withDays = (jobs: JobSummary[]) =>
  jobs.flatMap((job, index): Line[] => {
    const above = jobs[index - 1];
    if (above && lastMidnight(above.createdAt) === lastMidnight(job.createdAt)) return [job];
    return [{ id: `day-${job.id}`, day: formatDate(job.createdAt) }, job];
  });

const renderLine = ({ item }: { item: Line }) =>
  'day' in item ? (
    <Text kind="label" style={styles.day}>
      {item.day}
    </Text>
  ) : (
    <JobRow job={item} />
  );

function emptyText({ filter, search }: JobQuery) {
  if (search.trim()) return t('No job matches. Try part of the name, phone, IMEI or job number.');
  return filter === 'all'
    ? t('No jobs yet — create your first job card.')
    : t('No jobs here. Choose All to see every job.');
}

export function JobList({ header, ...query }: JobQuery & { header?: ReactElement }) {
  const list = recordsApi.useJobsInfiniteQuery(query);
  const lines = useMemo(() => withDays(list.data?.pages.flatMap(({ jobs }) => jobs) ?? []), [list.data]);
  return (
    <FlashList
      data={lines}
      renderItem={renderLine}
      keyExtractor={(line) => line.id}
      getItemType={(line) => ('day' in line ? 'day' : 'job')}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={() => list.hasNextPage && void list.fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={list}>
          {() => <EmptyState icon="clipboard-text-outline" text={emptyText(list.originalArgs ?? query)} />}
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { padding: space.xs, textAlign: 'center', backgroundColor: colors.band },
});
