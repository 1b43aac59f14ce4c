import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSearch } from '@/components/cards/CardSearch';
import { OPERATION_ICONS } from '@/components/cards/operationIcons';
import { HomeTiles } from '@/components/home/HomeTiles';
import { Kept, Notice, Pane, Panes, Placeholder } from '@/components/ui';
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

/** The search for a card, beside Home's tiles or the action that is waiting. Every guest ends here. */
export function SearchDesk({ shown }: { shown: boolean }): ReactElement {
  const awaited = useCounter(awaitedAction);
  return (
    <Kept shown={shown} className="flex-1">
      <Panes
        main="first"
        first={<CardSearch />}
        second={
          <>
            {shown && <BillBar />}
            {shown && awaited && <Waiting action={awaited} />}
            <Kept shown={!awaited} className="shrink grow">
              <HomeTiles />
            </Kept>
          </>
        }
      />
    </Kept>
  );
}
