import { BackendError, type BackupTools, sendBackup, type StoredBackup } from '@parchi/backend';
import * as records from '@parchi/records';
import { Refusal } from '@parchi/rules';

import { loadBackupCrypto } from '../device/backupCrypto';
import { readFile } from '../device/files';
import { createSpool, freeBytes } from '../device/spool';

import { type Errand, isUnderWay, runErrand } from './errands';
import { recordsApi } from './recordsApi';
import { backupStore } from './server';
import type { Thunk } from './store';

/** A backup and a restore would share one spool, and each would change what the other reads. */
export const toolsFor =
  (errand: Errand): Thunk<Promise<BackupTools>> =>
  async (_dispatch, getState) => {
    const { backup, restore } = getState().errands;
    if (isUnderWay(backup) && isUnderWay(restore)) throw new Refusal('Finish or cancel the backup in progress first.');
    return { ...errand, store: backupStore, crypto: await loadBackupCrypto(), createSpool, freeBytes };
  };

export type BackupOutcome = { missingPhotos: number; stranger?: undefined } | { stranger: StoredBackup };

/**
 * Goes on while the operator works elsewhere. If the server's newest backup is a stranger's, nothing is sent: ask,
 * and run this again with that backup's id as `replacing`.
 */
export const backUp =
  (passphrase: string, replacing?: string): Thunk<Promise<BackupOutcome | undefined>> =>
  (dispatch, _getState, { database }) => {
    async function attempt(errand: Errand): Promise<BackupOutcome> {
      const { code } = await records.getPremium(database);
      if (!code) throw new BackendError('premium_needed');
      const id = await records.beginBackup(database);
      let stranger: StoredBackup | undefined;
      let missingPhotos = 0;
      try {
        const stored = await sendBackup(
          await dispatch(toolsFor(errand)),
          { code, passphrase },
          {
            id,
            async mayReplace(newest) {
              if (newest.id !== replacing && !(await records.knowsBackup(database, newest.id))) stranger = newest;
              return !stranger;
            },
            async fill(add, onProgress) {
              missingPhotos = await records.exportShop(database, readFile, add, onProgress);
            },
          },
        );
        await records.completeBackup(database, stored);
      } catch (error) {
        if (stranger) return { stranger };
        throw error;
      }
      dispatch(recordsApi.util.invalidateTags(['Backups']));
      return { missingPhotos };
    }
    return dispatch(runErrand('backup', attempt));
  };
