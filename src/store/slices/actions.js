import { createAction } from '@reduxjs/toolkit';

/** Carries a `Report` of src/sync/report.js. */
export const replicaChanged = createAction('workspace/replicaChanged');
export const workspaceClosed = createAction('workspace/closed');
