import type { ReactElement } from 'react';
import { BulkSellScreen } from '@/components/bulk/BulkSellScreen';
import { hasStack } from '@/lib/counter/state';
import { useCounter } from '@/lib/counter/store';
import { CardDesk } from './CardDesk';

/** Every route of the counter draws the guest in hand. Unsold cards hold it at Bulk Sell. */
export function CounterScreen(): ReactElement {
  const desk = useCounter((counter) => (hasStack(counter) ? 'bulk' : counter.desk));
  return desk === 'bulk' ? <BulkSellScreen /> : <CardDesk desk={desk} />;
}
