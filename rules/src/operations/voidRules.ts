import { addMinutes } from 'date-fns/addMinutes';
import { scrubProse } from '../privacy';
import { allow, deny, frozenRefusal, missing, type Refusal, type Verdict } from '../refusals';
import type { CardEffect, CardStanding, EntryDraft, Facts, Original } from './facts';

/**
 * How an operation is voided. `reverse` gives back what it did, if the card can afford that.
 * `deactivate` also returns the card to stock, and so needs nothing later to stand on it.
 */
export type Voiding = 'never' | 'reverse' | 'deactivate';

export type VoidTarget = Pick<Original, 'type' | 'storeId' | 'shiftId' | 'voidedBy' | 'createdAt'>;

/** Who asks for the void, from which open shift, and when by the server's clock. */
export interface Voider {
  role: Facts['role'];
  shiftId?: string;
  storeId?: string;
  voidWindowMinutes: number;
  now: Date;
}

/** The last moment at which a transaction can be voided. */
export function voidDeadline(createdAt: string, voidWindowMinutes: number): Date {
  return addMinutes(createdAt, voidWindowMinutes);
}

/** The reasons against a void that need no look at the card; null if there are none. */
export function voiderObstacle(
  original: VoidTarget,
  voiding: Voiding,
  voider: Voider,
): Refusal | null {
  const notAllowed = (message: string): Refusal => ({ code: 'void_not_allowed', message });
  if (original.type === 'void') return notAllowed('A void cannot be voided.');
  if (voiding === 'never') return notAllowed('This transaction cannot be voided here.');
  if (original.storeId !== voider.storeId) {
    return notAllowed('This transaction can be voided only at the store that made it.');
  }
  if (original.shiftId !== voider.shiftId && voider.role !== 'manager') {
    return notAllowed('Only a manager can void a transaction from another shift.');
  }
  if (original.voidedBy !== null) {
    return { code: 'already_voided', message: 'This transaction is already voided.' };
  }
  const minutes = voider.voidWindowMinutes;
  if (minutes === 0) {
    return { code: 'void_window_passed', message: 'Voids are turned off for this program.' };
  }
  if (voider.now > voidDeadline(original.createdAt, minutes)) {
    return { code: 'void_window_passed', message: `The ${minutes}-minute void window has passed.` };
  }
  return null;
}

/** No counter can void an adjustment, so the usual advice could not be followed. */
const ADJUSTED = 'The program administrator has since adjusted this card. Ask them to correct it.';

/** The card's side of a void: whether it can give back what the original did to it. */
export function reverse(
  original: Original,
  voiding: Voiding,
  card: CardStanding,
): Verdict<CardEffect> {
  if (card.state === 'frozen') return deny(frozenRefusal(card));
  const blocked = (message: string): Verdict<never> =>
    deny({ code: 'void_blocked_by_later_activity', message });
  const blockedByUse = (advice: string): Verdict<never> =>
    blocked(original.adjustedSince ? ADJUSTED : advice);
  if (voiding === 'deactivate' && original.laterActivityStands) {
    return blockedByUse(
      'This card has been used since it was sold. Void the later transactions first.',
    );
  }
  if (original.refunded > 0) {
    return blocked('Some of this has been refunded. Void the refund first, or refund the rest.');
  }
  if (card.balance < original.balanceDelta) {
    return blockedByUse('Some of this money has been spent. Void the later redemptions first.');
  }
  if (card.points < original.pointsDelta) {
    return blockedByUse('Some of these points have been spent. Void the later rewards first.');
  }
  return allow({
    stateAfter: voiding === 'deactivate' ? 'inactive' : 'active',
    balanceDelta: 0 - original.balanceDelta,
    pointsDelta: 0 - original.pointsDelta,
  });
}

/** The reversal goes on the original's shift while that is open, so its till still reconciles. */
function placeOf(
  { shiftId, openShift, details }: Original,
  voider: Voider,
): Pick<EntryDraft, 'shiftId' | 'details'> {
  const { rewardId, rewardName } = details ?? {};
  const reward = rewardId ? { rewardId, rewardName } : {};
  if (!shiftId || !openShift) return { details: { ...reward, fromEarlierShift: true } };
  if (shiftId === voider.shiftId) return { details: reward };
  return { shiftId, details: { ...reward, otherShift: openShift } };
}

export function judgeVoid(
  { voidsTxnId, reason }: { voidsTxnId: string; reason: string },
  { originals, cards, role, shift, terms, now }: Facts,
  voidingOf: (type: string) => Voiding,
): Verdict<EntryDraft[]> {
  const original = originals.get(voidsTxnId);
  const card = original && cards.get(original.cardNumber);
  if (!original || !card) return deny(missing('transaction'));
  const { id, type, cardNumber, amount } = original;
  const { voidWindowMinutes } = terms;
  const voider = { role, shiftId: shift?.id, storeId: shift?.storeId, voidWindowMinutes, now };
  const obstacle = voiderObstacle(original, voidingOf(type), voider);
  const effect = obstacle ? deny(obstacle) : reverse(original, voidingOf(type), card);
  if (!effect.ok) return effect;
  const why = { voids: { id, type }, reason: tidyReason(reason) };
  return allow([{ cardNumber, amount, ...effect.value, ...placeOf(original, voider), ...why }]);
}

/** A reader can type a whole card into the reason field. */
export function tidyReason(reason: string): string {
  return scrubProse(reason.trim());
}
