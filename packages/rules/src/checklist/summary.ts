import { type Locale, msg, t } from '../i18n/translate';
import { builtInProblemsIn } from '../intake/problems';
import { CHECK_STATES, type ChecklistEntry, type CheckState, type LabelledCheck } from '../model';

import { type CheckItem, checkLabel } from './items';

export const withMarks = (items: CheckItem[], marks: ChecklistEntry[]): LabelledCheck[] =>
  items.map((item, position) => ({ ...item, state: 'unchecked', note: '', ...marks[position] }));

export const inState = <Entry extends ChecklistEntry>(checklist: Entry[], state: CheckState) =>
  checklist.filter((entry) => entry.state === state);

/** Why the device seems dead, and so cannot be tested; null if it does not. */
export function untestableReason(checklist: LabelledCheck[], problem: string) {
  const power = checklist.find(({ id }) => id === 'power')?.state;
  if (power !== 'ok' && builtInProblemsIn(problem).includes('dead')) return t('The device came in dead');
  return power === 'faulty' ? t('Power is faulty') : null;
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
