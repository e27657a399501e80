import { useSelector } from 'react-redux';
import { selectIsOnline } from './syncStatus';

/** @returns {string | undefined} The `disabledReason` of an action that needs the server. */
export function useOfflineReason() {
  return useSelector(selectIsOnline) ? undefined : 'Needs a connection';
}
