import * as records from '@parchi/records';

import { hasBackupKey } from '../../device/backup/backupKey';
import { holdScreenOn } from '../../device/backup/keepAwake';
import { onChanceToRetry } from '../../device/connection';
import { logError } from '../errorLog';
import { isUnderWay } from '../server/serverTasks';
import type { AppStore, Thunk } from '../store';

import { backUp } from './backup';
import { receivePhotos } from './restore';

/** The first screen comes first. */
const FIRST_CHECK_MS = 2000;
const CHECK_EVERY_MS = 60_000;

export const backUpIfDue =
  (): Thunk =>
  async (dispatch, getState, { database }) => {
    if (isUnderWay(getState().serverTasks.backup)) return;
    const state = await records.getBackupState(database);
    if (!state.code || !records.isBackupDue(state)) return;
    const isReady = (await records.getPremium(database)).active && (await hasBackupKey(state.code));
    if (isReady && !isUnderWay(getState().serverTasks.restore)) await dispatch(backUp('unattended'));
  };

/** Android stops timers while the screen is locked, and iOS ends a transfer. */
function holdScreenDuringTransfers({ subscribe, getState }: AppStore) {
  const inOrder = records.createQueue();
  let held = false;
  return subscribe(() => {
    const { backup, restore, photos } = getState().serverTasks;
    const wanted = [backup, restore, photos].some((task) => task?.phase === 'working');
    if (wanted !== held) void inOrder(() => holdScreenOn(wanted));
    held = wanted;
  });
}

/** Makes the daily backup, and takes up a backup or a restore's photos that a restart cut short. */
export function followBackups(store: AppStore) {
  function check() {
    store.dispatch(backUpIfDue()).catch(logError);
    if (!isUnderWay(store.getState().serverTasks.restore)) store.dispatch(receivePhotos()).catch(logError);
  }
  const [first, repeated] = [setTimeout(check, FIRST_CHECK_MS), setInterval(check, CHECK_EVERY_MS)];
  const stops = [onChanceToRetry(check), holdScreenDuringTransfers(store)];
  return () => {
    clearTimeout(first);
    clearInterval(repeated);
    stops.forEach((stop) => stop());
  };
}
