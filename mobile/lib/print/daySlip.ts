import { showMoney, type Shift, type StoreDayReply } from '@giftcards/rules';
import { serverNow } from '../api/serverClock';
import { dateAt, showTime, storeOf } from '../display';
import { i18n } from '../i18n';
import type { Workplace } from '../session/workplace';
import { letterhead } from './receiptSlips';
import { describeDifference, noteOn, personSection, totalsSections } from './reportSlip';
import { present, type Slip, type SlipSection } from './slip';

const { t } = i18n;

function shiftSection(workplace: Workplace, shift: Shift, date: string): SlipSection {
  const { currency } = workplace.program;
  const zone = storeOf(workplace, shift.storeId)?.timezone;
  const { openedAt, closedAt, totals } = shift;
  const isOnDay = (time: string): boolean => dateAt(time, zone) === date;
  const when = (time: string): string => showTime(time, isOnDay(time) ? 'time' : 'moment', zone);
  const difference = closedAt === null ? null : describeDifference(totals, shift, currency);
  const spans = ![openedAt, closedAt ?? new Date(serverNow()).toISOString()].every(isOnDay);
  const text = present([difference?.parts, noteOn(shift), spans && t('day.spans')]).join('\n');
  return {
    title: `${shift.tabletName ?? shift.userName} · ${when(openedAt)} – ${closedAt === null ? t('shifts.open') : when(closedAt)}`,
    lines: present([
      { label: t('report.netSales'), value: showMoney(totals.netSales, currency) },
      { label: t('report.netRedeems'), value: showMoney(totals.netRedeems, currency) },
      shift.variance !== null && {
        label: t('report.variance'),
        value: showMoney(shift.variance, currency, { plus: true }),
        flagged: difference !== null,
      },
    ]),
    text: text || undefined,
  };
}

/** It has no identity: it is a summary to print as often as wanted, and no copy is marked. */
export function daySlip(workplace: Workplace, day: StoreDayReply): Slip {
  const { currency } = workplace.program;
  return {
    ...letterhead(workplace, day.storeId),
    title: showTime(day.date, 'day', 'UTC'),
    marks: present([day.shifts.some(({ state }) => state === 'open') && t('day.markOpen')]),
    sections: [
      ...totalsSections(day.totals, currency),
      ...day.shifts.map((shift) => shiftSection(workplace, shift, day.date)),
      ...day.byUser.map((person) => personSection(person, currency)),
    ],
  };
}
