import '@/global.css';
import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { startCrashReports } from '@/lib/crash';
import { KeyCatcher } from '@/lib/reader/KeyCatcher';
import { readClient } from '@/lib/reads/readCache';
import { restoreSession } from '@/lib/session/session';
import { useSession } from '@/lib/session/till';
import { useUpkeep } from '@/lib/session/useUpkeep';
import { TYPEFACES } from '@/lib/theme/typefaces';
import { DoubtCover } from './DoubtCover';
import { GatedRoutes } from './GatedRoutes';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

function RunningApp(): ReactElement {
  useUpkeep();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={readClient}>
        <StatusBar style="dark" />
        <DoubtCover>
          <GatedRoutes />
        </DoubtCover>
        <KeyCatcher />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

/** Draws nothing until the session is known, so that Sign-in never flashes past. */
export function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(TYPEFACES);
  const restored = useSession((session) => session.restored);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  useEffect(() => {
    restoreSession().catch((error: unknown) => setFailure({ error }));
  }, []);
  if (failure) throw failure.error;
  // A browser swaps fonts in as they arrive; a tablet needs them first.
  const canDraw = fontsLoaded || fontError !== null || Platform.OS === 'web';
  return restored && canDraw ? <RunningApp /> : null;
}
