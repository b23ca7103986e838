import { type DraftChanges, draftFor, type IntakeFlaw, knownFrom, parseIntake, parsePhone } from '@parchi/rules';

import { newId } from '../../device/ids';
import { runMutation } from '../endpoints';
import { ONCE, recordsApi } from '../recordsApi';
import type { Thunk } from '../store';

import { draftActions, type DraftKind } from './drafts';
import { reloadMessageEdits } from './draftStorage';
import { tidyFiles, withFiles } from './photos';

/** What the shop knows of a number, or undefined if it could not be read. */
export const readKnown =
  (phone: string): Thunk<Promise<DraftChanges['known']>> =>
  async (dispatch, getState) => {
    const { select, initiate } = recordsApi.endpoints.customerHistory;
    // `initiate` would use the cache too, but dispatches an action even then.
    const cached = select(phone)(getState());
    const { data } = cached.isSuccess ? cached : await dispatch(initiate(phone, ONCE));
    return data ? knownFrom(data.people) : undefined;
  };

/** Brings in what the shop knows of the draft's number, unless that number changes meanwhile. */
export const lookUpNumber =
  (kind: DraftKind): Thunk =>
  async (dispatch, getState) => {
    const currentNumber = () => parsePhone(getState().drafts[kind]?.phone ?? '').value;
    const phone = currentNumber();
    if (phone === undefined) return;
    const known = await dispatch(readKnown(phone));
    if (known && phone === currentNumber()) dispatch(draftActions.changed({ kind, changes: { known } }));
  };

/** Sets the phone, and perhaps the name. The prefill of the number before goes at once, and this number's follows. */
export const enterCustomer =
  (kind: DraftKind, changes: DraftChanges): Thunk =>
  (dispatch) => {
    dispatch(draftActions.changed({ kind, changes }));
    return dispatch(lookUpNumber(kind));
  };

/** Starts a new job for a customer who is chosen already. */
export const beginFor =
  (customer: DraftChanges): Thunk =>
  (dispatch) => {
    dispatch(draftActions.opened(draftFor(newId(), customer)));
    return dispatch(lookUpNumber('fresh'));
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
      await dispatch(runMutation(draft.editing ? correctIntake : saveJob, intake));
      // A lock that left the problem was blotted out of them.
      if (draft.editing) await dispatch(reloadMessageEdits());
      return undefined;
    });
