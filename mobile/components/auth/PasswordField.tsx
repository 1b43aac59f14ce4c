import { MAX_PASSWORD_LENGTH } from '@giftcards/rules';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { RoundButton, TextField } from '@/components/ui';
import { holdsScannedCard } from '@/lib/reader/typedOrScanned';
import { useScanProofText, type ScanProofText } from '@/lib/reader/useScanProofText';

/** A card that is scanned into a password is dropped, and so spends no attempt. */
export const usePassword = (): ScanProofText => useScanProofText('', holdsScannedCard);

interface Props {
  text: ScanProofText;
  label?: string;
  error?: string;
  /** It takes the focus when it appears. */
  first?: boolean;
  onEnter?: () => void;
  ref?: Ref<TextInput | null>;
}

export function PasswordField({ text, label, error, first, onEnter, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current);
  // `autoFocus` reports back too late to keep the key catcher from taking the focus.
  useEffect(() => {
    if (first) input.current?.focus();
  }, [first]);
  return (
    <TextField
      ref={input}
      label={label ?? t('signIn.password')}
      error={text.droppedScan ? t('signIn.scanDropped') : error}
      value={text.value}
      onChangeText={text.onChangeText}
      onSubmitEditing={() => text.onEnter() === 'typed' && onEnter?.()}
      autoCapitalize="none"
      // The tablet is shared, so it should not offer one person's password to the next.
      autoComplete="off"
      maxLength={MAX_PASSWORD_LENGTH}
      enterKeyHint={onEnter ? 'go' : 'done'}
      secureTextEntry={!revealed}
      // A browser selects a moment later, which would take in a quick typist's first keys.
      selectTextOnFocus={text.value !== ''}
      trailing={
        <RoundButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
