import { MAX_CARD_INPUT_LENGTH } from '@giftcards/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Input with no terminator ends after this much silence. */
export const SILENCE_MS = 400;
/** A wireless reader can stall mid-scan. Keys this soon after an unfinished scan are its tail. */
export const STALL_MS = 1000;
const MACHINE_MS_PER_KEY = 30;
const MIN_TRACK_WAIT_MS = 60;

/** A run of keys with no pause in it, from a reader or from a person. */
export interface Burst {
  text: string;
  ending: 'enter' | 'tab' | 'silence' | 'paste';
  /** Faster than anyone types. A slow burst can still be a reader's. */
  machineFast: boolean;
  startedAt: number;
}

/** Whatever on screen takes keys at the moment. */
export interface KeyTarget {
  onBurst?: (burst: Burst) => void;
  onErase?: () => void;
  /** An Enter on its own, well after any burst. */
  onEnter?: () => void;
}

export interface KeyStream {
  /** The burst as of its last lull, and for whom; shown only while it still looks like typing. */
  pending: StoreApi<{ text: string; target: KeyTarget | undefined }>;
  /** The newest target gets the keys until it is released. */
  claim: (target: KeyTarget) => () => void;
  type: (key: string) => void;
  paste: (text: string) => void;
  erase: () => void;
  /** Returns whether the key belongs to a burst, and so must not press anything. */
  terminate: (key: 'enter' | 'tab') => boolean;
  enterAlone: () => void;
  isInBurst: () => boolean;
  isQuiet: () => boolean;
  /** A scan went into a text field instead; its trailing Enter still presses nothing. */
  noteScanElsewhere: () => void;
  /** Runs `action` now, or once the burst in hand has been judged. */
  afterBurst: (action: () => void) => void;
}

/** A stripe's first track, which some readers end with Enter before sending the second. */
function isLoneFirstTrack(text: string): boolean {
  return /^\p{Cc}*%[^;\r]*$/u.test(text) && (text.match(/\d{16,}/g) ?? []).length < 2;
}

/** Gathers keys into bursts, since timing alone cannot tell a reader from a person. */
export function createKeyStream(): KeyStream {
  const targets: KeyTarget[] = [];
  const pending: KeyStream['pending'] = createStore(() => ({ text: '', target: targets.at(-1) }));
  let text = '';
  let firstKeyAt = 0;
  let lastKeyAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let echo: ReturnType<typeof setTimeout> | undefined;
  let waiting: (() => void)[] = [];

  const msPerKey = (): number => (lastKeyAt - firstKeyAt) / Math.max(1, text.length - 1);

  const isQuiet = (): boolean => text === '' && Date.now() - lastKeyAt >= SILENCE_MS;

  function finish(ending: Burst['ending']): void {
    clearTimeout(timer);
    clearTimeout(echo);
    if (text === '') return;
    const machineFast = text.length > 1 && msPerKey() < MACHINE_MS_PER_KEY;
    const burst = { text, ending, machineFast, startedAt: firstKeyAt };
    const actions = waiting;
    text = '';
    waiting = [];
    targets.at(-1)?.onBurst?.(burst);
    pending.setState({ text });
    for (const action of actions) action();
  }

  function append(keys: string): void {
    if (text === '') firstKeyAt = Date.now();
    lastKeyAt = Date.now();
    // One key past the limit is enough for the parser to refuse it.
    text = (text + keys).slice(0, MAX_CARD_INPUT_LENGTH + 1);
    // Drawing each of a reader's keys would hold up the rest, until the scan passed for typing.
    clearTimeout(echo);
    echo = setTimeout(() => pending.setState({ text, target: targets.at(-1) }), MACHINE_MS_PER_KEY);
  }

  function finishAfter(ms: number, ending: Burst['ending']): void {
    clearTimeout(timer);
    timer = setTimeout(() => finish(ending), ms);
  }

  function terminate(key: 'enter' | 'tab'): boolean {
    if (isQuiet()) return false;
    if (isLoneFirstTrack(text)) {
      append('\r');
      finishAfter(Math.min(SILENCE_MS, Math.max(MIN_TRACK_WAIT_MS, 3 * msPerKey())), key);
    } else if (text !== '' && !text.endsWith('\r')) {
      lastKeyAt = Date.now();
      finish(key);
    } else if (key === 'enter') {
      // A reader may end on several Enters; a person's Tabs must soon move the focus again.
      lastKeyAt = Date.now();
    }
    return true;
  }

  return {
    pending,
    isInBurst: () => text !== '',
    isQuiet,
    noteScanElsewhere: () => void (lastKeyAt = Date.now()),
    claim(target) {
      targets.push(target);
      return () => void targets.splice(targets.lastIndexOf(target), 1);
    },
    type(key) {
      if (/[\r\n\t]/.test(key)) return void terminate(key === '\t' ? 'tab' : 'enter');
      // The STX and ETX that frame a scan are no scan of their own.
      if (text === '' && key < ' ') return;
      // A held first track followed by another first track is two swipes.
      if (text.endsWith('\r') && key === '%') finish('enter');
      append(key);
      finishAfter(SILENCE_MS, 'silence');
    },
    paste(pasted) {
      finish('silence');
      targets
        .at(-1)
        ?.onBurst?.({ text: pasted, ending: 'paste', machineFast: false, startedAt: Date.now() });
    },
    erase() {
      finish('silence');
      // No reader erases, so the next Enter is a person's.
      lastKeyAt = -Infinity;
      targets.at(-1)?.onErase?.();
    },
    terminate,
    enterAlone: () => targets.at(-1)?.onEnter?.(),
    afterBurst(action) {
      if (text === '') action();
      else waiting.push(action);
    },
  };
}

export const keyStream = createKeyStream();
