import type { Locale } from '@parchi/rules';

const KEY = 'parchi.language';

export const loadLanguage = (): string | null => localStorage.getItem(KEY);

export const saveLanguage = (locale: Locale): void => localStorage.setItem(KEY, locale);

/** A screen reader picks its voice by it. */
export function declareLanguage(locale: Locale): void {
  document.documentElement.lang = `${locale}-IN`;
}
