import { expandCardRange, MAX_BATCH_CARDS, passesLuhn, type RangeProblem } from '@giftcards/rules';

export type StackMode = 'list' | 'range';

/** The cards gathered for a bulk sale. */
export interface Stack {
  /** In the order presented. A removed card keeps its row, so that no other row moves under a finger. */
  rows: { number: string; removed: boolean }[];
  mode: StackMode;
  /** A range's first card, which is listed already, while its last is awaited. */
  first: string | null;
  problem: RangeProblem | 'repeated' | 'no_check_digit' | null;
  /** How many cards were listed at each scan that failed: that card is in the hand, not the list. */
  misreadsAfter: number[];
  /** The clerk has moved on to the amount. */
  pricing: boolean;
}

export type StackEdit =
  | { type: 'present' | 'remove' | 'putBack'; number: string }
  /** The number last presented was only the start of a longer one. */
  | { type: 'withdraw'; number: string }
  | { type: 'mode'; mode: StackMode }
  | { type: 'pricing'; pricing: boolean }
  | { type: 'misread' | 'dismissMisreads' };

export const NO_STACK: Stack = {
  rows: [],
  mode: 'list',
  first: null,
  problem: null,
  misreadsAfter: [],
  pricing: false,
};

export function cardsOf({ rows }: Pick<Stack, 'rows'>): string[] {
  return rows.flatMap(({ number, removed }) => (removed ? [] : number));
}

function withRows(stack: Stack, rows: Stack['rows']): Stack {
  const count = cardsOf({ rows }).length;
  if (count > MAX_BATCH_CARDS) return { ...stack, problem: 'too_many' };
  return { ...stack, rows, problem: count === cardsOf(stack).length ? 'repeated' : null };
}

function add(stack: Stack, numbers: string[]): Stack {
  const listed = new Set(cardsOf(stack));
  const added = new Set(numbers.filter((number) => !listed.has(number)));
  return withRows(stack, [
    ...stack.rows.filter(({ number }) => !added.has(number)),
    ...[...added].map((number) => ({ number, removed: false })),
  ]);
}

function present(stack: Stack, number: string): Stack {
  const { mode, first } = stack;
  if (mode === 'list') return add(stack, [number]);
  if (!passesLuhn(number)) return { ...stack, problem: 'no_check_digit' };
  if (first === null) {
    const next = add(stack, [number]);
    return next.problem === 'too_many' ? next : { ...next, first: number, problem: null };
  }
  // A reader that fires twice must not end the range at its first card.
  if (first === number) return { ...stack, problem: 'repeated' };
  const range = expandCardRange(first, number);
  if ('problem' in range) return { ...stack, problem: range.problem };
  const next = add(stack, range.numbers);
  // Two loose cards that come next must not become a range of their own.
  return next.problem === 'too_many' ? next : { ...next, mode: 'list', first: null };
}

export function editStack(stack: Stack, edit: StackEdit): Stack {
  switch (edit.type) {
    case 'present':
      return present(stack, edit.number);
    case 'remove':
    case 'putBack': {
      const removed = edit.type === 'remove';
      const rows = stack.rows.map((row) =>
        row.number === edit.number ? { ...row, removed } : row,
      );
      return { ...withRows(stack, rows), first: stack.first === edit.number ? null : stack.first };
    }
    case 'withdraw': {
      const wasAdded = stack.problem === null && stack.rows.at(-1)?.number === edit.number;
      const first = stack.first === edit.number ? null : stack.first;
      return { ...stack, first, rows: wasAdded ? stack.rows.slice(0, -1) : stack.rows };
    }
    case 'mode':
      return { ...stack, mode: edit.mode, first: null, problem: null };
    case 'pricing':
      return { ...stack, pricing: edit.pricing, mode: 'list', first: null, problem: null };
    case 'misread':
      return stack.mode === 'list'
        ? { ...stack, misreadsAfter: [...stack.misreadsAfter, cardsOf(stack).length] }
        : stack;
    case 'dismissMisreads':
      return { ...stack, misreadsAfter: [] };
  }
}
