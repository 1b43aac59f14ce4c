import { MAX_CARD_DIGITS, readCardInput, type CardInputReading } from '@giftcards/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { gatherBursts, isMachineFast, SILENCE_MS, type Burst, type Bursts } from './bursts';
import { couldBeOurs, endsInsideTrack, isProductCode } from './codes';

/** A wireless reader can stall in mid-scan. Pieces this far apart can still be one scan. */
export const PIECES_APART_MS = 3000;
/** Covers a timer that runs a little early, and a reader that runs a little late. */
const GRACE_MS = 200;
/** Nobody keeps this pace up over a whole card number. */
export const READER_MS_PER_KEY = 80;

export interface Scan extends Pick<Burst, 'text' | 'ending'> {
  reading: CardInputReading;
  /** Most of it came too fast for anyone to have typed it. */
  byReader: boolean;
}

/** Somewhere that a person can type: an amount, a card number, a phone number. */
export interface KeyField {
  /** A card's first digits belong in it, so a tap need not wait to see what follows them. */
  takesCards?: boolean;
  /** Whether these keys, taken as one, could be a person's. */
  accepts: (keys: Burst) => boolean;
  write: (keys: Burst) => void;
  erase: () => void;
  /** Returns a way back to what the field holds now. */
  save: () => () => void;
}

/** Whatever on screen takes keys at the moment. */
export interface KeyTarget {
  field?: KeyField;
  onScan?: (scan: Scan) => void;
  /** Never for anything that moves money. Without it, Enter points at the main button. */
  onEnter?: () => void;
  onTab?: () => void;
  /** It covers the screen, so it keeps the keys whatever is drawn beneath it later. */
  covers?: boolean;
}

export interface KeyStream extends Omit<Bursts, 'interrupt'> {
  /** Counts of the keys that no target took, for the screen to answer. */
  untaken: StoreApi<{ scans: number; enters: number }>;
  /** The newest target gets the keys until it is released. */
  claim: (target: { current: KeyTarget }) => () => void;
  paste: (text: string) => void;
  erase: () => void;
  enterAlone: () => void;
  /** Runs a tap's action now, or once the keys that came before it have been judged and drawn. */
  afterKeys: (action: () => void) => void;
}

/** A burst that no terminator ended, so that the next may continue it. */
interface Piece extends Burst {
  /** It is in the field, as opposed to held back as the start of a scan. */
  typed: boolean;
  takeBack: () => void;
}

function joined(pieces: Burst[]): Burst {
  return {
    text: pieces.map((piece) => piece.text).join(''),
    ending: pieces.at(-1)?.ending ?? 'silence',
    msPerKey: Math.max(...pieces.map((piece) => piece.msPerKey)),
  };
}

/**
 * The one place where keys become a scan or typing. Timing alone cannot tell a reader from a
 * person, so keys that could be a person's go into the field at once, and are taken back if what
 * follows makes them part of a scan.
 */
