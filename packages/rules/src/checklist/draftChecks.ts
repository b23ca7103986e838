import { draftFields, type IntakeDraft } from '../intake/draft';
import type { LabelledCheck } from '../model';

import { type DeviceKind, kindOfDevice } from './deviceKind';
import { builtInProblemsIn, type Mark, partsFailedBy } from './draftChecklist';
import { keyed } from './items';
import { namedBy } from './namedParts';

export type DraftCheck = LabelledCheck & {
  key: string;
  /** Where the state comes from. Null if nobody has marked the item. */
  by: Mark['by'] | 'chip' | null;
  /** Whether the problem speaks of the item. */
  named: boolean;
};

export const deviceKindOf = (draft: IntakeDraft) => draft.checklist.kind ?? kindOfDevice(draftFields(draft));

/** The rows as the operator sees them. Their own mark wins, then a chip's. Rest OK never covers what the problem names. */
export function draftChecks(draft: IntakeDraft, kind: DeviceKind = deviceKindOf(draft)): DraftCheck[] {
  const { sets, marks, tapped } = draft.checklist;
  const chips = builtInProblemsIn(draft.problem).filter((id) => tapped.includes(id));
  const failed = partsFailedBy(chips);
  const isNamed = namedBy(draft.problem);

  return keyed(sets[kind]).map((item) => {
    const mark = marks.find(({ key }) => key === item.key);
    const fails = failed.some((id) => id === item.id);
    const named = fails || isNamed(item);
    if (mark && !(mark.by === 'rest' && named)) return { ...item, ...mark, named };
    const claims = fails && !draft.editing;
    return { ...item, state: claims ? 'faulty' : 'unchecked', note: '', by: claims ? 'chip' : null, named };
  });
}

/** The items that Rest OK would mark. */
export const restOf = (checks: DraftCheck[]) => checks.filter(({ state, named }) => state === 'unchecked' && !named);

/** The items that Rest OK leaves to the operator. */
export const leftByRestOk = (checks: DraftCheck[]) =>
  checks.filter(({ state, named }) => state === 'unchecked' && named);

/** In a correction, the recorded marks that the chips now speak against: a fault added, or one taken away. */
export function marksAtOdds(draft: IntakeDraft) {
  const failed = partsFailedBy(builtInProblemsIn(draft.problem));
  const everFailed = partsFailedBy(draft.checklist.tapped);
  return draftChecks(draft).filter(({ id, state, by, named }) => {
    if (by !== 'record') return false;
    const isIn = (parts: typeof failed) => parts.some((part) => part === id);
    if (state === 'faulty') return !named && isIn(everFailed);
    return state === 'ok' ? named : isIn(failed);
  });
}
