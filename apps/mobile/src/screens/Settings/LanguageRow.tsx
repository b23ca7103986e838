import { LOCALE_NAMES, t } from '@parchi/rules';
import { ListRow, Sheet, Text, usePresent } from '@parchi/widgets';

import { LanguageChoice } from '../../components/LanguageChoice';

function LanguageSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title={t('App language')} onClose={onClose}>
      <LanguageChoice onChosen={onClose} />
      <Text kind="caption" tone="secondary">
        {t('Messages to customers keep their own language. The Hindi is model-made.')}
      </Text>
    </Sheet>
  );
}

export function LanguageRow() {
  const present = usePresent();
  return (
    <ListRow
      icon="translate"
      title={t('App language')}
      detail={Object.values(LOCALE_NAMES).join(' / ')}
      onPress={() => present((close) => <LanguageSheet onClose={() => close()} />)}
    />
  );
}
