import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { IntakeInput } from '@parchi/rules';
import type { Focusable } from '@parchi/widgets';

import { useIntake } from './draftContext';

/** The props by which the intake can focus a field, even one that has yet to appear. */
export function useIntakeInput(name: IntakeInput) {
  const { inputs, awaits, focus } = useIntake();
  // On a phone, focus() can arrive before the view is on screen, and then brings up no keyboard.
  const [autoFocus] = useState(() => Platform.OS !== 'web' && awaits(name));
  useEffect(() => {
    if (awaits(name)) focus(name);
  }, [name, awaits, focus]);
  return { autoFocus, ref: (input: Focusable | null) => void inputs.set(name, input) };
}
