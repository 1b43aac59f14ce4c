import type { HistoryRow } from '@giftcards/rules';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { SlipView } from '@/components/receipt/SlipView';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { ActionButton, Pane } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { storeOf, useMoney } from '@/lib/display';
import { transactionSlip } from '@/lib/print/receiptSlips';
import { useTransaction } from '@/lib/reads/records';
import { useWorkplace } from '@/lib/session/workplace';
import { RefundPane } from './RefundPane';
import { VoidButton } from './VoidButtons';

interface Props {
  id: string;
  /** Shows at once; the server then adds whether a void or a refund would pass. */
  known?: HistoryRow;
  onBatch: (batchId: string) => void;
}

export function TransactionDetail({ id, known, onBatch }: Props): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  // Offline, the banner says that everything is stale.
  const online = useOnline();
  const money = useMoney();
  const [refunding, setRefunding] = useState(false);
  const isElsewhere = known !== undefined && !storeOf(workplace, known.storeId);
  const read = useTransaction(id, isElsewhere ? known.reference : undefined);
  const transaction = read.data ?? known;
  if (!transaction) {
    return (
      <Pane>
        <NotLoaded read={read} />
      </Pane>
    );
  }
  const { batchId, refundable, refundRefusal, refundCardLast4 } = transaction;
  const { shift } = workplace;
  if (refunding && shift) {
    const redeem = { id, left: refundable ?? 0, last4: refundCardLast4 ?? '' };
    return <RefundPane redeem={redeem} shiftId={shift.id} onClose={() => setRefunding(false)} />;
  }
  const slip = transactionSlip(workplace, transaction);
  const refundObstacle = shift ? refundRefusal?.message : t('afterSale.refund.needsShift');
  const left =
    refundable === undefined
      ? undefined
      : t('afterSale.refund.left', { amount: money(refundable) });
  const footer = (
    <>
      <View className="flex-row gap-2">
        <PrintButton reprint slip={slip} className="flex-1" />
        {transaction.type === 'redeem' && transaction.voidedBy === null && (
          <ActionButton
            look="outlined"
            className="flex-1"
            icon={RotateCcw}
            label={t('afterSale.refund.button')}
            detail={refundObstacle ?? left}
            disabled={!online || refundObstacle !== undefined || !refundable}
            onPress={() => setRefunding(true)}
          />
        )}
        {batchId !== null && !isElsewhere && (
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
