import { createContext, useContext } from 'react';

/** Holds the services that the entry point hands to the app. This directory has their interfaces. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
