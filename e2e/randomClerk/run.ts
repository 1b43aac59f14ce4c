import fc from 'fast-check';
import type { StandIn } from '../../api/test/standIn';
import type { Tablet } from '../../api/test/support/tablet';
import type { Counter } from '../support/counter';
import { Books } from './books';
import type { Screen } from './screen';

const CARD_COUNT = 8;

/** What the moves and checks of one run share. The same seed rolls the same dice. */
export class Run {
  readonly books = new Books();
  readonly log: string[] = [];
  screen!: Screen;
  shiftId = '';
  deviceId = '';
  lastTap = { x: 0, y: 0 };
  /** No amount has been entered since the last guest left. */
  isNewGuest = true;
  /** The steps of an errand that are still to be taken. */
  errand: (RegExp | 'scan')[] = [];
  private readonly dice: Iterator<number>;
  private stockUsed = 0;

  constructor(
    seed: number,
    readonly counter: Counter,
    readonly server: StandIn,
    readonly otherTill: Tablet,
  ) {
    const rolls = fc.noBias(fc.nat(999_999));
    this.dice = fc.sample(rolls, { seed, numRuns: 20_000 }).values();
  }

  get page() {
    return this.counter.page;
  }

  roll = (sides: number): number => this.dice.next().value % sides;
  pick = <One>(options: One[]) => options[this.roll(options.length)]!;
  anyCard = () => this.counter.merchant.card(this.roll(CARD_COUNT + this.stockUsed));
  /** One that nobody has seen yet, and that is in play from now on. */
  newCard = () => this.counter.merchant.card(CARD_COUNT + this.stockUsed++);

  async findShift() {
    this.shiftId = (await this.counter.sameTill()).shiftId;
  }
}
