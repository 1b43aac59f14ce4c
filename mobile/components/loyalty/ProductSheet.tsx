import { MAX_ITEM_QUANTITY, type Product } from '@giftcards/rules';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, List, RoundButton, Sheet, TextField } from '@/components/ui';
import type { Quantities } from '@/lib/counter/state';
import { productSearch } from '@/lib/counter/productSearch';
import { holdsCard } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';

const ROWS_IN_VIEW = 6;
const ROW_HEIGHT = 56;

interface Props {
  products: Product[];
  quantities: Quantities;
  onChange: (quantities: Quantities) => void;
  onClose: () => void;
}

export function ProductSheet({ products, quantities, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const search = useScanProofText('', holdsCard);
  const find = useMemo(() => productSearch(products), [products]);
  const matches = find(search.value);
  // Half a row shows that there are more. A search leaves the height be, so that Done stays put.
  const height = Math.min(products.length, ROWS_IN_VIEW + 0.5) * ROW_HEIGHT;

  function productRow({ id, name }: Product): ReactElement {
    const quantity = quantities[id] ?? 0;
    const step = (by: number) => (): void => onChange({ ...quantities, [id]: quantity + by });
    return (
      <View className="flex-row items-center gap-2 p-1">
        <AppText strong={quantity > 0} className="flex-1">
          {name}
        </AppText>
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

  // The list does its own scrolling, so it stands outside the sheet's.
  const footer = (
    <>
      {products.length > ROWS_IN_VIEW && (
        <TextField
          label={t('products.search')}
          value={search.value}
          onChangeText={search.onChangeText}
        />
      )}
      <View className="shrink" style={{ height }}>
        <List
          key={search.value}
          testID="product-list"
          data={matches}
          extraData={quantities}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => productRow(item)}
          ListEmptyComponent={<AppText colour="ink-muted">{t('products.none')}</AppText>}
        />
      </View>
    </>
  );
  return (
    <Sheet
      icon={ShoppingBag}
      title={t('products.title')}
      cancelLabel={t('common.done')}
      footer={footer}
      onCancel={onClose}
    />
  );
}
