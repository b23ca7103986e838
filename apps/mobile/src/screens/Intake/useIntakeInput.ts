import { useContext, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import type { IntakeInput } from '@parchi/rules';
import type { Focusable } from '@parchi/widgets';

import { StepShownContext, useIntake } from './draftContext';

/** The props by which the intake can focus a field, even one that has yet to appear. */
export function useIntakeInput(name: IntakeInput) {
  const { inputs, awaits, focus } = useIntake();
  const isShown = useContext(StepShownContext);
  // On a phone, focus() can arrive before the view is on screen, and then brings up no keyboard.
  const autoFocus = useMemo(() => Platform.OS !== 'web' && isShown && awaits(name), [name, isShown, awaits]);
  useEffect(() => {
    if (isShown && awaits(name)) focus(name);
  }, [name, isShown, awaits, focus]);
  return { autoFocus, ref: (input: Focusable | null) => void (isShown && inputs.set(name, input)) };
}
