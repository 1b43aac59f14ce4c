import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Page } from '@/components/shell/Page';
import { RecordDetail } from './RecordDetail';

export function TransactionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <LandingRedirect />;
  return (
    <Page title={t('history.detail')}>
      <View className="w-full max-w-xl flex-1 self-center">
        <RecordDetail key={id} id={id} />
      </View>
    </Page>
  );
}
