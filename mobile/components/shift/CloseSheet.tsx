import { MAX_REASON_LENGTH, reconcileShift } from '@giftcards/rules';
import type { PosFigures, Shift, ShiftTotals } from '@giftcards/rules';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommitButton, Notice, Sheet, TextField } from '@/components/ui';
import type { ScanProofText } from '@/lib/reader/useScanProofText';
import { readShiftAfresh } from '@/lib/reads/shifts';
import { VarianceNotice } from './VarianceNotice';

export type Nets = Pick<ShiftTotals, 'netSales' | 'netRedeems'>;

interface Props {
  shift: Shift;
  figures: PosFigures;
  /** Null where there is no variance to explain. */
  note: ScanProofText | null;
  blocked: string | null;
  onClose: (nets: Nets, print: boolean) => void;
  onCancel: () => void;
}

/** Asks about the totals as they are when it opens. If they move after that, it takes no answer. */
export function CloseSheet({
  shift,
  figures,
  note,
  blocked,
  onClose,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<ShiftTotals | 'reading' | 'unread'>('reading');
  useEffect(() => {
    void readShiftAfresh(shift.id).then((fresh) => setAsked(fresh?.totals ?? 'unread'));
  }, [shift.id]);

  const seen = typeof asked === 'string' ? null : asked;
  const { netSales, netRedeems } = shift.totals;
  const moved = seen !== null && (seen.netSales !== netSales || seen.netRedeems !== netRedeems);
  const obstacle =
    blocked ?? (asked === 'unread' ? t('report.notRead') : moved ? t('report.moved') : null);
  const canClose = seen !== null && obstacle === null && reconcileShift(seen, figures).ok;
  const close = (print: boolean) => (): void => onClose({ netSales, netRedeems }, print);

  return (
    <Sheet
      icon={Lock}
      title={t('report.closeTitle')}
      advice={t('report.closeAdvice')}
      onCancel={onCancel}
      footer={
        <>
          {obstacle !== null && <Notice text={obstacle} />}
          <CommitButton
            large
            label={t('report.closeAndPrint')}
            disabled={!canClose}
            onPress={close(true)}
          />
          <CommitButton
            look="tinted"
            label={t('report.closeOnly')}
            disabled={!canClose}
            onPress={close(false)}
          />
        </>
      }
    >
      <VarianceNotice totals={shift.totals} figures={figures} />
      {note && (
        <TextField
          label={t('day.noteLabel')}
          error={note.droppedScan ? t('void.scanIgnored') : undefined}
          maxLength={MAX_REASON_LENGTH}
          value={note.value}
          onChangeText={note.onChangeText}
          onSubmitEditing={note.onEnter}
        />
      )}
    </Sheet>
  );
}
