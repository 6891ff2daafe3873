import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../platform/adapters';

export interface SettingsState {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'es';
  distanceUnit: 'km' | 'mi';
}

export type SettingsStore = StoreApi<SettingsState>;

/** The store saves every change. Call `persist.rehydrate()` to load the saved values. */
export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()(
    persist(
      (): SettingsState => ({
        theme: 'system',
        language: 'system',
        distanceUnit: 'km',
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
