import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { Notice } from '@/components/ui';
import { useMoney } from '@/lib/display';
import { useBatchToVoid } from '@/lib/reads/records';
import { VoidSheet, type VoidAsking } from './VoidSheet';

/** Asks about what the void would take back now, which may be less than the batch sold. */
export function BatchVoidSheet({
  batchId,
  ...asking
}: VoidAsking & { batchId: string }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const read = useBatchToVoid(batchId);
  const batch = read.data;
  const title = t('void.batchTitle');
  if (!batch?.voidable) {
    return (
      <VoidSheet {...asking} disabled title={title} summary={t('common.loading')}>
        {(read.unreachable || read.refusal) && <NotLoaded read={read} />}
      </VoidSheet>
    );
  }
  const { cardCount, total } = batch.voidable;
  const staying = batch.cardCount - batch.voidedCount - cardCount;
  const summary = t('void.batchTakes', {
    cards: t('history.cards', { count: cardCount }),
    total: money(total),
  });
  return (
    <VoidSheet
      {...asking}
      disabled={cardCount === 0 || read.staleSince !== null}
      title={title}
      summary={summary}
      cardCount={cardCount}
    >
      <StaleMark read={read} />
      {staying > 0 && <Notice tone="caution" text={t('void.batchLeaves', { count: staying })} />}
    </VoidSheet>
  );
}
