import { MAX_REASON_LENGTH, scrubProse } from '@giftcards/rules';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, CommitButton, Sheet, TextField } from '@/components/ui';
import { holdsScan } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';

const USUAL_REASONS = ['amount', 'card', 'mind', 'payment'] as const;

export interface Shown {
  summary: string;
  cardCount?: number;
}

export interface VoidAsking {
  deadline: string;
  /** With what the sheet said would be voided. */
  onConfirm: (reason: string, shown: Shown) => void;
  onCancel: () => void;
}

interface Props extends VoidAsking, Shown {
  title: string;
  disabled?: boolean;
  children?: ReactNode;
}

export function VoidSheet({
  title,
  summary,
  cardCount,
  deadline,
  disabled = false,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [usual, setUsual] = useState('');
  const typed = useScanProofText('', holdsScan);
  // Digits typed slowly enough to pass for a person's still never leave the tablet whole.
  const own = scrubProse(typed.value.replace(/\s+/g, ' ').trim());
  const reason = [usual, own].filter(Boolean).join(': ').slice(0, MAX_REASON_LENGTH);
  const footer = (
    <>
      <View role="status" className="items-center">
        <AppText size="lead" strong className="text-center">
          {summary}
        </AppText>
        <AppText size="small" colour="ink-muted" numberOfLines={2} className="text-center">
          {reason === '' ? t('void.needsReason') : t('void.reasonIs', { reason })}
        </AppText>
      </View>
      <CommitButton
        large
        look="danger"
        label={t('void.confirm')}
        disabled={disabled || reason === ''}
        onPress={() => onConfirm(reason, { summary, cardCount })}
      />
    </>
  );
  return (
    <Sheet
      icon={Undo2}
      tone="danger"
      title={title}
      advice={t('void.until', { time: deadline })}
      footer={footer}
      onCancel={onCancel}
    >
      {children}
      <View className="flex-row flex-wrap gap-2">
        {USUAL_REASONS.map((key) => t(`void.reasons.${key}`)).map((label) => (
          <Chip
            key={label}
            className="grow basis-2/5"
            label={label}
            chosen={label === usual}
            onPress={() => setUsual(label === usual ? '' : label)}
          />
        ))}
      </View>
      <TextField
        label={t('void.other')}
        error={typed.droppedScan ? t('void.scanIgnored') : undefined}
        maxLength={MAX_REASON_LENGTH - 40}
        value={typed.value}
        onChangeText={typed.onChangeText}
        onSubmitEditing={typed.onEnter}
      />
    </Sheet>
  );
}
