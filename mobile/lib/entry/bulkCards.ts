import { expandCardRange, MAX_BATCH_CARDS, type RangeProblem } from '@giftcards/rules';

export type BulkMode = 'list' | 'range';

/** The cards gathered for a batch. */
export interface BulkCards {
  mode: BulkMode;
  numbers: string[];
  /** A range's first card, while its last is awaited. */
  first: string | null;
  problem: RangeProblem | 'repeated' | null;
  /** How many cards were listed at each scan that failed: that card is in the stack, not the list. */
  misreadsAfter: number[];
}

export type BulkEdit =
  | { type: 'present' | 'remove'; number: string }
  | { type: 'mode'; mode: BulkMode }
  | { type: 'startOver' | 'misread' | 'dismissMisreads' };

export const NO_BULK_CARDS: BulkCards = {
  mode: 'list',
  numbers: [],
  first: null,
  problem: null,
  misreadsAfter: [],
};

function add(cards: BulkCards, more: string[]): BulkCards {
  const numbers = [...new Set([...cards.numbers, ...more])];
  if (numbers.length > MAX_BATCH_CARDS) return { ...cards, problem: 'too_many' };
  const problem = numbers.length === cards.numbers.length ? 'repeated' : null;
  return { ...cards, numbers, first: null, problem };
}

export function editBulkCards(cards: BulkCards, edit: BulkEdit): BulkCards {
  switch (edit.type) {
    case 'startOver':
      return { ...NO_BULK_CARDS, mode: cards.mode };
    case 'misread':
      return cards.mode === 'list'
        ? { ...cards, misreadsAfter: [...cards.misreadsAfter, cards.numbers.length] }
        : cards;
    case 'dismissMisreads':
      return { ...cards, misreadsAfter: [] };
    case 'mode':
      return { ...cards, mode: edit.mode, first: null, problem: null };
    case 'remove':
      return {
        ...cards,
        numbers: cards.numbers.filter((number) => number !== edit.number),
        problem: null,
      };
    case 'present': {
      if (cards.mode === 'list') return add(cards, [edit.number]);
      if (cards.first === null) return { ...cards, first: edit.number, problem: null };
      // A reader that fires twice must not end the range at its first card.
      if (cards.first === edit.number) return cards;
      const range = expandCardRange(cards.first, edit.number);
      return 'numbers' in range ? add(cards, range.numbers) : { ...cards, problem: range.problem };
    }
  }
}
