import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmFooter } from '@/components/counter/ConfirmFooter';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Chip, Pane } from '@/components/ui';
import { centsOf, type AmountDraft, type AmountEdit } from '@/lib/counter/amount';
import type { Plan, Preset } from '@/lib/counter/plans';
import { send } from '@/lib/counter/store';
import { useFormFactor } from '@/lib/theme';
import { AmountKeypad } from './AmountKeypad';
import { AmountReadout } from './AmountReadout';

const edit = (change: AmountEdit): void => send({ type: 'amount', edit: change });

interface Props {
  /** Above the amount. */
  heading?: ReactNode;
  label: string;
  draft: AmountDraft;
  presets?: Preset[];
  /** Buttons that stand where presets would. */
  extras?: ReactNode;
  plan: Plan;
}

/** An amount, what it would do, and Confirm. */
export function AmountPane({ heading, label, draft, presets, extras, plan }: Props): ReactElement {
  const { tight } = useFormFactor();
  const entered = centsOf(draft);
  return (
    <Pane footer={<ConfirmFooter plan={plan} />}>
      <CounterKeys to="amount" />
      {heading}
      <AmountReadout large label={label} text={draft.text} faulty={plan.tone === 'danger'} />
      <View className={`grow ${tight ? 'flex-row-reverse gap-2' : 'gap-3'}`}>
        <View className={tight ? 'w-1/4 min-w-24 gap-1' : 'flex-row gap-2'}>
          {presets?.map(({ cents, label: face, disabled, isBalance }) => (
            <Chip
              key={face}
              className={tight ? 'max-h-24 grow' : 'grow basis-0'}
              label={face}
              chosen={cents === entered}
              disabled={disabled}
              onPress={() => edit({ type: 'choose', cents, isBalance })}
            />
          ))}
          {extras}
        </View>
        <AmountKeypad onEdit={edit} />
      </View>
    </Pane>
  );
}
