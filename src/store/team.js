import { normalizeEmail } from '../domain/parse';
import { compareTimestamps, createListSelector } from './selectorHelpers';
import { changeOnServer } from './thunkHelpers';

const compareCreation = compareTimestamps('createdAt');

/** Oldest first, so the owner leads. */
export const selectMembers = createListSelector('member', compareCreation);

export const selectInvitations = createListSelector(
  'invitation',
  compareCreation,
);

export const inviteMember = email =>
  changeOnServer(
    api => api.createInvitation({ email: normalizeEmail(email) }),
    'invitation',
  );

export const withdrawInvitation = id =>
  changeOnServer(api => api.deleteInvitation(id));

export const removeMember = id => changeOnServer(api => api.removeMember(id));
