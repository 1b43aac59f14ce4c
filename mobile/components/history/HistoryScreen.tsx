import { transactionTypeSchema, type Transaction, type TransactionType } from '@giftcards/rules';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ChipStrip, LONG_LIST, Panel, Placeholder } from '@/components/ui';
import { useHistory } from '@/lib/reads/queries';
import { useShiftInView } from '@/lib/session/navigation';
import { useFormFactor } from '@/lib/theme';
import { TransactionDetail } from './TransactionDetail';
import { TransactionRow } from './TransactionRow';

const ROW_HEIGHT = 64;

function ShiftHistory({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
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
    <Page fixed title={t('history.title')} onBack={detailOnly ? () => setChosen(null) : undefined}>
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
          ) : (
            <FlatList
              {...LONG_LIST}
              key={type}
              testID="history-list"
              style={{ marginTop: -1 }}
              data={read.data}
              extraData={chosen}
              keyExtractor={(row) => row.id}
              getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
              onEndReached={read.loadMore}
              renderItem={({ item }) => (
                <TransactionRow
                  transaction={item}
                  height={height}
                  chosen={item.id === chosen?.id}
                  onOpen={setChosen}
                />
              )}
              ListEmptyComponent={
                <Placeholder
                  icon={History}
                  title={t(`history.${nothing}`)}
                  advice={t(`history.${nothing}Advice`)}
                />
              }
            />
          )}
        </Panel>
        {(wide || chosen) && (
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
