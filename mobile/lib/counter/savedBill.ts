import { z } from 'zod';
import { reportProblem } from '../crash';
import { durable } from '../storage/durable';
import { billSchema, type Bill } from './bill';

const savedSchema = z.object({ shiftId: z.string(), bill: billSchema });

const keyOf = (merchantId: string): string => `bill:${merchantId}`;

export function saveBill(merchantId: string, shiftId: string | undefined, bill: Bill | null): void {
  const key = keyOf(merchantId);
  const saving =
    bill && shiftId
      ? durable.setItem(key, JSON.stringify({ shiftId, bill }))
      : durable.removeItem(key);
  saving.catch(reportProblem);
}

/** The bill that was open on this shift when the app stopped, or its user signed out. */
export async function loadBill(merchantId: string, shiftId?: string): Promise<Bill | null> {
  const text = await durable.getItem(keyOf(merchantId));
  if (text === null) return null;
  const saved = savedSchema.parse(JSON.parse(text));
  if (saved.shiftId === shiftId) return saved.bill;
  saveBill(merchantId, shiftId, null);
  return null;
}
