import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftAmount } from '@/components/gift/GiftAmount';
import { LoyaltyActions } from '@/components/loyalty/LoyaltyActions';
import { ActionButton, Notice, Panel, Placeholder, Segments } from '@/components/ui';
import { actionObstacle, type CardWork } from '@/lib/entry/cardActions';
import { setEntry, type DeskAction } from '@/lib/entry/entry';
import { useGoHome } from '@/lib/session/navigation';

interface Props {
  offered: DeskAction[];
  action: DeskAction;
  onAction: (action: DeskAction) => void;
  work: CardWork;
}

export function CardActions({ offered, action, onAction, work }: Props): ReactElement {
  const { t } = useTranslation();
  const goHome = useGoHome();
  const { card, cardNumber, change } = work;
  const obstacle = actionObstacle(card, action);

  function openAtHome(): void {
    setEntry({ desk: 'home', cardNumber, stillDue: null });
    goHome();
  }

  function choose(chosen: DeskAction): void {
    change.clearRefusal();
    onAction(chosen);
  }

  return (
    <Panel className="grow">
      {offered.length > 1 && (
        <Segments
          label={t('desk.actions')}
          options={offered.map((value) => ({ value, label: t(`home.${value}`) }))}
          value={action}
          onChange={choose}
        />
      )}
      {change.refusal !== null && change.refusal !== obstacle?.message && (
        <Notice text={change.refusal} advice={t('writes.nothingChanged')} />
      )}
      {obstacle ? (
        <Placeholder
          icon={Ban}
          tone="danger"
          title={obstacle.message}
          advice={t('desk.anotherAdvice')}
        >
          {card.state !== 'frozen' && (
            <ActionButton look="tinted" label={t('desk.cardHome')} onPress={openAtHome} />
          )}
        </Placeholder>
      ) : action === 'loyalty' ? (
        <LoyaltyActions work={work} />
      ) : (
        <GiftAmount key={action} type={action} work={work} />
      )}
    </Panel>
  );
}
