import { useRef } from 'react';

import { t } from '@parchi/rules';
import { useAsk, useDismissTop } from '@parchi/widgets';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/** Asks before a restore is left. Gives the way to take the question back, for when the restore has moved on. */
export function useRestoreGuard(busy: boolean) {
  const [ask, dismissTop] = [useAsk(), useDismissTop()];
  const isAsking = useRef(false);

  useLeaveGuard(busy, undefined, async () => {
    isAsking.current = true;
    const stops = await ask({
      title: t('Stop the restore?'),
      text: t('Nothing on this phone has been replaced yet.'),
      choices: { stop: t('Stop and leave') },
      destructive: true,
      dismiss: t('Keep restoring'),
    });
    isAsking.current = false;
    return stops;
  });
  return () => {
    if (isAsking.current) dismissTop();
  };
}
