import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../platform/adapters';

export type DistanceUnit = 'km' | 'mi';
export type ThemeSetting = 'system' | 'light' | 'dark';

export interface SettingsState {
  theme: ThemeSetting;
  language: 'system' | 'en' | 'es';
  distanceUnit: DistanceUnit;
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
