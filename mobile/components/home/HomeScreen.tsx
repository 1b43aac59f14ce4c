import { useEffect, type ReactElement } from 'react';
import { CardDesk } from '@/components/cards/CardDesk';
import { Page } from '@/components/shell/Page';
import { clearEntry, keepEntryOnlyAt, useEntryAt } from '@/lib/entry/entry';
import { useTill } from '@/lib/session/till';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactElement {
  const { program } = useTill();
  const { cardNumber } = useEntryAt('home');
  // Otherwise a browser's Forward would bring back the last guest's card and bill.
  useEffect(() => keepEntryOnlyAt('home'), []);
  return (
    <Page title={program.name} landing={cardNumber === null} onBack={clearEntry}>
      <CardDesk desk="home" waiting={<HomeTiles />} />
    </Page>
  );
}
