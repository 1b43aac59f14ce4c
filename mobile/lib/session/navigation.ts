import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { useAccess, useWorkplace } from './workplace';

/** The furthest that the person at the tablet can go toward Home. */
export function useLanding(): '/' | '/shift' | '/stores' | '/sign-in' {
  const { shift, store, signedIn } = useAccess();
  return shift ? '/' : store ? '/shift' : signedIn ? '/stores' : '/sign-in';
}

export function useGoHome(): () => void {
  const landing = useLanding();
  const isThere = usePathname() === landing;
  return () => void (isThere || router.dismissTo(landing));
}

/** After a deep link there is no screen behind this one. */
export function useGoBack(): () => void {
  const goHome = useGoHome();
  return () => (router.canGoBack() ? router.back() : goHome());
}

/** The shift named in the route, or else the tablet's own. */
export function useShiftInView(): string | undefined {
  const [ownId] = useState(useWorkplace().shift?.id);
  return useLocalSearchParams<{ shiftId?: string }>().shiftId ?? ownId;
}
