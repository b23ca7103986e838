import { getLock, moveLockFromProblem } from '@parchi/records';
import type { Lock } from '@parchi/rules';

import { reloadMessageEdits } from './intake/draftStorage';
import { loadJob, recordsApi } from './recordsApi';
import type { Thunk } from './store';

/** No query, so that the lock is in no cache and in memory only while it is shown. */
export const loadLock =
  (jobId: string): Thunk<Promise<Lock | null>> =>
  (_dispatch, _getState, { database }) =>
    getLock(database, jobId);

export const moveLock =
  (jobId: string): Thunk =>
  async (dispatch, _getState, { database }) => {
    await moveLockFromProblem(database, { jobId });
    await dispatch(reloadMessageEdits());
    await dispatch(loadJob(jobId));
    dispatch(recordsApi.util.invalidateTags(['Jobs']));
  };
