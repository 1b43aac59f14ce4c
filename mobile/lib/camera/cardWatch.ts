import { readCardInput } from '@giftcards/rules';
import type { SeenCode } from './feed';

/** A card has left the view once the camera has looked for this long without seeing it. */
export const GONE_AFTER_MS = 2000;
/** A camera that has just started needs a moment to focus and set its exposure. */
const SETTLING_MS = 500;
/** These carry a checksum or error correction. ITF, Code 39 and Codabar do not. */
const SELF_CHECKING = /qr|128|matrix|aztec|417/i;

export type Sighting =
  | { kind: 'taken'; number: string }
  /** Taken before, and in view ever since. */
  | { kind: 'lingering'; number: string }
  | { kind: 'foreign' }
  | { kind: 'several' };

/** When each thing was last seen, for as long as it counts as in view. */
class InView {
  private readonly lastSeen = new Map<string, number>();

  has(key: string): boolean {
    this.forgetGone();
    return this.lastSeen.has(key);
  }

  see(key: string): void {
    this.lastSeen.set(key, Date.now());
  }

  forgetGone(): void {
    for (const [key, time] of this.lastSeen) {
      if (Date.now() - time > GONE_AFTER_MS) this.lastSeen.delete(key);
    }
  }

  presumeStillThere(): void {
    for (const key of this.lastSeen.keys()) this.lastSeen.set(key, Date.now() + SETTLING_MS);
  }
}

/** Shared by every viewfinder, so that a card left on the counter after its sale stays shut. */
const takenCards = new InView();

/** Turns one run of a camera, with its repeats and misreads, into one sighting a card. */
export class CardWatch {
  private readonly texts = new InView();
  private readonly cards = new InView();
  private looking = false;

  constructor(private readonly takesSeveral: boolean) {}

  /** Time with the camera off says nothing about whether a card has left. */
  start(): void {
    if (!this.looking) takenCards.presumeStillThere();
    this.looking = true;
  }

  stop(): void {
    if (this.looking) takenCards.forgetGone();
    this.looking = false;
  }

  /** Notes which taken cards are still there, and takes no other. */
  keepSight(codes: SeenCode[], prefixes: readonly string[]): void {
    for (const { text } of codes) {
      const reading = readCardInput(text, prefixes);
      if ('number' in reading && takenCards.has(reading.number)) takenCards.see(reading.number);
    }
  }

  see(codes: SeenCode[], prefixes: readonly string[]): Sighting[] {
    this.start();
    const readings = codes.map((code) => ({
      reading: readCardInput(code.text, prefixes),
      trusted: SELF_CHECKING.test(code.symbology) || this.texts.has(code.text),
    }));
    codes.forEach(({ text }) => this.texts.see(text));

    const fresh = new Map<string, boolean>();
    const lingering = new Set<string>();
    let foreign = false;
    for (const { reading, trusted } of readings) {
      if ('refuse' in reading) foreign ||= trusted && reading.refuse === 'not_in_program';
      else if (takenCards.has(reading.number)) lingering.add(reading.number);
      else fresh.set(reading.number, trusted || fresh.get(reading.number) === true);
    }
    lingering.forEach((number) => takenCards.see(number));
    if (fresh.size + lingering.size > 0) this.cards.see('any');
    if (fresh.size > 1 && !this.takesSeveral) return [{ kind: 'several' }];

    const taken = [...fresh].flatMap(([number, trusted]) => (trusted ? [number] : []));
    taken.forEach((number) => takenCards.see(number));
    if (taken.length > 0) return taken.map((number) => ({ kind: 'taken', number }));

    // A second barcode on one of the program's own cards is not another program's card.
    if (foreign && !this.cards.has('any')) return [{ kind: 'foreign' }];
    const [only, ...others] = lingering;
    return only && others.length === 0 ? [{ kind: 'lingering', number: only }] : [];
  }
}
