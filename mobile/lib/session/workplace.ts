import type { IdentityReply, Program, Shift, Store } from '@giftcards/rules';
import { create } from 'zustand';
import { usePreferences } from '../storage/preferences';

/** What the server last said of the person, the program and this tablet's shift. */
export interface Workplace {
  identity: IdentityReply;
  program: Program;
  shift: Shift | null;
  /** Set when this tablet's shift is open at a store that is not the user's: says where. */
  shiftElsewhere: string | null;
  /** When the server said so, by its clock. */
  checkedAt: number;
}

interface SessionState {
  restored: boolean;
  token: string | null;
  workplace: Workplace | null;
  /** Why the last session ended, when nobody here ended it. */
  endedBecause: string | null;
  /** The shift that was open here until someone closed it from another tablet. */
  closedElsewhereId: string | null;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  token: null,
  workplace: null,
  endedBecause: null,
  closedElsewhereId: null,
}));

/** For screens behind the session gate. */
export function useWorkplace(): Workplace {
  const workplace = useSession((state) => state.workplace);
  if (!workplace) throw new Error('This screen needs a session');
  return workplace;
}

/** The open shift's store, or else the remembered one if it is this user's. */
export function useChosenStore(): Store | null {
  const rememberedId = usePreferences((preferences) => preferences.storeId);
  return useSession(({ workplace }) => {
    if (!workplace || workplace.shiftElsewhere !== null) return null;
    const id = workplace.shift?.storeId ?? rememberedId;
    return workplace.identity.stores.find((store) => store.id === id) ?? null;
  });
}

/** For screens behind the shift gate. */
export function useOpenShift(): Shift {
  const { shift } = useWorkplace();
  if (!shift) throw new Error('This screen needs an open shift');
  return shift;
}

export type Access = 'signedOut' | 'signedIn' | 'store' | 'manager' | 'shift';

/** Which groups of routes are open at the moment. */
export function useAccess(): Record<Access, boolean> {
  const role = useSession(({ workplace }) => workplace?.identity.role);
  const shiftOpen = useSession(({ workplace }) => Boolean(workplace?.shift));
  const store = useChosenStore() !== null;
  return {
    signedOut: role === undefined,
    signedIn: role !== undefined,
    store,
    manager: role === 'manager',
    shift: store && shiftOpen,
  };
}
