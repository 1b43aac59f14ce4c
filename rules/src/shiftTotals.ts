import { balanceChangeOf } from './operations/judge';
import { byCardOperation, OPERATIONS } from './operations/table';
import type { CardOperation, CounterType } from './operations/table';
import type { ShiftTotals, Tally } from './wire/objects';

/** The count and sum of a shift's entries of one type. */
export interface TallyRow extends Tally {
  type: CounterType;
  voidsType: CardOperation | null;
}

export function totalShift(rows: Iterable<TallyRow>): ShiftTotals {
  const none = (): Tally => ({ count: 0, amount: 0 });
  const booked = byCardOperation(none);
  const undone = { count: 0, ...byCardOperation(none) };
  const nets = { netSales: 0, netRedeems: 0, liabilityChange: 0 };
  for (const row of rows) {
    const type = row.type === 'void' ? row.voidsType : row.type;
    if (!type) throw new Error('A void must name the type that it undoes');
    const tally = (row.type === 'void' ? undone : booked)[type];
    const entriesEach = OPERATIONS[type].transfers ? 2 : 1;
    tally.count += row.count / entriesEach;
    tally.amount += row.amount / entriesEach;
    if (row.type === 'void') undone.count += row.count;

    const change = balanceChangeOf(row);
    const net = OPERATIONS[type].register?.net;
    if (net) nets[net] += net === 'netSales' ? change : -change;
    nets.liabilityChange += change;
  }
  return { ...booked, void: undone, ...nets };
}
