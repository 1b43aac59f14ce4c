import { useEffect, useState } from 'react';

/** HTTP dates are whole seconds, so smaller differences mean nothing. */
const RESOLUTION_MS = 2000;

let aheadByMs = 0;

export function noteServerTime(time: number): void {
  const measured = time - Date.now();
  if (Math.abs(measured - aheadByMs) > RESOLUTION_MS) aheadByMs = measured;
}

/** The server's clock decides windows and expiry, whatever the tablet's says. */
export function serverNow(): number {
  return Date.now() + aheadByMs;
}

export function serverClockLead(): number {
  return aheadByMs;
}

export function useServerNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
