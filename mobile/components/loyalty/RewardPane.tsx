import { showPoints, type Reward } from '@giftcards/rules';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmFooter } from '@/components/counter/ConfirmFooter';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { ActionButton, AppText, Pane, Tag, Touchable } from '@/components/ui';
import { isInReach, planReward, type OnCard } from '@/lib/counter/plans';
import { send, useCounter } from '@/lib/counter/store';

export function RewardPane({ on, heading }: { on: OnCard; heading: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const chosen = useCounter((counter) => counter.reward);

  function rewardRow(reward: Reward): ReactElement {
    const { id, name, pointCost } = reward;
    const selectable = isInReach(on, reward);
    const isChosen = selectable && chosen?.id === id && chosen.pointCost === pointCost;
    const look = isChosen
      ? 'border-accent bg-accent-tint'
      : selectable
        ? 'border-line bg-paper'
        : 'border-well bg-well';
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={isChosen}
        disabled={!selectable}
        onPress={() => send({ type: 'reward', reward: { id, pointCost } })}
        className={`min-h-16 flex-row items-center gap-3 rounded-xl border-2 px-4 py-2 ${look}`}
      >
        <View className="flex-1">
          <AppText strong colour={selectable ? 'ink' : 'ink-muted'}>
            {name}
          </AppText>
          <AppText size="small" colour="ink-muted">
            {showPoints(pointCost)}
          </AppText>
        </View>
        {!selectable && (
          <Tag
            tone="caution"
            label={t('loyalty.missing', { points: showPoints(pointCost - on.card.points) })}
          />
        )}
      </Touchable>
    );
  }

  return (
    <Pane
      footer={<ConfirmFooter plan={planReward(on, chosen)} label={t('loyalty.redeemReward')} />}
    >
      <CounterKeys to="scans" />
      {heading}
      <ActionButton
        look="tinted"
        icon={Store}
        label={t('loyalty.recordVisit')}
        onPress={() => send({ type: 'visit', visit: {} })}
      />
      <AppText role="heading" aria-level={2} strong>
        {t('loyalty.rewards')}
      </AppText>
      <View role="radiogroup" aria-label={t('loyalty.rewards')} className="gap-2">
        {on.program.rewards.map(rewardRow)}
      </View>
    </Pane>
  );
}
