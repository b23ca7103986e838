import { useRef } from 'react';

import { t } from '@parchi/rules';
import { useAsk } from '@parchi/widgets';

import { failureOf } from '../store/failure';

/** Wraps a button's work: a second tap is ignored while it runs, and a failure is shown under the given title. */
export function useAction<Args extends unknown[]>(failureTitle: string, work: (...args: Args) => Promise<unknown>) {
  const ask = useAsk();
  const running = useRef(false);
  return async (...args: Args) => {
    if (running.current) return;
    running.current = true;
    try {
      await work(...args);
    } catch (error) {
      void ask({ title: failureTitle, text: failureOf(error).message, dismiss: t('OK') });
    } finally {
      running.current = false;
    }
  };
}
