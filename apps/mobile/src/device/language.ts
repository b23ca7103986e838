import { File, Paths } from 'expo-file-system';

import type { Locale } from '@parchi/rules';

const languageFile = () => new File(Paths.document, 'language');

export const loadLanguage = (): string | null => (languageFile().exists ? languageFile().textSync() : null);

export const saveLanguage = (locale: Locale): void => languageFile().write(locale);

/** Only a page has a language of its own to declare. */
export function declareLanguage(_locale: Locale): void {}
