import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getLocale, type ParsedForm } from '@parchi/rules';

import { typingStore } from '../device/storage/typingStore';

import { useForm } from './useForm';

/**
 * A screen's form whose typing outlasts a change of language and a browser's reload. Never for a secret. Only changed
 * fields are kept, so the others follow `initial`.
 */
export function useKeptForm<Typed extends object, Values>(
  parse: (typed: Typed) => ParsedForm<Values>,
  initial: NoInfer<Typed>,
) {
  const { name, params = {} } = useRoute();
  const key = ['parchi.typing', name, ...Object.values(params)].join('.');
  const [resumed] = useState((): Partial<Typed> => JSON.parse(typingStore.getItem(key) ?? '{}'));
  const form = useForm(parse, initial, resumed);
  const changes = JSON.stringify(form.changes);

  useEffect(() => {
    const locale = getLocale();
    typingStore.setItem(key, changes);
    return () => {
      // Unless the screen only makes way for itself in another language, it was saved or left.
      if (getLocale() === locale) typingStore.removeItem(key);
    };
  }, [key, changes]);
  return form;
}
