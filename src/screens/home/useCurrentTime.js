import { useEffect, useState } from 'react';
import { useDevice } from '../../store/deviceContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the epoch time in milliseconds, refreshed each minute and on a return to the app. */
export function useCurrentTime() {
  const { lifecycle } = useDevice();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refresh = () => setNow(Date.now());
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);
  return now;
}
