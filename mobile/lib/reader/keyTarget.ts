import type { CardInputReading } from '@giftcards/rules';
import type { Burst } from './bursts';

export interface Scan extends Pick<Burst, 'text' | 'ending'> {
  reading: CardInputReading;
  /** Most of it came too fast for anyone to have typed it. */
  byReader: boolean;
  /** It came in pieces. */
  stalled: boolean;
  /** The number that its first digits were reported as, before the rest came. */
  corrects: string | null;
}

/** Somewhere that a person can type: an amount, a card number, a phone number. */
export interface KeyField {
  /** A card's first digits belong in it, so a tap need not wait to see what follows them. */
  takesCards?: boolean;
  /** It cannot mask what it holds, so keys that may be a bank card's wait for a pause. */
  showsAll?: boolean;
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
