import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ActionButton, AppText } from '@/components/ui';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { palette } from '@/lib/theme';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';
import { useWrites } from '@/lib/writes/writeState';
import type { WritePhase } from '@/lib/writes/writer';

function Cover({ phase }: { phase: WritePhase }): ReactElement {
  const { t } = useTranslation();
  useKeyTarget({ covers: true });
  useHardwareBack(() => true);
  if (phase === 'sending')
    return (
      <View
        testID="write-cover"
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
      />
    );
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
        {phase === 'settling' && (
          <>
            <AppText colour="ink-muted" className="text-center">
              {t('writes.settlingAdvice')}
            </AppText>
            <ActionButton
              look="outlined"
              label={t('writes.hide')}
              onPress={() => useWrites.setState({ inBackground: true })}
            />
          </>
        )}
      </View>
    </View>
  );
}

/** Holds the screen still while a change is on its way, and says so once it is in doubt. */
export function WriteCover(): ReactElement | null {
  const phase = useWrites((writes) => (writes.inBackground ? 'idle' : writes.phase));
  return phase === 'idle' ? null : <Cover phase={phase} />;
}
