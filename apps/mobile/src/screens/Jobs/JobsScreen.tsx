import { type RouteProp, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isSearch, type JobFilter, STAGE_LABELS, STATUSES, t } from '@parchi/rules';
import { ChipChoice, IconButton, space } from '@parchi/widgets';

import { JobList } from '../../components/lists/JobList';
import { SearchField } from '../../components/lists/SearchField';
import { Screen } from '../../components/Screen';
import { useNewJob } from '../../hooks/useNewJob';
import { useVisit, useVisitState } from '../../hooks/useVisit';
import type { DrawerParams } from '../../navigation/routes';

import { HiddenMatches } from './HiddenMatches';

/** The tiles' filters come first. */
const FILTERS = [
  ...new Set<JobFilter>(['all', 'open', 'today', 'dues', 'ready', 'late', ...STATUSES, 'not_returned', 'uncollected']),
];
const filterLabels = (): Record<JobFilter, string> => ({
  ...STAGE_LABELS,
  all: t('All'),
  open: t('Open'),
  today: t('Today'),
  dues: t('Dues'),
  late: t('Late'),
  not_returned: t('Still in the shop'),
  uncollected: t('Not collected'),
});

export function JobsScreen() {
  const { params } = useRoute<RouteProp<DrawerParams, 'Jobs'>>();
  const startJob = useNewJob();

  // A tile must open all that it counts, whatever was typed here before.
  const visit = useVisit();
  const [search, setSearch] = useVisitState(visit, '');
  const [filter, setFilter] = useVisitState(visit, FILTERS.find((known) => known === params?.filter) ?? 'all');
  const labels = filterLabels();

  return (
    <Screen
      list
      title={filter === 'all' ? t('Jobs') : t('Jobs: {filter}', { filter: labels[filter] })}
      actions={<IconButton label={t('New job')} icon="plus" onPress={startJob} />}
      pinned={
        <>
          <SearchField value={search} onChangeText={setSearch} />
          <View style={styles.filters}>
            <ChipChoice
              oneLine
              label={t('Status')}
              options={FILTERS}
              labels={labels}
              value={filter}
              onChange={setFilter}
            />
          </View>
          {filter !== 'all' && isSearch(search) && (
            <HiddenMatches filter={filter} search={search} onShowAll={() => setFilter('all')} />
          )}
        </>
      }
    >
      <JobList key={filter} filter={filter} search={search} visit={visit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingLeft: space.m, paddingBottom: space.xs } });
