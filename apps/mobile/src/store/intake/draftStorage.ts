import { createListenerMiddleware } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getMessageEdits, storeDrafts, storeMessageEdits } from '@parchi/records';
import { isBlankDraft } from '@parchi/rules';

import type { Services } from '../endpoints';
import { failureOf } from '../failure';
import { messageEditsLoaded } from '../messageEdits';
import type { StoreDispatch, StoreState, Thunk } from '../store';

import { draftActions } from './drafts';

/** Gives a thunk that stores a part of the state, unless the database holds it as it is already. */
function storing<Item>(
  select: (state: StoreState) => Item[],
  store: (database: Services['database'], items: Item[]) => Promise<void>,
) {
  const stored = new WeakMap<Services, Item[]>();
  const flush: Thunk = async (_dispatch, getState, services) => {
    const items = select(getState());
    if (shallowEqual(items, stored.get(services))) return;
    await store(services.database, items);
    stored.set(services, items);
  };
  const markStored: Thunk<void> = (_dispatch, getState, services) => void stored.set(services, select(getState()));
  return { flush, markStored };
}

const drafts = storing(
  ({ drafts: { fresh, edit, waiting } }) =>
    [fresh, ...waiting, edit].filter((draft) => draft !== undefined).filter((draft) => !isBlankDraft(draft)),
  storeDrafts,
);
const messageEdits = storing((state) => state.messageEdits, storeMessageEdits);

export const flushDrafts = () => drafts.flush;

/** After the records have changed the stored edits, which the next write would otherwise undo. */
export const reloadMessageEdits =
  (): Thunk =>
  async (dispatch, _getState, { database }) =>
    void dispatch(messageEditsLoaded(await getMessageEdits(database)));

/** Says that the state was just loaded from the database, so that a start writes nothing. */
export const markDraftsStored = (): Thunk<void> => (dispatch) => {
  dispatch(drafts.markStored);
  dispatch(messageEdits.markStored);
};

/** Stores drafts and edited messages as they change. Keys typed during a write share the next one. */
export function createDraftListener() {
  const listener = createListenerMiddleware();
  const startListening = listener.startListening.withTypes<StoreState, StoreDispatch>();

  function keepStored(watch: (state: StoreState) => unknown[], flush: Thunk) {
    startListening({
      predicate: (_action, state, before) => !shallowEqual(watch(state), watch(before)),
      async effect(_action, { getState, dispatch, delay, subscribe, unsubscribe }) {
        unsubscribe();
        for (let written; !shallowEqual(written, watch(getState()));) {
          // The suggestions that this key calls for get into the database's queue first.
          await delay(0);
          written = watch(getState());
          const failure = await dispatch(flush).then(
            () => undefined,
            (error: unknown) => failureOf(error).message,
          );
          if (failure !== getState().drafts.storageFailure) dispatch(draftActions.stored(failure));
        }
        subscribe();
      },
    });
  }
  keepStored((state) => [state.drafts.fresh, state.drafts.edit, state.drafts.waiting], drafts.flush);
  keepStored((state) => state.messageEdits, messageEdits.flush);
  return listener.middleware;
}
