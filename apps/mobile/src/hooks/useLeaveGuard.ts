import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAsk } from '@parchi/widgets';

/** Asks before unsaved changes are left behind. Gives the way to leave without the question, once they are saved. */
export function useLeaveGuard(changed: boolean, onLeft?: () => unknown) {
  const navigation = useNavigation();
  const ask = useAsk();
  const leaving = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      choices: ['Discard'],
      destructive: true,
      dismiss: 'Keep editing',
    };
    if (!leaving.current && !(await ask(question))) return;
    navigation.dispatch(data.action);
    onLeft?.();
  });
  const leftUnasked = useEffectEvent(() => !changed && onLeft?.());
  useEffect(() => navigation.addListener('beforeRemove', () => leftUnasked()), [navigation]);

  return () => {
    leaving.current = true;
    navigation.goBack();
  };
}
