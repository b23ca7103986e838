import { lruMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import { parsePhone, personNamed } from '@parchi/rules';

import { recordsApi } from '../../store/recordsApi';

import { useDraft, useDraftText } from './draftContext';

/** Parsed once, though many selectors ask at every change of the store. */
const numberOf = lruMemoize((typed: string) => parsePhone(typed).value);

export function useCustomerHistory() {
  const phone = useDraft((draft) => numberOf(draft.phone));
  return recordsApi.useCustomerHistoryQuery(phone ?? skipToken).currentData;
}

/** Whoever on this number the intake is for, if they have been here before. */
export const usePerson = () => personNamed(useCustomerHistory()?.people ?? [], useDraftText('name'));
