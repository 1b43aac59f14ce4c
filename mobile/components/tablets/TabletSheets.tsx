import { MAX_TABLET_NAME_LENGTH } from '@giftcards/rules';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptProblem } from '@/components/auth/AttemptProblem';
import { ActionButton, CommitButton, Sheet, TextField } from '@/components/ui';
import { calls } from '@/lib/api/calls';
import type { Call } from '@/lib/api/http';
import { holdsScan } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';
import { rereadAll } from '@/lib/reads/readClient';
import { sendAsUser } from '@/lib/session/session';
import { useAttempt, type Attempt } from '@/lib/session/useAttempt';

interface Props {
  tablet: { id: string; name: string };
  onClose: () => void;
}

async function make(attempt: Attempt, call: Call<unknown>, onClose: () => void): Promise<void> {
  if (!(await attempt.run(() => sendAsUser(call)))) return;
  rereadAll();
  onClose();
}

export function RenameSheet({ tablet, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const text = useScanProofText(tablet.name, holdsScan);
  const attempt = useAttempt();
  const name = text.value.replace(/\s+/g, ' ').trim();
  const footer = (
    <>
      <AttemptProblem attempt={attempt} />
      <ActionButton
        large
        label={t('tablets.saveName')}
        busy={attempt.busy}
        disabled={name === ''}
        onPress={() => make(attempt, calls.renameTablet(tablet.id, name), onClose)}
      />
    </>
  );
  return (
    <Sheet
      title={t('tablets.renameTitle', { name: tablet.name })}
      advice={t('tablets.renameAdvice')}
      onCancel={onClose}
      footer={footer}
    >
      <TextField
        label={t('tablets.name')}
        error={text.droppedScan ? t('void.scanIgnored') : undefined}
        maxLength={MAX_TABLET_NAME_LENGTH}
        value={text.value}
        onChangeText={text.onChangeText}
        onSubmitEditing={text.onEnter}
      />
    </Sheet>
  );
}

export function SignOutSheet({ tablet, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { name } = tablet;
  const footer = (
    <>
      <AttemptProblem attempt={attempt} />
      <CommitButton
        large
        look="danger"
        label={t('tablets.signOut', { name })}
        busy={attempt.busy}
        onPress={() => make(attempt, calls.signOutTablet(tablet.id), onClose)}
      />
    </>
  );
  return (
    <Sheet
      icon={LogOut}
      tone="danger"
      title={t('tablets.signOutTitle', { name })}
      advice={t('tablets.signOutAdvice')}
      onCancel={onClose}
      footer={footer}
    />
  );
}
