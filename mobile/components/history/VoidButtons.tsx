import {
  maskCard,
  voidDeadline,
  voidObstacle,
  type BatchReply,
  type ShownRefusal,
  type Role,
  type Transaction,
  type VoidTarget,
} from '@giftcards/rules';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice } from '@/components/ui';
import { changes, type WriteResult, type Change } from '@/lib/api/calls';
import { useServerNow } from '@/lib/api/serverClock';
import { useMoney, useStoreTime } from '@/lib/display';
import { transactionTitle } from '@/lib/print/receiptSlips';
import { useWorkplace } from '@/lib/session/workplace';
import { useChange } from '@/lib/writes/useChange';
import { BatchVoidSheet } from './BatchVoidSheet';
import { VoidSheet, type Shown, type VoidAsking } from './VoidSheet';

interface Props {
  label: string;
  sheet: (asking: VoidAsking) => ReactElement;
  target: VoidTarget;
  /** Why not, beyond what the tablet can work out from `target`. */
  otherObstacle: string | null;
  /** Why a clerk needs a manager for it, whichever shift it is on. */
  managersOnly?: string;
  toChange: (shiftId: string, reason: string, cardCount?: number) => Change<WriteResult>;
}

/** Void, or the reason why not, with a manager's approval where a clerk needs one. */
function VoidControl(props: Props): ReactElement {
  const { t } = useTranslation();
  const { identity, shift, program } = useWorkplace();
  const time = useStoreTime();
  const change = useChange();
  const now = new Date(useServerNow(5000));
  const [asking, setAsking] = useState(false);
  const { voidWindowMinutes } = program;

  function obstacleFor(role: Role): string | null {
    if (!shift) return t('void.needsShift');
    const voider = { role, shiftId: shift.id, storeId: shift.storeId, voidWindowMinutes, now };
    return (
      voidObstacle(props.target, voider)?.message ??
      (role === 'clerk' ? props.managersOnly : null) ??
      null
    );
  }

  const obstacle = obstacleFor('manager') ?? change.blocked ?? props.otherObstacle;
  const needsManager = obstacleFor(identity.role);
  const deadline = time(voidDeadline(props.target.createdAt, voidWindowMinutes).getTime());

  function confirm(reason: string, { summary, cardCount }: Shown): void {
    setAsking(false);
    const what = t('approval.void', { summary, reason });
    if (shift)
      void change.submit(props.toChange(shift.id, reason, cardCount), { what, needsManager });
  }

  return (
    <>
      {change.refusal !== null ? (
        <Notice text={change.refusal} advice={t('writes.nothingChanged')} />
      ) : (
        obstacle !== null && <Notice tone="neutral" text={obstacle} />
      )}
      <ActionButton
        look="outlined"
        icon={Undo2}
        label={props.label}
        detail={obstacle === null && needsManager !== null ? t('approval.needed') : undefined}
        disabled={obstacle !== null}
        busy={change.busy}
        onPress={() => setAsking(true)}
      />
      {asking && props.sheet({ deadline, onConfirm: confirm, onCancel: () => setAsking(false) })}
    </>
  );
}

export function VoidButton({
  transaction,
  serverRefusal,
}: {
  transaction: Transaction;
  serverRefusal?: ShownRefusal | null;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { id, amount, cardLast4, rewardName } = transaction;
  const summary = [
    transactionTitle(transaction),
    rewardName ?? money(amount),
    maskCard(cardLast4),
  ].join(' · ');
  return (
    <VoidControl
      label={t('void.button')}
      sheet={(asking) => <VoidSheet {...asking} title={t('void.title')} summary={summary} />}
      target={transaction}
      otherObstacle={serverRefusal?.message ?? null}
      toChange={(shiftId, reason) =>
        changes.transact({ type: 'void', shiftId, voidsTxnId: id, reason })
      }
    />
  );
}

export function VoidBatchButton({ batch }: { batch: BatchReply }): ReactElement {
  const { t } = useTranslation();
  return (
    <VoidControl
      label={t('void.batchButton')}
      sheet={(asking) => <BatchVoidSheet {...asking} batchId={batch.id} />}
      target={{
        ...batch,
        type: 'sell',
        voidedBy: batch.voidedCount === batch.cardCount ? batch.id : null,
      }}
      otherObstacle={batch.voidable?.cardCount === 0 ? t('void.batchSpent') : null}
      managersOnly={t('void.batchManagersOnly')}
      toChange={(shiftId, reason, cardCount) =>
        changes.voidBatch(batch.id, { shiftId, reason, cardCount })
      }
    />
  );
}
