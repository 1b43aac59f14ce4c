import { router, useLocalSearchParams } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipStrip, Placeholder } from '@/components/ui';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { Page } from './Page';

interface Props {
  title: string;
  children: (storeId: string) => ReactNode;
}

/** A manager's list for any one of their stores. */
export function StorePage({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { stores } = useWorkplace().identity;
  const chosen = useChosenStore() ?? stores[0];
  const { storeId = chosen?.id } = useLocalSearchParams<{ storeId?: string }>();
  return (
    <Page title={title}>
      <View className="w-full max-w-3xl flex-1 gap-3 self-center">
        {stores.length > 1 && (
          <ChipStrip
            label={t('settings.store')}
            options={stores.map((store) => ({ value: store.id, label: store.name }))}
            value={storeId}
            onChange={(id) => router.setParams({ storeId: id })}
          />
        )}
        {storeId === undefined ? (
          <Placeholder icon={StoreIcon} title={t('stores.none')} advice={t('stores.noneAdvice')} />
        ) : (
          children(storeId)
        )}
      </View>
    </Page>
  );
}
