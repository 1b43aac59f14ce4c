import type { Activity } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CounterKeys } from '@/components/counter/CounterKeys';
import { Remark } from '@/components/counter/Remark';
import { Covered } from '@/components/history/Covered';
import { RecordDetail } from '@/components/history/RecordDetail';
import { TransactionList } from '@/components/history/TransactionList';
import { PrintButton } from '@/components/receipt/PrintButton';
import { StaleMark } from '@/components/shell/Loaded';
import { balanceSlip } from '@/lib/print/balanceSlip';
import { fetchCard, useCardHistory } from '@/lib/reads/cards';
import { useOpenShift, useWorkplace } from '@/lib/session/workplace';
import { StepHeading } from './StepHeading';

/** Every transaction of the open card, at every store. */
export function CardHistory({ number }: { number: string }): ReactElement {
  const { t } = useTranslation();
  const workplace = useWorkplace();
  const { storeId } = useOpenShift();
  const read = useCardHistory(number);
  const [chosen, setChosen] = useState<Activity | null>(null);
  return (
    <>
      <CounterKeys to="scans" />
      <StepHeading
        title={t(chosen ? 'history.detail' : 'afterSale.errands.history')}
        onClose={chosen ? () => setChosen(null) : undefined}
      />
      <Remark />
      <Covered cover={chosen && <RecordDetail key={chosen.id} id={chosen.id} row={chosen} />}>
        <View className="flex-1 gap-2">
          <StaleMark read={read} />
          <TransactionList
            read={read}
            view="statement"
            empty={{ title: t('card.noRecent') }}
            onOpen={setChosen}
          />
          <PrintButton
            label={t('afterSale.history.print')}
            slip={async () => balanceSlip(workplace, storeId, await fetchCard(number))}
          />
        </View>
      </Covered>
    </>
  );
}
