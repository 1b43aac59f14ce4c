import {
  balanceChangeOf,
  maskCard,
  movesPoints,
  showPoints,
  type HistoryRow,
} from '@giftcards/rules';
import { memo, type ReactElement } from 'react';
import { showTime, useMoney, useStoreTime } from '@/lib/display';
import { i18n } from '@/lib/i18n';
import {
  showPointsChange,
  showPointsOf,
  transactionTitle,
  unreadEntry,
} from '@/lib/print/receiptSlips';
import { present } from '@/lib/print/slip';
import { RecordRow } from './RecordRow';

/** In a card's own lists the store takes the place of the number, and a `statement` adds the balance. */
export type RowView = 'shift' | 'card' | 'statement';

interface Props {
  row: HistoryRow;
  chosen?: boolean;
  view?: RowView;
  onOpen?: (row: HistoryRow) => void;
}

const { t } = i18n;

const dotted = (parts: (string | false | null | undefined)[]): string => present(parts).join(' · ');
const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

export const TransactionRow = memo(function TransactionRow({
  row,
  chosen = false,
  view = 'shift',
  onOpen,
}: Props): ReactElement {
  const money = useMoney();
  const time = useStoreTime(row.storeId);
  const { wholeBatch, items, createdAt, storeTimezone, replacedByLast4, replacesLast4 } = row;
  const style = view === 'statement' ? 'full' : 'moment';
  const when = storeTimezone ? showTime(createdAt, style, storeTimezone) : time(createdAt, style);
  const cardCount = wholeBatch?.cardCount ?? 1;
  const inPoints = movesPoints(row);
  // A replacement changes no total of a shift, so there its figure has no sign.
  const unsigned = view === 'shift' && row.type === 'replace';
  const figure = inPoints
    ? unsigned
      ? showPointsOf(row)
      : showPointsChange(row.pointsDelta)
    : unsigned
      ? money(row.amount)
      : money(cardCount * balanceChangeOf(row), { plus: true });
  const after = inPoints ? showPoints(row.pointsAfter) : money(row.balanceAfter);
  const voidedCount = wholeBatch?.voidedCount ?? (row.voidedBy === null ? 0 : 1);
  const voided = voidedCount === cardCount;
  const cards = wholeBatch ? t('history.cards', { count: cardCount }) : maskCard(row.cardLast4);
  const title = wholeBatch
    ? t(row.type === 'void' ? 'types.batchVoid' : 'types.batch')
    : dotted([
        transactionTitle(row),
        row.rewardName ?? (inPoints && row.amount > 0 && money(row.amount)),
      ]);
  const mark = voided
    ? t('slip.markVoided')
    : voidedCount > 0
      ? t('history.someVoided', { count: voidedCount })
      : row.fromEarlierShift && t('history.earlierShift');
  return (
    <RecordRow
      title={title}
      details={present([
        items.map(({ name, qty }) => `${qty}\u00a0×\u00a0${name}`).join(' · '),
        dotted([view === 'shift' && cards, row.storeName, row.userName, unbroken(when)]),
        dotted([
          replacedByLast4 && t('afterSale.replace.replacedBy', { card: maskCard(replacedByLast4) }),
          replacesLast4 && t('afterSale.replace.replaces', { card: maskCard(replacesLast4) }),
          unreadEntry(row),
          row.approvedByName && t('history.approvedBy', { name: row.approvedByName }),
        ]),
      ])}
      figure={figure}
      beneath={view === 'statement' ? t('afterSale.history.running', { after }) : undefined}
      struck={voided}
      tag={mark ? { label: mark, tone: voided ? 'danger' : 'caution' } : null}
      chosen={chosen}
      onPress={onOpen && (() => onOpen(row))}
    />
  );
});
