import { COUNTER_TYPES, type HistoryRow, type TransactionType } from '@giftcards/rules';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ChipStrip, Pane, Panel, Placeholder } from '@/components/ui';
import { useHistory } from '@/lib/reads/records';
import { useShiftInView } from '@/lib/session/navigation';
import { useFormFactor } from '@/lib/theme';
import { Covered } from './Covered';
import { RecordDetail } from './RecordDetail';
import { TransactionRow } from './TransactionRow';

function ShiftHistory({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const [type, setType] = useState<TransactionType | null>(null);
  const [chosen, setChosen] = useState<HistoryRow | null>(null);
  const read = useHistory(shiftId, type);
  const options = COUNTER_TYPES.map((value) => ({
    value,
    label: t(`types.plural.${value}`),
  }));
  const nothing = type === null ? 'none' : read.unreachable ? 'noneSaved' : 'noneOfType';
  const detail = chosen && (
    <RecordDetail
      key={chosen.id}
      id={chosen.id}
      row={read.data?.find(({ id }) => id === chosen.id) ?? chosen}
    />
  );
  const prompt = wide && read.data?.length !== 0 && (
    <Pane>
      <Placeholder icon={ReceiptText} title={t('history.pick')} advice={t('history.pickAdvice')} />
    </Pane>
  );
  const backToList = chosen && !wide ? () => setChosen(null) : undefined;

  function filterBy(chosenType: TransactionType | null): void {
    setType(chosenType);
    backToList?.();
  }

  return (
    <Page title={t('history.title')} onBack={backToList}>
      <ChipStrip
        label={t('history.filter')}
        options={[{ value: null, label: t('history.all') }, ...options]}
        value={type}
        onChange={filterBy}
      />
      <StaleMark read={read} />
      <Covered cover={detail ?? prompt} beside={wide}>
        <Panel flush className="flex-1">
          {read.data === undefined ? (
            <NotLoaded read={read} />
          ) : read.data.length === 0 ? (
            <Placeholder
              icon={History}
              title={t(`history.${nothing}`)}
              advice={t(`history.${nothing}Advice`)}
            />
          ) : (
            <View className="-mt-px flex-1">
              <FlashList
                key={type}
                testID="history-list"
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                data={read.data}
                extraData={chosen}
                keyExtractor={(row) => row.id}
                onEndReached={read.loadMore}
                onEndReachedThreshold={2}
                renderItem={({ item }) => (
                  <TransactionRow row={item} chosen={item.id === chosen?.id} onOpen={setChosen} />
                )}
              />
            </View>
          )}
        </Panel>
      </Covered>
    </Page>
  );
}

export function HistoryScreen(): ReactElement {
  const shiftId = useShiftInView();
  return shiftId ? <ShiftHistory shiftId={shiftId} /> : <LandingRedirect />;
}
