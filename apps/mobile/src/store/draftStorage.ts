import { storeDrafts } from '@parchi/records';
import { isBlankDraft } from '@parchi/rules';

import { draftActions } from './drafts';
import { failureOf } from './failure';
import type { AppStore, Thunk } from './store';

/** Stores the drafts as they stand now. */
export const flushDrafts =
  (): Thunk =>
  async (_dispatch, getState, { database }) => {
    const { fresh, edit } = getState().drafts;
    const drafts = [fresh, edit].filter((draft) => draft !== undefined).filter((draft) => !isBlankDraft(draft));
    await storeDrafts(database, drafts);
  };

/** Stores drafts as they change. Keys typed during a write share the next one, so writes never pile up. */
export function keepDraftsStored({ getState, dispatch, subscribe }: AppStore) {
  let written = getState().drafts;
  let writing = false;

  async function catchUp() {
    const { drafts } = getState();
    if (writing || (drafts.fresh === written.fresh && drafts.edit === written.edit)) return;
    writing = true;
    written = drafts;
    const failure = await dispatch(flushDrafts()).then(
      () => undefined,
      (error: unknown) => failureOf(error).message,
    );
    writing = false;
    if (failure !== getState().drafts.storageFailure) dispatch(draftActions.stored(failure));
    await catchUp();
  }
  return subscribe(catchUp);
}
