import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { changeDraft, type DraftChanges, type IntakeDraft, isBlankDraft, type Photo } from '@parchi/rules';

/** A new job's draft waits while another job is corrected, so there can be one of each. */
export type DraftKind = 'fresh' | 'edit';

interface DraftsState extends Partial<Record<DraftKind, IntakeDraft>> {
  /** Unsaved corrections of other jobs. A browser can leave one by its address bar, where nothing can ask first. */
  waiting: IntakeDraft[];
  /** Why the drafts could not be stored, until they can again. */
  storageFailure?: string;
}

type On<Payload> = PayloadAction<{ kind: DraftKind } & Payload>;

export const kindOfDraft = (draft: IntakeDraft): DraftKind => (draft.editing ? 'edit' : 'fresh');

/** The new job's draft, if anything has been entered in it. */
export const begunDraft = ({ drafts: { fresh } }: { drafts: DraftsState }) =>
  fresh && !isBlankDraft(fresh) ? fresh : undefined;

export const unsavedEditOf = ({ drafts: { edit, waiting } }: { drafts: DraftsState }, jobId: string) =>
  [edit, ...waiting].find((draft) => draft?.jobId === jobId);

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { waiting: [] } as DraftsState,
  reducers: {
    opened(state, { payload }: PayloadAction<IntakeDraft>) {
      const displaced = state.edit ? [state.edit] : [];
      if (payload.editing)
        state.waiting = [...state.waiting, ...displaced].filter(({ jobId }) => jobId !== payload.jobId);
      state[kindOfDraft(payload)] = payload;
    },
    closed(state, { payload }: PayloadAction<DraftKind>) {
      state[payload] = undefined;
    },
    /** The jobs that they were made on have been replaced. */
    editsDropped(state) {
      state.edit = undefined;
      state.waiting = [];
    },
    changed(state, { payload }: On<{ changes: DraftChanges }>) {
      const draft = original(state)?.[payload.kind];
      if (draft) state[payload.kind] = changeDraft(draft, payload.changes);
    },
    /** Only damage holds several photos: elsewhere a new one takes the old one's place. */
    photoAdded(state, { payload: { kind, photo, replacing } }: On<{ photo: Photo; replacing?: string }>) {
      const photos = state[kind]?.photos ?? [];
      const place = photos.findIndex(({ id, slot }) => id === replacing || (slot === photo.slot && slot !== 'damage'));
      photos[place < 0 ? photos.length : place] = photo;
    },
    photoRemoved(state, { payload }: On<{ photoId: string }>) {
      const draft = state[payload.kind];
      if (draft) draft.photos = draft.photos.filter(({ id }) => id !== payload.photoId);
    },
    stored(state, { payload }: PayloadAction<string | undefined>) {
      state.storageFailure = payload;
    },
  },
});

export const draftActions = draftsSlice.actions;
