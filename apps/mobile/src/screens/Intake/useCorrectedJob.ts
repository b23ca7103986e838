import { skipToken } from '@reduxjs/toolkit/query';

import { recordsApi } from '../../store/recordsApi';

import { useDraft } from './draftContext';

/** The stored job behind Edit intake. A new job has none. */
export const useCorrectedJob = () =>
  recordsApi.useJobQuery(useDraft(({ editing, jobId }) => (editing ? jobId : skipToken))).data;
