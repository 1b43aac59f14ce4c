import { maskCard } from '@giftcards/rules';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CommitButton } from '@/components/ui';
import { leftOf, paidOf, unpaid } from '@/lib/counter/bill';
import { send, useCounter } from '@/lib/counter/store';
import { useMoney } from '@/lib/display';
import { useTransaction } from '@/lib/reads/records';

/** A payment may be voided or refunded, here or on another tablet. */
function PaymentWatch({ id }: { id: string }): null {
  const payment = useTransaction(id).data;
  const isVoided = Boolean(payment?.voidedBy);
  const refunded = payment?.refundable === undefined ? null : payment.amount - payment.refundable;
  useEffect(() => {
    if (isVoided) send({ type: 'paymentUndone', id, undoing: { voided: true } });
    else if (refunded !== null) send({ type: 'paymentUndone', id, undoing: { refunded } });
  }, [id, isVoided, refunded]);
  return null;
}

/** The bill, what has been paid and what is left, for as long as any is left. */
export function BillBar(): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  const bill = useCounter((counter) => counter.bill);
  const onReceipt = useCounter((counter) => counter.result !== null);
  if (!bill) return null;
  const standing = bill.payments.filter(({ voided }) => !voided);
  const watches = standing.map(({ id }) => <PaymentWatch key={id} id={id} />);
  if (!unpaid(bill)) return <>{watches}</>;
  const figures = {
    total: money(bill.total),
    paid: money(paidOf(bill)),
    card: maskCard(standing[0]?.last4 ?? ''),
  };
  return (
    <View
      role="region"
      aria-label={t('bill.name')}
      className="flex-row items-center gap-3 rounded-2xl bg-caution-tint px-4 py-2"
    >
      <View role="status" className="flex-1">
        <AppText size="lead" strong colour="caution">
          {t('bill.left', { amount: money(leftOf(bill)) })}
        </AppText>
        <AppText size="small" colour="ink-soft">
          {t(`bill.${(['unpaid', 'paidBy'] as const)[standing.length] ?? 'paid'}`, figures)}
        </AppText>
      </View>
      {!onReceipt && (
        <CommitButton
          look="outlined"
          label={t('common.done')}
          onPress={() => send({ type: 'done' })}
        />
      )}
      {watches}
    </View>
  );
}
