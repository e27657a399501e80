/** @param {import('./HttpClient').HttpClient} http */
export const createTeamApi = http => ({
  listInvitations: () => http.request('GET', '/invitations'),
  createInvitation: body => http.request('POST', '/invitations', { body }),
  deleteInvitation: id =>
    http.request('DELETE', '/invitations/{id}', { path: { id } }),
  acceptInvitation: id =>
    http.request('POST', '/invitations/{id}/accept', { path: { id } }),
  removeMember: id => http.request('DELETE', '/members/{id}', { path: { id } }),
});
