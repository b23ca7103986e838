import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface MessageEdit {
  text: string;
  /** The balance when the operator began to edit, to notice when the text falls behind. */
  balance: string;
}

/** The operator's own wording, by job and stage. It outlasts the sheet, until it is sent or written anew. */
export const messageEditsSlice = createSlice({
  name: 'messageEdits',
  initialState: {} as Record<string, MessageEdit | undefined>,
  reducers: {
    messageEdited(state, { payload }: PayloadAction<{ key: string; edit: MessageEdit | undefined }>) {
      state[payload.key] = payload.edit;
    },
  },
});

export const { messageEdited } = messageEditsSlice.actions;
