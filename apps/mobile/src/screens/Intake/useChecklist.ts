import { weakMapMemoize } from '@reduxjs/toolkit';

import { draftChecks, type IntakeDraft } from '@parchi/rules';

import { useIntake } from './draftContext';

/** Worked out once for each state of the draft, however many rows ask. */
export const checksOf = weakMapMemoize((draft: IntakeDraft) => draftChecks(draft));

/** Applies a rule to the draft as it is at the tap, which may be newer than the one that was drawn. */
export function useDraftRule() {
  const { change, current } = useIntake();
  return (rule: (draft: IntakeDraft) => Partial<IntakeDraft>) => change(rule(current()));
}
