import { inEarlierFormat, readCardOf, type Numbering } from '@giftcards/rules';
import type { SeenCode } from '@giftcards/decoder';
import { InView } from './inView';

/** These carry a checksum or error correction. ITF, Code 39 and Codabar must be read twice. */
const SELF_CHECKING = /qr|128|matrix|aztec|417/i;
/** After a card is taken, no other is for this long, unless the cards come as a batch. */
export const TAKEN_FOR_MS = 1200;

export type Sighting =
  | { kind: 'taken'; number: string }
  /** Taken before, and in view ever since. */
  | { kind: 'lingering'; number: string }
  | { kind: 'foreign' }
  | { kind: 'several' };

export interface WatchTerms {
  numbering: Numbering;
  continuous: boolean;
}

interface Frame {
  /** Cards not taken yet, and whether each reading can be trusted. */
  fresh: Map<string, boolean>;
  lingering: Set<string>;
  hasForeignCard: boolean;
}

/** Shared by every viewfinder, so that a card left on the counter after its sale stays shut. */
const takenCards = new InView();

/** Turns one run of a camera, with its repeats and misreads, into one sighting a card. */
export class CardWatch {
  private readonly texts = new InView();
  private readonly ownCards = new InView();
  private readonly takenHere = new Set<string>();
  private lastTakenAt = -Infinity;
  private looking = false;

  /** Time with the camera off says nothing about whether a card has left. */
  start(): void {
    if (!this.looking) takenCards.presumeStillThere();
    this.looking = true;
  }

  stop(): void {
    if (this.looking) takenCards.forgetGone();
    this.looking = false;
  }

  take(number: string): Sighting {
    takenCards.see(number);
    this.takenHere.add(number);
    this.lastTakenAt = performance.now();
    return { kind: 'taken', number };
  }

  see(codes: SeenCode[], { numbering, continuous }: WatchTerms): Sighting[] {
    this.start();
    const { fresh, lingering, hasForeignCard } = this.sort(codes, numbering);
    if (!continuous && performance.now() - this.lastTakenAt < TAKEN_FOR_MS) return [];
    if (!continuous && fresh.size > 1) return [{ kind: 'several' }];

    const trusted = [...fresh.keys()].filter((number) => fresh.get(number));
    if (trusted.length > 0) return trusted.map((number) => this.take(number));
    // A second barcode on one of the program's own cards is not another program's card.
    if (hasForeignCard && this.ownCards.all().length === 0) return [{ kind: 'foreign' }];

    const [only, ...others] = lingering;
    if (!only || others.length > 0 || (continuous && this.takenHere.has(only))) return [];
    return [{ kind: 'lingering', number: only }];
  }

  private sort(codes: SeenCode[], numbering: Numbering): Frame {
    const frame: Frame = { fresh: new Map(), lingering: new Set(), hasForeignCard: false };
    for (const { text, symbology } of codes) {
      const reading = readCardOf(text, numbering);
      const checksItself = SELF_CHECKING.test(symbology);
      const isUnchecked = 'number' in reading && inEarlierFormat(reading.number, numbering);
      const isTrusted = (checksItself && !isUnchecked) || this.texts.has(text);
      this.texts.see(text);
      if ('refuse' in reading) {
        frame.hasForeignCard ||= isTrusted && reading.refuse === 'not_in_program';
        continue;
      }
      // Part of an ITF code is a code too, and one part in ten passes the check digit.
      const whole = this.ownCards
        .all()
        .find((card) => card.length > reading.number.length && card.startsWith(reading.number));
      const number = !checksItself && whole ? whole : reading.number;
      this.ownCards.see(number);
      if (takenCards.has(number)) {
        takenCards.see(number);
        frame.lingering.add(number);
      } else {
        frame.fresh.set(
          number,
          (isTrusted && number === reading.number) || frame.fresh.get(number) === true,
        );
      }
    }
    return frame;
  }
}
