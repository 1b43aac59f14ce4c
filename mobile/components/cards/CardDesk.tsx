import type { ReactElement, ReactNode } from 'react';
import { Panes } from '@/components/ui';
import { useEntryAt, type Desk } from '@/lib/entry/entry';
import { presentCard } from '@/lib/entry/presentCard';
import { CardEntry } from './CardEntry';
import { OpenCard } from './OpenCard';

/** Card entry beside `waiting`; then the card beside what can be done with it. */
export function CardDesk({ desk, waiting }: { desk: Desk; waiting: ReactNode }): ReactElement {
  const { cardNumber, stillDue } = useEntryAt(desk);
  const present = (number: string | null): void => void presentCard(desk, number, stillDue);
  if (cardNumber === null) return <Panes first={<CardEntry onCard={present} />} second={waiting} />;
  return (
    <OpenCard
      key={cardNumber}
      desk={desk}
      number={cardNumber}
      stillDue={stillDue}
      onCard={present}
    />
  );
}
