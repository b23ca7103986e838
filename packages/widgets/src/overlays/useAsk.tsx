import { useCallback } from 'react';

import { t } from '@parchi/rules';

import { usePresent } from './Presenter';
import { type Question, QuestionBox } from './Question';

/** Asks in a dialog, and gives the id of the answer that was chosen. */
export function useAsk() {
  const present = usePresent();
  return useCallback(
    <const Choice extends string = never>(question: Question<Choice>) =>
      present<Choice>((close) => <QuestionBox {...question} close={close} />),
    [present],
  );
}

/** Gives true if what was typed may be thrown away. */
export function useAskToDiscard() {
  const ask = useAsk();
  return async () =>
    (await ask({
      title: t('Discard your changes?'),
      choices: { discard: t('Discard') },
      destructive: true,
      dismiss: t('Keep editing'),
    })) === 'discard';
}
