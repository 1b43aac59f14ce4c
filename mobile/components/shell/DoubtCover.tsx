import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ActionButton, AppText } from '@/components/ui';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { palette } from '@/lib/theme';
import { isInDoubt, useWrites } from '@/lib/writes/counterWriter';

function Cover({ onHide }: { onHide: () => void }): ReactElement {
  const { t } = useTranslation();
  const settling = useWrites((writes) => writes.phase === 'settling');
  useKeyTarget({});
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim p-4">
      <View
        role="alertdialog"
        aria-label={t('writes.checking')}
        aria-modal
        className="w-full max-w-lg gap-3 rounded-3xl bg-paper p-8"
      >
        <ActivityIndicator aria-hidden size="large" color={palette.accent} />
        <AppText role="alert" size="title" strong className="text-center">
          {t('writes.checking')}
        </AppText>
        <AppText size="lead" colour="ink-soft" className="text-center">
          {t('writes.checkingAdvice')}
        </AppText>
        {settling && (
          <>
            <AppText colour="ink-muted" className="text-center">
              {t('writes.settlingAdvice')}
            </AppText>
            <ActionButton look="outlined" label={t('writes.hide')} onPress={onHide} />
          </>
        )}
      </View>
    </View>
  );
}

/** Covers the app while nobody knows whether a change was made. */
export function DoubtCover({ children }: { children: ReactNode }): ReactElement {
  const inDoubt = useWrites(isInDoubt);
  const [hidden, setHidden] = useState(false);
  if (hidden && !inDoubt) setHidden(false);
  return (
    <View className="flex-1">
      {children}
      {inDoubt && !hidden && <Cover onHide={() => setHidden(true)} />}
    </View>
  );
}
