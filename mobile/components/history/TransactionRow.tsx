import { balanceChangeOf, maskCard, type Transaction } from '@giftcards/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Tag, Touchable } from '@/components/ui';
import { useMoney, useStoreTime } from '@/lib/display';
import { movesPoints, showPointsChange, transactionTitle } from '@/lib/print/receiptSlips';

interface Props {
  transaction: Transaction;
  chosen?: boolean;
  /** In one card's own list, the clerk's name takes the place of the number. */
  ofOneCard?: boolean;
  onOpen: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  chosen = false,
  ofOneCard = false,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useStoreTime(transaction.storeId);
  const voided = transaction.voidedBy !== null;
  const figure = movesPoints(transaction)
    ? showPointsChange(transaction.pointsDelta)
    : money(balanceChangeOf(transaction), { plus: true });
  const source = ofOneCard ? transaction.userName : maskCard(transaction.cardLast4);
  return (
    <Touchable
      testID="transaction-row"
      onPress={() => onOpen(transaction)}
      className={`min-h-16 flex-row items-center gap-3 border-t border-line px-5 web:focus-visible:-outline-offset-4 ${chosen ? 'bg-accent-tint' : 'bg-paper'}`}
    >
      <View className="flex-1">
        <AppText strong numberOfLines={1}>
          {transactionTitle(transaction)}
        </AppText>
        <AppText
          size="small"
          colour="ink-muted"
          numberOfLines={1}
        >{`${source} · ${time(transaction.createdAt)}`}</AppText>
      </View>
      {voided && <Tag tone="danger" label={t('slip.markVoided')} />}
      {transaction.fromEarlierShift && <Tag tone="caution" label={t('history.earlierShift')} />}
      <AppText
        size="lead"
        strong
        colour={voided ? 'ink-muted' : 'ink'}
        className={voided ? 'line-through' : ''}
      >
        {figure}
      </AppText>
    </Touchable>
  );
});
