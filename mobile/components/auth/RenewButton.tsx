import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Sheet } from '@/components/ui';
import { signIn } from '@/lib/session/session';
import { useWorkplace } from '@/lib/session/workplace';
import { useAttempt } from '@/lib/session/useAttempt';
import { AttemptProblem } from './AttemptProblem';
import { PasswordField, usePassword } from './PasswordField';

function RenewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { merchant, user } = useWorkplace().identity;
  const password = usePassword();
  const attempt = useAttempt();
  const login = { merchantCode: merchant.code, userCode: user.userCode, password: password.value };

  async function submit(): Promise<void> {
    if (login.password !== '' && (await attempt.run(() => signIn(login)))) onClose();
  }

  const footer = (
    <>
      <AttemptProblem attempt={attempt} />
      <ActionButton
        large
        label={t('signIn.submit')}
        busy={attempt.busy}
        disabled={login.password === '' || attempt.throttled}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet
      icon={ShieldCheck}
      title={t('renew.title')}
      advice={t('renew.advice')}
      onCancel={onClose}
      footer={footer}
    >
      <PasswordField first text={password} onEnter={submit} />
    </Sheet>
  );
}

/** The same person signs in again over the current screen, before their session runs out. */
export function RenewButton(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        look="outlined"
        icon={ShieldCheck}
        label={t('renew.button')}
        onPress={() => setAsking(true)}
      />
      {asking && <RenewSheet onClose={() => setAsking(false)} />}
    </>
  );
}
