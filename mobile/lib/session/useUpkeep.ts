import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isOnline, onOnlineChange, watchConnection } from '../api/connection';
import { serverNow } from '../api/serverClock';
import { identifyForCrashReports, reportProblem } from '../crash';
import { i18n } from '../i18n';
import { readShiftAhead } from '../reads/queries';
import { keepCacheSaved } from '../reads/readCache';
import { startWriter } from '../writes/counterWriter';
import { forgetSession, sendAsUser } from './session';
import { useSession } from './till';
import { refreshTill } from './tillSync';

const REFRESH_EVERY_MS = 20_000;

onlineManager.setEventListener(onOnlineChange);

/** Notices expiry, also offline, and what changed elsewhere: a role, a limit, the shift. */
function checkIn(): void {
  const { till } = useSession.getState();
  if (!till) return;
  if (isOnline()) {
    void refreshTill(sendAsUser);
  } else if (serverNow() >= Date.parse(till.identity.expiresAt)) {
    forgetSession(i18n.t('session.expired')).catch(reportProblem);
  }
}

/** The background work of a running app. */
export function useUpkeep(): void {
  useEffect(() => {
    const timer = setInterval(checkIn, REFRESH_EVERY_MS);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && checkIn(),
    );
    const stops = [watchConnection(), keepCacheSaved(reportProblem), onOnlineChange(checkIn)];
    checkIn();
    return () => {
      clearInterval(timer);
      foreground.remove();
      stops.forEach((stop) => stop());
    };
  }, []);

  const userId = useSession(({ till }) => till?.identity.user.id);
  const merchantId = useSession(({ till }) => till?.identity.merchant.id);
  useEffect(() => {
    identifyForCrashReports(userId && merchantId ? { userId, merchantId } : null);
  }, [userId, merchantId]);
  const shiftId = useSession(({ till }) => till?.shift?.id);
  useEffect(() => {
    if (shiftId) readShiftAhead(shiftId);
  }, [shiftId]);
  useEffect(() => (merchantId ? startWriter(merchantId) : undefined), [merchantId]);
}
