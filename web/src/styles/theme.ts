import { darkColors, lightColors } from '../../../src/theme/colors';
import type { Preferences } from '../hooks/usePreferences';

/** Publishes each color token as a CSS variable that follows `color-scheme`. */
export function defineColorVariables(): void {
  const darkValues = new Map(Object.entries(darkColors));
  for (const [name, lightValue] of Object.entries(lightColors)) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${lightValue}, ${darkValues.get(name)})`,
    );
  }
}

export function applyTheme(theme: Preferences['theme']): void {
  document.documentElement.style.colorScheme =
    theme === 'system' ? 'light dark' : theme;
}
