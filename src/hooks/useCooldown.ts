import { useEffect, useState } from 'react';

/** Returns true for `durationMs` after mounting and after each change of `trigger`. */
export function useCooldown(trigger: string, durationMs: number): boolean {
  const [settledTrigger, setSettledTrigger] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledTrigger(trigger), durationMs);
    return () => clearTimeout(timer);
  }, [trigger, durationMs]);
  return settledTrigger !== trigger;
}
