import type { ReactElement } from 'react';
import { CardDesk } from '@/components/cards/CardDesk';
import { Page } from '@/components/shell/Page';
import { clearEntry, useEntryAt } from '@/lib/entry/entry';
import { useTill } from '@/lib/session/till';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactElement {
  const { program } = useTill();
  const { cardNumber } = useEntryAt('home');
  return (
    <Page title={program.name} landing={cardNumber === null} onBack={clearEntry}>
      <CardDesk desk="home" waiting={<HomeTiles />} />
    </Page>
  );
}
