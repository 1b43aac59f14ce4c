import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { hasGuest } from '../counter/state';
import { useCounter } from '../counter/store';
import { idleMs } from '../platform/activity';
import { takeReleases } from '../platform/releases';
import { stayAwake } from '../platform/stayAwake';
import { usePeople } from '../session/people';
import { useSession } from '../session/workplace';
import { useWrites } from '../writes/writeState';
import { hasParkedGuest } from './parkedWork';

/** A restart takes about a second, in which a scan would be lost, so it waits for a lull. */
const LULL_MS = 30_000;
/** The screens on which a tablet is left. */
const RESTING_PLACES = ['/', '/shift', '/sign-in'];

function isBetweenGuests(): boolean {
  const { phase, news } = useWrites.getState();
  const hasWork = hasGuest(useCounter.getState()) || hasParkedGuest();
  return idleMs() >= LULL_MS && phase === 'idle' && news === null && !hasWork;
}

/** A lock does not end the shift, but the end of everyone's session leaves nobody to wake for. */
function useIsOnShift(): boolean {
  const seen = useSession(({ workplace }) => workplace && workplace.shift !== null);
  const [lastSeen, setLastSeen] = useState(seen);
  if (seen !== null && seen !== lastSeen) setLastSeen(seen);
  return usePeople((people) => people.length > 0) && lastSeen === true;
}

/** Keeps the screen on through a shift, and takes a new release between guests. */
export function useTabletUpkeep(): void {
  const isOnShift = useIsOnShift();
  useEffect(() => (isOnShift ? stayAwake() : undefined), [isOnShift]);

  const pathname = usePathname();
  const isFree = useEffectEvent(() => RESTING_PLACES.includes(pathname) && isBetweenGuests());
  useEffect(() => takeReleases(() => isFree()), []);
}
