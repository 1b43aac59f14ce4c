import { maskCard, type BatchPreview } from '@giftcards/rules';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { AppText, LONG_LIST, Notice, Panel, Placeholder, RoundButton, Tag } from '@/components/ui';
import type { BulkEdit } from '@/lib/entry/bulkCards';
import type { Read } from '@/lib/reads/read';
import { useFormFactor } from '@/lib/theme';

interface RowProps {
  number: string;
  position: number;
  /** Why it cannot be sold. */
  obstacle: string | undefined;
  onRemove?: (edit: BulkEdit) => void;
}

const BulkRow = memo(function BulkRow({
  number,
  position,
  obstacle,
  onRemove,
}: RowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="bulk-row"
      className={`min-h-16 flex-row items-center gap-3 border-t border-line px-4 ${obstacle ? 'bg-danger-tint' : 'bg-paper'}`}
    >
      <AppText colour="ink-soft" className="min-w-12">
        #{position}
      </AppText>
      <View className="flex-1 py-1">
        <AppText strong>{maskCard(number.slice(-4))}</AppText>
        {obstacle !== undefined && (
          <AppText size="small" colour="danger">
            {obstacle}
          </AppText>
        )}
      </View>
      {onRemove && (
        <RoundButton
          icon={X}
          label={t('bulk.remove', { position })}
          onPress={() => onRemove({ type: 'remove', number })}
        />
      )}
    </View>
  );
});

interface Props {
  numbers: string[];
  preview: Read<BatchPreview>;
  emptyAdvice: string;
  /** Absent once the cards are settled. The amount then takes the second pane, as elsewhere. */
  onRemove?: (edit: BulkEdit) => void;
  /** Card entry or the amount: beside the list where there is room, else above it. */
  control: ReactNode;
  notes: ReactNode;
  buttons: ReactNode;
}

/** The batch's cards, those that cannot be sold first. */
export function BulkList({
  numbers,
  preview,
  emptyAdvice,
  onRemove,
  control,
  notes,
  buttons,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const rows = numbers.map((number, at) => ({
    number,
    position: at + 1,
    obstacle: preview.data?.results[at]?.message,
  }));
  const refused = rows.filter((row) => row.obstacle !== undefined);

  const summary = (
    <View className="gap-2 p-4">
      <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-2">
        <AppText role="status" size="lead" strong>
          {t('bulk.count', { count: numbers.length })}
        </AppText>
        {refused.length > 0 && (
          <Tag tone="danger" label={t('bulk.refused', { count: refused.length })} />
        )}
      </View>
      {preview.refusal && <Notice text={preview.refusal.message} />}
      {notes}
    </View>
  );
  const list = (
    <FlatList
      {...LONG_LIST}
      testID="bulk-list"
      tabIndex={0}
      data={[...refused, ...rows.filter((row) => row.obstacle === undefined)]}
      keyExtractor={(row) => row.number}
      renderItem={({ item }) => <BulkRow {...item} onRemove={onRemove} />}
      ListHeaderComponent={
        wide ? null : (
          <>
            <View className="gap-2">{control}</View>
            {summary}
          </>
        )
      }
      ListEmptyComponent={
        <Placeholder icon={Layers} title={t('bulk.empty')} advice={emptyAdvice} />
      }
    />
  );

  if (!wide) {
    return (
      <>
        {list}
        <View className="flex-row gap-2">{buttons}</View>
      </>
    );
  }
  return (
    <View className={`flex-1 gap-4 ${onRemove ? 'flex-row' : 'flex-row-reverse'}`}>
      <View className="flex-1">
        <ScrollView contentContainerClassName="grow gap-3">{control}</ScrollView>
      </View>
      <Panel flush className="flex-1">
        {summary}
        {list}
        <View className="flex-row gap-2 border-t border-line p-5">{buttons}</View>
      </Panel>
    </View>
  );
}
