import {
  reconcileShift,
  showMoney,
  tallySchema,
  type PersonTotals,
  type PosFigures,
  type Shift,
  type ShiftTotals,
  type Tally,
} from '@giftcards/rules';
import { showTime, storeOf } from '../display';
import { i18n } from '../i18n';
import type { Workplace } from '../session/workplace';
import { letterhead } from './receiptSlips';
import { present, type Slip, type SlipLine, type SlipSection } from './slip';
import { typeLabel, voidLabel } from './typeLabels';

const { t } = i18n;

const ALWAYS_LISTED = ['sell', 'load', 'redeem', 'visit', 'rewardRedeem'];

/** The tallies among these figures, by type: the everyday ones, and any other that was used. */
function talliesIn(figures: object): [type: string, Tally][] {
  return Object.entries(figures).flatMap(([type, figure]) => {
    const { data: tally } = tallySchema.safeParse(figure);
    return tally && (ALWAYS_LISTED.includes(type) || tally.count > 0) ? [[type, tally]] : [];
  });
}

export function noteOn({ note }: Shift): string | undefined {
  return note ? t('day.note', { note }) : undefined;
}

/** The two parts are flagged on their own, since −$20 and +$20 add up to nothing. */
function reconciliation(shift: Shift, figures: PosFigures, currency: string): SlipSection | false {
  const verdict = reconcileShift(shift.totals, figures);
  if (!verdict.ok) return false;
  const { posGiftSales, posGiftRedeems, salesVariance, redeemsVariance, variance } = verdict.value;
  const difference = (label: string, cents: number): SlipLine => ({
    label,
    value: showMoney(cents, currency, { plus: true }),
    flagged: cents !== 0,
  });
  return {
    title: t('report.reconciliation'),
    lines: [
      { label: t('report.posSales'), value: showMoney(posGiftSales, currency) },
      difference(t('report.salesVariance'), salesVariance),
      { label: t('report.posRedeems'), value: showMoney(posGiftRedeems, currency) },
      difference(t('report.redeemsVariance'), redeemsVariance),
      { ...difference(t('report.variance'), variance), strong: true },
    ],
    text: noteOn(shift),
  };
}

export function personSection(person: PersonTotals, currency: string): SlipSection {
  const tally = (label: string, { count, amount }: Tally): SlipLine => ({
    label: `${label} (${count})`,
    value: showMoney(amount, currency),
  });
  return {
    title: person.userName,
    lines: present([
      tally(t('report.person.sales'), person.sales),
      tally(t('report.person.redemptions'), person.redemptions),
      person.cashOuts && tally(typeLabel('cashOut', { plural: true }), person.cashOuts),
      person.refunds && tally(typeLabel('refund', { plural: true }), person.refunds),
      { label: t('report.person.voids'), value: String(person.voids) },
      { label: t('report.person.approvals'), value: String(person.approvals) },
    ]),
  };
}

export function totalsSections(totals: ShiftTotals, currency: string): SlipSection[] {
  const money = (cents: number): string => showMoney(cents, currency);
  const tallyLine = (type: string, { count, amount }: Tally, voided = false): SlipLine => ({
    label: `${(voided ? voidLabel : typeLabel)(type, { plural: true })} (${count})`,
    value: type === 'rewardRedeem' ? '–' : money(voided ? -amount : amount),
  });
  const undone = talliesIn(totals.void).filter(([, { count }]) => count > 0);
  return [
    { lines: talliesIn(totals).map(([type, tally]) => tallyLine(type, tally)) },
    {
      title: `${t('types.plural.void')} (${totals.void.count})`,
      lines: undone.map(([type, tally]) => tallyLine(type, tally, true)),
    },
    {
      lines: [
        { label: t('report.netSales'), value: money(totals.netSales) },
        { label: t('report.netRedeems'), value: money(totals.netRedeems) },
        {
          label: t('report.liability'),
          value: showMoney(totals.liabilityChange, currency, { plus: true }),
          strong: true,
        },
      ],
    },
  ];
}

/** `figures` are the closed shift's own, those being typed, or null to leave reconciliation out. */
export function reportSlip(workplace: Workplace, shift: Shift, figures: PosFigures | null): Slip {
  const { currency } = workplace.program;
  const byWhom = (time: string, name: string | null): string =>
    `${showTime(time, 'full', storeOf(workplace, shift.storeId)?.timezone)}\n${name}`;

  const report: Slip = {
    ...letterhead(workplace, shift.storeId),
    title: t('report.slipTitle'),
    marks: present([shift.state === 'open' && t('report.markOpen')]),
    sections: present([
      {
        lines: present([
          shift.tabletName ? { label: t('report.tablet'), value: shift.tabletName } : null,
          { label: t('report.opened'), value: byWhom(shift.openedAt, shift.userName) },
          shift.closedAt !== null && {
            label: t('report.closed'),
            value: byWhom(shift.closedAt, shift.closedByName),
          },
          shift.approvedByName
            ? { label: t('slip.approvedBy'), value: shift.approvedByName }
            : null,
        ]),
      },
      ...totalsSections(shift.totals, currency),
      figures && reconciliation(shift, figures, currency),
      ...(shift.byUser ?? []).map((person) => personSection(person, currency)),
    ]),
  };
  // A report that says anything new is an original.
  return { ...report, identity: JSON.stringify([shift.id, report]) };
}

/** How the figures differ from the shift's; null if both lines agree, or one is still blank. */
export function describeDifference(
  totals: ShiftTotals,
  figures: PosFigures,
  currency: string,
): { headline: string; parts: string } | null {
  const verdict = reconcileShift(totals, figures);
  if (!verdict.ok) return null;
  const { variance, salesVariance, redeemsVariance } = verdict.value;
  if (salesVariance === 0 && redeemsVariance === 0) return null;
  const signed = (cents: number): string => showMoney(cents, currency, { plus: true });
  return {
    headline: t(variance === 0 ? 'report.notBalanced' : 'report.differs', {
      variance: signed(variance),
    }),
    parts: t('report.parts', { sales: signed(salesVariance), redeems: signed(redeemsVariance) }),
  };
}
