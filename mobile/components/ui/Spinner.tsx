import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/lib/theme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.accent} />
    </View>
  );
}
