import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'transfer';

/** A hidden page or an app in the background is refused, and the transfer goes on without it. */
export const holdScreenOn = (held: boolean): Promise<void> =>
  (held ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => undefined);
