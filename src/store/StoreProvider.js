import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createStore } from './createStore';
import { DeviceContext } from './deviceContext';
import { startSession, stopSession } from './sessionLifecycle';

/** Provides the store and the device, and keeps the session syncing while it is mounted. */
export function StoreProvider({ device, apiUrl, children }) {
  const [store] = useState(() => createStore({ device, apiUrl }));

  useEffect(() => {
    store.dispatch(startSession());
    return () => {
      store.dispatch(stopSession());
    };
  }, [store]);

  return (
    <DeviceContext.Provider value={device}>
      <Provider store={store}>{children}</Provider>
    </DeviceContext.Provider>
  );
}
