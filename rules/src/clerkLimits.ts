// What a clerk may do only with a manager's approval, where the merchant has set a limit.
import { showMoney } from './money';
import { OPERATION_TYPES, OPERATIONS, type OperationType } from './operations/table';
import type { Refusal } from './refusals';
import type { EntryMethod } from './wire/fields';

export interface ClerkLimits {
  currency: string;
  clerkDailyLimit?: number | null;
  approvalWithoutCardAbove?: number | null;
}

export const DAILY_LIMIT_HOURS = 24;

/** The types that put new value on a card. */
export const SALE_TYPES = OPERATION_TYPES.filter(
  (type) => OPERATIONS[type].register?.net === 'netSales',
);

/** `total` is what the clerk has put on cards in 24 hours, net of voids, with this write. */
export function dailyLimitObstacle(limits: ClerkLimits, total: number): Refusal | null {
  const { clerkDailyLimit: limit, currency } = limits;
  if (limit == null || total <= limit) return null;
  return {
    code: 'approval_required',
    message: `This passes a clerk's daily limit of ${showMoney(limit, currency)} put on cards. A manager must approve it.`,
  };
}

/** A write that does not say how its card was entered counts as not scanned. */
export function withoutCardObstacle(
  limits: ClerkLimits,
  write: { type: OperationType; amount: number; entry?: EntryMethod | null },
): Refusal | null {
  const { approvalWithoutCardAbove: limit, currency } = limits;
  const wasScanned = write.entry === 'camera' || write.entry === 'reader';
  const takesMoney = OPERATIONS[write.type].balance === -1;
  if (limit == null || wasScanned || !takesMoney || write.amount <= limit) return null;
  return {
    code: 'approval_required',
    message: `This passes the limit of ${showMoney(limit, currency)} from a card that was not scanned. Scan the card, or a manager must approve it.`,
  };
}
