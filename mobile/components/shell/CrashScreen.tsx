import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, Placeholder } from '@/components/ui';
import { reportProblem } from '@/lib/crash';
import { discardCache } from '@/lib/reads/savedReads';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    SplashScreen.hide();
    reportProblem(error);
  }, [error]);

  // Whatever was being shown may be the cause, so it is read afresh.
  async function startAgain(): Promise<void> {
    await discardCache().catch(reportProblem);
    await retry();
  }

  return (
    <View role="main" className="flex-1 bg-canvas">
      <Placeholder
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        advice={t('crash.advice')}
      >
        <ActionButton label={t('crash.recover')} onPress={startAgain} />
      </Placeholder>
    </View>
  );
}
