import { transactionTypeSchema, type Transaction, type TransactionType } from '@giftcards/rules';
import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ChipStrip, Panel, Placeholder } from '@/components/ui';
import { useHistory } from '@/lib/reads/records';
import { useShiftInView } from '@/lib/session/navigation';
import { useFormFactor } from '@/lib/theme';
import { TransactionDetail } from './TransactionDetail';
import { TransactionRow } from './TransactionRow';

function ShiftHistory({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const [type, setType] = useState<TransactionType | null>(null);
  const [chosen, setChosen] = useState<Transaction | null>(null);
  const everything = useHistory(shiftId, null);
  const filtered = useHistory(shiftId, type);
  // Offline, a filter that was never read is answered from the rows that were.
  const read =
    filtered.data === undefined && filtered.unreachable
      ? { ...everything, data: everything.data?.filter((row) => row.type === type) }
      : filtered;
  const detailOnly = !wide && chosen !== null;
  const options = transactionTypeSchema.options.map((value) => ({
    value,
    label: t(`types.plural.${value}`),
  }));
  const nothing = type === null ? 'none' : 'noneOfType';

  return (
    <Page title={t('history.title')} onBack={detailOnly ? () => setChosen(null) : undefined}>
      {!detailOnly && (
        <ChipStrip
          label={t('history.filter')}
          options={[{ value: null, label: t('history.all') }, ...options]}
          value={type}
          onChange={setType}
        />
      )}
      <StaleMark read={read} />
      <View className="flex-1 flex-row gap-4">
        <Panel flush className={detailOnly ? 'hidden' : 'flex-1'}>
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
                  <TransactionRow
                    transaction={item}
                    chosen={item.id === chosen?.id}
                    onOpen={setChosen}
                  />
                )}
              />
            </View>
          )}
        </Panel>
        {((wide && read.data?.length !== 0) || chosen) && (
          <View className="flex-1">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
              <Panel className="grow">
                {chosen ? (
                  <TransactionDetail key={chosen.id} id={chosen.id} known={chosen} />
                ) : (
                  <Placeholder
                    icon={ReceiptText}
                    title={t('history.pick')}
                    advice={t('history.pickAdvice')}
                  />
                )}
              </Panel>
            </ScrollView>
          </View>
        )}
      </View>
    </Page>
  );
}

export function HistoryScreen(): ReactElement {
  const shiftId = useShiftInView();
  return shiftId ? <ShiftHistory shiftId={shiftId} /> : <LandingRedirect />;
}
