import { msg } from '../i18n/translate';
import { formatMoney } from '../input/money';
import { requiredText, wellFormed } from '../input/text';
import type { Instant, Language, MessageKind } from '../model';

import { factsOf, type MessageSubject, type Sender } from './facts';
import { fillTemplate, fittedTo, languageOfTemplate } from './template';
import { WORDING } from './wording';

export const defaultTemplate = (language: Language, kind: MessageKind) => WORDING[language].templates[kind];

export interface Template {
  text: string;
  language: Language;
}

export const writtenTemplate = (text: string, shop: Pick<Sender, 'language'>): Template => ({
  text,
  language: languageOfTemplate(text) ?? shop.language,
});

/** The shop's own wording, in the language that it is written in, unless the customer has chosen another. */
export function templateOf(shop: Sender, kind: MessageKind, chosen: Language | null = null): Template {
  const edited = shop.templates[kind];
  const own = edited === undefined ? null : writtenTemplate(edited, shop);
  const language = chosen ?? own?.language ?? shop.language;
  return own?.language === language ? own : { text: defaultTemplate(language, kind), language };
}

export function renderMessage({ text, language }: Template, job: MessageSubject, shop: Sender, now: Instant) {
  const wording = WORDING[language];
  return fillTemplate(text, factsOf(job, shop, wording, now), {
    ...wording.standIns,
    paid: formatMoney(0),
  });
}

export function composeMessage(kind: MessageKind, job: MessageSubject, shop: Sender, now: Instant) {
  const { text, language } = templateOf(shop, kind, job.customerLanguage);
  const isBuiltIn = text === defaultTemplate(language, kind);
  return renderMessage({ text: isBuiltIn ? fittedTo(job, text) : text, language }, job, shop, now);
}

export const parseMessage = requiredText('message', msg('Write a message first.'));

export const encodeMessage = (text: string) => encodeURIComponent(wellFormed(text));
