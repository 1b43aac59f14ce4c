import '@/global.css';
import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { ApprovalSheet } from '@/components/auth/ApprovalSheet';
import { UntakenScan } from '@/components/ui';
import { startCrashReports } from '@/lib/crash';
import { noteActivity } from '@/lib/platform/activity';
import { KeyCatcher } from '@/lib/reader/KeyCatcher';
import { readClient } from '@/lib/reads/readClient';
import { restoreCache } from '@/lib/reads/savedReads';
import { restoreSession } from '@/lib/session/session';
import { useSession } from '@/lib/session/workplace';
import { TYPEFACES } from '@/lib/theme/typefaces';
import { useUpkeep } from '@/lib/upkeep/useUpkeep';
import { GatedRoutes } from './GatedRoutes';
import { WriteCover } from './WriteCover';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

function RunningApp(): ReactElement {
  useUpkeep();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View className="flex-1 bg-canvas" onTouchStart={noteActivity}>
      <QueryClientProvider client={readClient}>
        <StatusBar style="dark" />
        <GatedRoutes />
        <WriteCover />
        <ApprovalSheet />
        <UntakenScan />
        <KeyCatcher />
      </QueryClientProvider>
    </View>
  );
}

/** Draws nothing until the session is known, so that Sign-in never flashes past. */
export function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(TYPEFACES);
  const restored = useSession((session) => session.restored);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  useEffect(() => {
    restoreSession(restoreCache).catch((error: unknown) => setFailure({ error }));
  }, []);
  if (failure) throw failure.error;
  // A browser swaps fonts in as they arrive; a tablet needs them first.
  const canDraw = fontsLoaded || fontError !== null || Platform.OS === 'web';
  return restored && canDraw ? <RunningApp /> : null;
}
