import { maskCard, movesPoints, showMoney, showPoints } from '@giftcards/rules';
import type { Activity, HistoryRow, Transaction } from '@giftcards/rules';
import { showTime, storeOf, type TimeStyle } from '../display';
import { i18n } from '../i18n';
import type { Workplace } from '../session/workplace';
import { present, type Slip, type SlipLine, type SlipSection } from './slip';
import { typeLabel, voidLabel } from './typeLabels';

const { t } = i18n;

export function letterhead(
  workplace: Workplace,
  storeId: string,
): Pick<Slip, 'heading' | 'subheading'> {
  return { heading: workplace.program.name, subheading: storeOf(workplace, storeId)?.name ?? '' };
}

/** A store that is not one of the user's is known only by what its transaction says. */
type Place = Pick<Activity, 'storeId' | 'storeName' | 'storeTimezone'>;

/** The head and foot of a slip that a guest takes away. */
export function receiptFrame(
  workplace: Workplace,
  { storeId, storeName }: Place,
): Pick<Slip, 'heading' | 'subheading' | 'address' | 'footer'> {
  return {
    ...letterhead(workplace, storeId),
    ...(storeName && { subheading: storeName }),
    address: storeOf(workplace, storeId)?.address,
    footer: workplace.program.receiptFooter,
  };
}

export function transactionTitle({ type, voidsType }: Transaction): string {
  return voidsType ? voidLabel(voidsType) : typeLabel(type);
}

/** What a redemption left to be paid another way. */
export function remainderOf({ amountDue, amount, voidedBy }: Transaction): number {
  return amountDue === null || voidedBy !== null ? 0 : Math.max(0, amountDue - amount);
}

/** How the card was named, if no camera or reader read it. */
export function unreadEntry({ entry }: Transaction): string | null {
  return entry === 'typed' || entry === 'phone' ? t(`slip.entry.${entry}`) : null;
}

export function showPointsChange(points: number): string {
  return (points < 0 ? '−' : '+') + showPoints(Math.abs(points));
}

/** A replacement moves points, and changes nobody's. */
export function showPointsOf({ type, pointsDelta }: Transaction): string {
  return type === 'replace' ? showPoints(Math.abs(pointsDelta)) : showPointsChange(pointsDelta);
}

function storeTime(
  workplace: Workplace,
  { storeId, storeTimezone }: Place,
  time: string,
  style: TimeStyle = 'full',
): string {
  // The operator's entries are of no store.
  const store =
    storeOf(workplace, storeId || (workplace.shift?.storeId ?? '')) ?? workplace.identity.stores[0];
  return showTime(time, style, storeTimezone ?? store?.timezone);
}

/** Whose register a void must be corrected on, if it is not the voider's own. */
export function otherRegister(
  workplace: Workplace,
  booked: Place & Pick<Transaction, 'otherShift'>,
): string | null {
  const { otherShift } = booked;
  if (!otherShift) return null;
  const time = storeTime(workplace, booked, otherShift.openedAt, 'moment');
  const tablet = otherShift.tabletName ?? t('shifts.otherTablet');
  return t('slip.otherShift', { name: otherShift.userName, tablet, time });
}

type Booked = Place & Pick<Transaction, 'createdAt' | 'userName' | 'otherShift' | 'approvedByName'>;

/** When, by whom and on which register, and then `references`. */
export function particulars(
  workplace: Workplace,
  booked: Booked,
  references: SlipLine[],
): SlipSection {
  const register = otherRegister(workplace, booked);
  return {
    lines: present([
      { label: t('slip.time'), value: storeTime(workplace, booked, booked.createdAt) },
      { label: t('slip.clerk'), value: booked.userName },
      booked.approvedByName ? { label: t('slip.approvedBy'), value: booked.approvedByName } : null,
      register !== null && { label: t('slip.register'), value: register },
      ...references,
    ]),
  };
}

/** Either side of a replacement reads the same. */
function replacementLines(transaction: Transaction, currency: string): SlipLine[] {
  const { cardLast4, replacesLast4, replacedByLast4, amount, pointsDelta } = transaction;
  const moved = (label: string, value: string): SlipLine => ({ label, value, strong: true });
  return present([
    { label: t('afterSale.replace.oldCard'), value: maskCard(replacesLast4 ?? cardLast4) },
    { label: t('afterSale.replace.newCard'), value: maskCard(replacedByLast4 ?? cardLast4) },
    !movesPoints(transaction) &&
      moved(t('afterSale.replace.moneyMoved'), showMoney(amount, currency)),
    pointsDelta !== 0 &&
      moved(t('afterSale.replace.pointsMoved'), showPoints(Math.abs(pointsDelta))),
  ]);
}

export function transactionSlip(workplace: Workplace, transaction: HistoryRow): Slip {
  const money = (cents: number): string => showMoney(cents, workplace.program.currency);
  const { amount, items, reason, rewardName, voided, voidsReference } = transaction;
  const { refundsReference, refundable = amount } = transaction;
  const remainder = remainderOf(transaction);
  const entered = unreadEntry(transaction);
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
        refundable < amount && {
          label: t('afterSale.refund.refunded'),
          value: money(amount - refundable),
        },
      ];
  const onCard = [
    { label: t('slip.card'), value: maskCard(transaction.cardLast4) },
    entered !== null && { label: t('slip.entered'), value: entered },
    ...outcome,
  ];
  return {
    ...receiptFrame(workplace, transaction),
    identity: transaction.id,
    title: transactionTitle(transaction),
    marks: present([
      transaction.type === 'void' && t('slip.markVoid'),
      transaction.fromEarlierShift && t('slip.markEarlierShift'),
      transaction.voidedBy !== null && t('slip.markVoided'),
    ]),
    sections: present([
      {
        lines: present([
          ...(transaction.type === 'replace'
            ? replacementLines(transaction, workplace.program.currency)
            : onCard),
          reason !== null && { label: t('slip.reason'), value: reason },
        ]),
      },
      voided && {
        lines: [
          { label: t('slip.voidedBy'), value: voided.userName },
          { label: t('slip.reason'), value: voided.reason },
          {
            label: t('slip.voidTime'),
            value: storeTime(workplace, transaction, voided.createdAt),
          },
          { label: t('slip.voidReference'), value: voided.reference },
        ],
      },
      items.length > 0 && {
        title: t('slip.products'),
        lines: items.map(({ name, qty }) => ({ label: name, value: `× ${qty}` })),
      },
      particulars(
        workplace,
        transaction,
        present([
          { label: t('slip.reference'), value: transaction.reference },
          voidsReference ? { label: t('slip.undoes'), value: voidsReference } : null,
          refundsReference ? { label: t('afterSale.refund.of'), value: refundsReference } : null,
        ]),
      ),
    ]),
  };
}
