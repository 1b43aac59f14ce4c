import { maskCard } from '@giftcards/rules';
import type { FlashListRef } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Chip, List, Notice, Panel, RoundButton } from '@/components/ui';
import { cardsOf, type Stack } from '@/lib/counter/stack';
import { send } from '@/lib/counter/store';
import { i18n } from '@/lib/i18n';
import { useFormFactor } from '@/lib/theme';

const { t } = i18n;

const REFUSALS_NAMED = 6;

interface Row {
  number: string;
  /** Its place in the batch; null once it is removed. */
  position: number | null;
  /** Why it cannot be sold. */
  obstacle: string | undefined;
}

const BulkRow = memo(function BulkRow({ number, position, obstacle }: Row): ReactElement {
  const card = maskCard(number.slice(-4));
  const removed = position === null;
  const ground = removed ? 'bg-well' : obstacle ? 'bg-danger-tint' : 'bg-paper';
  const remark = removed ? t('bulk.removed') : obstacle;
  const edit = (type: 'remove' | 'putBack') => (): void =>
    send({ type: 'stack', edit: { type, number } });
  return (
    <View
      testID={removed ? 'removed-row' : 'bulk-row'}
      className={`min-h-16 flex-row items-center gap-3 border-t border-line px-4 ${ground}`}
    >
      <AppText colour="ink-soft" className="min-w-12">
        {removed ? '' : `#${position}`}
      </AppText>
      <View className="flex-1 py-1">
        <AppText strong className={removed ? 'line-through' : ''}>
          {card}
        </AppText>
        {remark !== undefined && (
          <AppText size="small" colour={removed ? 'ink-soft' : 'danger'}>
            {remark}
          </AppText>
        )}
      </View>
      {removed ? (
        <ActionButton look="outlined" label={t('bulk.undo')} onPress={edit('putBack')} />
      ) : (
        <RoundButton icon={X} label={t('bulk.remove', { position })} onPress={edit('remove')} />
      )}
    </View>
  );
});

function numbered(rows: Stack['rows'], obstacles: Map<string, string | undefined>): Row[] {
  let count = 0;
  return rows.map(({ number, removed }) => ({
    number,
    position: removed ? null : ++count,
    obstacle: obstacles.get(number),
  }));
}

/** Names the cards that cannot be sold, which may be far down the list. */
function Refusals({ rows }: { rows: Row[] }): ReactElement {
  const named = rows.slice(0, REFUSALS_NAMED).map(({ position }) => `#${position}`);
  const places = [...named, ...(rows.length > named.length ? ['…'] : [])].join(', ');
  const reasons = [...new Set(rows.map((row) => row.obstacle))];
  return <Notice text={t('bulk.takeOut', { places })} advice={reasons.slice(0, 2).join(' · ')} />;
}

interface Props {
  rows: Stack['rows'];
  obstacles: Map<string, string | undefined>;
  emptyAdvice: string;
  footer: ReactNode;
}

/** The batch's cards, the newest first. Nothing but a new card moves a row. */
export function BulkList({ rows, obstacles, emptyAdvice, footer }: Props): ReactElement {
  const { tight } = useFormFactor();
  const list = useRef<FlashListRef<Row>>(null);
  const all = numbered(rows, obstacles).reverse();
  const refused = all.filter((row) => row.position !== null && row.obstacle !== undefined);
  const newest = all[0]?.number;
  const [narrowed, setNarrowed] = useState<{ newest?: string; numbers: Set<string> } | null>(null);
  const only = narrowed?.newest === newest ? narrowed?.numbers : undefined;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newest, only]);

  const toggle = (): void =>
    setNarrowed(only ? null : { newest, numbers: new Set(refused.map((row) => row.number)) });

  return (
    <Panel flush className="shrink grow">
      <View
        className={`flex-row items-center justify-between gap-2 px-4 ${tight ? 'min-h-14' : 'min-h-20'}`}
      >
        <AppText role="status" size="lead" strong>
          {t('bulk.count', { count: cardsOf({ rows }).length })}
        </AppText>
        {(refused.length > 0 || only) && (
          <Chip
            tone="danger"
            className="shrink"
            label={only ? t('bulk.showAll') : t('bulk.refused', { count: refused.length })}
            chosen={!only}
            onPress={toggle}
          />
        )}
      </View>
      <View className="h-16 shrink grow">
        {all.length === 0 ? (
          <AppText colour="ink-muted" className="my-auto px-4 text-center">
            {`${t('bulk.empty')}. ${emptyAdvice}`}
          </AppText>
        ) : (
          <List
            ref={list}
            testID="bulk-list"
            tabIndex={0}
            data={only ? all.filter((row) => only.has(row.number)) : all}
            keyExtractor={(row) => row.number}
            renderItem={({ item }) => <BulkRow {...item} />}
          />
        )}
      </View>
      <View className={`gap-2 border-t border-line ${tight ? 'p-3' : 'p-5'}`}>
        {refused.length > 0 && <Refusals rows={[...refused].reverse()} />}
        {footer}
      </View>
    </Panel>
  );
}
