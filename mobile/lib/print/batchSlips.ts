import { maskCard, showMoney, type BatchReply, type BatchVoid } from '@giftcards/rules';
import { i18n } from '../i18n';
import type { Workplace } from '../session/workplace';
import { particulars, receiptFrame } from './receiptSlips';
import { present, type Slip, type SlipSection } from './slip';

const { t } = i18n;

type PlacedCard = BatchVoid['results'][number];

/** "#7 •••• 0075". A void that version 1.0.0 stored does not know its cards' places. */
export function showPlacedCard({
  position,
  cardLast4,
}: Pick<PlacedCard, 'position' | 'cardLast4'>): string {
  const card = maskCard(cardLast4);
  return position === undefined ? card : `#${position}\u00a0 ${card}`;
}

/** The cards that a batch's void left sold. One that was void already is not among them. */
export function stillSold({ results }: BatchVoid): PlacedCard[] {
  return results.filter(({ ok, code }) => !ok && code !== 'already_voided');
}

function refused(title: string, cards: PlacedCard[]): SlipSection | false {
  const lines = cards.map((card) => ({ label: showPlacedCard(card), value: card.message ?? '' }));
  return lines.length > 0 && { title: `${title} (${lines.length})`, lines };
}

function endings(title: string, cards: PlacedCard[]): SlipSection | false {
  const text = cards.map((card) => card.cardLast4).join(', ');
  return cards.length > 0 && { title, lines: [], text };
}

export function batchSlip(workplace: Workplace, batch: BatchReply): Slip {
  const money = (cents: number): string => showMoney(cents, workplace.program.currency);
  const cards = batch.results.map((card, index) => ({ ...card, position: index + 1 }));
  const voided = new Set(batch.sales?.filter((sale) => sale.voided).map((sale) => sale.position));
  return {
    ...receiptFrame(workplace, batch),
    identity: batch.id,
    title: t('types.batch'),
    marks: present([
      batch.state === 'partial' && t('slip.markPartial'),
      batch.voidedCount > 0 &&
        t('slip.markVoidedCards', { done: batch.voidedCount, all: batch.cardCount }),
    ]),
    sections: present([
      {
        lines: [
          {
            label: t('slip.cardsSold'),
            value: t('slip.countOf', { done: batch.cardCount, all: cards.length }),
          },
          { label: t('slip.amountEach'), value: money(batch.amountEach) },
          { label: t('slip.totalToCollect'), value: money(batch.total), strong: true },
        ],
      },
      refused(
        t('slip.notSold'),
        cards.filter((card) => !card.ok),
      ),
      particulars(workplace, batch, [{ label: t('slip.reference'), value: batch.reference }]),
      endings(
        t('slip.cardsEnding'),
        cards.filter((card) => card.ok && !voided.has(card.position)),
      ),
      endings(
        t('slip.voidedSince'),
        cards.filter((card) => voided.has(card.position)),
      ),
    ]),
  };
}

export function batchVoidSlip(workplace: Workplace, batchVoid: BatchVoid): Slip {
  const { cardCount, results } = batchVoid;
  const left = stillSold(batchVoid);
  return {
    ...receiptFrame(workplace, batchVoid),
    identity: `${batchVoid.batchId} ${batchVoid.createdAt}`,
    title: t('types.batchVoid'),
    marks: present([t('slip.markVoid'), batchVoid.fromEarlierShift && t('slip.markEarlierShift')]),
    sections: present([
      {
        lines: [
          {
            label: t('slip.cardsVoided'),
            value: t('slip.countOf', { done: cardCount, all: cardCount + left.length }),
          },
          {
            label: t('slip.amount'),
            value: showMoney(batchVoid.total, workplace.program.currency),
            strong: true,
          },
          { label: t('slip.reason'), value: batchVoid.reason },
        ],
      },
      refused(t('slip.notVoided'), left),
      particulars(workplace, batchVoid, [{ label: t('slip.undoes'), value: batchVoid.reference }]),
      endings(
        t('slip.cardsEnding'),
        results.filter((card) => card.ok),
      ),
      endings(
        t('slip.alreadyVoid'),
        results.filter((card) => card.code === 'already_voided'),
      ),
    ]),
  };
}
