import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { t } from '@parchi/rules';
import { useAsk } from '@parchi/widgets';

/** Asks before unsaved changes are left behind. Gives the way to leave without the question, once they are saved. */
export function useLeaveGuard(changed: boolean, onLeft?: () => unknown) {
  const navigation = useNavigation();
  const ask = useAsk();
  const leaving = useRef(false);
  const asking = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: t('Discard your changes?'),
      choices: { discard: t('Discard') },
      destructive: true,
      dismiss: t('Keep editing'),
    };
    if (asking.current) return;
    asking.current = true;
    const mayLeave = leaving.current || (await ask(question));
    asking.current = false;
    if (!mayLeave) return;
    navigation.dispatch(data.action);
    onLeft?.();
  });
  const leftUnasked = useEffectEvent((stays: boolean) => !changed && !stays && onLeft?.());
  useEffect(() => navigation.addListener('beforeRemove', (event) => leftUnasked(event.defaultPrevented)), [navigation]);

  return () => {
    leaving.current = true;
    navigation.goBack();
  };
}
