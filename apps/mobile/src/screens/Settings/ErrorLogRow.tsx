import { useIsFocused } from '@react-navigation/native';

import { t } from '@parchi/rules';
import { ListRow, useAsk } from '@parchi/widgets';

import { loadErrorLog, shareErrorLog } from '../../device/storage/errorLogFile';
import { useAction } from '../../hooks/useAction';

export function ErrorLogRow() {
  const ask = useAsk();
  // Settings stays mounted, so the log is looked at again on each visit.
  const isEmpty = useIsFocused() && loadErrorLog() === '';
  const share = useAction(t('The log was not shared'), () =>
    loadErrorLog() === '' ? ask({ title: t('No errors so far'), dismiss: t('OK') }) : shareErrorLog(),
  );
  return (
    <ListRow
      icon="bug-outline"
      title={t('Error log')}
      detail={isEmpty ? t('No errors so far') : t('Share it to get help. It holds no customer’s data.')}
      onPress={share}
    />
  );
}
