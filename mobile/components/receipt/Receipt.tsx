import { voidingOf } from '@giftcards/rules';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BillBar } from '@/components/counter/BillBar';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { VoidBatchButton, VoidButton } from '@/components/history/VoidButtons';
import { StaleMark } from '@/components/shell/Loaded';
import { ActionButton, AppText, CommitButton, IconDisc, Later, Pane, Panes } from '@/components/ui';
import type { NoticeProps } from '@/components/ui';
import { unpaid } from '@/lib/counter/bill';
import { billOfResult, billToEarnOn, deskOf, nameOf, type Result } from '@/lib/counter/state';
import { goToDesk, send, useCounter } from '@/lib/counter/store';
import { receiptFacts } from '@/lib/print/receiptFacts';
import { useStandingOf } from '@/lib/reads/records';
import { useGoHome } from '@/lib/session/navigation';
import { useAccess, useWorkplace } from '@/lib/session/workplace';
import { useFormFactor } from '@/lib/theme';
import { PrintButton } from './PrintButton';
import { SlipView } from './SlipView';

/** Stands in for whichever screen made the change, with Home beneath it. */
export function Receipt({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  const { tight } = useFormFactor();
  const canTrade = useAccess().shift;
  const billIsOpen = useCounter((counter) => unpaid(billOfResult(counter)) !== null);
  const nextDesk = billIsOpen ? 'redeem' : deskOf(result);
  const goHome = useEffectEvent(useGoHome());
  useEffect(() => goHome(), []);

  const givesPoints = useWorkplace().program.pointsPerDollar > 0;
  const canEarn = useCounter((counter) => billToEarnOn(counter) !== null) && givesPoints;

  const { earlier } = result;
  const read = useStandingOf(nameOf(result), result.written);
  const written = read.data ?? result.written;
  const { slip, figure, register, failures } = receiptFacts(useWorkplace(), written);
  const transaction = written.kind === 'transaction' ? written.transaction : null;
  const voidedSince = Boolean(transaction?.voidedBy);
  const undone = written.kind === 'batchVoid' || transaction?.type === 'void' || voidedSince;
  const warning: NoticeProps | undefined = earlier
    ? { tone: 'caution', text: t('receipt.earlier'), advice: t('receipt.earlierAdvice') }
    : failures > 0
      ? {
          tone: 'caution',
          text: t(undone ? 'receipt.notVoided' : 'receipt.notSold', { count: failures }),
        }
      : undefined;

  const footer = (
    <>
      <Remark usual={warning} />
      <BillBar />
      <CommitButton large label={t('common.done')} onPress={() => send({ type: 'done' })} />
      <View className="flex-row gap-2">
        <PrintButton slip={slip} className="grow" />
        {canTrade && nextDesk !== 'home' && (
          <ActionButton
            look={billIsOpen ? 'tinted' : 'outlined'}
            className="shrink grow"
            label={t(billIsOpen ? 'receipt.secondCard' : 'receipt.new')}
            onPress={() => goToDesk(nextDesk)}
          />
        )}
      </View>
    </>
  );

  const voiding =
    transaction && !undone ? (
      <>
        {canEarn && canTrade && (
          <ActionButton
            look="tinted"
            icon={Star}
            label={t('afterSale.earn')}
            onPress={() => send({ type: 'earn' })}
          />
        )}
        {voidingOf(transaction.type) !== 'never' && <VoidButton transaction={transaction} />}
      </>
    ) : (
      written.kind === 'batch' &&
      written.batch.cardCount > 0 && <VoidBatchButton batch={written.batch} />
    );

  return (
    <>
      {canTrade && <CounterKeys to="scans" />}
      <Panes
        main="first"
        first={
          <Pane footer={footer}>
            <View role="status" className="grow items-center justify-center gap-2 py-2">
              {!tight && (
                <IconDisc
                  icon={failures > 0 ? TriangleAlert : undone ? Undo2 : Check}
                  tone={failures > 0 || undone ? 'caution' : 'good'}
                  size={72}
                />
              )}
              <AppText size="hero" strong className="text-center">
                {figure}
              </AppText>
              <AppText size="lead" colour="ink-soft" className="text-center">
                {voidedSince ? t('receipt.voidedSince') : register}
              </AppText>
            </View>
          </Pane>
        }
        second={
          <Pane footer={voiding}>
            <StaleMark read={read} />
            <View className="my-auto">
              <Later>
                <SlipView slip={slip} />
              </Later>
            </View>
          </Pane>
        }
      />
    </>
  );
}
