import {
  balanceChangeOf,
  maskCard,
  movesPoints,
  type Activity,
  type HistoryRow,
} from '@giftcards/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney, useStoreTime } from '@/lib/display';
import { showPointsChange, transactionTitle, unreadEntry } from '@/lib/print/receiptSlips';
import { present } from '@/lib/print/slip';
import { RecordRow } from './RecordRow';

interface Props {
  row: HistoryRow & Activity;
  chosen?: boolean;
  /** In one card's own list, the store's name takes the place of the number. */
  ofOneCard?: boolean;
  onOpen?: (row: HistoryRow) => void;
}

const dotted = (parts: (string | false | null | undefined)[]): string => present(parts).join(' · ');
const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

export const TransactionRow = memo(function TransactionRow({
  row,
  chosen = false,
  ofOneCard = false,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useStoreTime(row.storeId);
  const { wholeBatch, items } = row;
  const cardCount = wholeBatch?.cardCount ?? 1;
  const voidedCount = wholeBatch?.voidedCount ?? (row.voidedBy === null ? 0 : 1);
  const voided = voidedCount === cardCount;
  const cards = wholeBatch ? t('history.cards', { count: cardCount }) : maskCard(row.cardLast4);
  const title = wholeBatch
    ? t(row.type === 'void' ? 'types.batchVoid' : 'types.batch')
    : dotted([transactionTitle(row), row.rewardName ?? (movesPoints(row) && money(row.amount))]);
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
        dotted([ofOneCard ? row.storeName : cards, row.userName, unbroken(time(row.createdAt))]),
        dotted([
          unreadEntry(row),
          row.approvedByName && t('history.approvedBy', { name: row.approvedByName }),
        ]),
      ])}
      figure={
        movesPoints(row)
          ? showPointsChange(row.pointsDelta)
          : money(cardCount * balanceChangeOf(row), { plus: true })
      }
      struck={voided}
      tag={mark ? { label: mark, tone: voided ? 'danger' : 'caution' } : null}
      chosen={chosen}
      onPress={onOpen && (() => onOpen(row))}
    />
  );
});
