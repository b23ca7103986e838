import { weakMapMemoize } from '@reduxjs/toolkit';

import { draftChecks, type IntakeDraft } from '@parchi/rules';

import { useAppStore } from '../../store/store';

import { useIntake } from './draftContext';

/** Worked out once for each state of the draft, however many rows ask. */
export const checksOf = weakMapMemoize((draft: IntakeDraft) => draftChecks(draft));

/** Applies a rule to the draft as it is at the tap, which may be newer than the one that was drawn. */
export function useDraftRule() {
  const { change, select } = useIntake();
  const store = useAppStore();
  return (rule: (draft: IntakeDraft) => Partial<IntakeDraft>) => change(rule(select(store.getState())));
}
