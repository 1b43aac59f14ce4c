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
import { useSession } from '../session/till';
import { refreshTill, TILL_READ } from '../session/tillSync';
import { runCounter } from './runCounter';

onlineManager.setEventListener(onOnlineChange);

/** Notices expiry, also offline, and what changed elsewhere: a role, a limit, the shift. */
async function checkIn(): Promise<void> {
  const { till } = useSession.getState();
  if (!till) return;
  if (isOnline()) await refreshTill(sendAsUser);
  else if (serverNow() >= Date.parse(till.identity.expiresAt))
    await forgetSession(i18n.t('session.expired'));
}

function keepCheckingIn(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  async function round(): Promise<void> {
    await checkIn().catch(reportProblem);
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void round(), nextReadIn(TILL_READ));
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

  const userId = useSession(({ till }) => till?.identity.user.id);
  const merchantId = useSession(({ till }) => till?.identity.merchant.id);
  useEffect(() => {
    identifyForCrashReports(userId && merchantId ? { userId, merchantId } : null);
  }, [userId, merchantId]);
  const prefixes = useSession(({ till }) => till?.program.cardPrefixes);
  useEffect(() => keyStream.setPrefixes(prefixes ?? []), [prefixes]);
  const shiftId = useSession(({ till }) => till?.shift?.id);
  useEffect(() => {
    if (shiftId) readShiftAhead(shiftId);
  }, [shiftId]);
  useEffect(() => (merchantId ? runCounter(merchantId) : undefined), [merchantId]);
}
