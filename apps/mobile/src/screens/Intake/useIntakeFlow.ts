import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import {
  draftFields,
  INTAKE_STEPS,
  type IntakeDraft,
  type IntakeFlaw,
  type IntakeInput,
  parseIntake,
} from '@parchi/rules';

import { draftActions, kindOfDraft } from '../../store/drafts';
import { lookUpNumber } from '../../store/intake';
import { useAppSelector, useAppStore } from '../../store/store';

import type { IntakeControls } from './draftContext';

function firstField(draft: IntakeDraft): IntakeInput | undefined {
  if (draft.step === 'customer') return 'phone';
  if (draft.step === 'device') return draftFields(draft).model ? 'problem' : 'model';
  return undefined;
}

/** Opens a draft, and moves the step and the focus through it. */
export function useIntakeFlow(opening: IntakeDraft) {
  const store = useAppStore();
  const [showsErrors, setShowsErrors] = useState(false);
  const flawedField = useRef<IntakeInput>(undefined);

  const { controls, showFlaw } = useMemo(() => {
    const kind = kindOfDraft(opening);
    // A saved draft is closed while its screen is still sliding away.
    let lastSeen = opening;

    const controls: IntakeControls = {
      kind,
      inputs: new Map(),
      select: ({ drafts }) => (lastSeen = drafts[kind]?.jobId === opening.jobId ? drafts[kind] : lastSeen),
      current: () => controls.select(store.getState()),
      change: (changes) => store.dispatch(draftActions.changed({ kind, changes })),
      focus: (field) => controls.inputs.get(field)?.focus(),
      openingField: () => flawedField.current ?? firstField(controls.current()),
      async next() {
        // A returning customer's name may still be on its way.
        const typed = controls.current();
        if (typed.step === 'customer' && !draftFields(typed).name) await store.dispatch(lookUpNumber(kind));
        const draft = controls.current();
        const { flaw } = parseIntake(draft);
        if (flaw?.step === draft.step) return showFlaw(flaw);
        setShowsErrors(false);
        controls.change({ step: INTAKE_STEPS[INTAKE_STEPS.indexOf(draft.step) + 1] ?? draft.step });
      },
    };

    function showFlaw({ step, field }: IntakeFlaw) {
      setShowsErrors(true);
      if (step !== controls.current().step) flawedField.current = field;
      else if (field) controls.focus(field);
      controls.change({ step });
    }
    return { controls, showFlaw };
  }, [opening, store]);

  useLayoutEffect(() => void store.dispatch(draftActions.opened(opening)), [opening, store]);

  const step = useAppSelector((state) => controls.select(state).step);
  useEffect(() => {
    const field = controls.openingField();
    flawedField.current = undefined;
    if (field) controls.focus(field);
  }, [step, controls]);

  return { controls, step, showsErrors, showFlaw };
}
