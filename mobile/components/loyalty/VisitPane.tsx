import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { AmountPane } from '@/components/gift/AmountPane';
import { ActionButton } from '@/components/ui';
import { planVisit, type OnCard } from '@/lib/counter/plans';
import { amountOf, type Quantities } from '@/lib/counter/state';
import { send, useCounter } from '@/lib/counter/store';
import { ProductSheet } from './ProductSheet';

interface Props {
  on: OnCard;
  visit: Quantities;
  heading: ReactNode;
}

export function VisitPane({ on, visit, heading }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useCounter(useShallow(amountOf));
  const [picking, setPicking] = useState(false);
  const { products } = on.program;
  const count = products.reduce((sum, { id }) => sum + (visit[id] ?? 0), 0);
  const extras = (
    <>
      {products.length > 0 && (
        <ActionButton
          look="tinted"
          className="grow"
          label={t('loyalty.productsChosen', { count })}
          onPress={() => setPicking(true)}
        />
      )}
      <ActionButton
        look="outlined"
        label={t('common.cancel')}
        onPress={() => send({ type: 'visit', visit: null })}
      />
    </>
  );
  return (
    <>
      <AmountPane
        heading={heading}
        label={t('amount.label.visit')}
        draft={draft}
        extras={extras}
        plan={planVisit(on, draft, visit)}
      />
      {picking && (
        <ProductSheet
          products={products}
          quantities={visit}
          onChange={(quantities) => send({ type: 'visit', visit: quantities })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
