import { msg, translated } from '../i18n/translate';
import { foldText } from '../input/text';
import type { Device } from '../model';

/** Tablets count as phones. */
export const DEVICE_KINDS = ['phone', 'laptop'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const CHECKLIST_NAMES = translated<DeviceKind>({
  phone: msg('Phone checklist'),
  laptop: msg('Laptop checklist'),
});

const anyWord = (patterns: string) => new RegExp(`\\b(?:${patterns.trim().split(/\s+/).join('|')})(?![a-z])`);

// The lists are model-made. Lenovo and Asus make both kinds, so their phones and tablets are named.
const HANDHELD = anyWord(`tab tablet [a-z]*phone mobile zenfone zenpad iconia moto vibe phab zuk note lumia duo
  legion.duel lenovo.(?:[akp]\\d{1,4}|z\\d(?!\\d)) asus.max rog.\\d`);
const LAPTOP = anyWord(`laptop [a-z]*book(?:air|pro)? mac thinkpad ideapad yoga legion loq inspiron vostro latitude xps
  alienware pavilion victus omen envy spectre aspire extensa travelmate predator tuf strix zephyrus surface vaio
  lg.gram hp dell lenovo asus acer msi toshiba compaq fujitsu avita chuwi gigabyte`);

export function kindOfDevice({ brand, model }: Device): DeviceKind {
  const name = foldText(`${brand} ${model}`);
  return (LAPTOP.test(name) || /ल[ैे]पट[ॉा]प/.test(name)) && !HANDHELD.test(name) ? 'laptop' : 'phone';
}
