import { lruMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { createContext, type ReactNode, useContext } from 'react';

import type { CustomerHistory, Usual } from '@parchi/records';
import { type Job, parsePhone, personNamed } from '@parchi/rules';

import { recordsApi } from '../../store/recordsApi';

import { useDraft, useDraftText } from './draftContext';

const NOTHING_USUAL: Usual = { brands: [], items: [], problems: [], advances: [] };

const RecordsContext = createContext<{ usual: Usual; history?: CustomerHistory; corrected?: Job }>({
  usual: NOTHING_USUAL,
});

/** Parsed once, though it is asked for at every key of every field. */
const numberOf = lruMemoize((typed: string) => parsePhone(typed).value);

/** Reads what the steps need of the shop's records, once for all, so that a new step has no query to wait for. */
export function FromRecords({ children }: { children: ReactNode }) {
  const phone = useDraft((draft) => numberOf(draft.phone));
  const correctedId = useDraft(({ editing, jobId }) => (editing ? jobId : null));
  const usual = recordsApi.useUsualQuery().data ?? NOTHING_USUAL;
  const history = recordsApi.useCustomerHistoryQuery(phone ?? skipToken).currentData;
  const corrected = recordsApi.useJobQuery(correctedId ?? skipToken).data;
  return <RecordsContext value={{ usual, history, corrected }}>{children}</RecordsContext>;
}

export const useUsual = () => useContext(RecordsContext).usual;
export const useCustomerHistory = () => useContext(RecordsContext).history;

/** The stored job behind Edit intake. A new job has none. */
export const useCorrectedJob = () => useContext(RecordsContext).corrected;

/** Whoever on this number the intake is for, if they have been here before. */
export const usePerson = () => personNamed(useCustomerHistory()?.people ?? [], useDraftText('name'));
