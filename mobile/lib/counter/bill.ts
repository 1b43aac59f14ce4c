import type { Transaction } from '@giftcards/rules';
import { z } from 'zod';

export const billSchema = z.object({
  total: z.int(),
  /** The visit that earned its points; null while that is being entered. */
  visitId: z.string().nullish(),
  payments: z.array(
    z.object({
      id: z.string(),
      last4: z.string(),
      amount: z.int(),
      voided: z.boolean(),
      refunded: z.int().default(0),
    }),
  ),
});

/** A bill that its first card did not pay in full. It holds no card number, so it can be stored. */
export type Bill = z.infer<typeof billSchema>;

type Made = Pick<
  Transaction,
  'id' | 'type' | 'amount' | 'amountDue' | 'cardLast4' | 'voidsTxnId' | 'refundsTxnId'
>;

export function paidOf({ payments }: Bill): number {
  return payments.reduce(
    (sum, { amount, voided, refunded }) => sum + (voided ? 0 : amount - refunded),
    0,
  );
}

export const leftOf = (bill: Bill): number => bill.total - paidOf(bill);

/** The bill, while any of it is left to pay. */
export function unpaid(bill: Bill | null): Bill | null {
  return bill && leftOf(bill) > 0 ? bill : null;
}

/** Whether a transaction is one of the bill's payments or its visit, or undoes one of those. */
export function isOnBill(bill: Bill | null, { id, voidsTxnId, refundsTxnId }: Made): boolean {
  const own = [bill?.visitId, ...(bill?.payments ?? []).map((payment) => payment.id)];
  return own.some((ownId) => ownId && [id, voidsTxnId, refundsTxnId].includes(ownId));
}

/** How much of a payment no longer stands. */
export type Undoing = { voided: true } | { refunded: number };

export function withPaymentUndone(bill: Bill, paymentId: string, undoing: Undoing): Bill {
  const payments = bill.payments.map((one) =>
    one.id === paymentId ? { ...one, ...undoing } : one,
  );
  return { ...bill, payments };
}

/** The bill after a transaction. One that a restart tells of again counts once. */
export function billAfter(bill: Bill | null, made: Made): Bill | null {
  const { id, type, amount, amountDue, cardLast4, voidsTxnId } = made;
  if (bill && isOnBill(bill, made))
    return voidsTxnId ? withPaymentUndone(bill, voidsTxnId, { voided: true }) : bill;
  if (type === 'visit' && bill?.visitId === null) return { ...bill, visitId: id };
  if (type !== 'redeem' || amountDue === null) return bill;
  const payment = { id, last4: cardLast4, amount, voided: false, refunded: 0 };
  const open = unpaid(bill);
  if (open) return { ...open, payments: [...open.payments, payment] };
  return amountDue > amount ? { total: amountDue, payments: [payment] } : null;
}
