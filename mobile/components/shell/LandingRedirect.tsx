import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useLanding } from '@/lib/session/navigation';

export function LandingRedirect(): ReactElement {
  return <Redirect href={useLanding()} />;
}
