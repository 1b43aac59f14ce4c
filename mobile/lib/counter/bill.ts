import type { Transaction } from '@giftcards/rules';
import { z } from 'zod';

export const billSchema = z.object({
  total: z.int(),
  /** A visit has been recorded for it. */
  earned: z.boolean().optional(),
  payments: z.array(
    z.object({ id: z.string(), last4: z.string(), amount: z.int(), voided: z.boolean() }),
  ),
});

/** A bill that its first card did not pay in full. It holds no card number, so it can be stored. */
export type Bill = z.infer<typeof billSchema>;

type Made = Pick<Transaction, 'id' | 'type' | 'amount' | 'amountDue' | 'cardLast4' | 'voidsTxnId'>;

export function paidOf({ payments }: Bill): number {
  return payments.reduce((sum, { amount, voided }) => sum + (voided ? 0 : amount), 0);
}

export const leftOf = (bill: Bill): number => bill.total - paidOf(bill);

/** The bill, while any of it is left to pay. */
export function unpaid(bill: Bill | null): Bill | null {
  return bill && leftOf(bill) > 0 ? bill : null;
}

/** Whether a transaction is one of the bill's payments, or the void of one. */
export function isOnBill(bill: Bill | null, made: Made): boolean {
  return bill?.payments.some(({ id }) => id === made.id || id === made.voidsTxnId) === true;
}

export function withPaymentVoided(bill: Bill, paymentId: string): Bill {
  const payments = bill.payments.map((one) =>
    one.id === paymentId ? { ...one, voided: true } : one,
  );
  return { ...bill, payments };
}

/** The bill after a transaction. One that a restart tells of again counts once. */
export function billAfter(bill: Bill | null, made: Made): Bill | null {
  const { id, type, amount, amountDue, cardLast4, voidsTxnId } = made;
  if (bill && isOnBill(bill, made)) return voidsTxnId ? withPaymentVoided(bill, voidsTxnId) : bill;
  if (type === 'visit' && amount === bill?.total) return { ...bill, earned: true };
  if (type !== 'redeem' || amountDue === null) return bill;
  const payment = { id, last4: cardLast4, amount, voided: false };
  const open = unpaid(bill);
  if (open) return { ...open, payments: [...open.payments, payment] };
  return amountDue > amount ? { total: amountDue, payments: [payment] } : null;
}
