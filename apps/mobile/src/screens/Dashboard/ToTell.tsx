import { useNavigation } from '@react-navigation/native';

import { t } from '@parchi/rules';

import { recordsApi } from '../../store/recordsApi';

import { DashboardLine } from './DashboardLine';

export function ToTell() {
  const navigation = useNavigation();
  const { data: count } = recordsApi.useToTellCountQuery();
  return (
    <DashboardLine
      icon="message-text-outline"
      label={t('To tell')}
      figure={String(count ?? '')}
      onPress={() => navigation.navigate('ToTell')}
    />
  );
}
