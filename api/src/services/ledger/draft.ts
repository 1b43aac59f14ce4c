// Turns operations into one commit. Nothing here writes.
import type { CardOperation, EntryDraft } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import type { Clock } from '../context';
import { timeOrderedId } from '../ids';
import type { CardUpdate, Commit } from './commit';
import { toTransaction, type Entry } from './entries';
import { factsFor, readViews, type LedgerView, type StoredCard } from './facts';
import type { Plan, Posting } from './operation';

/** An operation's answer, which stands only if the commit lands. */
export type Outcome =
  { result: unknown; entries: Entry[]; alongside: Plan<unknown>['alongside'] } | { error: unknown };

export interface Draft {
  commit: Commit;
  /** An operation that has none must wait for the next commit. */
  outcomes: Map<Posting, Outcome>;
}

function newEntry(
  { actor, operation }: Posting,
  draft: EntryDraft,
  card: StoredCard,
  line: number,
  now: Date,
): Entry {
  return {
    merchant_id: actor.merchantId,
    id: timeOrderedId(now),
    client_ref: operation.clientRef,
    line,
    type: operation.type,
    created_at: now,
    card_number: card.number,
    revision: card.revision + 1,
    amount: draft.amount,
    balance_delta: draft.balanceDelta,
    points_delta: draft.pointsDelta,
    balance_after: card.balance + draft.balanceDelta,
    points_after: card.points + draft.pointsDelta,
    store_id: actor.shift?.storeId ?? null,
    shift_id: draft.shiftId ?? actor.shift?.id ?? null,
    device_id: actor.deviceId,
    user_id: actor.userId,
    user_name: actor.userName,
    approved_by: operation.approver?.userId ?? null,
    approved_by_name: operation.approver?.userName ?? null,
    entry_method: operation.entry ?? null,
    batch_id: operation.batchId ?? null,
    voids_txn_id: draft.voids?.id ?? null,
    voids_type: (draft.voids?.type as CardOperation | undefined) ?? null,
    refunds_txn_id: draft.refundsId ?? null,
    reason: draft.reason ?? null,
    details: draft.details ?? null,
  };
}

/** A card that goes back to stock sheds its guest's phone, which would find the next buyer's money. */
function linkChange(
  { accountId, stateAfter }: EntryDraft,
  card: StoredCard,
): Pick<CardUpdate, 'account_id' | 'link_pinned'> | undefined {
  if (accountId !== undefined) return { account_id: accountId, link_pinned: true };
  if (stateAfter === 'inactive' && card.linkPinned) return { account_id: null, link_pinned: true };
}

/** Judges each operation in turn, on the cards as the ones before it leave them. */
export async function draftCommit(
  database: Database,
  clock: Clock,
  postings: Posting[],
): Promise<Draft> {
  const viewOf = await readViews(
    database,
    postings.map(({ actor, operation }) => ({
      merchantId: actor.merchantId,
      subjects: operation.subjects,
    })),
  );
  const outcomes: Draft['outcomes'] = new Map();
  const updates = new Map<string, CardUpdate>();
  const commit: Commit = { shifts: [], cards: [], entries: [], results: [] };

  function enter(
    posting: Posting,
    view: LedgerView,
    draft: EntryDraft,
    line: number,
    now: Date,
  ): Entry {
    const card = view.cards.get(draft.cardNumber) as StoredCard;
    const entry = newEntry(posting, draft, card, line, now);
    const { number, version } = card;
    const after = {
      balance: entry.balance_after,
      points: entry.points_after,
      revision: entry.revision,
    };
    const state = draft.stateAfter;
    updates.set(number, {
      ...updates.get(number),
      merchant_id: entry.merchant_id,
      number,
      version,
      state,
      ...(card.state === 'inactive' && { activated_at: now }),
      replaced_by: draft.replacedBy,
      ...linkChange(draft, card),
      ...after,
    });
    view.cards.set(number, {
      ...card,
      ...after,
      state: card.state === 'frozen' ? 'frozen' : state,
    });
    return entry;
  }

  function add(posting: Posting, view: LedgerView): Outcome {
    const { actor, operation } = posting;
    const { merchantId: merchant_id } = actor;
    const now = clock();
    const facts = factsFor(actor, view, now);
    const plan = operation.judge(operation.approver ? { ...facts, role: 'manager' } : facts);
    if (plan.entries.some(({ cardNumber }) => !view.cards.has(cardNumber))) {
      throw new Error('An operation can change only the cards among its subjects');
    }
    const entries = plan.entries.map((draft, at) => enter(posting, view, draft, at + 1, now));
    const first = entries[0] as Entry;
    const result = plan.result ?? toTransaction(first);
    commit.entries.push(...entries);
    commit.shifts.push(...shiftsOf(posting, entries).map((id) => ({ merchant_id, id })));
    commit.results.push({
      merchant_id,
      client_ref: operation.clientRef,
      status: 200,
      body: plan.result ?? null,
      entry_id: plan.result ? null : first.id,
      created_at: now,
    });
    return { result, entries, alongside: plan.alongside };
  }

  for (const posting of postings) {
    const { actor, operation } = posting;
    const view = viewOf(actor.merchantId);
    const isCopy = commit.results.some((result) => result.client_ref === operation.clientRef);
    // What was read about an original is out of date once this commit has changed its card.
    const isStale = operation.subjects.originalIds.some((id) =>
      updates.has(view.originals.get(id)?.currentCardNumber ?? ''),
    );
    if (isCopy || isStale) continue;
    try {
      outcomes.set(posting, add(posting, view));
    } catch (error) {
      outcomes.set(posting, { error });
    }
  }
  return { commit: { ...commit, cards: [...updates.values()] }, outcomes };
}

/** The actor's shift, and any other that takes one of the entries. */
export function shiftsOf({ actor }: Posting, entries: Entry[]): string[] {
  const ids = new Set([actor.shift?.id, ...entries.map((entry) => entry.shift_id)]);
  return [...ids].filter((id) => id != null);
}
