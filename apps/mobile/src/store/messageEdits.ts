import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageEdit } from '@parchi/rules';

type Subject = Pick<MessageEdit, 'jobId' | 'kind'>;

export const isAbout = (subject: Subject) => (edit: MessageEdit) =>
  edit.jobId === subject.jobId && edit.kind === subject.kind;

const without = (edits: MessageEdit[], subject: Subject) => edits.filter((edit) => !isAbout(subject)(edit));

/** An edit outlasts its sheet and a restart, until it is sent or written anew. */
export const messageEditsSlice = createSlice({
  name: 'messageEdits',
  initialState: [] as MessageEdit[],
  reducers: {
    messageEditsLoaded: (_edits, { payload }: PayloadAction<MessageEdit[]>) => payload,
    messageEdited: (edits, { payload }: PayloadAction<MessageEdit>) => [...without(edits, payload), payload],
    messageEditDropped: (edits, { payload }: PayloadAction<Subject>) => without(edits, payload),
  },
});

export const { messageEditsLoaded, messageEdited, messageEditDropped } = messageEditsSlice.actions;
