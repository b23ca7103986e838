import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { IntakeInput } from '@parchi/rules';
import type { Focusable } from '@parchi/widgets';

import { useIntake } from './draftContext';

/** The props by which the intake can focus a field, even one that has yet to appear. */
export function useIntakeInput(name: IntakeInput) {
  const { inputs, awaits, focus } = useIntake();
  const [startsFocused] = useState(() => awaits(name));
  // On a phone, focus() can arrive before the view is on screen, and then brings up no keyboard.
  const autoFocus = startsFocused && Platform.OS !== 'web';
  useEffect(() => {
    if (awaits(name)) focus(name);
  }, [name, awaits, focus]);
  return { startsFocused, autoFocus, ref: (input: Focusable | null) => void inputs.set(name, input) };
}
