import type { PosFigures } from '@giftcards/rules';

/** Typed POS totals outlast a look at History. They live in memory only. */
let kept: { owner: string; figures: PosFigures } | null = null;

export function keepPosFigures(owner: string, figures: PosFigures): void {
  kept = { owner, figures };
}

export function keptPosFigures(owner: string): PosFigures {
  return kept?.owner === owner ? kept.figures : {};
}
