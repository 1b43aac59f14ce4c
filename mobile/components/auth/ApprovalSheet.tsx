import type { Approval, Approver } from '@giftcards/rules';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shell/Loaded';
import { AppText, CommitButton, ListRow, Notice, Sheet, Wobble } from '@/components/ui';
import { useApprovers } from '@/lib/reads/staff';
import { useChosenStore } from '@/lib/session/workplace';
import { useApproval, type ApprovalQuestion } from '@/lib/writes/approval';
import { isInDoubt, useWrites } from '@/lib/writes/writeState';
import { useSecretEntry } from './useSecretEntry';

interface Props extends ApprovalQuestion {
  answer: ((approval: Approval | null) => void) | null;
}

function Secret({
  approver,
  what,
  problem,
  answer,
  onBack,
}: Props & { approver: Approver; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { userCode, displayName, hasPin } = approver;
  const busy = answer === null;
  const { entry, isReady, send } = useSecretEntry({
    hasPin,
    busy,
    sendsOnEnter: false,
    onSecret: (secret) => answer?.({ userCode, ...secret }),
  });
  const footer = (
    <>
      {problem && (
        <Wobble cause={problem}>
          <Notice text={problem.message} />
        </Wobble>
      )}
      <CommitButton
        large
        label={t('approval.approve')}
        detail={t('approval.as', { name: displayName })}
        busy={busy}
        disabled={!isReady}
        onPress={send}
      />
    </>
  );
  return (
    <Sheet
      title={what}
      cancelLabel={t('common.back')}
      onCancel={() => busy || onBack()}
      footer={footer}
    >
      {entry}
    </Sheet>
  );
}

function Question({ storeId, ...props }: Props & { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const read = useApprovers(storeId);
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const approver = read.data?.approvers.find(({ userCode }) => userCode === chosenCode);
  if (approver) return <Secret {...props} approver={approver} onBack={() => setChosenCode(null)} />;
  return (
    <Sheet
      icon={ShieldCheck}
      title={t('approval.title')}
      advice={props.why}
      onCancel={() => props.answer?.(null)}
    >
      <AppText role="status" size="lead" strong className="text-center">
        {props.what}
      </AppText>
      <Loaded read={read}>
        {({ approvers }) =>
          approvers.length === 0 ? (
            <Notice tone="caution" text={t('approval.nobody')} />
          ) : (
            approvers.map(({ userCode, displayName }) => (
              <ListRow key={userCode} title={displayName} onPress={() => setChosenCode(userCode)} />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** A manager approves one action on the clerk's screen, and the clerk stays signed in. */
export function ApprovalSheet(): ReactElement | null {
  const asked = useApproval((approval) => approval.asked);
  const inDoubt = useWrites(isInDoubt);
  const store = useChosenStore();
  return asked && store && !inDoubt ? <Question {...asked} storeId={store.id} /> : null;
}