export function createKeyStream(): KeyStream & { setPrefixes: (own: readonly string[]) => void } {
  const untaken: KeyStream['untaken'] = createStore(() => ({ scans: 0, enters: 0 }));
  const claims: { current: KeyTarget }[] = [];
  let prefixes: readonly string[] = [];
  let pieces: Piece[] = [];
  /** A card that was whole at a pause, and may yet go on. */
  let lastCard: Burst | null = null;
  let takeBackEcho: (() => void) | null = null;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let waitingTaps: (() => void)[] = [];

  const front = (): { current: KeyTarget } | undefined =>
    claims.findLast((claim) => claim.current.covers) ?? claims.at(-1);
  const target = (): KeyTarget => front()?.current ?? {};
  const read = ({ text }: Burst): CardInputReading => readCardInput(text, prefixes);
  const isHolding = (): boolean => pieces.some((piece) => !piece.typed);
  const takesKeys = (): boolean => Boolean(target().onScan ?? target().field);
  /** Even one key that passed for typing may be a card's first, with the rest stalled behind it. */
  const mayBeCard = (): boolean =>
    pieces.some((_, at) => couldBeOurs(joined(pieces.slice(at)).text, prefixes));
  const isMidScan = (): boolean =>
    bursts.isInBurst() ||
    ((isHolding() || (mayBeCard() && !target().field?.takesCards)) && takesKeys());

  /** A way back for the field in front, which lapses if that field goes away. */
  function saveField(): () => void {
    const owner = front();
    const restore = target().field?.save();
    return () => void (owner === front() && restore?.());
  }

  function isTyping(earlier: Piece[], burst: Burst): boolean {
    const mayBeStalled = burst.ending === 'silence' && isMachineFast(burst);
    if (mayBeStalled && couldBeOurs(burst.text, prefixes)) return false;
    const run = joined([...earlier, burst]);
    return earlier.every((piece) => piece.typed) && target().field?.accepts(run) === true;
  }

  function cardIn(run: Burst[]): string | null {
    const whole = joined(run);
    const reading = read(whole);
    if ('refuse' in reading) return null;
    // Someone who types a number in groups may pause at 16 digits on the way to 19.
    const inGroups = run.length > 1 && !run.some(isMachineFast) && target().field?.accepts(whole);
    const mayGoOn = whole.ending === 'silence' && reading.number.length < MAX_CARD_DIGITS;
    return inGroups && mayGoOn ? null : reading.number;
  }

  /** Where the card that ends this run began; -1 if none does. Typing before it is left alone. */
  function startOfCard(run: Piece[]): number {
    const latest = run.findLastIndex((_, at) => cardIn(run.slice(at)));
    const held = run.findIndex((piece) => !piece.typed);
    if (latest <= held || held < 0) return latest;
    return cardIn(run.slice(held)) === cardIn(run.slice(latest)) ? held : latest;
  }

  function isForeignCode(run: Piece[]): boolean {
    const whole = joined(run);
    const reading = read(whole);
    return (
      ('refuse' in reading && reading.refuse === 'not_in_program') || isProductCode(whole.text)
    );
  }

  function report(run: Burst[]): void {
    const { onScan } = target();
    const scan = joined(run);
    const quick = joined(run.filter(({ msPerKey }) => msPerKey < READER_MS_PER_KEY));
    const byReader = 2 * quick.text.length > scan.text.length;
    if (onScan) onScan({ text: scan.text, ending: scan.ending, reading: read(scan), byReader });
    else untaken.setState(({ scans }) => ({ scans: scans + 1 }));
  }

  function reportAsScan(run: Piece[]): void {
    run[0]?.takeBack();
    report(run);
  }

  /**
   * Nothing more is coming for these pieces, and they are no card of ours. If any was held back
   * they are a failed scan, with whatever was typed before them, unless they make a code without it.
   */
  function conclude(run: Piece[]): void {
    const held = run.findIndex((piece) => !piece.typed);
    if (held < 0) return;
    const starts = run.slice(0, held + 1).map((_, at) => isForeignCode(run.slice(at)));
    reportAsScan(run.slice(Math.max(0, starts.lastIndexOf(true))));
  }

  function enter(): void {
    const { onEnter } = target();
    if (onEnter) onEnter();
    else untaken.setState(({ enters }) => ({ enters: enters + 1 }));
  }

  /** The rest of a stripe's track, or the last digits of a card whose first 16 passed for one. */
  function continues(head: Burst, tail: Burst): boolean {
    const inTrack = endsInsideTrack(head.text);
    const keepsPace =
      tail.text.length === 1
        ? tail.ending !== 'silence'
        : isMachineFast(tail) || tail.msPerKey <= 1.5 * head.msPerKey;
    const longer = (inTrack || keepsPace) && cardIn([joined([head, tail])]);
    if (!longer || longer === cardIn([head])) return inTrack;
    report([head, tail]);
    return true;
  }

  function judge(burst: Burst): void {
    takeBackEcho?.();
    takeBackEcho = null;
    const [earlier, head] = [pieces, lastCard];
    const piece = { ...burst, typed: isTyping(earlier, burst), takeBack: saveField() };
    const run = [...earlier, piece];
    const open = burst.ending === 'silence';
    const from = startOfCard(run);
    pieces = [];
    lastCard = null;

    if (from >= 0) {
      conclude(run.slice(0, from));
      reportAsScan(run.slice(from));
      if (open) lastCard = joined(run.slice(from));
    } else if (head && continues(head, burst)) {
      if (open) lastCard = joined([head, burst]);
    } else {
      if (piece.typed) target().field?.write(burst);
      if (open) pieces = run;
      else if (!piece.typed) conclude(run);
      else if (burst.ending === 'enter') enter();
      else if (burst.ending === 'tab') target().onTab?.();
    }
    if (open) expiry = setTimeout(endRun, PIECES_APART_MS + GRACE_MS - SILENCE_MS);
    releaseTaps();
  }

  function endRun(): void {
    clearTimeout(expiry);
    const run = pieces;
    pieces = [];
    lastCard = null;
    conclude(run);
    releaseTaps();
  }

  function releaseTaps(): void {
    if (isMidScan()) return;
    for (const action of waitingTaps) setTimeout(() => afterKeys(action));
    waitingTaps = [];
  }

  function afterKeys(action: () => void): void {
    if (isMidScan()) return void waitingTaps.push(action);
    // A tap adopts what was typed before it, so no later scan takes that back.
    if (!isHolding()) pieces = [];
    action();
  }

  const { interrupt, ...bursts } = gatherBursts({
    onStart: () => clearTimeout(expiry),
    onEnd: judge,
    onLull(partial) {
      takeBackEcho?.();
      takeBackEcho = isTyping(pieces, partial) ? saveField() : null;
      if (takeBackEcho) target().field?.write(partial);
    },
  });

  return {
    ...bursts,
    untaken,
    afterKeys,
    setPrefixes: (own) => void (prefixes = own),
    claim(claim) {
      claims.push(claim);
      return () => void claims.splice(claims.lastIndexOf(claim), 1);
    },
    paste(text) {
      interrupt();
      endRun();
      judge({ text, ending: 'paste', msPerKey: Infinity });
    },
    erase() {
      interrupt();
      endRun();
      target().field?.erase();
    },
    enterAlone() {
      const endsScan = isHolding() || lastCard !== null;
      endRun();
      if (!endsScan) enter();
    },
  };
}

export const keyStream = createKeyStream();
