import { MIN_CARD_DIGITS } from '@giftcards/rules';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Keypad, Readout } from '@/components/ui';
import type { CardNumberDraft } from '@/lib/entry/useCardNumberDraft';
import { keyStream } from '@/lib/reader/keyStream';
import { CardFault } from './CardFault';

function paste(): void {
  // A clipboard that is withheld reads as an empty one, which card entry explains.
  getStringAsync().then(keyStream.paste, () => keyStream.paste(''));
}

interface Props {
  draft: CardNumberDraft;
  label: string;
  submitLabel: string;
}

export function NumberEntry({ draft, label, submitLabel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Readout
        label={label}
        text={draft.shown}
        ghost={draft.shown === '' ? t('entry.cardHint') : ''}
        faulty={draft.fault !== null}
      />
      <CardFault fault={draft.fault} />
      <Keypad
        {...draft.keys}
        cornerFace={t('keypad.paste')}
        cornerName={t('keypad.paste')}
        onCorner={paste}
      />
      <ActionButton
        large
        label={submitLabel}
        disabled={draft.digitCount < MIN_CARD_DIGITS}
        onPress={draft.submit}
      />
    </>
  );
}
