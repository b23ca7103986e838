import { useNavigation } from '@react-navigation/native';

import { formatMoney, t } from '@parchi/rules';

import { recordsApi } from '../../store/recordsApi';

import { DashboardLine } from './DashboardLine';

export function TodaysMoney() {
  const navigation = useNavigation();
  const { data: taken } = recordsApi.useTakenTodayQuery();
  return (
    <DashboardLine
      icon="cash"
      label={t("Today's money")}
      figure={taken === undefined ? '' : formatMoney(taken)}
      onPress={() => navigation.navigate('DayMoney')}
    />
  );
}
