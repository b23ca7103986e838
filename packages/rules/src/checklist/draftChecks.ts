import { failsItem } from '../intake/builtInProblems';
import { draftFields, type IntakeDraft } from '../intake/draft';
import { builtInProblemsIn } from '../intake/problems';
import type { LabelledCheck } from '../model';

import { type DeviceKind, kindOfDevice } from './deviceKind';
import type { Mark } from './draftChecklist';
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
  const isNamed = namedBy(draft.problem);

  return keyed(sets[kind]).map((item) => {
    const mark = marks.find(({ key }) => key === item.key);
    const fails = failsItem(chips, item);
    const named = fails || isNamed(item);
    if (mark && !(mark.by === 'rest' && named)) return { ...item, ...mark, named };
    const claims = fails && !draft.editing;
    return { ...item, state: claims ? 'faulty' : 'unchecked', note: '', by: claims ? 'chip' : null, named };
  });
}

/** The items that Rest OK would mark. */
export const restOf = (checks: DraftCheck[]) => checks.filter(({ state, named }) => state === 'unchecked' && !named);

/** The items that Rest OK leaves, and that the operator has not yet answered for. */
export const leftByRestOk = (checks: DraftCheck[]) =>
  checks.filter(({ state, named, by }) => state === 'unchecked' && named && by !== 'operator');

/** The recorded marks that a corrected problem speaks against, by a fault that was added or one that was taken away. */
export function marksAtOdds(draft: IntakeDraft) {
  const { recordedProblem } = draft.checklist;
  const wasNamed = namedBy(recordedProblem);
  return draftChecks(draft).filter((check) => {
    if (check.by !== 'record') return false;
    if (check.state !== 'faulty') return check.named && !wasNamed(check);
    return !check.named && failsItem(builtInProblemsIn(recordedProblem), check);
  });
}
