import { judgeChange, showPoints, type Reward } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, AppText, Notice, Tag, Touchable } from '@/components/ui';
import { changes } from '@/lib/api/calls';
import type { CardWork } from '@/lib/entry/cardActions';

export function RewardChoice({ work }: { work: CardWork }): ReactElement {
  const { t } = useTranslation();
  const { program, shiftId, cardNumber, card, change } = work;
  const [rewardId, setRewardId] = useState<string | null>(null);
  const inReach = (reward: Reward): boolean =>
    judgeChange(program, card, { type: 'rewardRedeem', reward }).ok;
  const rewards = program.rewards
    .filter((reward) => reward.active)
    .sort((a, b) => a.pointCost - b.pointCost);
  const chosen = rewards.find((reward) => reward.id === rewardId && inReach(reward));

  function rewardRow(reward: Reward): ReactElement {
    const selectable = inReach(reward);
    const look =
      reward === chosen
        ? 'border-accent bg-accent-tint'
        : selectable
          ? 'border-line bg-paper'
          : 'border-well bg-well';
    return (
      <Touchable
        key={reward.id}
        role="radio"
        aria-checked={reward === chosen}
        disabled={!selectable}
        onPress={() => setRewardId(reward.id)}
        className={`min-h-16 flex-row items-center gap-3 rounded-xl border-2 px-4 py-2 ${look}`}
      >
        <View className="flex-1">
          <AppText strong colour={selectable ? 'ink' : 'ink-muted'}>
            {reward.name}
          </AppText>
          <AppText size="small" colour="ink-muted">
            {showPoints(reward.pointCost)}
          </AppText>
        </View>
        {!selectable && (
          <Tag
            tone="caution"
            label={t('loyalty.missing', { points: showPoints(reward.pointCost - card.points) })}
          />
        )}
      </Touchable>
    );
  }

  const hint = t(
    rewards.length === 0
      ? 'loyalty.noRewards'
      : rewards.some(inReach)
        ? 'loyalty.chooseReward'
        : 'loyalty.noneInReach',
  );
  return (
    <>
      <AppText role="heading" aria-level={2} strong>
        {t('loyalty.rewards')}
      </AppText>
      <View role="radiogroup" aria-label={t('loyalty.rewards')} className="grow gap-2">
        {rewards.map(rewardRow)}
      </View>
      {change.blocked !== null ? (
        <Notice text={change.blocked} />
      ) : (
        !chosen && <Notice tone="neutral" text={hint} />
      )}
      <ActionButton
        large
        label={t('loyalty.redeemReward')}
        disabled={!chosen || change.blocked !== null}
        busy={change.busy}
        onPress={() =>
          chosen &&
          change.submit(
            changes.transact({ type: 'rewardRedeem', shiftId, cardNumber, rewardId: chosen.id }),
          )
        }
      />
    </>
  );
}
