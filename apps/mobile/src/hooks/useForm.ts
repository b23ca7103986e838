import { useState } from 'react';

import type { FormErrors, ParsedForm } from '@parchi/rules';
import type { Focusable } from '@parchi/widgets';

export type Form<Typed, Values = Typed> = ReturnType<typeof useForm<Typed & object, Values>>;

/** Holds a form's state. Errors show from the first try to submit, and then follow the typing. */
export function useForm<Typed extends object, Values>(
  parse: (typed: Typed) => ParsedForm<Values>,
  initial: NoInfer<Typed>,
  resumed?: NoInfer<Partial<Typed>>,
) {
  const [opening] = useState(initial);
  const [typed, setTyped] = useState<Typed>({ ...opening, ...resumed });
  const [tried, setTried] = useState(false);
  const [inputs] = useState(() => new Map<keyof Typed, Focusable | null>());
  const names = Object.keys(opening) as (keyof Typed)[];
  const changedNames = names.filter((name) => typed[name] !== opening[name]);
  const { values, errors = {} } = parse(typed) as { values?: Values; errors?: FormErrors<Typed> };
  const errorOf = (name: keyof Typed) => (errors as FormErrors<Typed>)[name];
  const focus = (name?: keyof Typed) => name && inputs.get(name)?.focus();
  const set = <Name extends keyof Typed>(name: Name, value: Typed[Name]) =>
    setTyped((before) => ({ ...before, [name]: value }));

  return {
    typed,
    /** Undefined while any field has an error. */
    values,
    changed: changedNames.length > 0,
    changes: Object.fromEntries(changedNames.map((name) => [name, typed[name]])),
    errorOf,
    focus,
    set,
    /** The props of a text field. */
    field: (name: keyof Typed) => ({
      ref: (input: Focusable | null) => void inputs.set(name, input),
      value: typed[name] as string,
      onChangeText: (text: string) => set(name, text as Typed[typeof name]),
      error: tried ? errorOf(name) : undefined,
    }),
    /** The values, or else undefined with the focus on the first error. */
    submit() {
      setTried(true);
      focus(names.find(errorOf));
      return values;
    },
  };
}
