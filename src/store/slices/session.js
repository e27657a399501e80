import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  initialState: {
    /** 'restoring' | 'signedOut' | 'signedIn' */
    phase: 'restoring',
    /** Outlives an expired token, so that the same user's queue can resume. */
    account: null,
    notice: null,
    isNewBusiness: false,
  },
  reducers: {
    sessionChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;
