import type { PosFigures } from '@giftcards/rules';
import { create } from 'zustand';
import { centsOf, editAmount, NO_AMOUNT, type AmountDraft, type AmountEdit } from './amount';

export type PosLine = 'posSales' | 'posRedeems';

type Drafts = Record<PosLine, AmountDraft>;

export interface PosTotals {
  drafts: Drafts;
  edit: (line: PosLine, edit: AmountEdit) => void;
  /** Returns a way back to both totals as they are now. */
  save: () => () => void;
}

export const SIGNED = { signed: true };
const BLANK: Drafts = { posSales: NO_AMOUNT, posRedeems: NO_AMOUNT };

const useKept = create(() => ({ owner: '', drafts: BLANK }));

const draftsOf = (kept: { owner: string; drafts: Drafts }, owner: string): Drafts =>
  kept.owner === owner ? kept.drafts : BLANK;

function edit(owner: string, line: PosLine, how: AmountEdit): void {
  const drafts = draftsOf(useKept.getState(), owner);
  useKept.setState({ owner, drafts: { ...drafts, [line]: editAmount(drafts[line], how) } });
}

function save(): () => void {
  const kept = useKept.getState();
  return () => useKept.setState(kept);
}

/** The register's totals as one person types them for one shift. They outlast a look at History. */
export function usePosTotals(owner: string): PosTotals {
  const drafts = useKept((kept) => draftsOf(kept, owner));
  return { drafts, save, edit: (line, how) => edit(owner, line, how) };
}

export function figuresOf({ posSales, posRedeems }: Drafts): PosFigures {
  return { posGiftSales: centsOf(posSales, SIGNED), posGiftRedeems: centsOf(posRedeems, SIGNED) };
}
