import { onlineManager } from '@tanstack/react-query';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isOnline, onOnlineChange, watchConnection } from '../api/connection';
import { distrust, nextReadIn } from '../api/freshness';
import { serverNow } from '../api/serverClock';
import { identifyForCrashReports, reportProblem } from '../crash';
import { i18n } from '../i18n';
import { idleMs, saveActivity } from '../platform/activity';
import { otherTabs } from '../platform/otherTabs';
import { keyStream, NO_NUMBERING } from '../reader/keyStream';
import { rereadAll } from '../reads/readClient';
import { keepCacheSaved } from '../reads/savedReads';
import { dropPeople } from '../session/people';
import { deliverLocks, forgetSession, lock, sendAsUser, yieldTo } from '../session/session';
import { useSession, type Workplace } from '../session/workplace';
import { refreshWorkplace, WORKPLACE_READ } from '../session/workplaceSync';
import { useWrites } from '../writes/writeState';
import { noteAddress } from './parkedWork';
import { readOpenShiftSoon, runCounter } from './runCounter';
import { useTabletUpkeep } from './useTabletUpkeep';

onlineManager.setEventListener(onOnlineChange);

/** The session that has sat idle too long. A touch while its lock is put off does not undo that. */
let overdueToken: string | null = null;

/** Only the server can let anyone back in, and a change in doubt needs someone to see its outcome. */
function isDueToLock({ program }: Workplace, token: string | null): boolean {
  const limitMs = (program.idleLockMinutes ?? 0) * 60_000;
  if (limitMs > 0 && idleMs() >= limitMs) overdueToken = token;
  return overdueToken === token && isOnline() && useWrites.getState().phase === 'idle';
}

/** Notices idleness and expiry, and what changed elsewhere: a role, a limit, the shift. */
async function checkIn(): Promise<void> {
  const { workplace, token } = useSession.getState();
  const hasExpired = ({ expiresAt }: { expiresAt: string }): boolean =>
    serverNow() >= Date.parse(expiresAt);
  dropPeople((person) => person.token !== token && hasExpired(person));
  if (isOnline()) void deliverLocks();
  if (!workplace) return;
  if (hasExpired(workplace.identity) && !isOnline())
    return forgetSession(i18n.t('session.expired'));
  if (isDueToLock(workplace, token) && !hasExpired(workplace.identity)) return lock();
  await Promise.all([saveActivity(), isOnline() && refreshWorkplace(sendAsUser)]);
}

function keepCheckingIn(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  async function round(): Promise<void> {
    await checkIn().catch(reportProblem);
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void round(), nextReadIn(WORKPLACE_READ));
  }
  const waking = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // Timers stand still while a tablet sleeps, so nothing that it read before is known to be fresh.
    distrust();
    rereadAll();
    void round();
  });
  const stopListening = onOnlineChange(() => void round());
  void round();
  return () => {
    stopped = true;
    clearTimeout(timer);
    waking.remove();
    stopListening();
  };
}

/** The background work of a running app. */
export function useUpkeep(): void {
  useTabletUpkeep();
  useEffect(() => {
    const stops = [
      watchConnection(),
      keepCacheSaved(reportProblem),
      keepCheckingIn(),
      otherTabs.onAnnounced((userId) => void yieldTo(userId).catch(reportProblem)),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  const userId = useSession(({ workplace }) => workplace?.identity.user.id);
  const merchantId = useSession(({ workplace }) => workplace?.identity.merchant.id);
  useEffect(() => {
    identifyForCrashReports(userId && merchantId ? { userId, merchantId } : null);
  }, [userId, merchantId]);
  const numbering = useSession(({ workplace }) => workplace?.program ?? NO_NUMBERING);
  useEffect(() => keyStream.state.setState({ numbering }), [numbering]);
  const shiftId = useSession(({ workplace }) => workplace?.shift?.id);
  useEffect(() => {
    if (shiftId) readOpenShiftSoon();
  }, [shiftId]);
  useEffect(() => {
    const { workplace } = useSession.getState();
    overdueToken = null;
    return userId && workplace ? runCounter(workplace) : undefined;
  }, [userId]);
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  useEffect(() => noteAddress({ pathname, params }), [pathname, params]);
}
