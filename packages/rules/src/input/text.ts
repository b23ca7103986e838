import type { Schema } from 'yup';

import { type Message, t } from '../i18n/translate';

import { withoutDirectionControls } from './direction';
import { parserOf, refusing, typedAs } from './form';

export const TEXT_LIMITS = {
  name: 120,
  brand: 60,
  model: 120,
  problem: 2000,
  note: 500,
  shopName: 120,
  address: 400,
  terms: 20_000,
  checklistLabel: 60,
  template: 2000,
  message: 12_000,
};

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex -- SQLite ends text at a NUL
const CONTROLS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
/** Arabic, Urdu, the nine Brahmic scripts, Ol Chiki and Meetei: the code of each one's zero. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0];

function asciiDigit(character: string) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

// Without the `u` flag, which Babel can rewrite into a pattern that also eats the character before.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Replaces half an emoji, which no link or database can hold. */
export const wellFormed = (text: string) =>
  text.replace(SURROGATES, (found) => (found.length === 2 ? found : '\ufffd'));

export const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Text on one line with ASCII digits and dashes and no invisible marks, for reading numbers out of. */
export const plainText = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(CONTROLS, ' ')
    .replace(/[\u0660-\uabf9]/g, asciiDigit)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Most text is like this, and a rebuild folds a million pieces of it. */
const ONLY_CASE_TO_FOLD = /^(?! )(?!.* ( |$))[ -_a-~]*$/;

/** The form in which text is compared: case, Latin accents and the style of apostrophe do not count. */
export const foldText = (typed: string) =>
  ONLY_CASE_TO_FOLD.test(typed)
    ? typed.toLowerCase()
    : plainText(wellFormed(typed))
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[‘’ʼ`]/g, "'");

export const tooLong = (limit: number) => t('Too long: the limit is {limit} characters.', { limit });

const cleanText = (typed: string) => withoutDirectionControls(wellFormed(typed)).replace(CONTROLS, '').trim();

/** Counted as people count, so an emoji is one. */
const exceeds = (text: string, limit: number) => text.length > 2 * limit || [...text].length > limit;

function textSchema(kind: keyof typeof TEXT_LIMITS) {
  const limit = TEXT_LIMITS[kind];
  return typedAs(cleanText).test(refusing((typed) => exceeds(cleanText(typed), limit) && tooLong(limit)));
}

export const optionalText = (kind: keyof typeof TEXT_LIMITS) => parserOf(textSchema(kind));

export const requiredText = (kind: keyof typeof TEXT_LIMITS, whenEmpty: Message) =>
  parserOf(textSchema(kind).test(refusing((typed) => plainText(typed) === '' && t(whenEmpty))));

/** Lets an empty field through as null. */
export const unlessEmpty = <Value>(schema: Schema<Value>): Schema<Value | null> =>
  schema.transform((value: Value, typed: string) => (plainText(typed) === '' ? null : value));
