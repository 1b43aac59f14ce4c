import type { BatchReply } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { List, Pane, Panel, Scroller, Segments } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { useMoney } from '@/lib/display';
import { batchSlip, batchVoidSlip, showPlacedCard } from '@/lib/print/batchSlips';
import { useBatch, useBatchVoid } from '@/lib/reads/records';
import { useWorkplace } from '@/lib/session/workplace';
import { RecordRow } from './RecordRow';
import { VoidBatchButton } from './VoidButtons';

const VIEWS = ['receipt', 'cards'] as const;

type OpenSale = (id: string) => void;

function BatchCards({ batch, onSale }: { batch: BatchReply; onSale: OpenSale }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <View className="flex-1">
      <List
        testID="batch-cards"
        data={batch.sales}
        keyExtractor={(sale) => sale.id}
        renderItem={({ item: { id, position, voided } }) => (
          <RecordRow
            title={showPlacedCard({
              position,
              cardLast4: batch.results[position - 1]?.cardLast4 ?? '',
            })}
            figure={money(batch.amountEach, { plus: true })}
            struck={voided}
            tag={voided ? { label: t('slip.markVoided'), tone: 'danger' } : null}
            onPress={() => onSale(id)}
          />
        )}
      />
    </View>
  );
}

export function BatchDetail({ id, onSale }: { id: string; onSale: OpenSale }): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  // Offline, the banner says that everything is stale.
  const online = useOnline();
  const read = useBatch(id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('receipt');
  const batch = read.data;
  if (!batch) {
    return (
      <Pane>
        <NotLoaded read={read} />
      </Pane>
    );
  }
  const slip = batchSlip(workplace, batch);
  return (
    <Panel className="flex-1">
      {online && <StaleMark read={read} />}
      {batch.sales && (
        <Segments
          label={t('history.batchViews')}
          options={VIEWS.map((value) => ({ value, label: t(`history.${value}Tab`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'cards' ? (
        <BatchCards batch={batch} onSale={onSale} />
      ) : (
        <Scroller>
          <SlipView slip={slip} />
        </Scroller>
      )}
      <PrintButton reprint slip={slip} />
      <VoidBatchButton batch={batch} />
    </Panel>
  );
}

export function BatchVoidDetail({ id }: { id: string }): ReactElement {
  const workplace = useWorkplace();
  const read = useBatchVoid(id);
  const slip = read.data && batchVoidSlip(workplace, read.data);
  return (
    <Pane footer={slip && <PrintButton reprint slip={slip} />}>
      {slip ? <SlipView slip={slip} /> : <NotLoaded read={read} />}
    </Pane>
  );
}
