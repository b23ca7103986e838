// The language is the phone's and not the shop's: it is needed before the database opens, and a restore leaves it.

import { getLocales } from 'expo-localization';

import { getLocale, type Locale, LOCALES, setLocale } from '@parchi/rules';

import { declareLanguage, loadLanguage, saveLanguage } from '../device/language';

import { logError } from './errorLog';

const listeners = new Set<() => void>();

const asLocale = (code: string | null) => LOCALES.find((locale) => locale === code);

function apply(locale: Locale) {
  setLocale(locale);
  declareLanguage(locale);
  listeners.forEach((listener) => listener());
}

export function followLanguage(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Until a language is kept, a new install takes the phone's, and a shop that has been in use stays in English. */
export function startLanguage({ hasShop }: { hasShop: boolean }) {
  const phones = () => (hasShop ? undefined : asLocale(getLocales()[0].languageCode));
  apply(asLocale(loadLanguage()) ?? phones() ?? 'en');
}

/** Keeps the language that the app first started in. A full disk must not stop that start. */
export function keepFirstLanguage() {
  try {
    if (!loadLanguage()) saveLanguage(getLocale());
  } catch (error) {
    logError(error);
  }
}

export function chooseLanguage(locale: Locale) {
  saveLanguage(locale);
  apply(locale);
}
