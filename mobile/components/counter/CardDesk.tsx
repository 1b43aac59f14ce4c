import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSearch } from '@/components/cards/CardSearch';
import { OpenCard } from '@/components/cards/OpenCard';
import { OPERATION_ICONS } from '@/components/cards/operationIcons';
import { HomeTiles } from '@/components/home/HomeTiles';
import { Notice, Pane, Panes, Placeholder } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { centsOf } from '@/lib/counter/amount';
import { amountOf, awaitedAction, type DeskAction } from '@/lib/counter/state';
import { useCounter } from '@/lib/counter/store';
import { useMoney } from '@/lib/display';
import { BillBar } from './BillBar';

function Waiting({ action }: { action: DeskAction }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const cents = useCounter((counter) => centsOf(amountOf(counter)));
  return (
    <Pane footer={!useOnline() && <Notice text={t('writes.offline')} />}>
      <Placeholder
        icon={OPERATION_ICONS[action]}
        title={t(`desk.prompt.${action}`)}
        advice={cents ? t(`desk.kept.${action}`, { amount: money(cents) }) : t('desk.promptAdvice')}
      />
    </Pane>
  );
}

/** The search for a card beside what is waiting for it; then the card beside what can be done with it. */
export function CardDesk(): ReactElement {
  const card = useCounter((counter) => counter.card);
  const awaited = useCounter(awaitedAction);
  if (card !== null) return <OpenCard number={card} />;
  return (
    <Panes
      main="first"
      first={<CardSearch />}
      second={
        <>
          <BillBar />
          {awaited ? <Waiting action={awaited} /> : <HomeTiles />}
        </>
      }
    />
  );
}
