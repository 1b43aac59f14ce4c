import type { Transaction } from '@giftcards/rules';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { ActionButton, Pane } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { transactionSlip } from '@/lib/print/receiptSlips';
import { useTransaction } from '@/lib/reads/records';
import { useWorkplace } from '@/lib/session/workplace';
import { VoidButton } from './VoidButtons';

interface Props {
  id: string;
  /** Shows at once; the server then adds whether a void would pass. */
  known?: Transaction;
  onBatch: (batchId: string) => void;
}

export function TransactionDetail({ id, known, onBatch }: Props): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  // Offline, the banner says that everything is stale.
  const online = useOnline();
  const read = useTransaction(id);
  const transaction = read.data ?? known;
  if (!transaction) {
    return (
      <Pane>
        <NotLoaded read={read} />
      </Pane>
    );
  }
  const slip = transactionSlip(workplace, transaction);
  const { batchId } = transaction;
  const footer = (
    <>
      <View className="flex-row gap-2">
        <PrintButton reprint slip={slip} className="flex-1" />
        {batchId !== null && (
          <ActionButton
            look="outlined"
            className="flex-1"
            icon={Layers}
            label={t('history.openBatch')}
            onPress={() => onBatch(batchId)}
          />
        )}
      </View>
      {transaction.type !== 'void' && transaction.voidedBy === null && (
        <VoidButton transaction={transaction} serverRefusal={read.data?.voidRefusal} />
      )}
    </>
  );
  return (
    <Pane footer={footer}>
      {online && <StaleMark read={read} />}
      <SlipView slip={slip} />
    </Pane>
  );
}
