import { amountField as amount, asShown, idField, reasonField } from '../wire/fields';
import { cardNumberField, visitItemsField, wholeNumber } from '../wire/fields';
import { cashOutLimitObstacle, judgeCashOut } from './cardRules';
import { judgeLoad, judgeRedeem, judgeReward, judgeVisit } from './cardRules';
import { OPERATOR_OPERATIONS } from './operatorRules';
import { judgeRefund } from './refundRules';
import { judgeReplace } from './replaceRules';
import { onOneCard, row, type RequestOf } from './row';
import { judgeVoid, type Voiding } from './voidRules';

/** Every type of operation. Schemas, totals, reports, `verify` and the app's labels follow it. */
export const OPERATIONS = {
  sell: onOneCard({
    postedBy: 'clerk',
    fields: { amount },
    needs: 'inactive',
    rule: judgeLoad,
    balance: 1,
    points: 0,
    register: { net: 'netSales', column: 'sales' },
    voiding: 'deactivate',
  }),
  load: onOneCard({
    postedBy: 'clerk',
    fields: { amount },
    needs: 'active',
    rule: judgeLoad,
    balance: 1,
    points: 0,
    register: { net: 'netSales', column: 'loads' },
    voiding: 'reverse',
  }),
  redeem: onOneCard({
    postedBy: 'clerk',
    fields: { amount, amountDue: amount.nullish() },
    needs: 'active',
    rule: judgeRedeem,
    balance: -1,
    points: 0,
    register: { net: 'netRedeems', column: 'redemptions' },
    voiding: 'reverse',
  }),
  visit: onOneCard({
    postedBy: 'clerk',
    fields: { amount, items: visitItemsField.optional() },
    needs: 'active',
    rule: judgeVisit,
    balance: 0,
    points: 1,
    register: null,
    voiding: 'reverse',
  }),
  rewardRedeem: onOneCard({
    postedBy: 'clerk',
    fields: { rewardId: idField, pointCost: asShown(wholeNumber(0, Number.MAX_SAFE_INTEGER)) },
    needs: 'active',
    rule: judgeReward,
    balance: 0,
    points: -1,
    register: null,
    voiding: 'reverse',
  }),
  refund: row({
    postedBy: 'manager',
    fields: { refundsTxnId: idField, amount, reason: reasonField },
    subjects: ({ refundsTxnId }) => ({ cardNumbers: [], originalIds: [refundsTxnId] }),
    judge: judgeRefund,
    balance: 1,
    points: 0,
    register: { net: 'netRedeems', column: 'refunds' },
    voiding: 'reverse',
  }),
  cashOut: onOneCard({
    postedBy: 'clerk',
    clerkObstacle: cashOutLimitObstacle,
    fields: { amount },
    needs: 'active',
    rule: judgeCashOut,
    balance: -1,
    points: 0,
    register: { net: 'netRedeems', column: 'cash_outs' },
    voiding: 'reverse',
  }),
  replace: row({
    postedBy: 'manager',
    fields: { cardNumber: cardNumberField, newCardNumber: cardNumberField, reason: reasonField },
    subjects: ({ cardNumber, newCardNumber }) => ({
      cardNumbers: [cardNumber, newCardNumber],
      originalIds: [],
    }),
    judge: judgeReplace,
    balance: 0,
    points: 0,
    register: null,
    voiding: 'never',
    transfers: true,
  }),
  // It has no effect of its own: it takes back its original's, from the card and from the totals.
  void: row({
    postedBy: 'clerk',
    fields: { voidsTxnId: idField, reason: reasonField },
    subjects: ({ voidsTxnId }) => ({ cardNumbers: [], originalIds: [voidsTxnId] }),
    judge: (request, facts) => judgeVoid(request, facts, voidingOf),
    balance: 0,
    points: 0,
    register: null,
    voiding: 'never',
  }),
  ...OPERATOR_OPERATIONS,
};

export type OperationType = keyof typeof OPERATIONS;

/** The types that a shift can hold. */
export type CounterType = Exclude<OperationType, keyof typeof OPERATOR_OPERATIONS>;

/** Those of them that have an effect of their own. */
export type CardOperation = Exclude<CounterType, 'void'>;

export type OperationRequest = {
  [Type in OperationType]: { type: Type } & RequestOf<(typeof OPERATIONS)[Type]['fields']>;
}[OperationType];

export const OPERATION_TYPES = Object.keys(OPERATIONS) as OperationType[];
export const COUNTER_TYPES = OPERATION_TYPES.filter(isCounterType);
export const CARD_OPERATIONS = COUNTER_TYPES.filter((type) => type !== 'void');

/** A newer server can send a type that this release does not know. */
export function isOperationType(type: string): type is OperationType {
  return Object.hasOwn(OPERATIONS, type);
}

export function isCounterType(type: string): type is CounterType {
  return isOperationType(type) && OPERATIONS[type].postedBy !== 'operator';
}

export function voidingOf(type: string): Voiding {
  return OPERATIONS[type as OperationType]?.voiding ?? 'never';
}

export function byCardOperation<Value>(make: () => Value): Record<CardOperation, Value> {
  const pairs = CARD_OPERATIONS.map((type) => [type, make()]);
  return Object.fromEntries(pairs) as Record<CardOperation, Value>;
}
