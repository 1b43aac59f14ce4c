import { centsToDecimal, readAmount } from '@giftcards/rules';

const LONGEST_DRAFT = 14;

/** An amount as it has been entered so far. */
export interface AmountDraft {
  text: string;
  /** It was chosen whole, so the next key starts a new one. */
  chosen: boolean;
  /** It is some card's full balance, and no bill. */
  isBalance?: boolean;
}

export type AmountEdit =
  | { type: 'keys'; keys: string }
  | { type: 'point' | 'erase' | 'clear' | 'flipSign' }
  | { type: 'choose'; cents: number; isBalance?: boolean };

export const NO_AMOUNT: AmountDraft = { text: '', chosen: false };

export const chosenAmount = (cents: number): AmountDraft => ({
  text: centsToDecimal(cents),
  chosen: true,
});

export function centsOf(draft: AmountDraft, options?: { signed: boolean }): number | null {
  const reading = readAmount(draft.text, options);
  return 'cents' in reading ? reading.cents : null;
}

/** A full balance shrinks to fit a card that holds less, so that the difference is never taken for a debt. */
export function fittedTo(balance: number, draft: AmountDraft): AmountDraft {
  const isOver = draft.isBalance && (centsOf(draft) ?? 0) > balance;
  return isOver ? { ...draft, ...chosenAmount(balance) } : draft;
}

const typed = (text: string): AmountDraft => ({
  text: text.replace(/^(-?)0+(?=\d)/, '$1').slice(0, LONGEST_DRAFT),
  chosen: false,
});

export function editAmount(draft: AmountDraft, edit: AmountEdit): AmountDraft {
  const kept = draft.chosen ? '' : draft.text;
  switch (edit.type) {
    case 'keys':
      return typed(kept + edit.keys);
    case 'point':
      return typed(kept.includes('.') ? kept : `${kept}.`);
    case 'erase':
      return typed(kept.slice(0, -1));
    case 'clear':
      return NO_AMOUNT;
    case 'flipSign':
      return typed(draft.text.startsWith('-') ? draft.text.slice(1) : `-${draft.text}`);
    case 'choose':
      return { ...chosenAmount(edit.cents), isBalance: edit.isBalance };
  }
}
