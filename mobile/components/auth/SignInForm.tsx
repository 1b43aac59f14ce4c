import { MAX_CODE_LENGTH, MAX_PASSWORD_LENGTH, signInRequest } from '@giftcards/rules';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ActionButton, Notice, RoundButton, TextField, Wobble } from '@/components/ui';
import { holdsCard, holdsStripe } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';
import { useSignInAttempt } from '@/lib/session/useSignInAttempt';
import { usePreferences } from '@/lib/storage/preferences';

const FIELDS = ['merchantCode', 'userCode', 'password'] as const;
type Field = (typeof FIELDS)[number];

interface Props {
  /** A hand-over stays within the merchant, so it does not ask for the code. */
  merchantCode?: string;
  userCode?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ merchantCode, userCode = '', onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const remembered = usePreferences((preferences) => preferences.merchantCode);
  const texts = {
    merchantCode: useScanProofText(merchantCode ?? remembered, holdsCard),
    userCode: useScanProofText(userCode, holdsCard),
    password: useScanProofText('', holdsStripe),
  };
  const inputs = useRef<Partial<Record<Field, TextInput | null>>>({});
  const [firstBlank] = useState(() => FIELDS.find((field) => texts[field].value === ''));
  // `autoFocus` reports back too late to keep the key catcher from taking the focus.
  useEffect(() => {
    if (firstBlank) inputs.current[firstBlank]?.focus();
  }, [firstBlank]);
  const [submitted, setSubmitted] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const credentials = {
    merchantCode: texts.merchantCode.value.trim(),
    userCode: texts.userCode.value.trim(),
    password: texts.password.value,
  };
  const attempt = useSignInAttempt(credentials);
  const isMissing = (field: Field): boolean =>
    !signInRequest.shape[field].safeParse(credentials[field]).success;

  async function submit(): Promise<void> {
    setSubmitted(true);
    const missing = FIELDS.find(isMissing);
    if (!missing && (await attempt.submit())) onSignedIn?.();
    else inputs.current[missing ?? 'password']?.focus();
  }

  function onEnter(field: Field): void {
    if (texts[field].isScanning()) return;
    const next = FIELDS[FIELDS.indexOf(field) + 1];
    if (next) inputs.current[next]?.focus();
    else void submit();
  }

  function errorOf(field: Field): string | undefined {
    if (texts[field].droppedScan) return t('signIn.scanDropped');
    return submitted && isMissing(field) ? t(`signIn.missing.${field}`) : undefined;
  }

  const reveal = (
    <RoundButton
      icon={revealed ? EyeOff : Eye}
      label={t(revealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );

  return (
    <View className="gap-3">
      {FIELDS.slice(merchantCode === undefined ? 0 : 1).map((field) => {
        const secret = field === 'password';
        return (
          <TextField
            key={field}
            ref={(input) => void (inputs.current[field] = input)}
            label={t(`signIn.${field}`)}
            error={errorOf(field)}
            value={texts[field].value}
            onChangeText={texts[field].onChangeText}
            onSubmitEditing={() => onEnter(field)}
            autoFocus={field === firstBlank}
            autoCapitalize="none"
            // The tablet is shared, so it should not offer one person's password to the next.
            autoComplete="off"
            maxLength={secret ? MAX_PASSWORD_LENGTH : MAX_CODE_LENGTH}
            enterKeyHint={secret ? 'go' : 'next'}
            secureTextEntry={secret && !revealed}
            // A browser selects a moment later, which would take in a quick typist's first keys.
            selectTextOnFocus={secret && credentials.password !== ''}
            trailing={secret && reveal}
          />
        );
      })}
      {attempt.problem !== null && (
        <Wobble cause={attempt.failure}>
          <Notice text={attempt.problem} />
        </Wobble>
      )}
      <ActionButton
        large
        label={t('signIn.submit')}
        busy={attempt.busy}
        disabled={attempt.throttled}
        onPress={submit}
      />
    </View>
  );
}
