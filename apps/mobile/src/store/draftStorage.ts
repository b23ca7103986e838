import { shallowEqual } from 'react-redux';

import { storeDrafts, storeMessageEdits } from '@parchi/records';
import { isBlankDraft } from '@parchi/rules';

import { draftActions } from './drafts';
import { failureOf } from './failure';
import type { AppState, AppStore, Thunk } from './store';

/** Stores the drafts as they stand now. */
export const flushDrafts =
  (): Thunk =>
  async (_dispatch, getState, { database }) => {
    const { fresh, edit } = getState().drafts;
    const drafts = [fresh, edit].filter((draft) => draft !== undefined).filter((draft) => !isBlankDraft(draft));
    await storeDrafts(database, drafts);
  };

const flushMessageEdits =
  (): Thunk =>
  (_dispatch, getState, { database }) =>
    storeMessageEdits(database, getState().messageEdits);

/** Flushes as the watched parts change. Keys typed during a write share the next one, so writes never pile up. */
function keepStored(
  { getState, dispatch, subscribe }: AppStore,
  watch: (state: AppState) => unknown[],
  flush: () => Thunk,
) {
  let written = watch(getState());
  let writing = false;

  async function catchUp() {
    if (writing || shallowEqual(written, watch(getState()))) return;
    writing = true;
    // The suggestions that this key calls for get into the database's queue first.
    await new Promise((resolve) => setTimeout(resolve));
    written = watch(getState());
    const failure = await dispatch(flush()).then(
      () => undefined,
      (error: unknown) => failureOf(error).message,
    );
    writing = false;
    if (failure !== getState().drafts.storageFailure) dispatch(draftActions.stored(failure));
    await catchUp();
  }
  return subscribe(catchUp);
}

export const keepDraftsStored = (store: AppStore) =>
  keepStored(store, ({ drafts }) => [drafts.fresh, drafts.edit], flushDrafts);

export const keepMessageEditsStored = (store: AppStore) =>
  keepStored(store, ({ messageEdits }) => messageEdits, flushMessageEdits);
