import { centsToDecimal, readAmount, type AmountReading } from '@giftcards/rules';
import { useMemo, useRef, useState } from 'react';
import { keyStream, STALL_MS, type Burst } from '../reader/keyStream';
import { couldBeAmount, isShortScan } from '../reader/typedOrScanned';
import { useKeyTarget } from '../reader/useKeyTarget';

const LONGEST_DRAFT = 14;

interface Draft {
  text: string;
  /** Where the text came from. Typing replaces a preset, and only the keyboard's Enter submits. */
  source: 'preset' | 'keypad' | 'keyboard';
}

interface Options {
  initialCents?: number | null;
  /** POS totals can be negative, and larger than any one amount. */
  signed?: boolean;
  enabled?: boolean;
  onScan: (burst: Burst, nothingEntered: boolean) => void;
  onEnter?: (reading: AmountReading) => void;
  onTab?: () => void;
  onEdit?: () => void;
}

export interface AmountKeys {
  onDigit: (key: string) => void;
  onCorner: () => void;
  onErase: () => void;
  onClear: () => void;
}

export interface AmountDraft {
  text: string;
  reading: AmountReading;
  keys: AmountKeys;
  choose: (cents: number) => void;
  flipSign: () => void;
  /** Runs `action` on the amount once any keys in flight are judged, unless they were a scan. */
  whenSettled: (action: (reading: AmountReading) => void) => void;
}

const preset = (cents: number): Draft => ({ text: centsToDecimal(cents), source: 'preset' });

function extended(draft: Draft, keys: string): string {
  const text = (draft.source === 'preset' ? '' : draft.text) + keys;
  return text.replace(/^(-?)0+(?=\d)/, '$1').slice(0, LONGEST_DRAFT);
}

const shortened = (draft: Draft): string => extended(draft, '').slice(0, -1);

/** An amount being entered by keypad or keyboard. A scan never becomes part of it. */
export function useAmountDraft(options: Options): AmountDraft {
  const { initialCents, signed = false, enabled = true } = options;
  const wholeDigits = signed ? 7 : 5;
  const [draft, setDraft] = useState<Draft>(() =>
    initialCents != null ? preset(initialCents) : { text: '', source: 'keypad' },
  );
  const [initial] = useState(draft);
  // Keys can arrive faster than React draws, so handlers work on this copy.
  const latest = useRef({ draft, scans: 0, scanStalledAt: -Infinity });
  const [onEdit] = useState(() => options.onEdit);
  const read = (): AmountReading => readAmount(latest.current.draft.text, { signed });

  const { update, keys } = useMemo(() => {
    const update = (next: (draft: Draft) => Draft): void => {
      latest.current.draft = next(latest.current.draft);
      setDraft(latest.current.draft);
      onEdit?.();
    };
    const edit = (next: (draft: Draft) => string): void =>
      update((now) => ({ text: next(now), source: 'keypad' }));
    const keys: AmountKeys = {
      onDigit: (key) => edit((now) => extended(now, key)),
      onCorner: () => edit((now) => extended(now, extended(now, '').includes('.') ? '' : '.')),
      onErase: () => edit(shortened),
      onClear: () => edit(() => ''),
    };
    return { update, keys };
  }, [onEdit]);

  function onBurst(burst: Burst): void {
    const text = burst.text.trim();
    const isTail = burst.startedAt - latest.current.scanStalledAt < STALL_MS;
    if (isTail || !couldBeAmount(text, wholeDigits) || isShortScan(burst)) {
      latest.current.scans++;
      latest.current.scanStalledAt = burst.ending === 'silence' ? Date.now() : -Infinity;
      options.onScan(burst, latest.current.draft === initial || latest.current.draft.text === '');
      return;
    }
    const pasted = burst.ending === 'paste';
    // Keys too quick for a person are shown, but their Enter moves no money.
    const source = burst.machineFast && burst.ending === 'enter' ? 'keypad' : 'keyboard';
    update((now) => ({ text: pasted ? text : extended(now, text), source }));
    if (burst.ending === 'tab') options.onTab?.();
    if (burst.ending === 'enter' && source === 'keyboard') options.onEnter?.(read());
  }

  const typing = useKeyTarget(
    {
      onBurst,
      onErase: () => update((now) => ({ text: shortened(now), source: 'keyboard' })),
      onEnter: () => latest.current.draft.source === 'keyboard' && options.onEnter?.(read()),
    },
    { enabled, preview: (text) => (couldBeAmount(text, wholeDigits) ? text : '') },
  );

  const text = typing === '' ? draft.text : extended(draft, typing);
  return {
    text,
    reading: readAmount(text, { signed }),
    keys,
    choose: (cents) => keyStream.afterBurst(() => update(() => preset(cents))),
    flipSign: () =>
      update((now) => ({
        text: now.text.startsWith('-') ? now.text.slice(1) : `-${now.text}`,
        source: 'keypad',
      })),
    whenSettled(action) {
      const { scans } = latest.current;
      keyStream.afterBurst(() => scans === latest.current.scans && action(read()));
    },
  };
}
