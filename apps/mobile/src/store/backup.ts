import { BackendError, type BackupTools, type Outgoing, sendBackup, type StoredBackup } from '@parchi/backend';
import * as records from '@parchi/records';
import { Refusal, t } from '@parchi/rules';

import { loadBackupCrypto } from '../device/backupCrypto';
import { readFile } from '../device/files';
import { createSpool, freeBytes } from '../device/spool';

import { recordsApi } from './recordsApi';
import { backupStore } from './server';
import { isUnderWay, runServerTask, type ServerTask } from './serverTasks';
import type { Thunk } from './store';

/** A backup and a restore would share one spool, and each would change what the other reads. */
export const toolsFor =
  (task: ServerTask): Thunk<BackupTools> =>
  (_dispatch, getState) => {
    const { backup, restore } = getState().serverTasks;
    if (isUnderWay(backup) && isUnderWay(restore))
      throw new Refusal(t('Finish or cancel the backup in progress first.'));
    return { ...task, store: backupStore, crypto: loadBackupCrypto(), createSpool, freeBytes };
  };

interface BackupOutcome {
  /** Set once the backup is on the server. */
  missingPhotos?: number;
  /** The server's newest backup, if this phone neither made nor restored it. */
  otherPhoneBackup?: StoredBackup;
}

/** Goes on while the operator works elsewhere. To replace another phone’s backup, give its id as `replacing`. */
export const backUp =
  (passphrase: string, replacing?: string): Thunk<Promise<BackupOutcome>> =>
  async (dispatch, _getState, { database }) => {
    let otherPhoneBackup: StoredBackup | undefined;

    async function mayReplace(newest: StoredBackup) {
      if (newest.id !== replacing && !(await records.knowsBackup(database, newest.id))) otherPhoneBackup = newest;
      return !otherPhoneBackup;
    }
    async function attempt(task: ServerTask) {
      const { code } = await records.getPremium(database);
      if (!code) throw new BackendError('premium_needed');
      const id = await records.beginBackup(database);
      let missing = 0;
      const fill: Outgoing['fill'] = async (add, onProgress) => {
        missing = await records.exportShop(database, readFile, add, onProgress);
      };
      const stored = await sendBackup(dispatch(toolsFor(task)), { code, passphrase }, { id, mayReplace, fill });
      await records.completeBackup(database, stored);
      dispatch(recordsApi.util.invalidateTags(['Backups']));
      return missing;
    }
    return { missingPhotos: await dispatch(runServerTask('backup', attempt)), otherPhoneBackup };
  };
