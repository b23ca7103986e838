import { t } from '@parchi/rules';

import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { recordsApi } from '../../store/recordsApi';

import { CodeLookup } from './components/CodeLookup';
import { RestoreForm } from './components/RestoreForm';

export function RestoreScreen({ route }: ScreenProps<'Restore'>) {
  const ownCode = recordsApi.usePremiumQuery().data?.code;
  return (
    <Screen title={t('Restore a backup')}>
      <CodeLookup known={route.params?.own ? ownCode : null}>{(found) => <RestoreForm found={found} />}</CodeLookup>
    </Screen>
  );
}
