import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '@parchi/rules';
import { Button, HStack, IconButton } from '@parchi/widgets';

import { JobList } from '../../components/JobList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useNewJob } from '../../hooks/useNewJob';
import { useShop } from '../../hooks/useShop';

import { Overview } from './Overview';

export function ShopDashboardScreen() {
  const navigation = useNavigation();
  const shop = useShop();
  const startJob = useNewJob();
  const [search, setSearch] = useState('');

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
      <JobList key={search ? 'found' : 'all'} filter="all" search={search} header={search ? undefined : <Overview />} />
    </Screen>
  );
}
