import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CardSearch } from '@/components/cards/CardSearch';
import { AmountPane } from '@/components/gift/AmountPane';
import { StaleMark } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { ActionButton, CommitButton, Notice, Panes, Segments, Sheet } from '@/components/ui';
import { loadPresets, planBatch } from '@/lib/counter/plans';
import { cardsOf, type StackEdit } from '@/lib/counter/stack';
import { amountOf, isLeavingStack } from '@/lib/counter/state';
import { goToDesk, send, useCounter } from '@/lib/counter/store';
import { useAskBeforeClosing } from '@/lib/platform/useAskBeforeClosing';
import { useBatchPreview } from '@/lib/reads/cards';
import { useGoHome } from '@/lib/session/navigation';
import { useOpenShift, useWorkplace } from '@/lib/session/workplace';
import { useChange } from '@/lib/writes/useChange';
import { BulkList } from './BulkList';
import { StackNotes } from './StackNotes';

const MODES = ['list', 'range'] as const;

const edit = (change: StackEdit): void => send({ type: 'stack', edit: change });

function DiscardSheet({ count, onClose }: { count: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isLeaving = useCounter(isLeavingStack);

  function discard(): void {
    send({ type: 'discardStack' });
    onClose();
  }

  return (
    <Sheet
      icon={Layers}
      tone="caution"
      title={t('bulk.leaveTitle')}
      advice={t('bulk.leaveAdvice', { count })}
      cancelLabel={t('bulk.stay')}
      onCancel={isLeaving ? () => goToDesk('bulk') : onClose}
      footer={<CommitButton large look="danger" label={t('bulk.leave')} onPress={discard} />}
    />
  );
}

export function BulkSellScreen(): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const shiftId = useOpenShift().id;
  const goHome = useGoHome();
  const { blocked } = useChange();
  const stack = useCounter((counter) => counter.stack);
  const draft = useCounter(useShallow(amountOf));
  const isLeaving = useCounter(isLeavingStack);
  const entry = useCounter((counter) => counter.via);
  const [startingOver, setStartingOver] = useState(false);
  const { rows, mode, first, pricing } = stack;
  const cardNumbers = cardsOf({ rows });
  const hasCards = cardNumbers.length > 0;
  useAskBeforeClosing(hasCards);

  // A card that can be sold takes any amount within the limits, so one preview serves them all.
  const preview = useBatchPreview({ cardNumbers, amountEach: program.minLoad });
  const checked = preview.data;
  const obstacles = new Map(
    checked?.cardNumbers.map((number, at) => [number, checked.results[at]?.message]),
  );
  const isCurrent = checked?.cardNumbers.join() === cardNumbers.join();
  const trouble =
    (pricing ? null : blocked) ??
    preview.refusal?.message ??
    (hasCards && preview.unreachable && blocked === null ? t('bulk.notChecked') : null);

  const buttons = pricing ? (
    <ActionButton
      look="outlined"
      label={t('bulk.toCards')}
      onPress={() => edit({ type: 'pricing', pricing: false })}
    />
  ) : (
    <View className="flex-row gap-2">
      <ActionButton
        look="outlined"
        label={t('bulk.startOver')}
        disabled={!hasCards}
        onPress={() => setStartingOver(true)}
      />
      <ActionButton
        large
        className="flex-1"
        label={t('bulk.toAmount')}
        disabled={!hasCards}
        onPress={() => edit({ type: 'pricing', pricing: true })}
      />
    </View>
  );

  const list = (
    <BulkList
      rows={rows}
      obstacles={obstacles}
      emptyAdvice={t(mode === 'list' ? 'bulk.emptyList' : 'bulk.emptyRange')}
      footer={
        <>
          <StackNotes stack={stack} />
          {trouble !== null ? <Notice text={trouble} /> : hasCards && <StaleMark read={preview} />}
          {buttons}
        </>
      }
    />
  );

  const control = pricing ? (
    <AmountPane
      label={t('amount.label.bulk')}
      draft={draft}
      presets={loadPresets(program)}
      plan={planBatch(
        { program, shiftId, entry },
        cardNumbers,
        isCurrent ? checked : undefined,
        draft,
      )}
    />
  ) : (
    <>
      <Segments
        label={t('bulk.mode')}
        options={MODES.map((value) => ({ value, label: t(`bulk.${value}`) }))}
        value={mode}
        onChange={(chosen) => edit({ type: 'mode', mode: chosen })}
      />
      <CardSearch
        nextCard={t(mode === 'list' ? 'bulk.next' : first === null ? 'bulk.first' : 'bulk.last')}
      />
    </>
  );

  return (
    <Page title={t('bulk.title')} onBack={goHome}>
      {pricing ? (
        <Panes main="second" first={list} second={control} />
      ) : (
        <Panes main="first" first={control} second={list} />
      )}
      {(isLeaving || startingOver) && (
        <DiscardSheet count={cardNumbers.length} onClose={() => setStartingOver(false)} />
      )}
    </Page>
  );
}
