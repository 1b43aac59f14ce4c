import { MIN_PASSWORD_LENGTH } from '@giftcards/rules';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActionButton, Sheet } from '@/components/ui';
import { calls } from '@/lib/api/calls';
import { sendAsUser } from '@/lib/session/session';
import { useAttempt } from '@/lib/session/useAttempt';
import { AttemptProblem } from './AttemptProblem';
import { PasswordField, usePassword } from './PasswordField';

export function PasswordSheet({
  onClose,
}: {
  onClose: (isChanged: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [current, chosen, repeated] = [usePassword(), usePassword(), usePassword()];
  const chosenField = useRef<TextInput>(null);
  const repeatedField = useRef<TextInput>(null);
  const attempt = useAttempt();
  const [submitted, setSubmitted] = useState(false);
  const isFilled = [current, chosen, repeated].every(({ value }) => value !== '');
  const isShort = chosen.value.length < MIN_PASSWORD_LENGTH;
  const differs = chosen.value !== repeated.value;

  async function submit(): Promise<void> {
    setSubmitted(true);
    if (!isFilled || isShort || differs) return;
    const request = calls.changePassword({ password: current.value, newPassword: chosen.value });
    if (await attempt.run(() => sendAsUser(request))) onClose(true);
  }

  const footer = (
    <>
      <AttemptProblem attempt={attempt} />
      <ActionButton
        large
        label={t('password.save')}
        busy={attempt.busy}
        disabled={!isFilled || attempt.throttled}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet
      title={t('password.change')}
      advice={t('password.advice')}
      onCancel={() => onClose(false)}
      footer={footer}
    >
      <PasswordField
        first
        label={t('password.current')}
        text={current}
        onEnter={() => chosenField.current?.focus()}
      />
      <PasswordField
        ref={chosenField}
        label={t('password.chosen')}
        text={chosen}
        error={
          submitted && isShort ? t('password.short', { count: MIN_PASSWORD_LENGTH }) : undefined
        }
        onEnter={() => repeatedField.current?.focus()}
      />
      <PasswordField
        ref={repeatedField}
        label={t('password.repeated')}
        text={repeated}
        error={submitted && differs ? t('password.differs') : undefined}
        onEnter={submit}
      />
    </Sheet>
  );
}
