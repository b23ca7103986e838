import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import { contained } from '../input/direction';

import hindi from './hindi.json';

export const LOCALES = ['en', 'hi'] as const;
export type Locale = (typeof LOCALES)[number];
/** Each in its own script, for someone who cannot read the other. */
export const LOCALE_NAMES: Record<Locale, string> = { en: 'English', hi: 'हिन्दी' };

/** English words in ICU syntax, which are also their own key in the catalogue. Text that a user typed is no message. */
export type Message = string & { readonly isMessage: true };
type Literal<Text extends string> = string extends Text ? never : Text;
type Values = Record<string, string | number>;

const CATALOGUES: Record<Locale, Record<string, string>> = { en: {}, hi: hindi };
const compiled = new Map<string, ReturnType<typeof compileMessage>>();

function compileOnce(message: string) {
  const tokens = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, tokens);
  return tokens;
}

const translatorFor = (locale: Locale) =>
  setupI18n({ locale, locales: `${locale}-IN`, messages: { [locale]: CATALOGUES[locale] } }).setMessagesCompiler(
    compileOnce,
  );

const TRANSLATORS = { en: translatorFor('en'), hi: translatorFor('hi') };

let appLocale: Locale = 'en';

export const getLocale = () => appLocale;
export const setLocale = (locale: Locale) => void (appLocale = locale);

/** Lingui decodes escapes such as \x41 after it has put the values in. This one decodes to the backslash itself. */
const literally = (values: Values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? contained(value).replaceAll('\\', '\\x5c') : value,
    ]),
  );

/** A message's words, without its context. */
export const englishOf = (message: string) => message.split('|', 1).join();

/** Most messages take no values, and so need no parsing. */
export const translate = <Text extends string>(locale: Locale, message: Message | Literal<Text>, values?: Values) =>
  values
    ? TRANSLATORS[locale]._(message, literally(values), { message: englishOf(message) })
    : (CATALOGUES[locale][message] ?? englishOf(message));

/** Words in the app's language. Call it when they are shown, never while a module loads. */
export const t = <Text extends string>(message: Message | Literal<Text>, values?: Values) =>
  translate(appLocale, message, values);

/** Marks words for the catalogue, to be translated later. A context tells apart two meanings of the same English. */
export const msg = <Text extends string>(message: Literal<Text>, context?: string) =>
  (context ? `${message}|${context}` : message) as string as Message;

/** Words that were kept as text, such as a failure's, in the app's language now. Unknown ones stay as they are. */
export function reworded(text: string) {
  const entry = Object.entries(hindi).find((wordings) => wordings.includes(text));
  return entry ? t(entry[0] as Message) : text;
}

/** A table whose entries are translated each time that they are read. */
export function translated<Key extends string>(messages: Record<Key, Message>) {
  const table = {} as Readonly<Record<Key, string>>;
  for (const [key, message] of Object.entries<Message>(messages)) {
    Object.defineProperty(table, key, { enumerable: true, get: () => t(message) });
  }
  return table;
}
