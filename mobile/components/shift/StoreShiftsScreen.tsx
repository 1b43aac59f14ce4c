import { isOverlongShift, type Shift } from '@giftcards/rules';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ChipStrip, ListRow, Placeholder, Tag } from '@/components/ui';
import { serverNow } from '@/lib/api/serverClock';
import { useStoreTime } from '@/lib/display';
import { describeDifference } from '@/lib/print/reportSlip';
import { useShiftList } from '@/lib/reads/shifts';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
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
              detail={`${shift.userName} · ${t(shift.deviceId === deviceId() ? 'shifts.thisTablet' : 'shifts.otherTablet')}`}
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
  const { stores } = useWorkplace().identity;
  const chosen = useChosenStore() ?? stores[0];
  const { storeId = chosen?.id } = useLocalSearchParams<{ storeId?: string }>();
  return (
    <Page title={t('shifts.title')}>
      <View className="w-full max-w-3xl flex-1 gap-3 self-center">
        {stores.length > 1 && (
          <ChipStrip
            label={t('settings.store')}
            options={stores.map((store) => ({ value: store.id, label: store.name }))}
            value={storeId}
            onChange={(id) => router.setParams({ storeId: id })}
          />
        )}
        {storeId === undefined ? (
          <Placeholder icon={Clock} title={t('stores.none')} advice={t('stores.noneAdvice')} />
        ) : (
          <ShiftList storeId={storeId} />
        )}
      </View>
    </Page>
  );
}
