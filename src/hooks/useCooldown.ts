import { useEffect, useState } from 'react';

/** Returns true for `durationMs` after mounting and after each change of `trigger`. */
export function useCooldown(
  trigger: string | boolean,
  durationMs: number,
): boolean {
  const [settledTrigger, setSettledTrigger] = useState<string | boolean>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledTrigger(trigger), durationMs);
    return () => clearTimeout(timer);
  }, [trigger, durationMs]);
  return settledTrigger !== trigger;
}
