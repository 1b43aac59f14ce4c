import { addHours } from 'date-fns/addHours';
import type { Shift } from './wire/objects';

/** Shifts never close by themselves, so one left open for over a day is pointed out. */
export function isOverlongShift(shift: Pick<Shift, 'state' | 'openedAt'>, now: number): boolean {
  return shift.state === 'open' && now > addHours(shift.openedAt, 24).getTime();
}
