import { object, string } from 'yup';

import { checkLabel } from '../checklist/items';
import { type Locale, msg, t } from '../i18n/translate';
import { requiredText } from '../input/text';
import { hasProblem } from '../intake/problems';
import { CHECK_STATES, type ChecklistEntry, type CheckState, type LabelledCheck } from '../model';

export const DEFAULT_CHECKLIST_LABELS = [
  'Power',
  'Display',
  'Touch',
  'Body and back glass',
  'Charging and battery',
  'Cameras',
  'Speaker and earpiece',
  'Microphone',
  'Network and SIM',
  'Wi-Fi and Bluetooth',
  'Buttons and fingerprint',
  'Liquid check',
];

export const parseChecklistLabel = requiredText('checklistLabel', msg('Enter a label.'));

export const checklistEntrySchema = object({
  state: string().oneOf(CHECK_STATES).default('unchecked'),
  note: string().default(''),
});

export const blankChecklist = (): ChecklistEntry[] =>
  DEFAULT_CHECKLIST_LABELS.map(() => ({ state: 'unchecked', note: '' }));

export const withLabels = (checklist: ChecklistEntry[], labels: string[]): LabelledCheck[] =>
  checklist.map((entry, index) => ({ ...entry, label: labels[index] ?? '' }));

export const inState = <Entry extends ChecklistEntry>(checklist: Entry[], state: CheckState) =>
  checklist.filter((entry) => entry.state === state);

/** Why the device seems dead, and so cannot be tested; null if it does not. */
export function untestableReason(checklist: LabelledCheck[], problem: string) {
  // Power is the first item, unless the shop has moved its label elsewhere.
  const power = (checklist.find(({ label }) => /^power$/i.test(label)) ?? checklist[0])?.state;
  if (power === 'faulty') return t('Power is faulty');
  return power === 'unchecked' && hasProblem(problem, 'Dead') ? t('The device came in dead') : null;
}

const COUNTED_AS = { ok: msg('{count} OK'), faulty: msg('{count} faulty'), unchecked: msg('{count} not checked') };

export const summariseChecklist = (checklist: ChecklistEntry[]) =>
  CHECK_STATES.map((state) => ({ state, count: inState(checklist, state).length }))
    .filter(({ count }) => count > 0)
    .map(({ state, count }) => t(COUNTED_AS[state], { count }))
    .join(', ');

export const listFaults = (checklist: LabelledCheck[], locale?: Locale) =>
  inState(checklist, 'faulty')
    .map((entry) => checkLabel(entry, locale) + (entry.note && ` (${entry.note})`))
    .join(', ');
