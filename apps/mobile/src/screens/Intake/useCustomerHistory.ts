import { skipToken } from '@reduxjs/toolkit/query';

import { parsePhone, personNamed } from '@parchi/rules';

import { recordsApi } from '../../store/recordsApi';

import { useDraft, useDraftText } from './draftContext';

export function useCustomerHistory() {
  const phone = useDraft((draft) => parsePhone(draft.phone).value);
  return recordsApi.useCustomerHistoryQuery(phone ?? skipToken).currentData;
}

/** Whoever on this number the intake is for, if they have been here before. */
export const usePerson = () => personNamed(useCustomerHistory()?.people ?? [], useDraftText('name'));
