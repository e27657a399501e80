import { createSlice } from '@reduxjs/toolkit';
import { workspaceClosed } from './actions';

/** Holds each estimate's `GenerationRequest` by estimate id. */
const slice = createSlice({
  name: 'generationRequests',
  initialState: {},
  reducers: { generationRequestsChanged: (state, { payload }) => payload },
  extraReducers: builder => builder.addCase(workspaceClosed, () => ({})),
});

export const { generationRequestsChanged } = slice.actions;
export const generationRequestsReducer = slice.reducer;
