import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Remark } from '@/components/counter/Remark';
import { ActionButton, Keypad, Readout } from '@/components/ui';
import {
  fitsACard,
  isLongEnough,
  isWholePhone,
  showCardDraft,
  showPhoneDraft,
} from '@/lib/counter/cardEntry';
import { COUNTER_KEYS, send, useCounter } from '@/lib/counter/store';
import { keyStream } from '@/lib/reader/keyStream';
import { useKeysAre } from '@/lib/reader/useKeyTarget';
import { useWorkplace } from '@/lib/session/workplace';

type Sought = 'number' | 'phone';

function paste(): void {
  // A clipboard that is withheld reads as an empty one, which card entry explains.
  getStringAsync().then(keyStream.paste, () => keyStream.paste(''));
}

const onDigit = (digit: string): void => send({ type: 'digit', digit });
const clear = (): void => send({ type: 'digits', digits: '' });

function useIsForeign(of: Sought): boolean {
  const { program } = useWorkplace();
  return useCounter(
    ({ entry }) => of === 'number' && entry.digits !== '' && !fitsACard(entry.digits, program),
  );
}

/** A card number or a phone number, as far as it has been keyed in. */
export function DigitsPad({ of, label }: { of: Sought; label?: string }): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const digits = useCounter(({ entry }) => entry.digits);
  const isAgain = useCounter(({ entry }) => of === 'number' && entry.typedOnce !== null);
  const isRefused = useCounter(({ notice }) => notice !== null && notice.kind !== 'again');
  const isDoubted = useKeysAre('doubted');
  const isForeign = useIsForeign(of);
  const corner = t(of === 'number' ? 'keypad.paste' : 'keypad.clear');
  return (
    <>
      <Readout
        label={isAgain ? t('entry.label.again') : (label ?? t(`entry.label.${of}`))}
        text={of === 'number' ? showCardDraft(digits, program) : showPhoneDraft(digits, isDoubted)}
        ghost={digits === '' ? t(`entry.hint.${of}`) : ''}
        faulty={isRefused || isForeign}
      />
      <Keypad
        onDigit={onDigit}
        onErase={COUNTER_KEYS[of].field.erase}
        onClear={clear}
        cornerFace={corner}
        cornerName={corner}
        onCorner={of === 'number' ? paste : clear}
      />
    </>
  );
}

/** With `adds`, the card joins a list, whose own button is the screen's main one. */
export function DigitsFooter({ of, adds }: { of: Sought; adds: boolean }): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const isWhole = useCounter(({ entry: { digits } }) =>
    of === 'number' ? isLongEnough(digits, program) : isWholePhone(digits),
  );
  return (
    <>
      <Remark
        usual={
          useIsForeign(of)
            ? {
                text: t('cardInput.not_in_program'),
                advice: t('cardAdvice.not_in_program', { name: program.name }),
              }
            : { tone: 'neutral', text: t(`entry.advice.${of}`) }
        }
      />
      <ActionButton
        large={!adds}
        look={adds ? 'tinted' : 'filled'}
        label={t(adds && of === 'number' ? 'bulk.add' : `entry.find.${of}`)}
        disabled={!isWhole}
        onPress={() => send({ type: 'find', byKey: false })}
      />
    </>
  );
}
