import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useAccess, type Access } from '@/lib/session/till';
import { palette } from '@/lib/theme';

/**
 * Each route under the group that gates it. Someone who is turned away lands on the first
 * route open to them, so the order matters: Home, Shift, Store Select, Sign-in.
 */
const GROUPS: Record<Access, string[]> = {
  shift: ['index', 'sell', 'add-value', 'redeem', 'bulk-sell', 'loyalty'],
  store: ['shift'],
  signedIn: ['stores', 'receipt', 'history', 'transaction', 'report', 'settings', 'reader-test'],
  manager: ['shifts'],
  signedOut: ['sign-in'],
};

const FOLDERS: Record<Access, string> = {
  shift: '(counter)',
  store: '(store)',
  signedIn: '(staff)',
  manager: '(manager)',
  signedOut: '(public)',
};

const ACCESSES = Object.keys(GROUPS) as Access[];

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'none',
  contentStyle: { backgroundColor: palette.canvas },
} as const;

/** Only the screen in front is mounted: it alone hears the reader, and no guest lingers behind. */
function FrontScreen({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const access = useAccess();
  const needs = ACCESSES.find((group) => route.startsWith(FOLDERS[group]));
  return useIsFocused() && (!needs || access[needs]) ? children : null;
}

export function GatedRoutes(): ReactElement {
  const access = useAccess();
  return (
    <Stack
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ route, children }) => (
        <FrontScreen route={route.name}>{children}</FrontScreen>
      )}
    >
      {ACCESSES.map((group) => (
        <Stack.Protected key={group} guard={access[group]}>
          {GROUPS[group].map((name) => (
            <Stack.Screen key={name} name={`${FOLDERS[group]}/${name}`} />
          ))}
        </Stack.Protected>
      ))}
    </Stack>
  );
}
