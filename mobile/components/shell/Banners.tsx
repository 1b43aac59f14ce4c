import { isOverlongShift } from '@giftcards/rules';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RenewButton } from '@/components/auth/RenewButton';
import { Notice, RoundButton } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { useStanding } from '@/lib/api/freshness';
import { useServerNow } from '@/lib/api/serverClock';
import { useStoreTime } from '@/lib/display';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { WORKPLACE_READ } from '@/lib/session/workplaceSync';
import { dismissNews } from '@/lib/writes/counterWriter';
import { isInDoubt, useWrites } from '@/lib/writes/writeState';

const WARN_MINUTES = 10;

/** What holds whichever screen is showing. */
export function Banners(): ReactElement {
  const { t } = useTranslation();
  const { identity, shift, checkedAt } = useWorkplace();
  const online = useOnline();
  const { fresh, failure } = useStanding(WORKPLACE_READ);
  const store = useChosenStore();
  const time = useStoreTime();
  const inDoubt = useWrites((writes) => writes.inBackground && isInDoubt(writes));
  const news = useWrites((writes) => writes.news);
  const now = useServerNow(15_000);
  const minutesLeft = differenceInMinutes(identity.expiresAt, now, { roundingMethod: 'ceil' });
  return (
    <>
      {!online && (
        <Notice
          banner
          tone="caution"
          icon={WifiOff}
          text={t('banners.offline')}
          advice={t('banners.offlineAdvice', { time: time(checkedAt) })}
        />
      )}
      {online && !fresh && failure !== null && (
        <Notice banner tone="caution" text={t('banners.stale', { time: time(checkedAt) })} />
      )}
      {shift && store?.active === false && (
        <Notice
          banner
          text={t('banners.inactive', { store: store.name })}
          advice={t('banners.inactiveAdvice')}
        />
      )}
      {inDoubt && <Notice banner text={t('writes.checking')} advice={t('writes.checkingAdvice')} />}
      {news !== null && (
        <Notice banner tone="caution" text={news}>
          <RoundButton icon={X} label={t('common.dismiss')} onPress={dismissNews} />
        </Notice>
      )}
      {minutesLeft <= WARN_MINUTES && (
        <Notice
          banner
          tone="caution"
          icon={Clock}
          text={t('banners.expiring', { count: Math.max(1, minutesLeft) })}
        >
          <RenewButton />
        </Notice>
      )}
      {shift && isOverlongShift(shift, now) && (
        <Notice
          banner
          tone="caution"
          icon={Clock}
          text={t('banners.longShift')}
          advice={t('banners.longShiftAdvice')}
        />
      )}
    </>
  );
}
