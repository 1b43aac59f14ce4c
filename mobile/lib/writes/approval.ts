import type { Approval } from '@giftcards/rules';
import { create } from 'zustand';

export interface ApprovalQuestion {
  /** Exactly what would be done, with its amount. */
  what: string;
  /** Why the clerk cannot do it alone. */
  why: string;
  /** What was wrong with the last answer. */
  problem: { message: string } | null;
}

interface Asked extends ApprovalQuestion {
  /** Null while an answer is on its way to the server. */
  answer: ((approval: Approval | null) => void) | null;
}

/** The question that is being put to a manager, on the clerk's screen. */
export const useApproval = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Resolves to the manager's answer, or to null if none is given. The question stays until withdrawn. */
export function askManager(question: ApprovalQuestion): Promise<Approval | null> {
  return new Promise((resolve) => {
    function answer(approval: Approval | null): void {
      useApproval.setState({ asked: { ...question, answer: null } });
      resolve(approval);
    }
    useApproval.setState({ asked: { ...question, answer } });
  });
}

export function withdrawQuestion(): void {
  useApproval.getState().asked?.answer?.(null);
  useApproval.setState({ asked: null });
}
