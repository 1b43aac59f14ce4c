import { allow, deny, type Verdict } from './refusals';
import type { ShiftTotals } from './wire/objects';
import type { CloseShiftRequest } from './wire/requests';

type Nets = Pick<ShiftTotals, 'netSales' | 'netRedeems'>;

export interface PosFigures {
  posGiftSales?: number | null;
  posGiftRedeems?: number | null;
}

export interface Reconciliation {
  posGiftSales: number;
  posGiftRedeems: number;
  salesVariance: number;
  redeemsVariance: number;
  variance: number;
}

/** One line's POS figure less the shift's net. A blank counts as 0 only against a net of 0. */
function lineVariance(posFigure: number | null | undefined, net: number): number | null {
  if (posFigure == null) return net === 0 ? 0 : null;
  return posFigure - net;
}

export function reconcileShift(totals: Nets, figures: PosFigures): Verdict<Reconciliation> {
  const salesVariance = lineVariance(figures.posGiftSales, totals.netSales);
  const redeemsVariance = lineVariance(figures.posGiftRedeems, totals.netRedeems);
  if (salesVariance === null || redeemsVariance === null) {
    const line = salesVariance === null ? 'gift sales' : 'gift redemptions';
    return deny({ code: 'pos_total_required', message: `Enter the POS total for ${line}.` });
  }
  return allow({
    posGiftSales: figures.posGiftSales ?? 0,
    posGiftRedeems: figures.posGiftRedeems ?? 0,
    salesVariance,
    redeemsVariance,
    variance: salesVariance + redeemsVariance,
  });
}

/** A close is reconciled only against the nets that the manager saw, where it names them. */
export function judgeClose(
  totals: Nets,
  close: Omit<CloseShiftRequest, 'clientRef'>,
): Verdict<Reconciliation> {
  const holds = (net: keyof Nets): boolean => (close[net] ?? totals[net]) === totals[net];
  if (holds('netSales') && holds('netRedeems')) return reconcileShift(totals, close);
  return deny({
    code: 'figures_changed',
    message: "This shift's totals have changed. Check them against the register again.",
  });
}
