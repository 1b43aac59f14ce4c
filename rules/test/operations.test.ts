import { afterEach, describe, expect, test, vi } from 'vitest';
import { balanceChangeOf, CARD_OPERATIONS, cardObstacle, isOperationType } from '../src';
import {
  judgeOperation,
  judgeReversal,
  movesPoints,
  OPERATIONS,
  subjectsOf,
  totalShift,
} from '../src';
import { shiftTotalsSchema, transactionRequest, voidObstacle } from '../src';

const terms = {
  currency: 'USD',
  minLoad: 500,
  maxLoad: 50_000,
  maxBalance: 60_000,
  pointsPerDollar: 1,
  voidWindowMinutes: 30,
};
const NOW = new Date('2027-01-06T12:00:00Z');
const cardNumber = '6035710000000018';
const standing = (fields = {}) => ({
  kind: 'both',
  state: 'active',
  balance: 1000,
  points: 40,
  ...fields,
});
const opening = { userName: 'Dana', openedAt: NOW.toISOString() };
const sale = {
  id: 'sale',
  type: 'load',
  cardNumber,
  amount: 1000,
  balanceDelta: 1000,
  pointsDelta: 0,
  details: null,
  storeId: 'store',
  shiftId: 'shift',
  createdAt: NOW.toISOString(),
  voidedBy: null,
  openShift: opening,
  laterActivityStands: false,
};

function judge(request, { card = {}, original = {}, ...facts } = {}) {
  const verdict = judgeOperation(request, {
    terms,
    role: 'clerk',
    shift: { id: 'shift', storeId: 'store' },
    now: NOW,
    cards: new Map([[cardNumber, standing(card)]]),
    originals: new Map([['sale', { ...sale, ...original }]]),
    ...facts,
  });
  return verdict.ok ? verdict.value : `${verdict.refusal.code}: ${verdict.refusal.message}`;
}

const on = (type, amount, more = {}) => ({ type, cardNumber, amount, ...more });
const coffee = { id: 'coffee', name: 'Coffee', pointCost: 40, active: true };
const reward = (fields = {}, more = {}) =>
  on('rewardRedeem', 0, { reward: { ...coffee, ...fields }, ...more });
const voiding = { type: 'void', voidsTxnId: 'sale', reason: ` Wrong card ${cardNumber} ` };
const entry = (amount, balanceDelta, pointsDelta, more = {}) => [
  { cardNumber, stateAfter: 'active', amount, balanceDelta, pointsDelta, ...more },
];

afterEach(() => void vi.restoreAllMocks());

test.each([
  [on('redeem', 400), entry(400, -400, 0)],
  [on('redeem', 400, { amountDue: null }), entry(400, -400, 0)],
  [
    on('redeem', 1000, { amountDue: 1500 }),
    entry(1000, -1000, 0, { details: { amountDue: 1500 } }),
  ],
  [on('visit', 250), entry(250, 0, 2, { details: { items: [] } })],
  [
    on('visit', 250, {
      items: [{ productId: 'tea', qty: 2 }],
      productNames: new Map([['tea', 'Tea']]),
    }),
    entry(250, 0, 2, { details: { items: [{ productId: 'tea', name: 'Tea', qty: 2 }] } }),
  ],
  [
    reward({}, { pointCost: 40 }),
    entry(0, 0, -40, { details: { rewardId: 'coffee', rewardName: 'Coffee' } }),
  ],
])('%o makes its entry', (request, expected) => {
  expect(judge(request)).toEqual(expected);
});

