import { MAX_ITEM_QUANTITY, type Product } from '@giftcards/rules';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, RoundButton, Sheet, TextField } from '@/components/ui';
import type { Quantities } from '@/lib/counter/state';
import { holdsCard } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';

const SHOWN = 6;

interface Props {
  products: Product[];
  quantities: Quantities;
  onChange: (quantities: Quantities) => void;
  onClose: () => void;
}

export function ProductSheet({ products, quantities, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const search = useScanProofText('', holdsCard);
  const sought = search.value.trim().toLowerCase();
  const matches = products.filter(({ name, sku }) =>
    `${name} ${sku}`.toLowerCase().includes(sought),
  );
  const first = new Set(matches.slice(0, SHOWN));
  const shown = products.filter((product) => first.has(product) || quantities[product.id]);
  const unshown = matches.filter((product) => !shown.includes(product)).length;

  function productRow({ id, name }: Product): ReactElement {
    const quantity = quantities[id] ?? 0;
    const step = (by: number) => (): void => onChange({ ...quantities, [id]: quantity + by });
    return (
      <View key={id} className="flex-row items-center gap-2">
        <AppText className="flex-1">{name}</AppText>
        <RoundButton
          icon={Minus}
          label={t('products.removeOne', { name })}
          disabled={quantity === 0}
          run={`fewer ${id}`}
          onPress={step(-1)}
        />
        <AppText role="status" size="lead" strong className="min-w-10 text-center">
          {quantity}
        </AppText>
        <RoundButton
          icon={Plus}
          label={t('products.addOne', { name })}
          disabled={quantity === MAX_ITEM_QUANTITY}
          run={`more ${id}`}
          onPress={step(1)}
        />
      </View>
    );
  }

  return (
    <Sheet
      icon={ShoppingBag}
      title={t('products.title')}
      cancelLabel={t('common.done')}
      onCancel={onClose}
    >
      {products.length > SHOWN && (
        <TextField
          label={t('products.search')}
          value={search.value}
          onChangeText={search.onChangeText}
        />
      )}
      {shown.map(productRow)}
      {matches.length === 0 && <AppText colour="ink-muted">{t('products.none')}</AppText>}
      {unshown > 0 && (
        <AppText colour="ink-muted">{t('products.more', { count: unshown })}</AppText>
      )}
    </Sheet>
  );
}
