import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type JobFilter, STAGE_LABELS, STATUSES } from '@parchi/rules';
import { IconButton, ChipChoice, space } from '@parchi/widgets';

import { JobList } from '../../components/JobList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useNewJob } from '../../hooks/useNewJob';
import type { DrawerParams } from '../../navigation/routes';

/** The tiles' filters come first, where they are in view. */
const FILTERS = [...new Set<JobFilter>(['all', 'open', 'today', 'dues', 'ready', ...STATUSES, 'uncollected'])];
const LABELS: Record<JobFilter, string> = {
  ...STAGE_LABELS,
  all: 'All',
  open: 'Open',
  today: 'Today',
  dues: 'Dues',
  uncollected: 'Not collected',
};

export function JobsScreen() {
  const { params } = useRoute<RouteProp<DrawerParams, 'Jobs'>>();
  const startJob = useNewJob();

  // Choices belong to one visit: a tile must open all that it counts, whatever was typed here before.
  const onArrival = { params, search: '', filter: FILTERS.find((known) => known === params?.filter) ?? 'all' };
  const [chosen, setChosen] = useState(onArrival);
  const visit = chosen.params === params ? chosen : onArrival;
  const { filter, search } = visit;

  return (
    <Screen
      list
      title={filter === 'all' ? 'Jobs' : `Jobs: ${LABELS[filter]}`}
      actions={<IconButton label="New job" icon="plus" onPress={startJob} />}
      pinned={
        <>
          <SearchField value={search} onChangeText={(text) => setChosen({ ...visit, search: text })} />
          <View style={styles.filters}>
            <ChipChoice
              oneLine
              label="Status"
              options={FILTERS}
              labels={LABELS}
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
