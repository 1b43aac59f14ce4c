import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/lib/theme';
import { UNNOTICED_MS } from '@/lib/theme/motion';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const [isNoticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="grow items-center justify-center p-6">
      {isNoticed && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.accent} />
      )}
    </View>
  );
}
