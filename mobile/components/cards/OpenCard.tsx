import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BillBar } from '@/components/counter/BillBar';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { ErrandPane } from '@/components/errands/ErrandPane';
import { MoreButton } from '@/components/errands/MoreButton';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { ActionButton, Later, Pane, Panes, Scroller } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { usualAction } from '@/lib/counter/actions';
import { fixedAction } from '@/lib/counter/state';
import { send, useCounter } from '@/lib/counter/store';
import { useCard } from '@/lib/reads/cards';
import { useOpenShift, useWorkplace } from '@/lib/session/workplace';
import { useFormFactor } from '@/lib/theme';
import { CardActions } from './CardActions';
import { BlankFace, CardFace } from './CardFace';
import { RecentActivity } from './RecentActivity';

export function OpenCard({ number }: { number: string }): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const online = useOnline();
  const { program } = useWorkplace();
  const shiftId = useOpenShift().id;
  const entry = useCounter((counter) => counter.via);
  const errand = useCounter((counter) => counter.errand);
  const read = useCard(number);
  const card = read.data;
  const action = useCounter(fixedAction) ?? (card && usualAction(card));
  // An amount entered under this action must not pass to whichever the next card would suggest.
  useEffect(() => action && send({ type: 'shown', action }), [action, number]);
  const on = card && { program, shiftId, card, cardNumber: number, entry };
  const isStatement = errand?.kind === 'history';
  const visits = action === 'loyalty';
  const failed = read.refusal !== null || read.unreachable;

  const another = (
    <ActionButton
      large={!card}
      className={card ? 'flex-1' : ''}
      look={card ? 'outlined' : 'filled'}
      icon={ScanLine}
      label={t('desk.another')}
      onPress={() => send({ type: 'anotherCard' })}
    />
  );

  return (
    <Panes
      main="second"
      fills={isStatement}
      first={
        <>
          <BillBar />
          {card ? <CardFace card={card} pointsFirst={visits} /> : <BlankFace number={number} />}
          <StaleMark read={read} />
          {card && (wide || !isStatement) && (
            <Scroller>
              <Later>
                <View className="flex-row gap-2">
                  {another}
                  <MoreButton card={card} />
                </View>
                {!isStatement && (
                  <RecentActivity
                    title={t(visits ? 'card.recentVisits' : 'card.recent')}
                    transactions={visits ? (card.recentLoyalty ?? card.recentVisits) : card.recent}
                  />
                )}
              </Later>
            </Scroller>
          )}
        </>
      }
      second={
        on && errand ? (
          <ErrandPane errand={errand} on={on} />
        ) : on && action ? (
          <CardActions action={action} on={on} />
        ) : (
          <Pane
            footer={
              <>
                <Remark usual={online ? undefined : { text: t('writes.offline') }} />
                {failed && another}
              </>
            }
          >
            <CounterKeys to={failed ? 'scans' : 'amount'} />
            <NotLoaded read={read} />
          </Pane>
        )
      }
    />
  );
}
