import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Loaded } from '@/components/shell/Loaded';
import { StorePage } from '@/components/shell/StorePage';
import { ActionButton, Placeholder } from '@/components/ui';
import { useStoreToday } from '@/lib/display';
import { useShiftList } from '@/lib/reads/shifts';
import { DateField } from './DateField';
import { ShiftRow } from './ShiftRow';

function ShiftList({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useStoreToday(storeId);
  const read = useShiftList(storeId);
  const openDay = (date: string): void =>
    router.push({ pathname: '/day', params: { storeId, date } });
  return (
    <>
      <View className="flex-row gap-2 px-1">
        <ActionButton
          className="flex-1"
          look="tinted"
          label={t('day.today')}
          onPress={() => openDay(today)}
        />
        <DateField latest={today} onChange={openDay} />
      </View>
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
            renderItem={({ item }) => <ShiftRow shift={item} />}
          />
        )}
      </Loaded>
    </>
  );
}

export function StoreShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StorePage title={t('shifts.title')}>{(storeId) => <ShiftList storeId={storeId} />}</StorePage>
  );
}
