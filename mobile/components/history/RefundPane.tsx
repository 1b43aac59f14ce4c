import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ConfirmFooter } from '@/components/counter/ConfirmFooter';
import { ReasonChips } from '@/components/errands/ReasonChips';
import { StepHeading } from '@/components/errands/StepHeading';
import { AmountKeypad } from '@/components/gift/AmountKeypad';
import { AmountReadout } from '@/components/gift/AmountReadout';
import { Chip, Pane } from '@/components/ui';
import { centsOf, editAmount, NO_AMOUNT, type AmountEdit } from '@/lib/counter/amount';
import { planRefund, type Refundable } from '@/lib/counter/errandPlans';
import { amountField } from '@/lib/counter/keyTargets';
import { useMoney } from '@/lib/display';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useWorkplace } from '@/lib/session/workplace';

const REASONS = ['returned', 'order', 'error'] as const;

interface Props {
  redeem: Refundable;
  shiftId: string;
  onClose: () => void;
}

export function RefundPane({ redeem, shiftId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const money = useMoney();
  // In a store, since keys are taken back and put in again between two drawings.
  const [typed] = useState(() => createStore(() => NO_AMOUNT));
  const draft = useStore(typed);
  const [reason, setReason] = useState<string | null>(null);
  const edit = (change: AmountEdit): void =>
    typed.setState((before) => editAmount(before, change), true);
  function save(): () => void {
    const saved = typed.getState();
    return () => typed.setState(saved, true);
  }
  useKeyTarget({ field: amountField(5, edit, save) });
  const plan = planRefund({ program, shiftId }, redeem, draft, reason);
  return (
    <Pane footer={<ConfirmFooter plan={plan} awayFromCounter />}>
      <StepHeading title={t('afterSale.refund.button')} onClose={onClose} />
      <ReasonChips
        reasons={REASONS.map((key) => t(`afterSale.refund.reasons.${key}`))}
        value={reason}
        onChange={setReason}
      />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <AmountReadout
            label={t('afterSale.refund.label')}
            text={draft.text}
            faulty={plan.tone === 'danger'}
          />
        </View>
        <Chip
          label={t('afterSale.refund.all', { amount: money(redeem.left) })}
          chosen={centsOf(draft) === redeem.left}
          onPress={() => edit({ type: 'choose', cents: redeem.left })}
        />
      </View>
      <AmountKeypad onEdit={edit} />
    </Pane>
  );
}
