import { t } from '@parchi/rules';

import { CodeLookup } from '../../components/CodeLookup';
import { Screen } from '../../components/Screen';

import { RestoreForm } from './components/RestoreForm';

export function RestoreScreen() {
  return (
    <Screen title={t('Restore a backup')}>
      <CodeLookup>{(found) => <RestoreForm found={found} />}</CodeLookup>
    </Screen>
  );
}
