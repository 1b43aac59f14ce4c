import { isOverlongShift, type Shift } from '@giftcards/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Tag } from '@/components/ui';
import { serverNow } from '@/lib/api/serverClock';
import { useMoney, useStoreTime } from '@/lib/display';
import { describeDifference } from '@/lib/print/reportSlip';
import { present } from '@/lib/print/slip';
import { useWorkplace } from '@/lib/session/workplace';
import { deviceId } from '@/lib/storage/device';

function ShiftTag({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkplace().program;
  if (isOverlongShift(shift, serverNow()))
    return <Tag tone="caution" label={t('shifts.overdue')} />;
  if (shift.state === 'open') return <Tag tone="good" label={t('shifts.open')} />;
  const difference = describeDifference(shift.totals, shift, currency);
  return difference ? (
    <Tag tone="danger" label={difference.headline} />
  ) : (
    <Tag label={t('shifts.closed')} />
  );
}

/** A shift in a list. It leads to the shift's report. */
export function ShiftRow({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const time = useStoreTime(shift.storeId);
  const money = useMoney();
  const whose = present([
    shift.tabletName,
    shift.userName,
    t(shift.deviceId === deviceId() ? 'shifts.thisTablet' : 'shifts.otherTablet'),
  ]).join(' · ');
  const { netSales, netRedeems } = shift.totals;
  return (
    <ListRow
      title={time(shift.openedAt)}
      detail={`${whose}\n${t('day.nets', { sales: money(netSales), redeems: money(netRedeems) })}`}
      onPress={() => router.push({ pathname: '/report', params: { shiftId: shift.id } })}
    >
      <ShiftTag shift={shift} />
    </ListRow>
  );
}
