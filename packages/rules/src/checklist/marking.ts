// Each gives the changes that one action makes to a draft.
import type { IntakeDraft } from '../intake/draft';
import { builtInProblem, builtInProblemsIn, toggleProblem } from '../intake/problems';
import type { ChecklistEntry } from '../model';

import { DEVICE_KINDS, type DeviceKind } from './deviceKind';
import type { DraftChecklist, Mark } from './draftChecklist';
import { draftChecks, restOf } from './draftChecks';
import { type Checklists, itemOf } from './items';
import { hasEqualLabels } from './labels';

const changing = ({ checklist }: IntakeDraft, changes: Partial<DraftChecklist>) => ({
  checklist: { ...checklist, ...changes },
});

function marking(draft: IntakeDraft, marks: Mark[]) {
  const others = draft.checklist.marks.filter(({ key }) => !marks.some((mark) => mark.key === key));
  return changing(draft, { marks: [...others, ...marks] });
}

/** A note on a chip's mark makes the mark the operator's own, so that taking the chip away loses no typing. */
export const markItems = (draft: IntakeDraft, keys: string[], entry: Partial<ChecklistEntry>) =>
  marking(
    draft,
    draftChecks(draft)
      .filter(({ key }) => keys.includes(key))
      .map(({ key, state, note }) => ({ key, state, note, ...entry, by: 'operator' })),
  );

export const markRestOk = (draft: IntakeDraft) =>
  marking(
    draft,
    restOf(draftChecks(draft)).map(({ key, note }) => ({ key, state: 'ok', note, by: 'rest' })),
  );

export const undoRestOk = (draft: IntakeDraft) =>
  changing(draft, { marks: draft.checklist.marks.filter(({ by }) => by !== 'rest') });

/** Marks stay with their items, so those that both sets have carry over, and the others return with their set. */
export const chooseChecklist = (draft: IntakeDraft, kind: DeviceKind) => changing(draft, { kind });

/** The shop's own chips are words that were once typed, and claim no more than those. */
export function tapProblem(draft: IntakeDraft, chip: string) {
  const problem = toggleProblem(draft.problem, chip);
  const tapped = builtInProblemsIn(problem).filter(
    (id) => id === builtInProblem(chip) || draft.checklist.tapped.includes(id),
  );
  return { problem, ...changing(draft, { tapped }) };
}

/** Takes in the shop's present labels. A marked item keeps its own, and so do all where that would repeat a label. */
export function followChecklists(draft: IntakeDraft, present: Checklists) {
  const sets = { ...draft.checklist.sets };
  for (const kind of DEVICE_KINDS) {
    if (draft.editing && kind === draft.checklist.kind) continue;
    const checks = draftChecks(draft, kind);
    const items = present[kind].map((item, position) => (checks[position]?.by ? itemOf(checks[position]) : item));
    if (!checks.some(({ by }) => by) || !hasEqualLabels(items)) sets[kind] = items;
  }
  return changing(draft, { sets });
}
