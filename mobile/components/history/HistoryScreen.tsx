import { COUNTER_TYPES } from '@giftcards/rules';
import type { HistoryRow, TransactionType } from '@giftcards/rules';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { StaleMark } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ChipStrip, Later, Pane, Placeholder } from '@/components/ui';
import { useHistory, useReferenced } from '@/lib/reads/records';
import { useShiftInView } from '@/lib/session/navigation';
import { useFormFactor } from '@/lib/theme';
import { Covered } from './Covered';
import { FindReceipt } from './FindReceipt';
import { RecordDetail } from './RecordDetail';
import { TransactionList } from './TransactionList';

interface Choice {
  chosen: HistoryRow | null;
  onOpen: (row: HistoryRow) => void;
}

function ListAndDetail({
  chosen,
  listKey,
  ...list
}: Choice & ComponentProps<typeof TransactionList> & { listKey?: string | null }): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const rows = list.read.data;
  const detail = chosen && (
    <RecordDetail
      key={chosen.id}
      id={chosen.id}
      row={rows?.find(({ id }) => id === chosen.id) ?? chosen}
    />
  );
  const prompt = wide && rows?.length !== 0 && (
    <Pane>
      <Later>
        <Placeholder
          icon={ReceiptText}
          title={t('history.pick')}
          advice={t('history.pickAdvice')}
        />
      </Later>
    </Pane>
  );
  return (
    <>
      <StaleMark read={list.read} />
      <Covered cover={detail ?? prompt} beside={wide}>
        <TransactionList key={listKey} chosenId={chosen?.id} {...list} />
      </Covered>
    </>
  );
}

function OfShift({
  shiftId,
  type,
  ...choice
}: Choice & { shiftId: string; type: TransactionType | null }): ReactElement {
  const { t } = useTranslation();
  const read = useHistory(shiftId, type);
  const nothing = type === null ? 'none' : read.unreachable ? 'noneSaved' : 'noneOfType';
  const empty = { title: t(`history.${nothing}`), advice: t(`history.${nothing}Advice`) };
  return <ListAndDetail read={read} listKey={type} empty={empty} {...choice} />;
}

function OfReference({ reference, ...choice }: Choice & { reference: string }): ReactElement {
  const { t } = useTranslation();
  const empty = { title: t('afterSale.find.none'), advice: t('afterSale.find.noneAdvice') };
  return <ListAndDetail read={useReferenced(reference)} empty={empty} {...choice} />;
}

type Filter = TransactionType | null | { reference: string };

function ShiftHistory({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const { wide, tight } = useFormFactor();
  const [filter, setFilter] = useState<Filter>(null);
  const [chosen, setChosen] = useState<HistoryRow | null>(null);
  const isSearch = filter !== null && typeof filter === 'object';
  const options: { value: Filter; label: string }[] = [
    ...(isSearch ? [{ value: filter, label: t('afterSale.find.chip', filter) }] : []),
    { value: null, label: t('history.all') },
    ...COUNTER_TYPES.map((value) => ({ value, label: t(`types.plural.${value}`) })),
  ];
  const backToList = chosen && !wide ? () => setChosen(null) : undefined;

  function filterBy(next: Filter): void {
    setFilter(next);
    backToList?.();
  }

  function find(reference: string): void {
    setFilter({ reference });
    setChosen(null);
  }

  return (
    <Page title={t('history.title')} onBack={backToList}>
      <View className={`flex-row items-center gap-3 ${tight ? 'min-h-12' : 'min-h-14'}`}>
        <Later>
          <FindReceipt onFind={find} />
          <View className="flex-1">
            <ChipStrip
              label={t('history.filter')}
              options={options}
              value={filter}
              onChange={filterBy}
            />
          </View>
        </Later>
      </View>
      {isSearch ? (
        <OfReference reference={filter.reference} chosen={chosen} onOpen={setChosen} />
      ) : (
        <OfShift shiftId={shiftId} type={filter} chosen={chosen} onOpen={setChosen} />
      )}
    </Page>
  );
}

export function HistoryScreen(): ReactElement {
  const shiftId = useShiftInView();
  return shiftId ? <ShiftHistory shiftId={shiftId} /> : <LandingRedirect />;
}
