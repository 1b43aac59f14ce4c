import type { Numbering } from '@giftcards/rules';
import { router } from 'expo-router';
import { create } from 'zustand';
import { NO_NUMBERING } from '../reader/keyStream';
import { readCardAfresh } from '../reads/cards';
import { useSession } from '../session/workplace';
import { keyTargetsFor } from './keyTargets';
import { step, type CounterEvent } from './machine';
import { NOBODY, type Counter, type Desk } from './state';

export const DESK_ROUTES = {
  home: '/',
  sell: '/sell',
  load: '/add-value',
  redeem: '/redeem',
  loyalty: '/loyalty',
  bulk: '/bulk-sell',
} as const satisfies Record<Desk, string>;

export function deskAt(route: string | undefined): Desk | undefined {
  return (Object.keys(DESK_ROUTES) as Desk[]).find((desk) => DESK_ROUTES[desk] === route);
}

/** It lives in memory, apart from the bill. Change it only through `send`. */
export const useCounter = create<Counter>(() => NOBODY);

const numbering = (): Numbering => useSession.getState().workplace?.program ?? NO_NUMBERING;

export function send(event: CounterEvent): void {
  const before = useCounter.getState();
  const after = step(before, event, numbering());
  if (after.card !== null && (after.card !== before.card || event.type === 'present'))
    readCardAfresh(after.card);
  useCounter.setState(after, true);
}

export const COUNTER_KEYS = keyTargetsFor({ current: useCounter.getState, send, numbering });

/** The router then tells the counter that it has arrived. */
export function goToDesk(desk: Desk): void {
  router.navigate(DESK_ROUTES[desk]);
}
