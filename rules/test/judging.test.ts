import { describe, expect, test } from 'vitest';
import { isKeptStatus } from '../src';
import {
  isOverlongShift,
  judgeChange,
  judgeClose,
  judgeOperation,
  reconcileShift,
  totalShift,
} from '../src';

const terms = {
  currency: 'USD',
  minLoad: 500,
  maxLoad: 50_000,
  maxBalance: 100_000,
  pointsPerDollar: 1,
};
const card = (fields = {}) => ({
  kind: 'both',
  state: 'active',
  balance: 1000,
  points: 40,
  ...fields,
});
const outcome = (verdict) => (verdict.ok ? verdict.value : verdict.refusal.code);
function effectOf(verdict) {
  if (!verdict.ok) return verdict.refusal.code;
  const [{ balanceDelta, pointsDelta, stateAfter }] = [verdict.value].flat();
  return { balanceDelta, pointsDelta, stateAfter };
}
const effect = (balanceDelta, pointsDelta = 0, stateAfter = 'active') => ({
  balanceDelta,
  pointsDelta,
  stateAfter,
});
const unsold = { state: 'inactive', balance: 0 };

test.each([
  ['sell', 500, unsold, effect(500)],
  ['sell', 499, unsold, 'amount_out_of_range'],
  ['sell', 50_001, unsold, 'amount_out_of_range'],
  ['sell', 2500, {}, 'card_already_active'],
  ['load', 50_000, { balance: 50_000 }, effect(50_000)],
  ['load', 50_000, { balance: 50_001 }, 'max_balance_exceeded'],
  ['load', 500, unsold, 'card_not_active'],
  ['load', 500, { kind: 'loyalty' }, 'wrong_card_kind'],
  ['redeem', 1, {}, effect(-1)],
  ['redeem', 90_000, { balance: 90_000 }, effect(-90_000)],
  ['redeem', 0, {}, 'amount_out_of_range'],
  ['redeem', 1001, {}, 'insufficient_balance'],
  ['redeem', 100, { state: 'frozen' }, 'card_frozen'],
  ['visit', 4270, {}, effect(0, 42)],
  ['visit', 4270, { kind: 'gift' }, 'wrong_card_kind'],
])('%s of %i on %o', (type, amount, fields, expected) => {
  expect(effectOf(judgeChange(terms, card(fields), { type, amount }))).toEqual(expected);
});

test.each([
  [{ pointCost: 40, active: true }, effect(0, -40)],
  [{ pointCost: 41, active: true }, 'insufficient_points'],
  [{ pointCost: 1, active: false }, 'reward_unavailable'],
  [null, 'reward_unavailable'],
])('the reward %o on 40 points', (reward, expected) => {
  expect(effectOf(judgeChange(terms, card(), { type: 'rewardRedeem', reward }))).toEqual(expected);
});

