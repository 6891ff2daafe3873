import { useEffect, useState } from 'react';

import { getRealTimeMs } from './wallClock';

/** Returns the simulated phone's time and re-renders every second. */
export function useDeviceTime(clockOffsetMs: number): Date {
  const [nowMs, setNowMs] = useState(getRealTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getRealTimeMs()), 1000);
    return () => clearInterval(timer);
  }, []);
  return new Date(nowMs + clockOffsetMs);
}

export function formatClockFace(time: Date): string {
  const minutes = String(time.getMinutes()).padStart(2, '0');
  return `${time.getHours() % 12 || 12}:${minutes}`;
}
