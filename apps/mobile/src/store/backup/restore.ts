import { createKeyMaterial, type Secrets, type StoredBackup } from '@parchi/backend';
import * as records from '@parchi/records';

import { loadBackupCrypto } from '../../device/backup/backupCrypto';
import { hasBackupKey, keepBackupKey } from '../../device/backup/backupKey';
import { TAGS } from '../endpoints';
import { logError } from '../errorLog';
import { draftActions } from '../intake/drafts';
import { reloadMessageEdits } from '../intake/draftStorage';
import { tidyFiles } from '../intake/photos';
import { FRESH, recordsApi } from '../recordsApi';
import { dropServerTask, runServerTask, type ServerTask } from '../server/serverTasks';
import type { Thunk } from '../store';

import { backupsChanged } from './backupApi';
import { toolsFor, withShop } from './backupTools';

export type RestorePreview = Pick<records.StagedRestore, 'manifest' | 'jobsLost'>;

interface RestoreRequest {
  secrets: Secrets;
  backup: StoredBackup;
  /** An older backup may have a passphrase that has since been changed. */
  isNewest: boolean;
  /** Shows what a backup holds. Gives the last job number given out, or undefined to leave the shop as it is. */
  confirm(preview: RestorePreview): Promise<number | undefined>;
}

/** No photo of an earlier restore may be written while its shop is replaced. */
const withArrivals = records.createQueue();

/** Fetches the photos that a restore left to come, if there are any. */
export const receivePhotos =
  (): Thunk =>
  async (dispatch, _getState, { database }) => {
    if ((await records.countAbsentPhotos(database)).coming === 0) return;
    const receive = (task: ServerTask) =>
      records.receivePhotos(database, toolsFor(task), () => dispatch(backupsChanged()));
    await dispatch(runServerTask('photos', (task) => withArrivals(() => receive(task))));
    await dispatch(tidyFiles());
  };

const showRestoredShop = (): Thunk => async (dispatch) => {
  dispatch(draftActions.editsDropped());
  await dispatch(reloadMessageEdits());
  await dispatch(recordsApi.endpoints.shop.initiate(undefined, FRESH));
  dispatch(recordsApi.util.invalidateTags([...TAGS]));
};

/** The key is made while the shop is replaced, and kept only once it has been. */
async function keepPassphraseOf({ secrets, isNewest }: RestoreRequest, replacing: Promise<void>) {
  if (!isNewest && (await hasBackupKey(secrets.code))) return;
  const key = await createKeyMaterial(loadBackupCrypto(), secrets);
  const [{ status }] = await Promise.allSettled([replacing]);
  if (status === 'fulfilled') await keepBackupKey(secrets.code, key);
}

/** Ends once the records are in place, while the photos go on coming. Gives undefined if the shop is as it was. */
export const restore =
  (request: RestoreRequest): Thunk<Promise<records.Manifest | undefined>> =>
  async (dispatch, _getState, { database }) => {
    async function run(task: ServerTask) {
      let staged: records.StagedRestore | undefined;
      try {
        const cancelled = new Promise<undefined>((end) => task.signal.addEventListener('abort', () => end(undefined)));
        staged = await records.stageRestore(database, toolsFor(task), request);
        const { commit, manifest } = staged;
        const lastSeqGiven = await Promise.race([cancelled, request.confirm(staged)]);
        if (lastSeqGiven === undefined) return;
        dispatch(dropServerTask('photos'));
        const replacing = withArrivals(() => commit(lastSeqGiven));
        // Without a key, the next backup asks for the passphrase.
        await Promise.all([replacing, keepPassphraseOf(request, replacing).catch(logError)]);
        await dispatch(showRestoredShop());
        return manifest;
      } finally {
        staged?.release();
        void dispatch(tidyFiles());
      }
    }
    dispatch(dropServerTask('backup'));
    const restored = await dispatch(runServerTask('restore', (task) => withShop(() => run(task))));
    dispatch(receivePhotos()).catch(logError);
    return restored;
  };
