import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How the last check with the server went. */
interface PremiumCheck {
  unanswered?: boolean;
  /** What went wrong on this phone. */
  failure?: string;
  /** The txnIds that the server has no record of. */
  unknown?: string[];
  /** The server counts the plan as in force, and this phone's date is past its end. */
  clockIsAhead?: boolean;
  /** The code in use has a pending payment that another phone began. */
  pendingElsewhere?: boolean;
}

export const premiumCheckSlice = createSlice({
  name: 'premiumCheck',
  initialState: {} as PremiumCheck,
  reducers: { checked: (state, { payload }: PayloadAction<PremiumCheck>) => void Object.assign(state, payload) },
});

export const { checked } = premiumCheckSlice.actions;
