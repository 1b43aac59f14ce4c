import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountPad } from '@/components/gift/AmountPad';
import { ActionButton } from '@/components/ui';
import type { CardWork } from '@/lib/entry/cardActions';
import { planVisit } from '@/lib/entry/plans';
import { ProductSheet, type Quantities } from './ProductSheet';

export function VisitAmount({
  work,
  onCancel,
}: {
  work: CardWork;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [quantities, setQuantities] = useState<Quantities>({});
  const [picking, setPicking] = useState(false);
  const { products } = work.program;
  const items = Object.entries(quantities).flatMap(([productId, qty]) =>
    qty > 0 ? [{ productId, qty }] : [],
  );
  const count = items.reduce((sum, item) => sum + item.qty, 0);
  return (
    <AmountPad
      label={t('amount.label.visit')}
      hint={t('loyalty.visitHint')}
      plan={(cents) => planVisit(work, cents, items)}
      change={work.change}
    >
      <View className="flex-row gap-2">
        <ActionButton look="outlined" label={t('common.cancel')} onPress={onCancel} />
        {products.length > 0 && (
          <ActionButton
            look="tinted"
            className="flex-1"
            icon={ShoppingBag}
            label={t('loyalty.productsChosen', { count })}
            onPress={() => setPicking(true)}
          />
        )}
      </View>
      {picking && (
        <ProductSheet
          products={products}
          quantities={quantities}
          onChange={setQuantities}
          onClose={() => setPicking(false)}
        />
      )}
    </AmountPad>
  );
}
