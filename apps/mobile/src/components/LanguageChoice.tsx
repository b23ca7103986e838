import { getLocale, type Locale, LOCALE_NAMES, LOCALES, t } from '@parchi/rules';
import { ChipChoice } from '@parchi/widgets';

import { useAction } from '../hooks/useAction';
import { chooseLanguage } from '../store/language';

export function LanguageChoice({ onChosen }: { onChosen?: () => void }) {
  const choose = useAction(t('The language was not changed'), async (locale: Locale) => {
    chooseLanguage(locale);
    onChosen?.();
  });
  return (
    <ChipChoice
      label={t('App language')}
      options={LOCALES}
      labels={LOCALE_NAMES}
      value={getLocale()}
      onChange={choose}
    />
  );
}