test.each([
  [on('load', 499), {}, 'amount_out_of_range: Enter an amount from $5.00 to $500.00.'],
  [
    on('load', 600),
    { balance: 59_500 },
    'max_balance_exceeded: A card holds at most $600.00. This one has room for $5.00.',
  ],
  [
    on('load', 600),
    { balance: 70_000 },
    'max_balance_exceeded: A card holds at most $600.00. This one has room for $0.00.',
  ],
  [on('load', 600), { state: 'inactive' }, 'card_not_active: This card has not been sold yet.'],
  [
    on('load', 600),
    { state: 'frozen' },
    'card_frozen: Card frozen – contact program administrator',
  ],
  [on('sell', 600), {}, 'card_already_active: This card is already active.'],
  [
    on('redeem', 1),
    { kind: 'loyalty' },
    'wrong_card_kind: This is a loyalty card. It cannot hold money.',
  ],
  [reward(), { kind: 'gift' }, 'wrong_card_kind: This is a gift card. It does not earn points.'],
  [on('redeem', 1001), {}, 'insufficient_balance: This card has only $10.00.'],
  [on('redeem', 1), { balance: 0 }, 'insufficient_balance: This card has no money left.'],
  [on('visit', 0), {}, 'amount_out_of_range: Enter an amount above $0.00.'],
  [
    on('visit', 1, { items: [{ productId: 'tea', qty: 1 }] }),
    {},
    'not_found: This product was not found.',
  ],
  [reward({ pointCost: 41 }), {}, 'insufficient_points: This card is 1 point short.'],
  [reward({}, { pointCost: 30 }), {}, 'figures_changed: This reward now costs 40 points.'],
  [reward({ active: false }), {}, 'reward_unavailable: This reward is no longer offered.'],
  [on('redeem', 1, { cardNumber: '1' }), {}, 'card_not_in_program: Card not in this program'],
])('%o on %o is told why not', (request, card, expected) => {
  expect(judge(request, { card })).toBe(expected);
});

test('a gift-only card takes money, and a loyalty-only card points', () => {
  const takers = (kind) =>
    CARD_OPERATIONS.filter(
      (type) => cardObstacle(standing({ kind }), type)?.code !== 'wrong_card_kind',
    );
  for (const type of ['sell', 'load', 'redeem']) expect(takers('gift')).toContain(type);
  expect(takers('loyalty')).toEqual(['visit', 'rewardRedeem', 'replace']);
});

describe('a void', () => {
  const undone = (type, more) =>
    entry(1000, -1000, 0, { voids: { id: 'sale', type }, reason: 'Wrong card ••••0018', ...more });
  const elsewhere = { role: 'manager', shift: { id: 'other', storeId: 'store' } };

  test("goes on the original's shift while that is open, and else on the voider's", () => {
    expect(judge(voiding)).toStrictEqual(undone('load', { details: {} }));
    expect(judge(voiding, elsewhere)).toEqual(
      undone('load', { shiftId: 'shift', details: { otherShift: opening } }),
    );
    expect(judge(voiding, { ...elsewhere, original: { openShift: null } })).toEqual(
      undone('load', { details: { fromEarlierShift: true } }),
    );
  });

  test('names the reward that it gives back, and no other detail of the original', () => {
    const named = { rewardId: 'coffee', rewardName: 'Coffee' };
    const [{ details }] = judge(voiding, { original: { details: { ...named, amountDue: 5 } } });
    expect(details).toEqual(named);
  });

  test('of a load needs only the money, whatever came later, and of a visit only the points', () => {
    expect(judge(voiding, { original: { laterActivityStands: true } })).toHaveLength(1);
    const visit = { ...sale, type: 'visit', balanceDelta: 0, pointsDelta: 40 };
    expect(judgeReversal(visit, standing()).value.pointsDelta).toBe(-40);
  });

  test.each([
    [{ originals: new Map() }, 'not_found: This transaction was not found.'],
    [{ original: { type: 'void' } }, 'void_not_allowed: A void cannot be voided.'],
    [
      { original: { type: 'fromTheFuture' } },
      'void_not_allowed: This transaction cannot be voided here.',
    ],
    [
      { original: { storeId: 'other' } },
      'void_not_allowed: This transaction can be voided only at the store that made it.',
    ],
    [
      { original: { shiftId: 'other' } },
      'void_not_allowed: Only a manager can void a transaction from another shift.',
    ],
    [{ original: { voidedBy: 'void' } }, 'already_voided: This transaction is already voided.'],
    [
      { terms: { ...terms, voidWindowMinutes: 0 } },
      'void_window_passed: Voids are turned off for this program.',
    ],
    [{ now: new Date('2027-01-07') }, 'void_window_passed: The 30-minute void window has passed.'],
    [
      { card: { balance: 999 } },
      'void_blocked_by_later_activity: Some of this money has been spent. Void the later redemptions first.',
    ],
    [
      { original: { pointsDelta: 41 } },
      'void_blocked_by_later_activity: Some of these points have been spent. Void the later rewards first.',
    ],
    [
      { original: { type: 'sell', laterActivityStands: true } },
      'void_blocked_by_later_activity: This card has been used since it was sold. Void the later transactions first.',
    ],
  ])('with %o is told why not', (facts, expected) => {
    expect(judge(voiding, facts)).toBe(expected);
  });

  test('can be asked about with no card in hand', () => {
    const voider = {
      role: 'clerk',
      shiftId: 'shift',
      storeId: 'store',
      voidWindowMinutes: 30,
      now: NOW,
    };
    expect(voidObstacle(sale, voider)).toBeNull();
    expect(voidObstacle({ ...sale, type: 'void' }, voider).code).toBe('void_not_allowed');
  });
});

