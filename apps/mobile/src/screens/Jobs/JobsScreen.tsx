import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type JobFilter, STAGE_LABELS, STATUSES, t } from '@parchi/rules';
import { ChipChoice, IconButton, space } from '@parchi/widgets';

import { JobList } from '../../components/JobList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useNewJob } from '../../hooks/useNewJob';
import type { DrawerParams } from '../../navigation/routes';

/** The tiles' filters come first, where they are in view. */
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

  // Choices belong to one visit: a tile must open all that it counts, whatever was typed here before.
  const onArrival = { params, search: '', filter: FILTERS.find((known) => known === params?.filter) ?? 'all' };
  const [chosen, setChosen] = useState(onArrival);
  const visit = chosen.params === params ? chosen : onArrival;
  const { filter, search } = visit;
  const labels = filterLabels();

  return (
    <Screen
      list
      title={filter === 'all' ? t('Jobs') : t('Jobs: {filter}', { filter: labels[filter] })}
      actions={<IconButton label={t('New job')} icon="plus" onPress={startJob} />}
      pinned={
        <>
          <SearchField value={search} onChangeText={(text) => setChosen({ ...visit, search: text })} />
          <View style={styles.filters}>
            <ChipChoice
              oneLine
              label={t('Status')}
              options={FILTERS}
              labels={labels}
              value={filter}
              onChange={(next) => setChosen({ ...visit, filter: next })}
            />
          </View>
        </>
      }
    >
      <JobList key={filter} filter={filter} search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingLeft: space.m, paddingBottom: space.xs } });
