import { lruMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import { draftFields, jobsOnDevice, jobsOnHandset, parseImei } from '@parchi/rules';

import { useSettled } from '../../hooks/useSettled';
import { recordsApi } from '../../store/recordsApi';

import { useDraft } from './draftContext';
import { usePerson } from './FromRecords';

/** Dell’s service tags have seven characters. */
const SHORTEST_SERIAL = 7;

/** Selectors ask at every change of the store, so both IMEIs are remembered. */
const lookedUp = lruMemoize(
  (typed: string) => (typed.length < SHORTEST_SERIAL ? null : (parseImei(typed).value ?? null)),
  { maxSize: 2 },
);

/** This person's other jobs on the chosen model, the latest first. */
export function useJobsOnModel() {
  const { jobId, ...device } = useDraft((draft) => {
    const { brand, model } = draftFields(draft);
    return { jobId: draft.jobId, brand, model, imei: lookedUp(draft.imei), imei2: lookedUp(draft.imei2) };
  });
  return jobsOnDevice(usePerson()?.jobs ?? [], device).filter(({ id }) => id !== jobId);
}

/** The shop's jobs on the typed IMEIs. The customer's own are at hand, and stand in until the records answer. */
export function useImeiHistory() {
  const imeis = useDraft(({ imei, imei2 }) => [imei, imei2].flatMap((typed) => lookedUp(typed) ?? []));
  const exceptJobId = useDraft(({ jobId }) => jobId);
  const own = jobsOnHandset(usePerson()?.jobs ?? [], imeis).filter(({ id }) => id !== exceptJobId);
  // With one of those to show, the records are asked once the typing stops, and not at each of the last digits.
  const settled = useSettled(imeis);
  const asked = own.length > 0 ? settled : imeis;
  const answer = recordsApi.useImeiHistoryQuery(asked.length > 0 ? { imeis: asked, exceptJobId } : skipToken);
  return (asked === imeis && answer.currentData) || { jobs: own.slice(0, 1), sameType: null };
}
