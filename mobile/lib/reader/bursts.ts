import { MAX_CARD_INPUT_LENGTH } from '@giftcards/rules';
import { keyTime } from './keyClock';

/** Input with no terminator ends after this much silence. */
export const SILENCE_MS = 400;
/** Nobody types faster than this. A slower run of keys can still be a reader's. */
export const MACHINE_MS_PER_KEY = 50;
const MIN_TRACK_WAIT_MS = 60;

/** A run of keys with no pause in it, from a reader or from a person. */
export interface Burst {
  text: string;
  ending: 'enter' | 'tab' | 'silence' | 'paste';
  /** Infinite for a single key, which has no pace. */
  msPerKey: number;
  /** Since the key before it. */
  gapMs: number;
}

export const isMachineFast = ({ msPerKey }: Burst): boolean => msPerKey < MACHINE_MS_PER_KEY;

interface Listeners {
  onStart: () => void;
  /** The burst so far, each time its keys slow to a person's pace. */
  onLull: (partial: Burst) => void;
  onEnd: (burst: Burst) => void;
}

export interface Bursts {
  type: (key: string) => void;
  /** Returns whether the key belongs to a burst, and so must not press anything. */
  terminate: (key: 'enter' | 'tab') => boolean;
  /** Ends the burst in hand, because a person has done something that no reader can. */
  interrupt: () => void;
  isInBurst: () => boolean;
  isQuiet: () => boolean;
  /** A scan went into a text field instead; its trailing Enter still presses nothing. */
  noteScanElsewhere: () => void;
}

/** A stripe's first track, which some readers end with Enter before sending the second. */
function isLoneFirstTrack(text: string): boolean {
  return /^\p{Cc}*%[^;\r]*$/u.test(text) && (text.match(/\d{16,}/g) ?? []).length < 2;
}

/** Cuts the keys into bursts, at terminators and at pauses. */
export function gatherBursts({ onStart, onLull, onEnd }: Listeners): Bursts {
  let text = '';
  let gapMs = Infinity;
  /** When the burst's keys were pressed, as opposed to handled. */
  const pressed = { first: 0, last: 0 };
  let lastKeyAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lull: ReturnType<typeof setTimeout> | undefined;

  const msPerKey = (): number =>
    text.length > 1 ? (pressed.last - pressed.first) / (text.length - 1) : Infinity;
  const isQuiet = (): boolean => text === '' && performance.now() - lastKeyAt >= SILENCE_MS;

  function finish(ending: Burst['ending']): void {
    clearTimeout(timer);
    clearTimeout(lull);
    if (text === '') return;
    const burst = { text, ending, msPerKey: msPerKey(), gapMs };
    text = '';
    onEnd(burst);
  }

  function append(key: string, ending: Burst['ending'], afterMs: number): void {
    pressed.last = keyTime();
    if (text === '') {
      pressed.first = pressed.last;
      gapMs = performance.now() - lastKeyAt;
      onStart();
    }
    lastKeyAt = performance.now();
    // One key past the limit is enough for the parser to refuse it.
    text = (text + key).slice(0, MAX_CARD_INPUT_LENGTH + 1);
    clearTimeout(timer);
    timer = setTimeout(() => finish(ending), afterMs);
    // Drawing each of a reader's keys would hold up the rest, until the scan passed for typing.
    clearTimeout(lull);
    lull = setTimeout(
      () => onLull({ text, ending: 'silence', msPerKey: msPerKey(), gapMs }),
      MACHINE_MS_PER_KEY,
    );
  }

  function terminate(key: 'enter' | 'tab'): boolean {
    if (isQuiet()) return false;
    if (isLoneFirstTrack(text)) {
      append('\r', key, Math.min(SILENCE_MS, Math.max(MIN_TRACK_WAIT_MS, 3 * msPerKey())));
    } else if (text !== '' && !text.endsWith('\r')) {
      finish(key);
      lastKeyAt = performance.now();
    } else if (key === 'enter') {
      // A reader may end on several Enters; a person's Tabs must soon move the focus again.
      lastKeyAt = performance.now();
    }
    return true;
  }

  return {
    terminate,
    isQuiet,
    isInBurst: () => text !== '',
    noteScanElsewhere: () => void (lastKeyAt = performance.now()),
    type(key) {
      if (/[\r\n\t]/.test(key)) return void terminate(key === '\t' ? 'tab' : 'enter');
      // The STX and ETX that frame a scan are no scan of their own.
      if (text === '' && key < ' ') return;
      // A held first track followed by another first track is two swipes.
      if (text.endsWith('\r') && key === '%') finish('enter');
      append(key, 'silence', SILENCE_MS);
    },
    interrupt() {
      finish('silence');
      lastKeyAt = -Infinity;
    },
  };
}
