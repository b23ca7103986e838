import { array, string } from 'yup';

import { getLocale, type Message, msg, translate } from '../i18n/translate';
import { defineForm, picked } from '../input/form';
import { requiredText } from '../input/text';
import type { FieldInput } from '../intake/field';
import { compactKey } from '../job/device';
import { remembering } from '../remembering';
import { orDefault } from '../stored';

const BUILT_IN = new Map<string, Message>([
  ['sim', msg('SIM')],
  ['memoryCard', msg('Memory card')],
  ['cover', msg('Cover')],
  ['charger', msg('Charger')],
  ['bag', msg('Bag')],
]);

/** An item is one of these ids, or else the shop's own words. */
export const COMMON_ITEMS = [...BUILT_IN.keys()];

export function itemLabel(item: string, locale = getLocale()) {
  const label = BUILT_IN.get(item);
  return label ? translate(locale, label) : item;
}

export const listItems = (items: string[], locale = getLocale()) =>
  items.map((item) => itemLabel(item, locale)).join(', ');

/** Typed words that name a chip, in either language, are that chip. */
export const itemNamed = (typed: string, chips: string[]) =>
  chips.find((item) => [itemLabel(item, 'en'), itemLabel(item, 'hi')].map(compactKey).includes(compactKey(typed))) ??
  typed;

export const itemForm = defineForm({ item: requiredText('checklistLabel', msg('Name the item.')) });

const itemsSchema = array(string().required()).default([]);

export const leftItemsInput: FieldInput<string[], string[]> = {
  drafted: itemsSchema,
  parse: picked<string[]>(),
  toDraft: (items) => items,
  show: listItems,
  parseStored: remembering((json) => orDefault(itemsSchema, JSON.parse(json))),
};
