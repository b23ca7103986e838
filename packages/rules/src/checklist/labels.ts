import { getLocale, type Locale } from '../i18n/translate';
import { compactKey } from '../job/device';

import type { DeviceKind } from './deviceKind';
import { BUILT_IN_IDS, type CheckItem, checkLabel } from './items';
import { partsNamedIn } from './namedParts';

/**
 * The items that a set's labels stand for. A label that the shop wrote checks the part that it names, wherever it stands,
 * unless another item checks that part too.
 */
export function itemsLabelled(labels: string[], kind: DeviceKind, locale: Locale = getLocale()): CheckItem[] {
  const ids = BUILT_IN_IDS[kind];
  const items = labels.map((label, position): CheckItem => {
    const builtIn = ids.find((id) => checkLabel({ id, label: null }, locale) === label);
    if (builtIn) return { id: builtIn, label: null };
    const named = partsNamedIn(label).filter((id) => ids.includes(id));
    return { id: named.find((id) => id === ids[position]) ?? named[0] ?? null, label };
  });
  return items.map((item) =>
    item.label !== null && items.some((other) => other !== item && other.id === item.id) ? { ...item, id: null } : item,
  );
}

/** Two items are equal if either language would show them alike. */
export function lookAlike(one: CheckItem, other: CheckItem) {
  const keyIn = (item: CheckItem, locale: Locale) => compactKey(checkLabel(item, locale));
  return keyIn(one, 'en') === keyIn(other, 'en') || keyIn(one, 'hi') === keyIn(other, 'hi');
}

export const hasEqualLabels = (items: CheckItem[]) =>
  items.some((item, position) => items.findIndex((other) => lookAlike(item, other)) < position);
