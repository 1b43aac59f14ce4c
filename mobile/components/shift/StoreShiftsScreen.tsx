import { isOverlongShift, type Shift } from '@giftcards/rules';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Loaded } from '@/components/shell/Loaded';
import { StorePage } from '@/components/shell/StorePage';
import { ListRow, Placeholder, Tag } from '@/components/ui';
import { serverNow } from '@/lib/api/serverClock';
import { useStoreTime } from '@/lib/display';
import { describeDifference } from '@/lib/print/reportSlip';
import { present } from '@/lib/print/slip';
import { useShiftList } from '@/lib/reads/shifts';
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

function ShiftList({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const time = useStoreTime(storeId);
  const read = useShiftList(storeId);
  return (
    <Loaded read={read}>
      {(shifts) => (
        <FlatList
          data={shifts}
          keyboardShouldPersistTaps="handled"
          keyExtractor={(shift) => shift.id}
          onEndReached={read.loadMore}
          contentContainerStyle={{ flexGrow: 1, gap: 8, padding: 4 }}
          ListEmptyComponent={
            <Placeholder icon={Clock} title={t('shifts.none')} advice={t('shifts.noneAdvice')} />
          }
          renderItem={({ item: shift }) => (
            <ListRow
              title={time(shift.openedAt)}
              detail={present([
                shift.tabletName,
                shift.userName,
                t(shift.deviceId === deviceId() ? 'shifts.thisTablet' : 'shifts.otherTablet'),
              ]).join(' · ')}
              onPress={() => router.push({ pathname: '/report', params: { shiftId: shift.id } })}
            >
              <ShiftTag shift={shift} />
            </ListRow>
          )}
        />
      )}
    </Loaded>
  );
}

export function StoreShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StorePage title={t('shifts.title')}>{(storeId) => <ShiftList storeId={storeId} />}</StorePage>
  );
}
