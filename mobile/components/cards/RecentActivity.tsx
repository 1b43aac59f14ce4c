import type { Activity, Transaction } from '@giftcards/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '@/components/history/TransactionRow';
import { AppText, Panel } from '@/components/ui';
import { storeOf } from '@/lib/display';
import { useWorkplace } from '@/lib/session/workplace';

function openTransaction({ id }: Transaction): void {
  router.push({ pathname: '/transaction', params: { id } });
}

export function RecentActivity({
  title,
  transactions,
}: {
  title: string;
  transactions: Activity[];
}): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  return (
    <Panel flush className="grow">
      <AppText role="heading" aria-level={2} strong className="px-5 py-3">
        {title}
      </AppText>
      {transactions.length === 0 && (
        <AppText colour="ink-muted" className="px-5 pb-4">
          {t('card.noRecent')}
        </AppText>
      )}
      {transactions.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          view="card"
          row={transaction}
          // The server opens a transaction only to its own store's staff.
          onOpen={storeOf(workplace, transaction.storeId) && openTransaction}
        />
      ))}
    </Panel>
  );
}
