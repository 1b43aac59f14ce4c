import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { fittedTo } from '@/lib/counter/amount';
import { unpaid } from '@/lib/counter/bill';
import { loadPresets, planLoad, planRedeem, redeemPreset, type OnCard } from '@/lib/counter/plans';
import { amountOf } from '@/lib/counter/state';
import { useCounter } from '@/lib/counter/store';
import { AmountPane } from './AmountPane';

interface Props {
  type: 'sell' | 'load' | 'redeem';
  on: OnCard;
  heading: ReactNode;
}

export function GiftPane({ type, on, heading }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = fittedTo(on.card.balance, useCounter(useShallow(amountOf)));
  const bill = useCounter((counter) => unpaid(counter.bill));
  const redeeming = type === 'redeem';
  return (
    <AmountPane
      heading={heading}
      label={t(`amount.label.${type}`)}
      draft={draft}
      presets={redeeming ? [redeemPreset(on, draft, bill)] : loadPresets(on.program)}
      plan={redeeming ? planRedeem(on, draft, bill) : planLoad(on, type, draft)}
    />
  );
}
