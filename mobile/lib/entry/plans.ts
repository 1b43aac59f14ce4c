import {
  judgeChange,
  loadLimitObstacle,
  showMoney,
  showPoints,
  type BatchPreview,
  type CardStanding,
  type Program,
} from '@giftcards/rules';
import { changes, type Booking, type Change } from '../api/calls';
import { i18n } from '../i18n';
import type { Tone } from '../theme';

const { t } = i18n;
const USUAL_AMOUNTS = [1000, 2500, 5000, 10_000];

/** What an amount would do: a line for the clerk, and the change if it can be made. */
export interface Plan {
  note: string;
  tone: Tone;
  /** With `needsTap`, the change differs from what was typed, so Enter does not make it. */
  offer?: { label: string; change: Change<Booking>; needsTap?: boolean };
}

export interface Preset {
  cents: number;
  label: string;
}

export interface OnCard {
  program: Program;
  shiftId: string;
  cardNumber: string;
  card: CardStanding;
}

const refused = (note: string): Plan => ({ note, tone: 'danger' });

/** An amount under the minimum is no mistake yet: every "25" starts as "2". */
function underMinimum(program: Program, amount: number): Plan | null {
  const obstacle = amount < program.minLoad && loadLimitObstacle(program, amount);
  return obstacle ? { note: obstacle.message, tone: 'caution' } : null;
}

export function loadPresets(program: Program): Preset[] {
  const usual = USUAL_AMOUNTS.filter((cents) => !loadLimitObstacle(program, cents));
  const amounts =
    usual.length > 1 ? usual : [...new Set([program.minLoad, ...usual, program.maxLoad])];
  return amounts.map((cents) => ({
    cents,
    label: showMoney(cents, program.currency).replace(/\.00$/, ''),
  }));
}

export function loadHint({ minLoad, maxLoad, currency }: Program): string {
  return t('amount.range', {
    min: showMoney(minLoad, currency),
    max: showMoney(maxLoad, currency),
  });
}

export function planGift(on: OnCard, type: 'sell' | 'load' | 'redeem', amount: number): Plan {
  const { program, shiftId, cardNumber, card } = on;
  const money = (cents: number): string => showMoney(cents, program.currency);
  const verdict = judgeChange(program, card, { type, amount });
  if (verdict.ok) {
    const after = money(card.balance + verdict.value.balanceDelta);
    return {
      tone: 'good',
      note: t(type === 'sell' ? 'amount.activates' : 'amount.newBalance', {
        before: money(card.balance),
        after,
      }),
      offer: {
        label: t(`amount.confirm.${type}`, { amount: money(amount) }),
        change: changes.transact({ type, shiftId, cardNumber, amount }),
      },
    };
  }
  if (type !== 'redeem') return underMinimum(program, amount) ?? refused(verdict.refusal.message);
  if (verdict.refusal.code !== 'insufficient_balance' || card.balance === 0)
    return refused(verdict.refusal.message);
  return {
    tone: 'caution',
    note: t('amount.short', {
      balance: money(card.balance),
      remainder: money(amount - card.balance),
    }),
    offer: {
      label: t('amount.confirm.fullBalance', { amount: money(card.balance) }),
      change: changes.transact({
        type: 'redeem',
        shiftId,
        cardNumber,
        amount: card.balance,
        amountDue: amount,
      }),
      needsTap: true,
    },
  };
}

export function planVisit(
  on: OnCard,
  amount: number,
  items: { productId: string; qty: number }[],
): Plan {
  const { program, shiftId, cardNumber, card } = on;
  const verdict = judgeChange(program, card, { type: 'visit', amount });
  if (!verdict.ok) return refused(verdict.refusal.message);
  return {
    tone: 'good',
    note: t('loyalty.earns', { points: showPoints(verdict.value.pointsDelta) }),
    offer: {
      label: t('amount.confirm.visit', { amount: showMoney(amount, program.currency) }),
      change: changes.transact({ type: 'visit', shiftId, cardNumber, amount, items }),
    },
  };
}

export function planBatch(
  on: {
    program: Program;
    shiftId: string;
    cardNumbers: string[];
    preview: BatchPreview | undefined;
  },
  amountEach: number,
): Plan {
  const { program, shiftId, cardNumbers, preview } = on;
  const obstacle = loadLimitObstacle(program, amountEach);
  if (obstacle) return underMinimum(program, amountEach) ?? refused(obstacle.message);
  if (!preview) return { tone: 'neutral', note: t('bulk.checking') };
  if (preview.cardCount === 0) return refused(t('bulk.noneSellable'));
  const figures = {
    cards: t('bulk.count', { count: preview.cardCount }),
    each: showMoney(amountEach, program.currency),
    total: showMoney(preview.cardCount * amountEach, program.currency),
  };
  return {
    tone: 'good',
    note: t('bulk.total', figures),
    offer: {
      label: t('bulk.confirm', figures),
      change: changes.sellBatch({ shiftId, cardNumbers, amountEach }),
    },
  };
}
