import { useRef, useState } from 'react';

import type { ParsedForm } from '@parchi/rules';
import type { Focusable } from '@parchi/widgets';

/** Holds a small form's text. Errors show from the first try to submit, and then follow the typing. */
export function useTypedForm<Values>(
  read: (typed: Record<keyof Values, string>) => ParsedForm<Values>,
  initial: Record<keyof Values, string>,
) {
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const inputs = useRef(new Map<keyof Values, Focusable | null>());
  const names = Object.keys(initial) as (keyof Values)[];
  const { values, errors } = read(typed);
  const focus = (name?: keyof Values) => name && inputs.current.get(name)?.focus();

  return {
    typed,
    changed: names.some((name) => typed[name] !== initial[name]),
    focus,
    field: (name: keyof Values) => ({
      ref: (input: Focusable | null) => void inputs.current.set(name, input),
      value: typed[name] as string,
      onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
      error: tried ? errors?.[name] : undefined,
    }),
    /** The values, or else undefined with the focus on the first error. */
    submit() {
      setTried(true);
      focus(names.find((name) => errors?.[name]));
      return values;
    },
  };
}
