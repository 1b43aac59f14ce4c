import { reconcileShift, type PosFigures, type ShiftTotals } from '@giftcards/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useMoney } from '@/lib/display';

/** The variance with its two parts, or which figure is still needed. */
export function VarianceNotice({
  totals,
  figures,
}: {
  totals: ShiftTotals;
  figures: PosFigures;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const verdict = reconcileShift(totals, figures);
  if (!verdict.ok) return <Notice tone="neutral" text={verdict.refusal.message} />;
  const { variance, salesVariance, redeemsVariance } = verdict.value;
  if (salesVariance === 0 && redeemsVariance === 0)
    return <Notice tone="good" icon={CircleCheck} text={t('report.balanced')} />;
  const signed = (cents: number): string => money(cents, { plus: true });
  return (
    <Notice
      text={t(variance === 0 ? 'report.cancelsOut' : 'report.differs', {
        variance: signed(variance),
      })}
      advice={t('report.parts', { sales: signed(salesVariance), redeems: signed(redeemsVariance) })}
    />
  );
}
