import { router, type Href } from 'expo-router';
import { hasGuest, type Counter } from '../counter/state';
import { send, useCounter } from '../counter/store';
import { usePeople } from '../session/people';
import type { Workplace } from '../session/workplace';

interface Work {
  shiftId: string | undefined;
  counter: Counter;
  address: Href;
}

/** What each locked person was doing. It holds card numbers, so it lives in memory only. */
const parked = new Map<string, Work>();
let address: Href = '/';

usePeople.subscribe((people) => {
  for (const id of parked.keys()) if (!people.some((one) => one.id === id)) parked.delete(id);
});

export function noteAddress(current: Href): void {
  address = current;
}

/** Keeps the work of someone who has been locked out, unless their session is over. */
export function parkWork({ identity, shift }: Workplace): void {
  const { id } = identity.user;
  if (usePeople.getState().some((one) => one.id === id))
    parked.set(id, { shiftId: shift?.id, counter: useCounter.getState(), address });
}

export function hasParkedGuest(): boolean {
  return [...parked.values()].some((work) => hasGuest(work.counter));
}

export function resumeWork({ identity, shift }: Workplace): void {
  const work = parked.get(identity.user.id);
  parked.delete(identity.user.id);
  if (!work || work.shiftId !== shift?.id) return;
  send({ type: 'resumed', counter: work.counter });
  router.navigate(work.address);
}
