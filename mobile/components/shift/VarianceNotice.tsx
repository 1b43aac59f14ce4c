import { reconcileShift, type PosFigures, type ShiftTotals } from '@giftcards/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { describeDifference } from '@/lib/print/reportSlip';
import { useWorkplace } from '@/lib/session/workplace';

/** The variance with its two parts, or which figure is still needed. */
export function VarianceNotice({
  totals,
  figures,
}: {
  totals: ShiftTotals;
  figures: PosFigures;
}): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkplace().program;
  const verdict = reconcileShift(totals, figures);
  if (!verdict.ok) return <Notice steady tone="neutral" text={verdict.refusal.message} />;
  const difference = describeDifference(totals, figures, currency);
  if (difference) return <Notice steady text={difference.headline} advice={difference.parts} />;
  return <Notice steady tone="good" icon={CircleCheck} text={t('report.balanced')} />;
}
