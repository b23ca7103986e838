import { fetchBackup, type Secrets, type StoredBackup } from '@parchi/backend';
import * as records from '@parchi/records';

import { writeFile } from '../device/files';

import { toolsFor } from './backup';
import { draftActions } from './drafts';
import { TAGS } from './endpoints';
import { messageEditsLoaded } from './messageEdits';
import { tidyFiles } from './photos';
import { FRESH, recordsApi } from './recordsApi';
import { runServerTask, type ServerTask } from './serverTasks';
import type { Thunk } from './store';

export type { Manifest } from '@parchi/records';

/** Shows what a backup holds. Gives the last job number given out, or undefined to leave the shop as it is. */
type Confirm = (manifest: records.Manifest) => Promise<number | undefined>;

/** Gives what was restored, or undefined if the shop is as it was. */
export const restore =
  (secrets: Secrets, backup: StoredBackup, confirm: Confirm): Thunk<Promise<records.Manifest | undefined>> =>
  (dispatch, _getState, { database }) => {
    async function attempt(task: ServerTask) {
      const { entries, discard } = await fetchBackup(dispatch(toolsFor(task)), secrets, backup);
      let staged: records.StagedRestore | undefined;
      try {
        const source = { backup, entries, onProgress: task.onProgress };
        staged = await records.stageRestore(database, writeFile, source);
        const cancelled = new Promise<undefined>((end) => task.signal.addEventListener('abort', () => end(undefined)));
        const lastSeqGiven = await Promise.race([confirm(staged.manifest), cancelled]);
        if (lastSeqGiven === undefined) return;
        await staged.commit(lastSeqGiven);
        dispatch(draftActions.editsDropped());
        dispatch(messageEditsLoaded(await records.getMessageEdits(database)));
        await dispatch(recordsApi.endpoints.shop.initiate(undefined, FRESH));
        dispatch(recordsApi.util.invalidateTags([...TAGS]));
        return staged.manifest;
      } finally {
        staged?.release();
        // The spool goes first: on a full disk, the sweep needs that room to update its list.
        await discard().catch(() => undefined);
        void dispatch(tidyFiles());
      }
    }
    return dispatch(runServerTask('restore', attempt));
  };
