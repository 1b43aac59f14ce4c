import { groupThousands, maskCard, type CardState } from '@giftcards/rules';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Tag } from '@/components/ui';
import { useMoney } from '@/lib/display';
import type { MaskedCard } from '@/lib/reads/cards';
import { useWorkplace } from '@/lib/session/workplace';
import { palette, useFormFactor, type Tone } from '@/lib/theme';

const STATE_TONES: Record<CardState, Tone> = {
  active: 'good',
  inactive: 'neutral',
  frozen: 'danger',
};

export function CardStateTag({ state }: { state: CardState }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[state]} label={t(`card.state.${state}`)} />;
}

function Holding({
  label,
  value,
  lead,
}: {
  label: string;
  value: string;
  lead: boolean;
}): ReactElement {
  const { phone, tight } = useFormFactor();
  const large = phone ? 'title' : tight ? 'figure' : 'hero';
  return (
    <View className={`${tight ? 'flex-row items-baseline gap-2' : ''} ${lead ? '' : 'items-end'}`}>
      <AppText size="small" colour="paper">
        {label}
      </AppText>
      <AppText size={lead ? large : phone ? 'body' : 'title'} strong colour="paper">
        {value}
      </AppText>
    </View>
  );
}

function useSpacing(): string {
  const { wide, tight } = useFormFactor();
  return tight ? 'min-h-20 gap-1 px-4 py-2' : wide ? 'min-h-56 gap-4 p-6' : 'min-h-40 gap-3 p-5';
}

/** Stands for a card of which nothing is known but its number. */
export function BlankFace({ number }: { number: string }): ReactElement {
  return (
    <View className={`items-end rounded-3xl bg-line ${useSpacing()}`}>
      <AppText size="lead" strong colour="ink-soft">
        {maskCard(number.slice(-4))}
      </AppText>
    </View>
  );
}

/** The card as a wallet pass: whose it is, which one, and what it holds. */
export function CardFace({
  card,
  pointsFirst,
}: {
  card: MaskedCard;
  pointsFirst: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { name } = useWorkplace().program;
  const { phone } = useFormFactor();
  const spacing = useSpacing();
  const ground = card.state === 'active' ? 'bg-accent' : 'bg-ink-soft';
  const holdings = [
    ...(card.kind === 'loyalty' ? [] : [{ label: t('card.balance'), value: money(card.balance) }]),
    ...(card.kind === 'gift'
      ? []
      : [{ label: t('card.points'), value: groupThousands(String(card.points)) }]),
  ];
  return (
    <View
      role="region"
      aria-label={t('card.ending', { last4: card.last4 })}
      className={`justify-between rounded-3xl ${ground} ${spacing}`}
    >
      <View className="flex-row items-center gap-3">
        {!phone && <Gift color={palette.paper} size={28} />}
        <AppText
          size={phone ? 'small' : 'lead'}
          strong
          colour="paper"
          numberOfLines={1}
          className="flex-1"
        >
          {name}
        </AppText>
        <AppText size={phone ? 'body' : 'lead'} strong colour="paper">
          {maskCard(card.last4)}
        </AppText>
        <CardStateTag state={card.state} />
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-x-4">
        {(pointsFirst ? holdings.reverse() : holdings).map((holding, at) => (
          <Holding key={holding.label} lead={at === 0} {...holding} />
        ))}
      </View>
    </View>
  );
}