test.each([
  ['clerk', ['ok', 'ok', 'forbidden: This can be done only at a counter.']],
  [
    'manager',
    [
      'approval_required: A manager must approve this.',
      'ok',
      'forbidden: This can be done only at a counter.',
    ],
  ],
  [
    'operator',
    [...Array(2).fill('forbidden: This can be done only by the program administrator.'), 'ok'],
  ],
])('a type that is posted by the %s', (postedBy, expected) => {
  vi.spyOn(OPERATIONS.load, 'postedBy', 'get').mockReturnValue(postedBy);
  const verdicts = ['clerk', 'manager', 'operator'].map((role) => judge(on('load', 500), { role }));
  expect(verdicts.map((verdict) => (Array.isArray(verdict) ? 'ok' : verdict))).toEqual(expected);
});

test('a request names what must be read, and is checked against its own fields', () => {
  expect(subjectsOf(on('load', 1))).toEqual({ cardNumbers: [cardNumber], originalIds: [] });
  expect(subjectsOf(voiding)).toEqual({ cardNumbers: [], originalIds: ['sale'] });
  const common = { clientRef: crypto.randomUUID(), shiftId: 'shift' };
  const missingFrom = (type) =>
    transactionRequest.safeParse({ ...common, type }).error.issues.map((issue) => issue.path[0]);
  for (const type of ['sell', 'load', 'redeem', 'visit']) {
    expect(missingFrom(type)).toEqual(['cardNumber', 'amount']);
  }
  expect(missingFrom('rewardRedeem')).toEqual(['cardNumber', 'rewardId']);
  expect(missingFrom('void')).toEqual(['voidsTxnId', 'reason']);
  expect(missingFrom('toString')).toEqual(['type']);
});

test.each([
  ['sell', 100, 100, 0],
  ['load', 100, 100, 0],
  ['redeem', -100, 0, 100],
  ['visit', 0, 0, 0],
  ['rewardRedeem', 0, 0, 0],
])(
  'a %s moves the balance and the nets, and its void moves them back',
  (type, change, netSales, netRedeems) => {
    const booked = { type, voidsType: null, count: 2, amount: 100 };
    const undone = { ...booked, type: 'void', voidsType: type };
    expect([booked, undone].map(balanceChangeOf)).toEqual([change, 0 - change]);
    expect(totalShift([booked])).toMatchObject({
      netSales,
      netRedeems,
      liabilityChange: change,
      void: { count: 0 },
    });
    expect([booked, undone].map(movesPoints)).toEqual([change === 0, change === 0]);
    const tally = { count: 2, amount: 100 };
    expect(totalShift([booked, undone])).toEqual({
      ...totalShift([]),
      [type]: tally,
      void: { ...totalShift([]).void, count: 2, [type]: tally },
    });
  },
);

test('a type from a later release moves what it says, and totals from an earlier one still read', () => {
  expect(['sell', 'fromTheFuture', 'toString'].map(isOperationType)).toEqual([true, false, false]);
  const unknown = { type: 'fromTheFuture', voidsType: null, amount: 5 };
  expect([unknown, { ...unknown, balanceDelta: -5 }].map(balanceChangeOf)).toEqual([0, -5]);
  const told = [{ pointsDelta: 0 }, { pointsDelta: 5 }, { pointsDelta: 5, balanceDelta: 5 }];
  expect(told.map((moves) => movesPoints({ ...unknown, ...moves }))).toEqual([false, true, false]);
  expect(shiftTotalsSchema.parse({ ...totalShift([]), visit: undefined })).toEqual(totalShift([]));
});
