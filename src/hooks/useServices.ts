import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services/createServices';
import type { SettingsState } from '../stores/settingsStore';
import type { TripState } from '../stores/tripStore';
import type { ProviderProfile } from '../types/api';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useIsOnline(): boolean {
  return useStore(useServices().stores.connection, state => state.isOnline);
}

export function useSettings(): SettingsState {
  return useStore(useServices().stores.settings);
}

export function useTripState<Value>(
  select: (state: TripState) => Value,
): Value {
  return useStore(useServices().stores.trip, select);
}

/** Returns the signed-in provider. Only screens under the signed-in navigator may call it. */
export function useProvider(): ProviderProfile {
  const { stores } = useServices();
  const provider = useStore(stores.session, state => state.provider);
  if (!provider) {
    throw new Error('useProvider requires a signed-in session');
  }
  return provider;
}
