import { SALE_TYPES } from './clerkLimits';
import type { OperationType } from './operations/table';
import type { PersonTotals, Tally } from './wire/objects';

/** A shift's entries of one type that one person booked, with one approver or none. */
export interface PersonTallyRow extends Tally {
  type: OperationType;
  userId: string;
  userName: string;
  approverId: string | null;
  approverName: string | null;
  /** A batch is one operation, of many entries. */
  operations: number;
}

function tallyFor(person: PersonTotals, type: OperationType): Tally | null {
  if (SALE_TYPES.includes(type)) return person.sales;
  if (type === 'cashOut') return (person.cashOuts ??= { count: 0, amount: 0 });
  if (type === 'refund') return (person.refunds ??= { count: 0, amount: 0 });
  return type === 'redeem' ? person.redemptions : null;
}

/** A line for each person who booked or approved anything, by name. */
export function totalByPerson(rows: Iterable<PersonTallyRow>): PersonTotals[] {
  const people = new Map<string, PersonTotals>();
  function lineOf(id: string, userName: string): PersonTotals {
    const line = people.get(id) ?? {
      userName,
      sales: { count: 0, amount: 0 },
      redemptions: { count: 0, amount: 0 },
      voids: 0,
      approvals: 0,
    };
    people.set(id, line);
    return line;
  }
  for (const row of rows) {
    const person = lineOf(row.userId, row.userName);
    const tally = tallyFor(person, row.type);
    if (tally) {
      tally.count += row.count;
      tally.amount += row.amount;
    }
    if (row.type === 'void') person.voids += row.count;
    if (row.approverId) lineOf(row.approverId, row.approverName ?? '').approvals += row.operations;
  }
  return [...people.values()].sort((one, other) => one.userName.localeCompare(other.userName));
}
