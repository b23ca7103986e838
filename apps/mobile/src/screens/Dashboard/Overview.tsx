import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { draftFields, FEW_JOBS_LEFT, formatMoney, type JobFilter, msg, t } from '@parchi/rules';
import { Box, Button, Deferred, Notice, space, tileColors } from '@parchi/widgets';

import { BackupNotice } from '../../components/backup/BackupNotice';
import { PhotosToCome } from '../../components/backup/PhotosToCome';
import { Loaded } from '../../components/Loaded';
import { PlanEnding } from '../../components/premium/PlanEnding';
import { begunDraft } from '../../store/intake/drafts';
import { recordsApi } from '../../store/recordsApi';
import { useAppSelector } from '../../store/store';

import { DataAtRisk } from './DataAtRisk';
import { Tile } from './Tile';
import { TodaysMoney } from './TodaysMoney';
import { ToTell } from './ToTell';

const TILES = [
  { filter: 'open', label: msg('Open jobs'), icon: 'wrench-outline', color: tileColors[0] },
  { filter: 'ready', label: msg('Ready for pickup'), icon: 'check-circle-outline', color: tileColors[1] },
  { filter: 'today', label: msg("Today's intake"), icon: 'calendar-today-outline', color: tileColors[2] },
  { filter: 'dues', label: msg('Pending dues'), icon: 'currency-inr', color: tileColors[3] },
] as const;

function UnfinishedIntake() {
  const navigation = useNavigation();
  // Under the intake itself, this would redraw with every key.
  const focused = useIsFocused();
  const whose = useAppSelector((state) => {
    const draft = focused && begunDraft(state);
    return draft ? draftFields(draft).name : null;
  });
  if (whose === null) return null;
  return (
    <Notice
      icon="file-edit-outline"
      text={whose ? t('Unfinished intake for {whose}', { whose }) : t('Unfinished intake')}
    >
      <Button look="plain" label={t('Continue')} onPress={() => navigation.navigate('NewJob')} />
    </Notice>
  );
}

function FreeJobsLeft() {
  const navigation = useNavigation();
  const left = recordsApi.useJobsLeftQuery().data ?? null;
  if (left === null || left > FEW_JOBS_LEFT) return null;
  return (
    <Notice tone="warning" text={t('{left, plural, one {# free job card} other {# free job cards}} left.', { left })}>
      <Button look="plain" label={t('See Premium')} onPress={() => navigation.navigate('Premium')} />
    </Notice>
  );
}

export function Overview() {
  const navigation = useNavigation();
  const dashboard = recordsApi.useDashboardQuery();
  const openList = (filter: JobFilter) => navigation.navigate('Home', { screen: 'Jobs', params: { filter } });

  return (
    <Box style={styles.overview}>
      <Loaded query={dashboard}>
        {(figures) => (
          <Box style={styles.tiles}>
            {TILES.map(({ filter, label, ...tile }) => (
              <Tile
                key={filter}
                {...tile}
                label={t(label)}
                figure={filter === 'dues' ? formatMoney(figures.dues) : String(figures[filter])}
                onPress={() => openList(filter)}
              />
            ))}
          </Box>
        )}
      </Loaded>
      <ToTell />
      <TodaysMoney />
      <UnfinishedIntake />
      <Deferred>
        <BackupNotice />
        <PhotosToCome />
        <FreeJobsLeft />
        <PlanEnding linked />
      </Deferred>
      <DataAtRisk />
    </Box>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.s, padding: space.m },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
});
