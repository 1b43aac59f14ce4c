import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { GiftPane } from '@/components/gift/GiftPane';
import { RewardPane } from '@/components/loyalty/RewardPane';
import { VisitPane } from '@/components/loyalty/VisitPane';
import { ActionButton, Pane, Placeholder, Segments } from '@/components/ui';
import { actionObstacle, actionsOffered } from '@/lib/counter/actions';
import type { OnCard } from '@/lib/counter/plans';
import type { DeskAction } from '@/lib/counter/state';
import { send, useCounter } from '@/lib/counter/store';
import { useGoHome } from '@/lib/session/navigation';

export function CardActions({ action, on }: { action: DeskAction; on: OnCard }): ReactElement {
  const { t } = useTranslation();
  const goHome = useGoHome();
  const atHome = useCounter(({ desk }) => desk === 'home');
  const visit = useCounter((counter) => counter.visit);
  const obstacle = actionObstacle(on.card, action);
  const offered = atHome ? actionsOffered(on.card, action) : [];

  function openAtHome(): void {
    send({ type: 'openAtHome' });
    goHome();
  }

  const heading = offered.length > 1 && (
    <Segments
      label={t('desk.actions')}
      options={offered.map((value) => ({ value, label: t(`home.${value}`) }))}
      value={action}
      onChange={(picked) => send({ type: 'pick', action: picked })}
    />
  );

  if (obstacle) {
    const footer = (
      <>
        <Remark />
        {!atHome && on.card.state !== 'frozen' && (
          <ActionButton look="tinted" label={t('desk.cardHome')} onPress={openAtHome} />
        )}
      </>
    );
    return (
      <Pane footer={footer}>
        <CounterKeys to="scans" />
        {heading}
        <Placeholder
          icon={Ban}
          tone="danger"
          title={obstacle.message}
          advice={t('desk.anotherAdvice')}
        />
      </Pane>
    );
  }
  if (action !== 'loyalty') return <GiftPane type={action} on={on} heading={heading} />;
  if (visit) return <VisitPane on={on} visit={visit} heading={heading} />;
  return <RewardPane on={on} heading={heading} />;
}
