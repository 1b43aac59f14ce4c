import type { UnlockRequest } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui';
import { PasswordField, usePassword } from './PasswordField';
import { PinPad, usePinDraft } from './PinPad';

interface Options {
  hasPin: boolean;
  /** Nothing is taken while the last answer is on its way. */
  busy: boolean;
  /** Enter may send it. It never may where it would move money. */
  sendsOnEnter: boolean;
  onSecret: (secret: UnlockRequest) => void;
}

interface SecretEntry {
  entry: ReactElement;
  method: 'pin' | 'password';
  isReady: boolean;
  send: () => void;
}

const METHODS = ['pin', 'password'] as const;

/** Asks for a PIN where the person has one, with their password always offered instead. */
export function useSecretEntry({ hasPin, busy, sendsOnEnter, onSecret }: Options): SecretEntry {
  const { t } = useTranslation();
  const [preferred, setPreferred] = useState<SecretEntry['method']>('pin');
  const method = hasPin ? preferred : 'password';
  const pin = usePinDraft();
  const password = usePassword();

  function send(): void {
    const digits = method === 'pin' ? pin.take() : null;
    if (busy) return;
    if (digits !== null) onSecret({ pin: digits });
    else if (method === 'password' && password.value !== '') onSecret({ password: password.value });
  }

  const onEnter = sendsOnEnter ? send : undefined;
  const entry = (
    <>
      {hasPin && (
        <Segments
          label={t('pin.method')}
          options={METHODS.map((value) => ({ value, label: t(`pin.methods.${value}`) }))}
          value={method}
          onChange={setPreferred}
        />
      )}
      {method === 'pin' ? (
        <PinPad draft={pin} onWhole={send} onEnter={onEnter} />
      ) : (
        <PasswordField first text={password} onEnter={onEnter} />
      )}
    </>
  );
  return { entry, method, send, isReady: method === 'pin' ? pin.isWhole : password.value !== '' };
}
