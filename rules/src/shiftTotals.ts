import type { CardOperation } from './cardChanges';
import type { ShiftTotals, Tally, TransactionType } from './wire/objects';

/** The count and sum of a shift's transactions of one type. */
export interface TallyRow extends Tally {
  type: TransactionType;
  voidsType: CardOperation | null;
}

function emptyTallies(): Record<CardOperation, Tally> {
  const none = (): Tally => ({ count: 0, amount: 0 });
  return { sell: none(), load: none(), redeem: none(), visit: none(), rewardRedeem: none() };
}

export function totalShift(rows: Iterable<TallyRow>): ShiftTotals {
  const booked = emptyTallies();
  const undone = emptyTallies();
  let voidCount = 0;
  for (const { type, voidsType, count, amount } of rows) {
    const tally = type === 'void' ? voidsType && undone[voidsType] : booked[type];
    if (!tally) throw new Error('A void must name the type that it undoes');
    tally.count += count;
    tally.amount += amount;
    if (type === 'void') voidCount += count;
  }
  const net = (type: CardOperation): number => booked[type].amount - undone[type].amount;
  const netSales = net('sell') + net('load');
  const netRedeems = net('redeem');
  return {
    ...booked,
    void: { count: voidCount, ...undone },
    netSales,
    netRedeems,
    liabilityChange: netSales - netRedeems,
  };
}
