// The columns that the report and the export of shifts share.
import { CARD_OPERATIONS, OPERATIONS, totalShift, type ShiftTotals } from '@giftcards/rules';
import { money, type CsvRecord } from './csv';

const ON_REGISTER = CARD_OPERATIONS.flatMap((type) => {
  const { register } = OPERATIONS[type];
  return register ? { type, column: register.column } : [];
});

export function figuresOf(totals: ShiftTotals): CsvRecord {
  return Object.fromEntries([
    ...ON_REGISTER.flatMap(({ type, column }) => [
      [`${column}_count`, totals[type].count],
      [column, money(totals[type].amount)],
    ]),
    ['voids_count', ON_REGISTER.reduce((sum, { type }) => sum + totals.void[type].count, 0)],
    ...ON_REGISTER.map(({ type, column }) => [`voided_${column}`, money(totals.void[type].amount)]),
    ['liability_change', money(totals.liabilityChange)],
  ]);
}

export const FIGURE_COLUMNS = Object.keys(figuresOf(totalShift([])));
