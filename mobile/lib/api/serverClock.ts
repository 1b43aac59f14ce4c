import { useEffect, useState } from 'react';
import { create } from 'zustand';

/** HTTP dates are whole seconds, so smaller differences mean nothing. */
const RESOLUTION_MS = 2000;

/** How far the server's clock is ahead of the tablet's, in ms. */
const useLead = create<number>(() => 0);

export const serverClockLead: () => number = useLead.getState;

export function noteServerTime(time: number): void {
  const measured = time - Date.now();
  if (Math.abs(measured - serverClockLead()) > RESOLUTION_MS) useLead.setState(measured);
}

/** The server's clock decides windows and expiry, whatever the tablet's says. */
export function serverNow(): number {
  return Date.now() + serverClockLead();
}

export function useServerNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now + useLead();
}
