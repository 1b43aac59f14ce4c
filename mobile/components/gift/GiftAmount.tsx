import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/lib/display';
import type { CardWork } from '@/lib/entry/cardActions';
import { loadHint, loadPresets, planGift } from '@/lib/entry/plans';
import { AmountPad } from './AmountPad';

export function GiftAmount({
  type,
  work,
}: {
  type: 'sell' | 'load' | 'redeem';
  work: CardWork;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { program, card } = work;
  const redeeming = type === 'redeem';
  const wholeBalance = {
    cents: card.balance,
    label: t('amount.fullBalance', { amount: money(card.balance) }),
  };
  return (
    <AmountPad
      label={t(`amount.label.${redeeming && work.stillDue !== null ? 'rest' : type}`)}
      hint={
        redeeming ? t(card.balance > 0 ? 'amount.redeemHint' : 'amount.spent') : loadHint(program)
      }
      presets={!redeeming ? loadPresets(program) : card.balance > 0 ? [wholeBalance] : []}
      initialCents={redeeming ? work.stillDue : null}
      plan={(cents) => planGift(work, type, cents)}
      change={work.change}
      onScan={work.onScan}
    />
  );
}
