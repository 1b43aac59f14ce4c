import type { Transaction } from '@giftcards/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { NotLoaded } from '@/components/shell/Loaded';
import { batchSlip, transactionSlip } from '@/lib/print/receiptSlips';
import { useBatch, useTransaction } from '@/lib/reads/records';
import { useTill } from '@/lib/session/till';
import { VoidBatchButton, VoidButton } from './VoidButtons';

function BatchButtons({ batchId }: { batchId: string }): ReactElement | null {
  const { t } = useTranslation();
  const till = useTill();
  const batch = useBatch(batchId).data;
  if (!batch) return null;
  return (
    <View className="gap-2 border-t border-line pt-3">
      <PrintButton reprint label={t('print.reprintBatch')} slip={batchSlip(till, batch)} />
      <VoidBatchButton batch={batch} />
    </View>
  );
}

/** `known` shows at once; the server then adds whether a void would pass. */
export function TransactionDetail({
  id,
  known,
}: {
  id: string;
  known?: Transaction;
}): ReactElement {
  const till = useTill();
  const read = useTransaction(id);
  const transaction = read.data ?? known;
  if (!transaction) return <NotLoaded read={read} />;
  const slip = transactionSlip(till, transaction);
  return (
    <>
      <View className="grow">
        <SlipView slip={slip} />
      </View>
      <PrintButton reprint slip={slip} />
      <VoidButton transaction={transaction} serverRefusal={read.data?.voidRefusal} />
      {transaction.batchId !== null && transaction.type === 'sell' && (
        <BatchButtons batchId={transaction.batchId} />
      )}
    </>
  );
}
