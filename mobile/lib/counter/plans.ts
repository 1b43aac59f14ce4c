import {
  judgeChange,
  loadLimitObstacle,
  readAmount,
  showMoney,
  showPoints,
  type BatchPreview,
  type CardStanding,
  type EntryMethod,
  type Program,
  type Reward,
} from '@giftcards/rules';
import { changes, type WriteResult, type Change } from '../api/calls';
import { i18n } from '../i18n';
import type { Tone } from '../theme/palette';
import { centsOf, type AmountDraft } from './amount';
import { leftOf, type Bill } from './bill';
import type { Counter, Quantities } from './state';

const { t } = i18n;
const USUAL_AMOUNTS = [1000, 2500, 5000, 10_000];

/** What has been entered would do: a line for the clerk, and the change if it can be made. */
export interface Plan {
  note: string;
  tone: Tone;
  /** The button says `label` and `detail`, and makes exactly `change`. */
  offer?: { label: string; detail: string; change: Change<WriteResult> };
}

export interface Preset {
  cents: number;
  label: string;
  disabled?: boolean;
  /** It stands for all that the card holds, and says nothing of the bill. */
  isBalance?: boolean;
}

export interface OnShift {
  program: Program;
  shiftId: string;
  entry: EntryMethod;
}

export interface OnCard extends OnShift {
  cardNumber: string;
  card: CardStanding;
}

export const refused = (note: string): Plan => ({ note, tone: 'danger' });

/** `hint` stands until there is an amount for `plan` to judge. */
export function withAmount(draft: AmountDraft, hint: string, plan: (cents: number) => Plan): Plan {
  const reading = readAmount(draft.text);
  if ('cents' in reading) return plan(reading.cents);
  if (reading.problem === 'empty') return { note: hint, tone: 'neutral' };
  return refused(t(`amount.problem.${reading.problem}`));
}

