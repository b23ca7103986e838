import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

import hindi from '../packages/rules/src/i18n/hindi.json';
import { englishOf } from '../packages/rules/src/i18n/translate';

import { sourceMessages } from './support/sourceMessages';

const uses = sourceMessages();
const messages = [...new Set(uses.map(({ message }) => message))].sort();
const entries = Object.entries(hindi);

/** A token is text, or a name with its kind and perhaps its choices. */
const namesInTokens = (tokens) =>
  [tokens].flat().flatMap((token) => {
    if (!Array.isArray(token)) return [];
    const [name, , choices = {}] = token;
    return [name, ...Object.values(choices).flatMap(namesInTokens)];
  });
const placeholders = (message) => [...new Set(namesInTokens(compileMessageOrThrow(englishOf(message))))].sort();

test('the source’s messages are found, with their contexts and their values', () => {
  expect(messages).toEqual(expect.arrayContaining(['New job', 'Back', 'Back|photo', 'Loading', 'Needs internet']));
  expect(uses.find(({ message }) => message === 'Advance {amount}').supplied).toEqual(['amount']);
  expect(placeholders('{n, plural, one {{job} is} other {# are}} late')).toEqual(['job', 'n']);
});

test('every message has its Hindi', () => {
  const missing = messages.filter((message) => !hindi[message]);
  const toFill = JSON.stringify(Object.fromEntries(missing.map((message) => [message, ''])), null, 2);
  if (missing.length > 0) throw new Error(`Fill these in packages/rules/src/i18n/hindi.json:\n${toFill}`);
});

test('no translation is unused', () =>
  expect(Object.keys(hindi).filter((message) => !messages.includes(message))).toEqual([]));

test('a translation has the placeholders of its English', () =>
  expect(entries.filter(([english, words]) => `${placeholders(english)}` !== `${placeholders(words)}`)).toEqual([]));

test('a call gives the values that its message names, and no others', () => {
  const isAmiss = ({ message, supplied }) => supplied && `${supplied.sort()}` !== `${placeholders(message)}`;
  expect(uses.filter(isAmiss)).toEqual([]);
});

test('a translation is in Devanagari, but for names such as UPI, and its digits are Latin', () => {
  const isUntranslated = (words) => !/\p{Script=Devanagari}/u.test(words) && /[a-z]/.test(words.replace(/{.*?}/g, ''));
  expect(entries.filter(([, words]) => isUntranslated(words) || /[०-९]/.test(words))).toEqual([]);
});
