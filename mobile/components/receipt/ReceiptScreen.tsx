import { readCardInput } from '@giftcards/rules';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VoidBatchButton, VoidButton } from '@/components/history/VoidButtons';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Page } from '@/components/shell/Page';
import { ActionButton, AppText, IconDisc, Notice, Panel, Panes } from '@/components/ui';
import { useMoney } from '@/lib/display';
import { clearEntry, DESK_ROUTES, setEntry } from '@/lib/entry/entry';
import { presentCard } from '@/lib/entry/presentCard';
import { receiptFacts } from '@/lib/print/receiptFacts';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useGoHome } from '@/lib/session/navigation';
import { useAccess, useTill } from '@/lib/session/till';
import { putAwayReceipt } from '@/lib/writes/counterWriter';
import { useWrites, type Receipt } from '@/lib/writes/writeState';
import { PrintButton } from './PrintButton';
import { SlipView } from './SlipView';
import { TapGuard } from './TapGuard';

function ReceiptPanes({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const till = useTill();
  const goHome = useGoHome();
  const canTrade = useAccess().shift;
  const { booking, earlier } = receipt;
  const { slip, figure, register, remainder, again } = receiptFacts(till, booking);
  const transaction = booking.kind === 'transaction' ? booking.transaction : null;
  const batch =
    booking.kind === 'batch'
      ? booking.batch
      : booking.kind === 'batchVoid'
        ? booking.batchVoid
        : null;
  const failures = batch ? batch.results.length - batch.cardCount : 0;

  useEffect(() => {
    clearEntry();
    return () => putAwayReceipt(receipt);
  }, [receipt]);

  function startAt(route: string): void {
    goHome();
    if (route !== DESK_ROUTES.home) router.push(route);
  }

  function payRest(): void {
    setEntry({ desk: 'redeem', cardNumber: null, stillDue: remainder });
    startAt(DESK_ROUTES.redeem);
  }

  // The next guest's card moves the queue on, unless this receipt still asks something of the
  // clerk. The same card, read again, must not hide its receipt.
  useKeyTarget({
    onBurst({ text }) {
      const reading = readCardInput(text, till.program.cardPrefixes);
      if (!transaction || earlier || remainder > 0 || !canTrade || 'refuse' in reading) return;
      if (reading.number.endsWith(transaction.cardLast4)) return;
      void presentCard('home', reading.number).then(goHome);
    },
  });

  const undone = booking.kind === 'batchVoid' || transaction?.type === 'void';
  const outcome = (
    <Panel className="grow">
      {earlier && (
        <Notice tone="caution" text={t('receipt.earlier')} advice={t('receipt.earlierAdvice')} />
      )}
      <View role="status" className="grow items-center justify-center gap-2 py-2">
        <IconDisc
          icon={failures > 0 ? TriangleAlert : undone ? Undo2 : Check}
          tone={failures > 0 || undone ? 'caution' : 'good'}
          size={72}
        />
        <AppText size="hero" strong className="text-center">
          {figure}
        </AppText>
        <AppText size="lead" colour="ink-soft" className="text-center">
          {register}
        </AppText>
      </View>
      {failures > 0 && (
        <Notice
          tone="caution"
          text={t(booking.kind === 'batch' ? 'receipt.notSold' : 'receipt.notVoided', {
            count: failures,
          })}
        />
      )}
      {remainder > 0 && (
        <View className="gap-2 rounded-2xl bg-caution-tint p-4">
          <AppText size="title" strong colour="caution" className="text-center">
            {t('receipt.remainder', { amount: money(remainder) })}
          </AppText>
          {canTrade && (
            <ActionButton look="outlined" label={t('receipt.secondCard')} onPress={payRest} />
          )}
        </View>
      )}
      <ActionButton large label={t('common.done')} onPress={goHome} />
      <View className="flex-row gap-2">
        <PrintButton slip={slip} className="grow" />
        {canTrade && (
          <ActionButton
            look="outlined"
            className="grow"
            label={t('receipt.new')}
            onPress={() => startAt(again)}
          />
        )}
      </View>
      {transaction && transaction.type !== 'void' && <VoidButton transaction={transaction} />}
      {booking.kind === 'batch' && booking.batch.cardCount > 0 && (
        <VoidBatchButton batch={booking.batch} />
      )}
      <TapGuard />
    </Panel>
  );

  return (
    <Page title={t('receipt.title')} onBack={goHome}>
      <Panes
        first={outcome}
        second={
          <View className="grow items-center justify-center rounded-2xl bg-well p-4">
            <Panel className="w-full max-w-md">
              <SlipView slip={slip} />
            </Panel>
          </View>
        }
      />
    </Page>
  );
}

export function ReceiptScreen(): ReactElement {
  const receipt = useWrites((writes) => writes.receipt);
  return receipt ? <ReceiptPanes key={receipt.serial} receipt={receipt} /> : <LandingRedirect />;
}
