import { create } from 'zustand';

export type CardAction = 'sell' | 'load' | 'redeem' | 'loyalty';
/** A screen that takes a card: one action's, or Home, which offers whichever fit. */
export type Desk = CardAction | 'home';

export const DESK_ROUTES = {
  home: '/',
  sell: '/sell',
  load: '/add-value',
  redeem: '/redeem',
  loyalty: '/loyalty',
} as const satisfies Record<Desk, string>;

/** The guest at the counter. It lives in memory only. */
interface Entry {
  desk: Desk | null;
  cardNumber: string | null;
  /** What is left of a bill after another card, in cents. */
  stillDue: number | null;
}

const NOBODY: Entry = { desk: null, cardNumber: null, stillDue: null };

const useEntry = create<Entry>(() => NOBODY);

/** A card shows only at the desk where it was presented. */
export function useEntryAt(desk: Desk): Entry {
  return useEntry((entry) => (entry.desk === desk ? entry : NOBODY));
}

export function setEntry(entry: Entry): void {
  useEntry.setState(entry);
}

export function clearEntry(): void {
  useEntry.setState(NOBODY);
}
