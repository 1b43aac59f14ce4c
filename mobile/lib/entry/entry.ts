import { create } from 'zustand';

export type DeskAction = 'sell' | 'load' | 'redeem' | 'loyalty';
/** A screen that takes a card: one action's, or Home, which offers whichever fit. */
export type Desk = DeskAction | 'home';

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

let turn = 0;

export function setEntry(entry: Entry): void {
  turn++;
  useEntry.setState(entry);
}

/** Sets `entry` once `ready`, unless another entry or a clearing has come in between. */
export async function setEntryWhen(ready: Promise<unknown>, entry: Entry): Promise<void> {
  const own = ++turn;
  await ready;
  if (own === turn) setEntry(entry);
}

export function clearEntry(): void {
  setEntry(NOBODY);
}

/** Forgets a guest who was left at any other desk. */
export function keepEntryOnlyAt(desk: Desk): void {
  useEntry.setState((entry) => (entry.desk === desk ? entry : NOBODY));
}
