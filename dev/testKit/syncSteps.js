import { synchronize } from '../../src/store/syncStatus';
import { loadEstimate } from '../../src/store/useEstimateDetails';
import { startPhone } from './startPhone';

/** Starts a phone that has synced with `server` and opened each of its estimates. */
export async function startLoadedPhone(server) {
  const phone = await startPhone({ server });
  for (const { id } of phone.server.records.list('estimate')) {
    await phone.dispatch(loadEstimate(id));
  }
  return phone;
}

export async function startOfflinePhone(server) {
  const phone = await startLoadedPhone(server);
  await phone.dispatch(synchronize());
  phone.controls.setOnline(false);
  return phone;
}

/** Resolves once the phone has pushed and pulled. */
export async function reconnect(phone) {
  phone.controls.setOnline(true);
  await phone.dispatch(synchronize());
}

export function listPushedChanges({ server }) {
  return server.getRequestBodies('pushChanges').flatMap(body => body.changes);
}
