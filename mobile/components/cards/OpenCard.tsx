import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BillBar } from '@/components/counter/BillBar';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { ActionButton, Pane, Panes, Scroller } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { usualAction } from '@/lib/counter/actions';
import { fixedAction } from '@/lib/counter/state';
import { send, useCounter } from '@/lib/counter/store';
import { useCard } from '@/lib/reads/cards';
import { useOpenShift, useWorkplace } from '@/lib/session/workplace';
import { CardActions } from './CardActions';
import { BlankFace, CardFace } from './CardFace';
import { RecentActivity } from './RecentActivity';

export function OpenCard({ number }: { number: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { program } = useWorkplace();
  const shiftId = useOpenShift().id;
  const entry = useCounter((counter) => counter.via);
  const read = useCard(number);
  const card = read.data;
  const action = useCounter(fixedAction) ?? (card && usualAction(card));
  // An amount entered under this action must not pass to whichever the next card would suggest.
  useEffect(() => action && send({ type: 'shown', action }), [action, number]);
  const visits = action === 'loyalty';
  const failed = read.refusal !== null || read.unreachable;

  const another = (
    <ActionButton
      large={!card}
      look={card ? 'outlined' : 'filled'}
      icon={ScanLine}
      label={t('desk.another')}
      onPress={() => send({ type: 'anotherCard' })}
    />
  );

  return (
    <Panes
      main="second"
      first={
        <>
          <BillBar />
          {card ? <CardFace card={card} pointsFirst={visits} /> : <BlankFace number={number} />}
          <StaleMark read={read} />
          {card && (
            <Scroller>
              {another}
              <RecentActivity
                title={t(visits ? 'card.recentVisits' : 'card.recent')}
                transactions={visits ? (card.recentLoyalty ?? card.recentVisits) : card.recent}
              />
            </Scroller>
          )}
        </>
      }
      second={
        card && action ? (
          <CardActions action={action} on={{ program, shiftId, card, cardNumber: number, entry }} />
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
