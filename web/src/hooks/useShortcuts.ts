import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from './usePreferences';

function isTypingOrInOverlay(event: KeyboardEvent): boolean {
  const isTyping =
    event.target instanceof Element &&
    event.target.matches('input, textarea, select');
  return (
    isTyping || document.querySelector('dialog[open], [role="menu"]') !== null
  );
}

/** Runs the handler named by `KeyboardEvent.key`, unless the key is text input. */
export function useShortcuts(handlers: Record<string, () => void>): void {
  const { areShortcutsEnabled } = usePreferences();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (
      handler &&
      areShortcutsEnabled &&
      !hasModifier &&
      !isTypingOrInOverlay(event)
    ) {
      event.preventDefault();
      handler();
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
