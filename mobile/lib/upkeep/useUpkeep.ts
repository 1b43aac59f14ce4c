import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isOnline, onOnlineChange, watchConnection } from '../api/connection';
import { distrust, nextReadIn } from '../api/freshness';
import { serverNow } from '../api/serverClock';
import { identifyForCrashReports, reportProblem } from '../crash';
import { i18n } from '../i18n';
import { keyStream } from '../reader/keyStream';
import { rereadAll } from '../reads/readClient';
import { keepCacheSaved } from '../reads/savedReads';
import { readShiftAhead } from '../reads/shifts';
import { forgetSession, sendAsUser } from '../session/session';
import { useSession } from '../session/workplace';
import { refreshWorkplace, WORKPLACE_READ } from '../session/workplaceSync';
import { runCounter } from './runCounter';

onlineManager.setEventListener(onOnlineChange);

/** Notices expiry, also offline, and what changed elsewhere: a role, a limit, the shift. */
async function checkIn(): Promise<void> {
  const { workplace } = useSession.getState();
  if (!workplace) return;
  if (isOnline()) await refreshWorkplace(sendAsUser);
  else if (serverNow() >= Date.parse(workplace.identity.expiresAt))
    await forgetSession(i18n.t('session.expired'));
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
  useEffect(() => {
    const stops = [watchConnection(), keepCacheSaved(reportProblem), keepCheckingIn()];
    return () => stops.forEach((stop) => stop());
  }, []);

  const userId = useSession(({ workplace }) => workplace?.identity.user.id);
  const merchantId = useSession(({ workplace }) => workplace?.identity.merchant.id);
  useEffect(() => {
    identifyForCrashReports(userId && merchantId ? { userId, merchantId } : null);
  }, [userId, merchantId]);
  const prefixes = useSession(({ workplace }) => workplace?.program.cardPrefixes);
  useEffect(() => keyStream.setPrefixes(prefixes ?? []), [prefixes]);
  const shiftId = useSession(({ workplace }) => workplace?.shift?.id);
  useEffect(() => {
    if (shiftId) readShiftAhead(shiftId);
  }, [shiftId]);
  useEffect(() => (merchantId ? runCounter(merchantId) : undefined), [merchantId]);
}
