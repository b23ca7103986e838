import { skipToken } from '@reduxjs/toolkit/query';

import { parsePhone } from '@parchi/rules';

import { recordsApi } from '../../store/recordsApi';

import { useDraft } from './draftContext';

export function useCustomerHistory() {
  const phone = useDraft((draft) => parsePhone(draft.phone).value);
  return recordsApi.useCustomerHistoryQuery(phone ?? skipToken).currentData;
}
