import { create } from 'zustand';
import type { WritePhase } from './writer';

interface WriteState {
  phase: WritePhase;
  /** The clerk has stopped waiting for the request in doubt. */
  inBackground: boolean;
  /** News that no screen is waiting for, such as an interrupted request coming to nothing. */
  news: string | null;
}

export const AT_REST: WriteState = {
  phase: 'idle',
  inBackground: false,
  news: null,
};

export const useWrites = create<WriteState>(() => AT_REST);

export const isInDoubt = ({ phase }: WriteState): boolean =>
  phase === 'checking' || phase === 'settling';
