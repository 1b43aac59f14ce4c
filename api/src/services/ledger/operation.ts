import type {
  EntryDraft,
  EntryMethod,
  Facts,
  OperationType,
  Refusal,
  Subjects,
} from '@giftcards/rules';
import type { Database } from '../../database/connection';
import type { Actor } from '../actor';
import type { Context } from '../context';

export interface Plan<Result> {
  /** They land all or none. */
  entries: EntryDraft[];
  /** The answer, to be stored whole. Without one, the answer is the first entry's Transaction. */
  result?: Result;
  /** More for the same commit, which it stops by throwing. Its operation must be `inTransaction`. */
  alongside?: (transaction: Database) => Promise<unknown>;
}

/** One change to the ledger, for `post`. */
export interface Operation<Result = unknown> {
  type: OperationType;
  /** Its idempotency key. */
  clientRef: string;
  /** The actor's open shift. Only the operator posts without one. */
  shiftId?: string;
  /** A manager, already proven, whose rights it is judged with. */
  approver?: { userId: string; userName: string };
  batchId?: string;
  entry?: EntryMethod | null;
  /** Gives it a commit of its own, to which its plan can add. */
  inTransaction?: boolean;
  subjects: Subjects;
  /** Throws `Refused`. It is asked again whenever its facts change before it lands. */
  judge(facts: Facts): Plan<Result>;
  /** Asked before a refusal is stored. It can throw another, to be given in its place. */
  beforeRefusing?(refusal: Refusal): Promise<void>;
}

/** An operation on its way to the ledger. */
export interface Posting {
  actor: Actor;
  operation: Operation;
  /** When it stops waiting for a held row, by `performance.now()`. */
  deadline: number;
}

/** Resolves once the operation is on disk, or with the stored result of its `clientRef`. */
export type Post = <Result>(actor: Actor, operation: Operation<Result>) => Promise<Result>;

export interface LedgerContext extends Context {
  post: Post;
}
