import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmFooter } from '@/components/counter/ConfirmFooter';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { AppText, Pane } from '@/components/ui';
import { planCashOut } from '@/lib/counter/errandPlans';
import type { OnCard } from '@/lib/counter/plans';
import { useMoney } from '@/lib/display';
import { StepHeading } from './StepHeading';

export function CashOutPane({ on }: { on: OnCard }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <Pane footer={<ConfirmFooter plan={planCashOut(on)} />}>
      <CounterKeys to="scans" />
      <StepHeading title={t('afterSale.errands.cashOut')} />
      <View className="grow items-center justify-center py-4">
        <AppText colour="ink-soft">{t('afterSale.cashOut.label')}</AppText>
        <AppText size="hero" strong>
          {money(on.card.balance)}
        </AppText>
      </View>
    </Pane>
  );
}
