import { PIN_LENGTH } from '@giftcards/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Keypad } from '@/components/ui';
import { isMachineFast } from '@/lib/reader/bursts';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';

export interface PinDraft {
  isWhole: boolean;
  length: number;
  /** The digits as of the last key, which may be ahead of what is drawn. */
  current: () => string;
  set: (digits: string) => void;
  /** Hands over the PIN and forgets it; null until it is whole. */
  take: () => string | null;
}

export function usePinDraft(): PinDraft {
  const [store] = useState(() => createStore(() => ''));
  const length = useStore(store, (digits) => digits.length);
  const set = (digits: string): void => store.setState(digits.slice(0, PIN_LENGTH));
  function take(): string | null {
    const pin = store.getState();
    if (pin.length < PIN_LENGTH) return null;
    set('');
    return pin;
  }
  return { length, isWhole: length === PIN_LENGTH, current: store.getState, set, take };
}

interface Props {
  draft: PinDraft;
  /** The last digit was tapped. From a keyboard, a PIN is sent only on Enter or a button. */
  onWhole: () => void;
  onEnter?: () => void;
}

/** Six dots and our keypad. What a reader sends never becomes a PIN. */
export function PinPad({ draft, onWhole, onEnter }: Props): ReactElement {
  const { t } = useTranslation();
  const { current, set, length } = draft;
  const erase = (): void => set(current().slice(0, -1));
  const clear = (): void => set('');
  useKeyTarget({
    covers: true,
    onEnter,
    field: {
      accepts: (keys) =>
        /^\d+$/.test(keys.text) &&
        keys.text.length <= (isMachineFast(keys) ? PIN_LENGTH / 2 : PIN_LENGTH),
      write: ({ text }) => set(current() + text),
      erase,
      save() {
        const digits = current();
        return () => set(digits);
      },
    },
  });

  function onDigit(digit: string): void {
    set(current() + digit);
    if (current().length === PIN_LENGTH) onWhole();
  }

  return (
    <>
      <View
        accessible
        role="status"
        aria-label={t('pin.entered', { count: length, all: PIN_LENGTH })}
        className="h-10 flex-row items-center justify-center gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, at) => (
          <View
            key={at}
            className={`h-5 w-5 rounded-full border-2 ${at < length ? 'border-ink bg-ink' : 'border-line-strong bg-paper'}`}
          />
        ))}
      </View>
      <Keypad
        onDigit={onDigit}
        onErase={erase}
        onClear={clear}
        onCorner={clear}
        cornerFace={t('keypad.clear')}
        cornerName={t('keypad.clear')}
      />
    </>
  );
}
