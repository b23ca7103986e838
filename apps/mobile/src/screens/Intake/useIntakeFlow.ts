import { useLayoutEffect, useMemo, useState } from 'react';

import {
  draftFields,
  INTAKE_STEPS,
  type IntakeDraft,
  type IntakeFlaw,
  type IntakeInput,
  parseIntake,
} from '@parchi/rules';

import { draftActions, kindOfDraft } from '../../store/intake/drafts';
import { lookUpNumber } from '../../store/intake/intake';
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
  const [choosingDevice, setChoosingDevice] = useState(false);

  const { controls, showFlaw } = useMemo(() => {
    const kind = kindOfDraft(opening);
    // A saved draft is closed while its screen is still sliding away.
    let lastSeen = opening;
    // The field that is to take the focus when it appears.
    let awaited = firstField(opening);
    const noteFocus = (field?: IntakeInput) => setChoosingDevice(field === 'brand' || field === 'model');

    const controls: IntakeControls = {
      kind,
      inputs: new Map(),
      select: ({ drafts }) => (lastSeen = drafts[kind]?.jobId === opening.jobId ? drafts[kind] : lastSeen),
      current: () => controls.select(store.getState()),
      change(changes) {
        const { step } = controls.current();
        store.dispatch(draftActions.changed({ kind, changes }));
        if (controls.current().step === step) return;
        awaited = firstField(controls.current());
        noteFocus(awaited);
      },
      focus(field) {
        const input = controls.inputs.get(field);
        awaited = input ? undefined : field;
        noteFocus(field);
        input?.focus();
      },
      awaits: (field) => awaited === field,
      noteFocus,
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
      controls.change({ step });
      if (field) controls.focus(field);
    }
    return { controls, showFlaw };
  }, [opening, store]);

  useLayoutEffect(() => void store.dispatch(draftActions.opened(opening)), [opening, store]);

  const step = useAppSelector((state) => controls.select(state).step);
  return { controls, step, showsErrors, choosingDevice, showFlaw };
}
