import { type IntakeFlaw, parseIntake, parsePhone } from '@parchi/rules';

import { draftActions, type DraftKind } from './drafts';
import { tidyFiles, withFiles } from './photos';
import { recordsApi } from './recordsApi';
import type { Thunk } from './store';

/** Sets the phone. The prefill of the number before goes at once, and this number's follows. */
export const enterPhone =
  (kind: DraftKind, typed: string): Thunk =>
  async (dispatch, getState) => {
    const currentNumber = () => parsePhone(getState().drafts[kind]?.phone ?? '').value;
    const phone = parsePhone(typed).value;
    const changes = { phone: typed, ...(phone !== currentNumber() && { prefill: null }) };
    dispatch(draftActions.changed({ kind, changes }));
    if (phone === undefined) return;

    const { data: known } = await dispatch(recordsApi.endpoints.customerHistory.initiate(phone, { subscribe: false }));
    if (!known || phone !== currentNumber()) return;
    const prefill = { name: known.name, brand: '', model: '', ...known.devices[0] };
    dispatch(draftActions.changed({ kind, changes: { prefill } }));
  };

export const closeDraft =
  (kind: DraftKind): Thunk =>
  (dispatch) => {
    dispatch(draftActions.closed(kind));
    return dispatch(tidyFiles());
  };

/** Stores the draft as a job, or gives the first thing that keeps it from being one. A failure leaves it as it is. */
export const saveDraft =
  (kind: DraftKind): Thunk<Promise<IntakeFlaw | undefined>> =>
  (dispatch, getState) =>
    // Behind the file work, so that a photo still being shrunk is saved with the job.
    withFiles(async () => {
      const draft = getState().drafts[kind];
      if (!draft) return undefined;
      const { intake, flaw } = parseIntake(draft);
      if (flaw) return flaw;
      const { saveJob, correctIntake } = recordsApi.endpoints;
      await dispatch((draft.editing ? correctIntake : saveJob).initiate(intake, { track: false })).unwrap();
      return undefined;
    });
