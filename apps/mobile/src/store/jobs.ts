import { getJob } from '@parchi/records';
import type { Job } from '@parchi/rules';

import type { Thunk } from './store';

/** The job as stored at this moment, which a screen may not show yet. */
export const currentJob =
  (jobId: string): Thunk<Promise<Job>> =>
  (_dispatch, _getState, { database }) =>
    getJob(database, jobId);
