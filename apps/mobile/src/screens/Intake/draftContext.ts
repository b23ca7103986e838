import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { shallowEqual } from 'react-redux';

import { amountsOfDraft, draftFields, type IntakeDraft, type IntakeInput, type TextField } from '@parchi/rules';
import type { Focusable } from '@parchi/widgets';

import type { DraftKind } from '../../store/intake/drafts';
import { type StoreState, useAppSelector } from '../../store/store';

/** What the steps share. It never changes, so that a key redraws only the parts that read its field. */
export interface IntakeControls {
  kind: DraftKind;
  select(state: StoreState): IntakeDraft;
  current(): IntakeDraft;
  change(changes: Partial<IntakeDraft>): void;
  inputs: Map<IntakeInput, Focusable | null>;
  focus(field: IntakeInput): void;
  /** Whether this field is to take the focus as it appears. */
  awaits(field: IntakeInput): boolean;
  noteFocus(field: IntakeInput): void;
  next(): void;
}

export const IntakeContext = createContext<IntakeControls | null>(null);

/** Whether the operator has tried to go on, after which empty required fields show their errors too. */
export const ShowErrorsContext = createContext(false);

export function useIntake() {
  const controls = useContext(IntakeContext);
  if (!controls) throw new Error('This part belongs inside an intake');
  return controls;
}

export function useDraft<Part>(pick: (draft: IntakeDraft) => Part) {
  const { select } = useIntake();
  // Most changes of the store leave the draft as it is.
  const pickOnce = lruMemoize(pick);
  return useAppSelector((state) => pickOnce(select(state)), shallowEqual);
}

export const useDraftText = (field: TextField) => useDraft((draft) => draftFields(draft)[field]);

/** Parsed only when one of the two changes, however many parts ask. */
export const amountsOf = lruMemoize(
  amountsOfDraft,
  (one: IntakeDraft, other: IntakeDraft) => one.estimatedCost === other.estimatedCost && one.advance === other.advance,
);
