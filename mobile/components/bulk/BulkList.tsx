import { maskCard, type BatchPreview } from '@giftcards/rules';
import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Notice, Panel, Placeholder, RoundButton, Tag } from '@/components/ui';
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
  const { wide, phone } = useFormFactor();
  const rows = numbers.map((number, at) => ({
    number,
    position: at + 1,
    obstacle: preview.data?.results[at]?.message,
  }));
  const refused = rows.filter((row) => row.obstacle !== undefined);

  const summary = (
    <View className={`gap-2 px-4 ${phone ? 'py-1' : 'py-4'}`}>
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
  const direction = !wide ? 'gap-2' : onRemove ? 'flex-row gap-4' : 'flex-row-reverse gap-4';
  return (
    <View className={`flex-1 ${direction}`}>
      <View className={wide ? 'flex-1' : 'shrink'}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-2">
          {control}
        </ScrollView>
      </View>
      <Panel flush className={wide ? 'flex-1' : 'grow'}>
        {summary}
        <View className="h-16 grow">
          {rows.length === 0 ? (
            phone ? (
              <AppText
                colour="ink-muted"
                className="px-4"
              >{`${t('bulk.empty')}. ${emptyAdvice}`}</AppText>
            ) : (
              <Placeholder icon={Layers} title={t('bulk.empty')} advice={emptyAdvice} />
            )
          ) : (
            <FlashList
              testID="bulk-list"
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              data={[...refused, ...rows.filter((row) => row.obstacle === undefined)]}
              keyExtractor={(row) => row.number}
              renderItem={({ item }) => <BulkRow {...item} onRemove={onRemove} />}
            />
          )}
        </View>
        <View className={`flex-row gap-2 border-t border-line ${phone ? 'p-2' : 'p-5'}`}>
          {buttons}
        </View>
      </Panel>
    </View>
  );
}
