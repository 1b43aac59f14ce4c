import {
  maskCard,
  showMoney,
  showPoints,
  type Batch,
  type BatchVoid,
  type CardResult,
  type Transaction,
} from '@giftcards/rules';
import { showTime, storeOf } from '../display';
import { i18n } from '../i18n';
import type { Till } from '../session/till';
import { present, type Slip, type SlipSection } from './slip';

const { t } = i18n;

export function letterhead(till: Till, storeId: string): Pick<Slip, 'heading' | 'subheading'> {
  return { heading: till.program.name, subheading: storeOf(till, storeId)?.name ?? '' };
}

export function transactionTitle({ type, voidsType }: Transaction): string {
  return voidsType ? t(`types.voidOf.${voidsType}`) : t(`types.${type}`);
}

/** What a redemption left to be paid another way. */
export function remainderOf({ amountDue, amount, voidedBy }: Transaction): number {
  return amountDue === null || voidedBy !== null ? 0 : Math.max(0, amountDue - amount);
}

export function movesPoints({ type, voidsType }: Transaction): boolean {
  const operation = voidsType ?? type;
  return operation === 'visit' || operation === 'rewardRedeem';
}

export function showPointsChange(points: number): string {
  return (points < 0 ? '−' : '+') + showPoints(Math.abs(points));
}

type Booked = Pick<Transaction, 'storeId' | 'createdAt' | 'userName' | 'reference'>;

function particulars(till: Till, booked: Booked): SlipSection {
  const timeZone = storeOf(till, booked.storeId)?.timezone;
  return {
    lines: [
      { label: t('slip.time'), value: showTime(booked.createdAt, 'full', timeZone) },
      { label: t('slip.clerk'), value: booked.userName },
      { label: t('slip.reference'), value: booked.reference },
    ],
  };
}

export function transactionSlip(till: Till, transaction: Transaction): Slip {
  const money = (cents: number): string => showMoney(cents, till.program.currency);
  const { amount, items, reason, rewardName } = transaction;
  const remainder = remainderOf(transaction);
  const outcome = movesPoints(transaction)
    ? [
        rewardName !== null && { label: t('slip.reward'), value: rewardName },
        amount > 0 && { label: t('slip.spent'), value: money(amount) },
        { label: t('slip.points'), value: showPointsChange(transaction.pointsDelta), strong: true },
        { label: t('slip.pointsAfter'), value: showPoints(transaction.pointsAfter), strong: true },
      ]
    : [
        { label: t('slip.amount'), value: money(amount), strong: true },
        { label: t('slip.balanceAfter'), value: money(transaction.balanceAfter), strong: true },
        remainder > 0 && { label: t('slip.remainder'), value: money(remainder), flagged: true },
      ];
  return {
    ...letterhead(till, transaction.storeId),
    title: transactionTitle(transaction),
    marks: present([
      transaction.type === 'void' && t('slip.markVoid'),
      transaction.fromEarlierShift && t('slip.markEarlierShift'),
      transaction.voidedBy !== null && t('slip.markVoided'),
    ]),
    sections: present([
      {
        lines: present([
          { label: t('slip.card'), value: maskCard(transaction.cardLast4) },
          ...outcome,
          reason !== null && { label: t('slip.reason'), value: reason },
        ]),
      },
      items.length > 0 && {
        title: t('slip.products'),
        lines: items.map(({ name, qty }) => ({ label: name, value: `× ${qty}` })),
      },
      particulars(till, transaction),
    ]),
  };
}

function failures(title: string, results: CardResult[]): SlipSection | false {
  const lines = results.flatMap(({ ok, cardLast4, message = '' }, index) =>
    ok ? [] : [{ label: `#${index + 1}\u00a0 ${maskCard(cardLast4)}`, value: message }],
  );
  return lines.length > 0 && { title: `${title} (${lines.length})`, lines };
}

function countOf({ cardCount, results }: Batch | BatchVoid): string {
  return t('slip.countOf', { done: cardCount, all: results.length });
}

export function batchSlip(till: Till, batch: Batch): Slip {
  const money = (cents: number): string => showMoney(cents, till.program.currency);
  return {
    ...letterhead(till, batch.storeId),
    title: t('types.batch'),
    marks: present([
      batch.state === 'partial' && t('slip.markPartial'),
      batch.voidedCount > 0 &&
        t('slip.markVoidedCards', { done: batch.voidedCount, all: batch.cardCount }),
    ]),
    sections: present([
      {
        lines: [
          { label: t('slip.cardsSold'), value: countOf(batch) },
          { label: t('slip.amountEach'), value: money(batch.amountEach) },
          { label: t('slip.totalToCollect'), value: money(batch.total), strong: true },
        ],
      },
      failures(t('slip.notSold'), batch.results),
      particulars(till, batch),
    ]),
  };
}

export function batchVoidSlip(till: Till, batchVoid: BatchVoid): Slip {
  const total = showMoney(batchVoid.total, till.program.currency);
  return {
    ...letterhead(till, batchVoid.storeId),
    title: t('types.batchVoid'),
    marks: [t('slip.markVoid')],
    sections: present([
      {
        lines: [
          { label: t('slip.cardsVoided'), value: countOf(batchVoid) },
          { label: t('slip.amount'), value: total, strong: true },
          { label: t('slip.reason'), value: batchVoid.reason },
        ],
      },
      failures(t('slip.notVoided'), batchVoid.results),
      particulars(till, batchVoid),
    ]),
  };
}

export function asReprint(slip: Slip): Slip {
  return { ...slip, marks: [t('slip.markReprint'), ...slip.marks] };
}
