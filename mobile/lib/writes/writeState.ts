import { create } from 'zustand';
import type { Booking } from '../api/calls';
import type { WritePhase } from './writer';

export interface Receipt {
  serial: number;
  booking: Exclude<Booking, { kind: 'shift' }>;
  /** It answers a request that the clerk has since moved on from, maybe before a restart. */
  earlier: boolean;
}

interface WriteState {
  phase: WritePhase;
  /** The clerk has stopped waiting for the request in doubt. */
  inBackground: boolean;
  receipt: Receipt | null;
  /** News that no screen is waiting for, such as an interrupted request coming to nothing. */
  news: string | null;
}

export const AT_REST: WriteState = {
  phase: 'idle',
  inBackground: false,
  receipt: null,
  news: null,
};

export const useWrites = create<WriteState>(() => AT_REST);

export const isInDoubt = ({ phase }: WriteState): boolean =>
  phase === 'checking' || phase === 'settling';