/** As `withAmount`, for money that goes onto cards. */
function withLoad(program: Program, draft: AmountDraft, plan: (cents: number) => Plan): Plan {
  const { minLoad, maxLoad, currency } = program;
  const limits = { min: showMoney(minLoad, currency), max: showMoney(maxLoad, currency) };
  return withAmount(draft, t('amount.range', limits), (cents) => {
    const obstacle = loadLimitObstacle(program, cents);
    // An amount under the minimum is no mistake yet: every "25" starts as "2".
    if (obstacle) return { note: obstacle.message, tone: cents < minLoad ? 'caution' : 'danger' };
    return plan(cents);
  });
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

/** Once there is a bill, typed or part paid, this never takes more than it, nor replaces it. */
export function redeemPreset(
  { program, card }: OnCard,
  draft: AmountDraft,
  bill: Bill | null,
): Preset {
  const money = (cents: number): string => showMoney(cents, program.currency);
  const label = t('amount.fullBalance', { amount: money(card.balance) });
  if (bill) {
    const cents = leftOf(bill);
    return {
      cents,
      label: cents < card.balance ? t('amount.rest', { amount: money(cents) }) : label,
    };
  }
  const typed = draft.isBalance ? null : centsOf(draft);
  if (!typed) return { cents: card.balance, label, isBalance: true, disabled: card.balance === 0 };
  return { cents: Math.max(typed, card.balance), label, disabled: typed < card.balance };
}

export const last4Of = ({ cardNumber }: OnCard): { last4: string } => ({
  last4: cardNumber.slice(-4),
});

export function planLoad(on: OnCard, type: 'sell' | 'load', draft: AmountDraft): Plan {
  const { program, shiftId, cardNumber, card, entry } = on;
  const money = (cents: number): string => showMoney(cents, program.currency);
  return withLoad(program, draft, (amount) => {
    const verdict = judgeChange(program, card, { type, amount });
    if (!verdict.ok) return refused(verdict.refusal.message);
    return {
      tone: 'good',
      note: t(type === 'sell' ? 'amount.activates' : 'amount.newBalance', {
        before: money(card.balance),
        after: money(card.balance + amount),
      }),
      offer: {
        label: t(`amount.confirm.${type}`, { amount: money(amount) }),
        detail: t('amount.onCard', last4Of(on)),
        change: changes.transact({ type, shiftId, cardNumber, entry, amount }),
      },
    };
  });
}

/** With no `bill` open, the amount entered is the bill. */
export function planRedeem(on: OnCard, draft: AmountDraft, bill: Bill | null): Plan {
  const { program, shiftId, cardNumber, card, entry } = on;
  const money = (cents: number): string => showMoney(cents, program.currency);
  const hint = t(card.balance > 0 ? 'amount.redeemHint' : 'amount.spent');
  return withAmount(draft, hint, (asked) => {
    const amountDue = bill ? leftOf(bill) : asked;
    if (asked > amountDue) return refused(t('amount.overBill', { left: money(amountDue) }));
    const amount = card.balance > 0 ? Math.min(asked, card.balance) : asked;
    const verdict = judgeChange(program, card, { type: 'redeem', amount });
    if (!verdict.ok) return refused(verdict.refusal.message);
    const isShort = amount < asked;
    const figures = {
      before: money(card.balance),
      after: money(card.balance - amount),
      remainder: money(amountDue - amount),
    };
    const isPart = amount < amountDue;
    return {
      tone: isPart ? 'caution' : 'good',
      note: t(isShort ? 'amount.short' : isPart ? 'amount.part' : 'amount.newBalance', figures),
      offer: {
        label: t(`amount.confirm.${isShort ? 'fullBalance' : 'redeem'}`, { amount: money(amount) }),
        detail: t('amount.fromCard', last4Of(on)),
        change: changes.transact({ type: 'redeem', shiftId, cardNumber, entry, amount, amountDue }),
      },
    };
  });
}

export function planVisit(on: OnCard, draft: AmountDraft, visit: Quantities): Plan {
  const { program, shiftId, cardNumber, card, entry } = on;
  const items = program.products.flatMap(({ id }) => {
    const qty = visit[id];
    return qty ? { productId: id, qty } : [];
  });
  return withAmount(draft, t('loyalty.visitHint'), (amount) => {
    const verdict = judgeChange(program, card, { type: 'visit', amount });
    if (!verdict.ok) return refused(verdict.refusal.message);
    return {
      tone: 'good',
      note: t('loyalty.earns', { points: showPoints(verdict.value.pointsDelta) }),
      offer: {
        label: t('amount.confirm.visit', { amount: showMoney(amount, program.currency) }),
        detail: t('amount.onCard', last4Of(on)),
        change: changes.transact({ type: 'visit', shiftId, cardNumber, entry, amount, items }),
      },
    };
  });
}

export function isInReach({ program, card }: OnCard, reward: Reward): boolean {
  return judgeChange(program, card, { type: 'rewardRedeem', reward }).ok;
}

export function planReward(on: OnCard, chosen: Counter['reward']): Plan {
  const { program, shiftId, cardNumber, card, entry } = on;
  if (!chosen) {
    const inReach = program.rewards.some((reward) => isInReach(on, reward));
    const hint = program.rewards.length === 0 ? 'noRewards' : inReach ? 'choose' : 'noneInReach';
    return { tone: 'neutral', note: t(`loyalty.${hint}`) };
  }
  const reward = program.rewards.find(({ id }) => id === chosen.id) ?? null;
  const { pointCost } = chosen;
  if (reward && reward.pointCost !== pointCost)
    return refused(
      t('loyalty.repriced', { name: reward.name, points: showPoints(reward.pointCost) }),
    );
  const verdict = judgeChange(program, card, { type: 'rewardRedeem', reward });
  if (!verdict.ok) return refused(verdict.refusal.message);
  return {
    tone: 'good',
    note: t('loyalty.leaves', { name: reward?.name, points: showPoints(card.points - pointCost) }),
    offer: {
      label: t('loyalty.redeemReward'),
      detail: t('loyalty.cost', { points: showPoints(pointCost), ...last4Of(on) }),
      change: changes.transact({
        type: 'rewardRedeem',
        shiftId,
        cardNumber,
        entry,
        rewardId: chosen.id,
        pointCost,
      }),
    },
  };
}

/** `preview` is the server's word on exactly these cards, once it has given one. */
export function planBatch(
  { program, shiftId, entry }: OnShift,
  cardNumbers: string[],
  preview: BatchPreview | undefined,
  draft: AmountDraft,
): Plan {
  return withLoad(program, draft, (amountEach) => {
    if (cardNumbers.length === 0) return refused(t('bulk.empty'));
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
        detail: t('bulk.each', figures),
        change: changes.sellBatch({
          shiftId,
          cardNumbers,
          entry,
          amountEach,
          cardCount: preview.cardCount,
        }),
      },
    };
  });
}
