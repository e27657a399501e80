import { createSlice, original } from '@reduxjs/toolkit';
import { pickChangedFields } from '../../sync/fields';
import { replicaChanged, workspaceClosed } from './actions';

const workspaceState = {
  isFirstSyncDone: false,
  progress: 0,
  errorCode: null,
  areListsLoaded: false,
  cachedHomeSummary: null,
  loadedEstimateIds: [],
  unsyncedEstimateIds: [],
  waitingCount: 0,
  failures: [],
  overwrites: [],
};

/** An equal value keeps its identity. */
function assignChangedFields(state, fields) {
  Object.assign(state, pickChangedFields(fields, original(state)));
}

const slice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, isForeground: true, ...workspaceState },
  reducers: {
    syncStatusChanged: (state, { payload }) =>
      assignChangedFields(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(replicaChanged, (state, { payload }) =>
        assignChangedFields(state, payload.status),
      )
      .addCase(workspaceClosed, state => ({ ...state, ...workspaceState })),
});

export const { syncStatusChanged } = slice.actions;
export const syncReducer = slice.reducer;
