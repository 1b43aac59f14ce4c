// `NavigationContent` learns of a new screen only by being drawn again, which the compiler would skip.
'use no memo';

import { Navigator, Slot, Stack } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { CounterScreen } from '@/components/counter/CounterScreen';
import { deskAt, send, useCounter } from '@/lib/counter/store';
import { useAccess, type Access } from '@/lib/session/workplace';

/**
 * The folders of `app/`, with what each needs. Someone who is turned away lands on the first
 * route open to them, so the order matters: Home, Shift, Store Select, Sign-in.
 */
const GROUPS: { folder: string; needs: Access; routes: string[] }[] = [
  {
    folder: '(counter)',
    needs: 'shift',
    routes: ['index', 'sell', 'add-value', 'redeem', 'bulk-sell', 'loyalty'],
  },
  { folder: '(store)', needs: 'store', routes: ['shift'] },
  {
    folder: '(staff)',
    needs: 'signedIn',
    routes: ['stores', 'history', 'transaction', 'report', 'settings', 'reader-test'],
  },
  { folder: '(manager)', needs: 'manager', routes: ['shifts', 'day', 'tablets'] },
  { folder: '(public)', needs: 'signedOut', routes: ['sign-in'] },
];

/** The counter is drawn outside the router's slot, which would build it anew at each address. */
function CounterOrRoute({ atDesk }: { atDesk: boolean }): ReactElement {
  const { signedIn, shift } = useAccess();
  const hasResult = useCounter((counter) => counter.result !== null);
  return (signedIn && hasResult) || (shift && atDesk) ? <CounterScreen /> : <Slot />;
}

/** Only the screen in front is mounted: it alone hears the reader, and no guest lingers behind. */
function FrontScreen(): ReactElement {
  // Without this wrapper, the screen is never told that it has the focus.
  const { NavigationContent, state } = Navigator.useContext();
  const desk = deskAt(state.routes[state.index]?.name.replace(/^\(counter\)|index$/g, ''));
  useLayoutEffect(() => desk && send({ type: 'arrive', desk }), [desk]);
  return (
    <NavigationContent>
      <CounterOrRoute atDesk={desk !== undefined} />
    </NavigationContent>
  );
}

export function GatedRoutes(): ReactElement {
  const access = useAccess();
  return (
    <Navigator>
      {GROUPS.map(({ folder, needs, routes }) => (
        <Stack.Protected key={folder} guard={access[needs]}>
          {routes.map((name) => (
            <Navigator.Screen key={name} name={`${folder}/${name}`} />
          ))}
        </Stack.Protected>
      ))}
      <FrontScreen />
    </Navigator>
  );
}
