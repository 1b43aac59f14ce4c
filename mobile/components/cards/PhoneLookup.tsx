import { readPhone } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keypad, Notice, Readout } from '@/components/ui';
import { useDigitDraft, type DigitDraft } from '@/lib/entry/useDigitDraft';
import type { Burst } from '@/lib/reader/keyStream';
import { typedDigits } from '@/lib/reader/typedOrScanned';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { PhoneMatches } from './PhoneMatches';

const LONGEST = 11;

/** No area code starts with 1, so a leading 1 is the country's and ten more digits follow. */
function isComplete(digits: string): boolean {
  return digits.length >= (digits.startsWith('1') ? LONGEST : LONGEST - 1);
}

/** Null for keys that cannot be a phone number, and so are a scan. */
function phoneDigits(text: string): string | null {
  const digits = typedDigits(text);
  return digits !== null && digits.length <= LONGEST ? digits : null;
}

function showPhoneDraft(digits: string): string {
  const national = digits.replace(/^1/, '');
  const groups = [national.slice(0, 3), national.slice(3, 6), national.slice(6, 10)];
  return [digits.startsWith('1') ? '1' : '', ...groups].join(' ').trim();
}

interface Props {
  onCard: (number: string) => void;
  onScan: (burst: Burst) => void;
}

export function PhoneLookup({ onCard, onScan }: Props): ReactElement {
  const { t } = useTranslation();
  const [phone, setPhone] = useState<string | null>(null);
  const draft: DigitDraft<'invalid'> = useDigitDraft((digit) => take(draft.current() + digit));

  function take(digits: string, finished = false): void {
    if (!finished && !isComplete(digits)) return draft.set(digits);
    const found = readPhone(digits);
    setPhone(found);
    if (found) draft.set('');
    else draft.set(isComplete(digits) ? '' : digits, 'invalid');
  }

  function onBurst(burst: Burst): void {
    const digits = phoneDigits(burst.text);
    if (digits === null) return onScan(burst);
    setPhone(null);
    if (/\+\s*[02-9]/.test(burst.text)) draft.set('', 'invalid');
    else take((isComplete(digits) ? '' : draft.current()) + digits, burst.ending !== 'silence');
  }

  const typing = useKeyTarget(
    {
      onBurst,
      onErase: draft.keys.onErase,
      onEnter: () => phone === null && take(draft.current(), true),
    },
    { preview: (text) => phoneDigits(text) ?? '' },
  );

  if (phone !== null)
    return <PhoneMatches phone={phone} onCard={onCard} onBack={() => setPhone(null)} />;
  const shown = showPhoneDraft(draft.digits + typing);
  return (
    <>
      <Readout
        label={t('entry.phoneNumber')}
        text={shown}
        ghost={shown === '' ? t('entry.phoneHint') : ''}
        faulty={draft.fault !== null}
      />
      {draft.fault ? (
        <Notice text={t('entry.phoneInvalid')} />
      ) : (
        <Notice tone="neutral" text={t('entry.phoneAdvice')} />
      )}
      <Keypad
        {...draft.keys}
        cornerFace={t('keypad.clear')}
        cornerName={t('keypad.clear')}
        onCorner={draft.keys.onClear}
      />
    </>
  );
}
