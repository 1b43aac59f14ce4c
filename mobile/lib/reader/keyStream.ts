import { MAX_CARD_DIGITS, readCardOf, type Numbering } from '@giftcards/rules';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { gatherBursts, isMachineFast, SILENCE_MS, type Burst, type Bursts } from './bursts';
import { couldBeBankCard, couldBeOurs, endMarkOf, endsInsideTrack } from './codes';
import type { KeyTarget } from './keyTarget';
import { checkedCardIn, isByReader, isForeignCode, joined, numberIn } from './runs';

/** A wireless reader can stall in mid-scan. Pieces this far apart can still be one scan. */
export const PIECES_APART_MS = 3000;
/** Covers a timer that runs a little early, and a reader that runs a little late. */
const GRACE_MS = 200;

export const NO_NUMBERING: Numbering = { cardPrefixes: [] };

export interface KeyStream extends Omit<Bursts, 'interrupt'> {
  /** Counts of the keys that no target took, for the screen to answer. */
  untaken: StoreApi<{ scans: number; enters: number }>;
  state: StoreApi<{
    /** A target covers the screen. */
    covered: boolean;
    /** Keys that passed for typing may yet turn out to be a bank card's. */
    doubted: boolean;
    numbering: Numbering;
  }>;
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

/**
 * The one place where keys become a scan or typing. Timing alone cannot tell a reader from a
 * person, so keys that could be a person's go into the field at once, and are taken back if what
 * follows makes them part of a scan.
 */
export function createKeyStream(): KeyStream {
  const untaken: KeyStream['untaken'] = createStore(() => ({ scans: 0, enters: 0 }));
  const state: KeyStream['state'] = createStore(() => ({
    covered: false,
    doubted: false,
    numbering: NO_NUMBERING,
  }));
  const claims: { current: KeyTarget }[] = [];
  let pieces: Piece[] = [];
  /** A card that was whole at a pause, and may yet go on. */
  let lastCard: Burst | null = null;
  /** The last scan, if it was a stripe's track that a terminator ended. */
  let lastTrack: { endMark: string; number: string | null } | null = null;
  let takeBackEcho: (() => void) | null = null;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let waitingTaps: (() => void)[] = [];

  const front = (): { current: KeyTarget } | undefined =>
    claims.findLast((claim) => claim.current.covers) ?? claims.at(-1);
  const target = (): KeyTarget => front()?.current ?? {};
  const numbering = (): Numbering => state.getState().numbering;
  const isHolding = (): boolean => pieces.some((piece) => !piece.typed);
  const takesKeys = (): boolean => Boolean(target().onScan ?? target().field);
  /** Even one key that passed for typing may be a card's first, with the rest stalled behind it. */
  const mayBeCard = (): boolean =>
    pieces.some((_, at) => couldBeOurs(joined(pieces.slice(at)).text, numbering()));
  const isMidScan = (): boolean =>
    bursts.isInBurst() ||
    ((isHolding() || (mayBeCard() && !target().field?.takesCards)) && takesKeys());

  /** A way back for the field in front, which lapses if that field goes away. */
  function saveField(): () => void {
    const owner = front();
    const restore = target().field?.save();
    return () => void (owner === front() && restore?.());
  }

  function doubt(run: Burst[]): boolean {
    const doubted = run.some((_, at) => couldBeBankCard(joined(run.slice(at)).text));
    state.setState({ doubted });
    return doubted;
  }

  function isTyping(earlier: Piece[], burst: Burst): boolean {
    const mayBeStalled = burst.ending === 'silence' && isMachineFast(burst);
    if (mayBeStalled && (couldBeOurs(burst.text, numbering()) || couldBeBankCard(burst.text)))
      return false;
    const run = [...earlier, burst];
    if (earlier.some((piece) => !piece.typed) || !target().field?.accepts(joined(run)))
      return false;
    // A card in an earlier format can be as short as a phone number.
    return !run.some((_, at) => isByReader(run.slice(at)) && numberIn(run.slice(at), numbering()));
  }

  function cardIn(run: Burst[]): string | null {
    const whole = joined(run);
    const number = checkedCardIn(run, numbering());
    if (number === null) return null;
    // Someone who types a number in groups may pause at 16 digits on the way to 19.
    const inGroups = run.length > 1 && !run.some(isMachineFast) && target().field?.accepts(whole);
    const mayGoOn = whole.ending === 'silence' && number.length < MAX_CARD_DIGITS;
    return inGroups && mayGoOn ? null : number;
  }

  /** Where the card that ends this run began; -1 if none does. Typing before it is left alone. */
  function startOfCard(run: Piece[]): number {
    const latest = run.findLastIndex((_, at) => cardIn(run.slice(at)));
    const held = run.findIndex((piece) => !piece.typed);
    if (latest <= held || held < 0) return latest;
    return cardIn(run.slice(held)) === cardIn(run.slice(latest)) ? held : latest;
  }

  /** Some readers end each track with Enter. Nobody swipes twice so quickly, and "+" starts only track 3. */
  function isLaterTrack({ text, gapMs }: Burst, number: string | null): boolean {
    if (!lastTrack || lastTrack.endMark !== endMarkOf(text) || text.startsWith('%')) return false;
    const isSoon = gapMs < (text.startsWith('+') ? PIECES_APART_MS : SILENCE_MS);
    return isSoon && (number === null || number === lastTrack.number);
  }

  function report(run: Burst[], corrects: string | null = null): void {
    const { text, ending } = joined(run);
    const number = numberIn(run, numbering());
    if (isLaterTrack(joined(run), number)) return;
    const endMark = ending === 'silence' ? undefined : endMarkOf(text);
    lastTrack = endMark ? { endMark, number } : null;

    const { onScan } = target();
    const reading = readCardOf(text, numbering());
    const byReader = isByReader(run);
    if (onScan) onScan({ text, ending, reading, byReader, stalled: run.length > 1, corrects });
    else untaken.setState(({ scans }) => ({ scans: scans + 1 }));
  }

  function reportAsScan(run: Piece[]): void {
    run[0]?.takeBack();
    report(run);
  }

  /**
   * Nothing more is coming for these pieces. If any was held back they are a scan, with whatever
   * was typed before them, unless they make a code without it.
   */
  function conclude(run: Piece[]): void {
    const held = run.findIndex((piece) => !piece.typed);
    if (held < 0) return;
    const tails = run.slice(0, held + 1).map((_, at) => run.slice(at));
    reportAsScan(
      tails.findLast((tail) => isForeignCode(tail, numbering())) ??
        tails.find((tail) => numberIn(tail, numbering())) ??
        run,
    );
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
    const longer = (inTrack || keepsPace) && numberIn([head, tail], numbering());
    const shorter = numberIn([head], numbering());
    if (!longer || longer === shorter) return inTrack;
    report([head, tail], shorter);
    return true;
  }

  /** A card without check digit or terminator waits for more keys, which may be the next card. */
  function followsWholeCard(burst: Burst): boolean {
    const [before, alone, together] = [pieces, [burst], [...pieces, burst]].map((run) =>
      numberIn(run, numbering()),
    );
    return Boolean(before && alone) && (together === null || together === alone);
  }

  function judge(burst: Burst): void {
    takeBackEcho?.();
    takeBackEcho = null;
    if (followsWholeCard(burst)) conclude(pieces.splice(0));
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
      if (open) doubt(run);
      if (piece.typed) target().field?.write(burst);
      if (open) pieces = run;
      else if (!piece.typed) conclude(run);
      else if (burst.ending === 'enter') enter();
      else if (burst.ending === 'tab') target().onTab?.();
    }
    doubt(pieces);
    if (open) expiry = setTimeout(endRun, PIECES_APART_MS + GRACE_MS - SILENCE_MS);
    releaseTaps();
  }

  function endRun(): void {
    clearTimeout(expiry);
    const run = pieces;
    pieces = [];
    lastCard = null;
    conclude(run);
    doubt(pieces);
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
    doubt(pieces);
    action();
  }

  const { interrupt, ...bursts } = gatherBursts({
    onStart: () => clearTimeout(expiry),
    onEnd: judge,
    onLull(partial) {
      const isTyped = isTyping(pieces, partial);
      if (isTyped && doubt([...pieces, partial]) && target().field?.showsAll) return;
      takeBackEcho?.();
      takeBackEcho = isTyped ? saveField() : null;
      if (takeBackEcho) target().field?.write(partial);
    },
  });

  return {
    ...bursts,
    untaken,
    afterKeys,
    state,
    claim(claim) {
      const noteCover = (): void => state.setState({ covered: target().covers === true });
      claims.push(claim);
      noteCover();
      return () => {
        claims.splice(claims.lastIndexOf(claim), 1);
        noteCover();
      };
    },
    paste(text) {
      interrupt();
      endRun();
      judge({ text, ending: 'paste', msPerKey: Infinity, gapMs: Infinity });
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
