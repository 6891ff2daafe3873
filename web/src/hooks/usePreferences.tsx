import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { applyTheme } from '../styles/theme';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  distanceUnit: 'km' | 'mi';
  areShortcutsEnabled: boolean;
}

const STORAGE_KEY = 'tenderway.preferences';
const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  distanceUnit: 'km',
  areShortcutsEnabled: true,
};

function readPreferences(): Preferences {
  try {
    return {
      ...DEFAULT_PREFERENCES,
      ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
    };
  } catch {
    // Storage is blocked or holds invalid JSON.
    return DEFAULT_PREFERENCES;
  }
}

const PreferencesContext = createContext({
  ...DEFAULT_PREFERENCES,
  updatePreferences: (_changes: Partial<Preferences>) => {},
});

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const [preferences, setPreferences] = useState(readPreferences);
  useLayoutEffect(() => applyTheme(preferences.theme), [preferences.theme]);

  function updatePreferences(changes: Partial<Preferences>) {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
  }

  return (
    <PreferencesContext value={{ ...preferences, updatePreferences }}>
      {children}
    </PreferencesContext>
  );
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
