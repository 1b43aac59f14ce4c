import { useLayoutEffect, useMemo, useRef, useState } from 'react';

export interface DigitDraft<Refusal> {
  digits: string;
  /** A new object for each refusal, so that a repeated one can shake the field again. */
  fault: { refuse: Refusal } | null;
  /** The digits as of the last key, which may be ahead of what is drawn. */
  current: () => string;
  set: (digits: string, refuse?: Refusal) => void;
  keys: { onDigit: (digit: string) => void; onErase: () => void; onClear: () => void };
}

/** A number being keyed in. `keys` never change, so the keypad is drawn only once. */
export function useDigitDraft<Refusal>(onDigit: (digit: string) => void): DigitDraft<Refusal> {
  const [shown, setShown] = useState<Pick<DigitDraft<Refusal>, 'digits' | 'fault'>>({
    digits: '',
    fault: null,
  });
  const latest = useRef({ digits: '', onDigit });
  useLayoutEffect(() => {
    latest.current.onDigit = onDigit;
  });
  const controls = useMemo(() => {
    const set = (digits: string, refuse?: Refusal): void => {
      latest.current.digits = digits;
      setShown({ digits, fault: refuse ? { refuse } : null });
    };
    const keys = {
      onDigit: (digit: string) => latest.current.onDigit(digit),
      onErase: () => set(latest.current.digits.slice(0, -1)),
      onClear: () => set(''),
    };
    return { set, keys, current: () => latest.current.digits };
  }, []);
  return { ...shown, ...controls };
}
