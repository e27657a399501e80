import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** @returns {import('../device/types').Device} */
export function useDevice() {
  return useContext(DeviceContext);
}
