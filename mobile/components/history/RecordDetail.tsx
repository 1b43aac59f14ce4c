import type { HistoryRow } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { BatchDetail, BatchVoidDetail } from './BatchDetail';
import { Covered } from './Covered';
import { TransactionDetail } from './TransactionDetail';

interface Props {
  id: string;
  row?: HistoryRow;
}

/** What a row opens: a transaction, a batch or a batch's void. A batch and its sales open each other. */
export function RecordDetail({ id, row }: Props): ReactElement {
  const [batchId, setBatchId] = useState(row?.wholeBatch?.id);
  const [saleId, setSaleId] = useState<string | null>(null);
  if (row?.wholeBatch && row.type === 'void') return <BatchVoidDetail id={id} />;
  if (batchId === undefined) return <TransactionDetail id={id} known={row} onBatch={setBatchId} />;
  return (
    <Covered cover={saleId && <TransactionDetail id={saleId} onBatch={() => setSaleId(null)} />}>
      <BatchDetail id={batchId} onSale={setSaleId} />
    </Covered>
  );
}
