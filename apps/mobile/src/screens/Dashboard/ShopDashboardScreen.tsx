import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isSearch, t } from '@parchi/rules';
import { Button, HStack, IconButton } from '@parchi/widgets';

import { JobList } from '../../components/lists/JobList';
import { SearchField } from '../../components/lists/SearchField';
import { Screen } from '../../components/Screen';
import { useNewJob } from '../../hooks/useNewJob';
import { useShop } from '../../hooks/useShop';
import { useVisit, useVisitState } from '../../hooks/useVisit';

import { Overview } from './Overview';

export function ShopDashboardScreen() {
  const navigation = useNavigation();
  const shop = useShop();
  const startJob = useNewJob();
  const visit = useVisit();
  const [search, setSearch] = useVisitState(visit, '');
  const searching = isSearch(search);

  // An intake, wherever it was begun, is the next customer's, so the last one's search is over.
  useEffect(
    () =>
      navigation.getParent()?.addListener('state', ({ data }) => {
        if (searching && data.state.routes.at(-1)?.name === 'NewJob') setSearch('');
      }),
    [navigation, searching, setSearch],
  );

  return (
    <Screen
      list
      title={shop.name}
      actions={
        <IconButton
          label={t('Settings')}
          icon="cog-outline"
          onPress={() => navigation.navigate('Home', { screen: 'Settings' })}
        />
      }
      pinned={<SearchField value={search} onChangeText={setSearch} />}
      footer={
        <HStack>
          <Button label={t('Scan')} icon="qrcode-scan" onPress={() => navigation.navigate('Scan')} />
          <Button label={t('New job')} icon="plus" look="filled" grow onPress={startJob} />
        </HStack>
      }
    >
      <JobList filter="all" search={searching ? search : ''} visit={visit} header={<Overview />} />
    </Screen>
  );
}
