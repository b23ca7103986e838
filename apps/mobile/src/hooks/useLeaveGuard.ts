import { CommonActions, type EventArg, type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAskToDiscard } from '@parchi/widgets';

type Removal = EventArg<'beforeRemove', true, { action: NavigationAction }>;

/** Asks before unsaved changes are left behind. Gives the way to leave without the question, once they are saved. */
export function useLeaveGuard(changed: boolean, onLeft?: () => unknown, askToLeave?: () => Promise<unknown>) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const leaving = useRef(false);

  const guard = useEffectEvent(async (event: Removal) => {
    // Going back has closed a sheet or question instead.
    if (event.defaultPrevented) return;
    if (changed && !leaving.current) {
      event.preventDefault();
      if (!(await (askToLeave ?? askToDiscard)())) return;
      navigation.dispatch(event.data.action);
    }
    onLeft?.();
  });
  useEffect(() => navigation.addListener('beforeRemove', (event) => void guard(event)), [navigation]);

  return (way: NavigationAction = CommonActions.goBack()) => {
    leaving.current = true;
    navigation.dispatch(way);
  };
}
