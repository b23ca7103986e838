import { msg, t } from '../i18n/translate';
import { requiredText } from '../input/text';

import { DEVICE_KINDS, type DeviceKind } from './deviceKind';
import { BUILT_IN_IDS, checkLabel, type Checklists } from './items';
import { itemsLabelled, lookAlike } from './labels';

type Typed = Record<string, string>;

const parseLabel = requiredText('checklistLabel', msg('Enter a label.'));

const fieldName = (kind: DeviceKind, position: number) => `${kind}${position + 1}`;
export const checklistFields = (kind: DeviceKind) => BUILT_IN_IDS[kind].map((_id, at) => fieldName(kind, at));

export const typedChecklists = (checklists: Checklists): Typed =>
  Object.fromEntries(
    DEVICE_KINDS.flatMap((kind) => checklists[kind].map((item, at) => [fieldName(kind, at), checkLabel(item)])),
  );

/** Both sets, as Settings has them typed. Of two equal labels, the one that was changed is refused. */
export function parseChecklists(typed: Typed, before: Checklists) {
  const opening = typedChecklists(before);
  const values = { ...before };
  const errors: Typed = {};
  for (const kind of DEVICE_KINDS) {
    const names = checklistFields(kind);
    const labels = names.map((name) => parseLabel(typed[name] ?? ''));
    const kept = names.map((name) => typed[name] === opening[name]);
    const items = itemsLabelled(
      labels.map(({ value }) => value ?? ''),
      kind,
    );
    if (kept.includes(false)) values[kind] = items;

    for (const [position, item] of items.entries()) {
      const outranks = (at: number) => (kept[at] === kept[position] ? at < position : kept[at]);
      const twin = items.findIndex((other, at) => outranks(at) && lookAlike(item, other));
      const repeated = twin >= 0 && t('Item {number} already has this label.', { number: twin + 1 });
      const error = labels[position]?.error ?? repeated;
      if (error) errors[fieldName(kind, position)] = error;
    }
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
}
