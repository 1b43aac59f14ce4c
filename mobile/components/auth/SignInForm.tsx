import { foldCode, MAX_CODE_LENGTH, signInRequest } from '@giftcards/rules';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ActionButton, AppText, TextField } from '@/components/ui';
import { holdsCard } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';
import { signIn } from '@/lib/session/session';
import { useAttempt } from '@/lib/session/useAttempt';
import { usePreferences } from '@/lib/storage/preferences';
import { AttemptProblem } from './AttemptProblem';
import { PasswordField, usePassword } from './PasswordField';

const CODES = ['merchantCode', 'userCode'] as const;
const FIELDS = [...CODES, 'password'] as const;
type Field = (typeof FIELDS)[number];

/** `takesFocus` is false where the on-screen keyboard would cover another way in. */
export function SignInForm({ takesFocus }: { takesFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const remembered = usePreferences((preferences) => preferences.merchantCode);
  const texts = {
    merchantCode: useScanProofText(remembered, holdsCard),
    userCode: useScanProofText('', holdsCard),
    password: usePassword(),
  };
  const inputs = useRef<Partial<Record<Field, TextInput | null>>>({});
  const [first] = useState(() => takesFocus && CODES.find((field) => texts[field].value === ''));
  // `autoFocus` reports back too late to keep the key catcher from taking the focus.
  useEffect(() => {
    if (first) inputs.current[first]?.focus();
  }, [first]);
  const [submitted, setSubmitted] = useState(false);
  const credentials = {
    merchantCode: texts.merchantCode.value.trim(),
    userCode: texts.userCode.value.trim(),
    password: texts.password.value,
  };
  const attempt = useAttempt(CODES.map((field) => foldCode(credentials[field])).join(' '));
  const isMissing = (field: Field): boolean =>
    !signInRequest.shape[field].safeParse(credentials[field]).success;

  async function submit(): Promise<void> {
    setSubmitted(true);
    const missing = FIELDS.find(isMissing);
    if (missing || !(await attempt.run(() => signIn(credentials))))
      inputs.current[missing ?? 'password']?.focus();
  }

  function errorOf(field: Field): string | undefined {
    if (texts[field].droppedScan) return t('signIn.scanDropped');
    return submitted && isMissing(field) ? t(`signIn.missing.${field}`) : undefined;
  }

  return (
    <View className="gap-3">
      {CODES.map((field, at) => (
        <TextField
          key={field}
          ref={(input) => void (inputs.current[field] = input)}
          label={t(`signIn.${field}`)}
          error={errorOf(field)}
          value={texts[field].value}
          onChangeText={texts[field].onChangeText}
          onSubmitEditing={() =>
            texts[field].onEnter() === 'typed' &&
            inputs.current[CODES[at + 1] ?? 'password']?.focus()
          }
          autoFocus={field === first}
          autoCapitalize="none"
          autoComplete="off"
          maxLength={MAX_CODE_LENGTH}
          enterKeyHint="next"
        />
      ))}
      <PasswordField
        ref={(input) => void (inputs.current.password = input)}
        text={texts.password}
        error={errorOf('password')}
        onEnter={submit}
      />
      <AttemptProblem attempt={attempt} />
      <ActionButton
        large
        label={t('signIn.submit')}
        busy={attempt.busy}
        disabled={attempt.throttled}
        onPress={submit}
      />
      <AppText size="small" colour="ink-muted" className="text-center">
        {t('signIn.forgotten')}
      </AppText>
    </View>
  );
}
