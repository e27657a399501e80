import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/syncStatus';

/** Returns the `disabledReason` of an action that needs the server, or null while online. */
export function useOfflineReason() {
  return useSelector(selectIsOnline) ? null : 'Needs a connection';
}
