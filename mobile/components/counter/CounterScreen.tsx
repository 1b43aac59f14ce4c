import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkSellScreen } from '@/components/bulk/BulkSellScreen';
import { OpenCard } from '@/components/cards/OpenCard';
import { Receipt } from '@/components/receipt/Receipt';
import { Page } from '@/components/shell/Page';
import type { TitleBarProps } from '@/components/shell/TitleBar';
import { awaitedAction, hasStack, nameOf } from '@/lib/counter/state';
import { send, useCounter } from '@/lib/counter/store';
import { useGoHome } from '@/lib/session/navigation';
import { useAccess, useWorkplace } from '@/lib/session/workplace';
import { SearchDesk } from './SearchDesk';

const back = (): void => send({ type: 'back' });

/** The guest in hand, in one frame from Home to the receipt. Unsold cards hold it at Bulk Sell. */
export function CounterScreen(): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const goHome = useGoHome();
  const result = useCounter((counter) => counter.result);
  const desk = useCounter((counter) => (hasStack(counter) ? 'bulk' : counter.desk));
  const isIdle = useCounter((counter) => counter.card === null && !awaitedAction(counter));
  const card = useCounter((counter) => counter.card);
  const canTrade = useAccess().shift;

  function framed(titleBar: TitleBarProps, guest: ReactElement | false): ReactElement {
    return (
      <Page {...titleBar}>
        {guest}
        {canTrade && <SearchDesk shown={!guest} />}
      </Page>
    );
  }

  if (result) {
    const receipt = <Receipt key={nameOf(result)} result={result} />;
    return framed({ title: t('receipt.title'), onBack: back }, receipt);
  }
  if (desk === 'bulk') return <BulkSellScreen />;
  const openCard = card !== null && <OpenCard number={card} />;
  if (desk === 'home')
    return framed({ title: program.name, onBack: back, landing: isIdle }, openCard);
  return framed({ title: t(`desk.title.${desk}`), onBack: goHome }, openCard);
}
