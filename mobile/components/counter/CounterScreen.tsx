import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkSellScreen } from '@/components/bulk/BulkSellScreen';
import { Receipt } from '@/components/receipt/Receipt';
import { Page } from '@/components/shell/Page';
import { awaitedAction, hasStack, nameOf } from '@/lib/counter/state';
import { send, useCounter } from '@/lib/counter/store';
import { useGoHome } from '@/lib/session/navigation';
import { useWorkplace } from '@/lib/session/workplace';
import { CardDesk } from './CardDesk';

const back = (): void => send({ type: 'back' });

/** The guest in hand, in one frame from Home to the receipt. Unsold cards hold it at Bulk Sell. */
export function CounterScreen(): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const goHome = useGoHome();
  const result = useCounter((counter) => counter.result);
  const desk = useCounter((counter) => (hasStack(counter) ? 'bulk' : counter.desk));
  const isIdle = useCounter((counter) => counter.card === null && !awaitedAction(counter));
  if (result)
    return (
      <Page title={t('receipt.title')} onBack={back}>
        <Receipt key={nameOf(result)} result={result} />
      </Page>
    );
  if (desk === 'bulk') return <BulkSellScreen />;
  const atHome = desk === 'home';
  return (
    <Page
      title={atHome ? program.name : t(`desk.title.${desk}`)}
      landing={isIdle}
      onBack={atHome ? back : goHome}
    >
      <CardDesk />
    </Page>
  );
}