describe('a void', () => {
  const place = { storeId: 'store', shiftId: 'shift' };
  const load = {
    ...place,
    type: 'load',
    cardNumber: 'number',
    amount: 1000,
    balanceDelta: 1000,
    pointsDelta: 0,
    voidedBy: null,
    createdAt: '2027-01-06T12:00:00Z',
  };
  const clerk = {
    ...place,
    role: 'clerk',
    voidWindowMinutes: 30,
    now: new Date('2027-01-06T12:30:00Z'),
  };

  test.each([
    ['at the last moment of the window', {}, effect(-1000)],
    [
      'just after the window',
      { voider: { now: new Date('2027-01-06T12:30:00.001Z') } },
      'void_window_passed',
    ],
    [
      'with a window of 0',
      { voider: { voidWindowMinutes: 0, now: new Date(load.createdAt) } },
      'void_window_passed',
    ],
    ['by a clerk in another shift', { voider: { shiftId: 'other' } }, 'void_not_allowed'],
    [
      'by a manager in another shift',
      { voider: { shiftId: 'other', role: 'manager' } },
      effect(-1000),
    ],
    [
      'by a manager of another store',
      { voider: { storeId: 'other', role: 'manager' } },
      'void_not_allowed',
    ],
    ['of a void', { original: { type: 'void' } }, 'void_not_allowed'],
    ['a second time', { original: { voidedBy: 'void' } }, 'already_voided'],
    ['on a frozen card', { on: { state: 'frozen' } }, 'card_frozen'],
    ['of a load that is partly spent', { on: { balance: 999 } }, 'void_blocked_by_later_activity'],
    ['of a sale', { original: { type: 'sell' } }, effect(-1000, 0, 'inactive')],
    [
      'of a sale under later activity',
      { original: { type: 'sell' }, on: { balance: 5500 }, later: true },
      'void_blocked_by_later_activity',
    ],
    [
      'of a redemption, past the maximum',
      { original: { type: 'redeem', balanceDelta: -1000 }, on: { balance: 100_000 } },
      effect(1000),
    ],
    [
      'of a visit whose points are spent',
      { original: { type: 'visit', balanceDelta: 0, pointsDelta: 41 } },
      'void_blocked_by_later_activity',
    ],
    [
      'of a reward',
      { original: { type: 'rewardRedeem', amount: 0, balanceDelta: 0, pointsDelta: -50 } },
      effect(0, 50),
    ],
  ])('%s', (_, { original, voider, on, later = false }, expected) => {
    const { role, shiftId, storeId, voidWindowMinutes, now } = { ...clerk, ...voider };
    const facts = {
      terms: { ...terms, voidWindowMinutes },
      role,
      shift: { id: shiftId, storeId },
      now,
      cards: new Map([['number', card(on)]]),
      originals: new Map([['id', { ...load, laterActivityStands: later, ...original }]]),
    };
    const request = { type: 'void', voidsTxnId: 'id', reason: 'Error' };
    expect(effectOf(judgeOperation(request, facts))).toEqual(expected);
  });
});

test('a shift nets its voids, and can go below zero', () => {
  const totals = totalShift([
    { type: 'sell', voidsType: null, count: 2, amount: 5000 },
    { type: 'redeem', voidsType: null, count: 1, amount: 700 },
    { type: 'visit', voidsType: null, count: 1, amount: 9900 },
    { type: 'void', voidsType: 'load', count: 3, amount: 6000 },
  ]);
  expect(totals).toMatchObject({
    sell: { count: 2, amount: 5000 },
    void: { count: 3 },
    netSales: -1000,
    netRedeems: 700,
    liabilityChange: -1700,
  });
});

test('variance keeps its two parts, and a blank counts only against a net of 0', () => {
  const nets = { netSales: 10_000, netRedeems: 0 };
  expect(outcome(reconcileShift(nets, { posGiftSales: 9500 }))).toMatchObject({
    posGiftRedeems: 0,
    variance: -500,
  });
  expect(outcome(reconcileShift(nets, { posGiftSales: 8000, posGiftRedeems: 2000 }))).toMatchObject(
    { salesVariance: -2000, redeemsVariance: 2000, variance: 0 },
  );
  expect(outcome(reconcileShift(nets, { posGiftSales: null }))).toBe('pos_total_required');
});

test('a close is asked for the figure that it lacks, and refused if a net that it saw has moved', () => {
  const nets = { netSales: 100, netRedeems: 50 };
  const close = (fields) => judgeClose(nets, { posGiftSales: 100, posGiftRedeems: 50, ...fields });
  expect(close({ posGiftSales: null }).refusal.message).toBe('Enter the POS total for gift sales.');
  expect(close({ posGiftRedeems: null }).refusal.message).toBe(
    'Enter the POS total for gift redemptions.',
  );
  expect(outcome(close(nets))).toMatchObject({ posGiftSales: 100, variance: 0 });
  expect(outcome(close({ ...nets, netSales: 0 }))).toBe('figures_changed');
  expect(outcome(close({ netRedeems: 51 }))).toBe('figures_changed');
});

test('only a success or a business refusal is a result', () => {
  expect([200, 400, 401, 403, 404, 409, 413, 429, 503].filter(isKeptStatus)).toEqual([
    200, 404, 409,
  ]);
});

test('only a shift open for over 24 hours is overlong', () => {
  const openedAt = '2027-01-06T12:00:00Z';
  const dayLater = Date.parse('2027-01-07T12:00:00Z');
  expect(isOverlongShift({ state: 'open', openedAt }, dayLater)).toBe(false);
  expect(isOverlongShift({ state: 'open', openedAt }, dayLater + 1)).toBe(true);
  expect(isOverlongShift({ state: 'closed', openedAt }, dayLater + 1)).toBe(false);
});
