import type { ReactElement } from 'react';
import type { Errand } from '@/lib/counter/errands';
import type { OnCard } from '@/lib/counter/plans';
import { CardHistory } from './CardHistory';
import { CashOutPane } from './CashOutPane';
import { PhonePane } from './PhonePane';
import { ReplacePane } from './ReplacePane';

export function ErrandPane({ errand, on }: { errand: Errand; on: OnCard }): ReactElement {
  switch (errand.kind) {
    case 'history':
      return <CardHistory number={on.cardNumber} />;
    case 'cashOut':
      return <CashOutPane on={on} />;
    case 'phone':
      return <PhonePane on={on} />;
    case 'replace':
      return <ReplacePane on={on} errand={errand} />;
  }
}
