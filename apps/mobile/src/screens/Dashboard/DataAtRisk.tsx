import { useNavigation } from '@react-navigation/native';

import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { useDataAtRisk } from '../../hooks/useDataAtRisk';

export function DataAtRisk() {
  const navigation = useNavigation();
  if (!useDataAtRisk()) return null;
  return (
    <Notice tone="warning" text={t('This browser may erase your records.')}>
      <Button look="plain" label={t('What to do')} onPress={() => navigation.navigate('Export')} />
    </Notice>
  );
}
