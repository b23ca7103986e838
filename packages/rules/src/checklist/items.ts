import { mixed, object, string } from 'yup';

import { getLocale, type Locale, msg, translate } from '../i18n/translate';
import { remembering } from '../remembering';
import { withDefaults } from '../stored';

import type { DeviceKind } from './deviceKind';

const WORDING = {
  power: msg('Power'),
  display: msg('Display'),
  touch: msg('Touch'),
  body: msg('Body and back glass'),
  charging: msg('Charging and battery'),
  cameras: msg('Cameras'),
  speaker: msg('Speaker and earpiece'),
  microphone: msg('Microphone'),
  network: msg('Network and SIM'),
  wireless: msg('Wi-Fi and Bluetooth'),
  buttons: msg('Buttons and fingerprint'),
  liquid: msg('Liquid check'),
  keyboard: msg('Keyboard'),
  touchpad: msg('Touchpad'),
  hinges: msg('Body and hinges'),
  ports: msg('Ports'),
  audio: msg('Speakers and microphone'),
  webcam: msg('Webcam'),
  storage: msg('Storage and start-up'),
};

export type CheckId = keyof typeof WORDING;

/** A built-in item has no label of its own. One that the shop worded has an id if it still checks a built-in part. */
export type CheckItem = { id: CheckId; label: null } | { id: CheckId | null; label: string };
export type Checklists = Record<DeviceKind, CheckItem[]>;

// prettier-ignore
export const BUILT_IN_IDS: Record<DeviceKind, CheckId[]> = {
  phone: [
    'power', 'display', 'touch', 'body', 'charging', 'cameras',
    'speaker', 'microphone', 'network', 'wireless', 'buttons', 'liquid',
  ],
  laptop: [
    'power', 'display', 'keyboard', 'touchpad', 'hinges', 'charging',
    'ports', 'audio', 'webcam', 'wireless', 'storage', 'liquid',
  ],
};

const builtIn = (id: CheckId): CheckItem => ({ id, label: null });

export const BUILT_IN_CHECKLISTS: Checklists = {
  phone: BUILT_IN_IDS.phone.map(builtIn),
  laptop: BUILT_IN_IDS.laptop.map(builtIn),
};

const itemSchema = object({
  id: string<CheckId>()
    .oneOf(Object.keys(WORDING) as CheckId[])
    .nullable()
    .default(null),
  label: string().nullable().default(null),
});

/** An item that names nothing is the built-in one of its place, so that the marks stay beside their items. */
function storedItems(stored: unknown, kind: DeviceKind) {
  return BUILT_IN_CHECKLISTS[kind].map((usual, position) => {
    const item = withDefaults(itemSchema, Object(stored)[position]);
    return (item.id ?? item.label) === null ? usual : (item as CheckItem);
  });
}

/** The items that a job was checked against. Jobs share a few sets, each of which is read once. */
export const parseStoredItems = remembering((kind) =>
  remembering((json) => storedItems(JSON.parse(json), kind as DeviceKind)),
);

const setSchema = (kind: DeviceKind) =>
  mixed<CheckItem[]>()
    .transform((items: unknown) => storedItems(items, kind))
    .default(BUILT_IN_CHECKLISTS[kind]);

export const checklistsSchema = object({ phone: setSchema('phone'), laptop: setSchema('laptop') });

/** A set that the shop has never saved is the built-in one. */
export const parseStoredChecklists = (stored: unknown): Checklists => withDefaults(checklistsSchema, stored);

export const checkLabel = (item: CheckItem, locale: Locale = getLocale()) =>
  item.label === null ? translate(locale, WORDING[item.id]) : item.label;

export const itemOf = ({ id, label }: CheckItem) => ({ id, label }) as CheckItem;

/** Gives each item a key that follows from its label. Release 1.0 allowed equal labels, so those are counted. */
export function keyed<Item extends CheckItem>(items: Item[]) {
  const names = items.map(({ id, label }) => (label === null ? id : `"${label}"`));
  return items.map((item, position) => {
    const earlier = names.slice(0, position).filter((name) => name === names[position]);
    return { ...item, key: `${names[position]}${earlier.length || ''}` };
  });
}
