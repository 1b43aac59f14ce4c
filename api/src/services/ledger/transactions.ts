import { judgeOperation, subjectsOf } from '@giftcards/rules';
import type { Transaction, TransactionRequest } from '@giftcards/rules';
import type { Actor } from '../actor';
import { readCatalog } from '../program/catalog';
import { orRefuse } from '../refused';
import type { LedgerContext } from './operation';

/** Posts a request of any type in the table. */
export async function postTransaction(
  { database, post }: LedgerContext,
  actor: Actor,
  request: TransactionRequest,
): Promise<Transaction> {
  const withCatalog = { ...request, ...(await readCatalog(database, actor.merchantId, request)) };
  return post<Transaction>(actor, {
    type: request.type,
    clientRef: request.clientRef,
    shiftId: request.shiftId,
    subjects: subjectsOf(request),
    judge: (facts) => ({ entries: orRefuse(judgeOperation(withCatalog, facts)) }),
  });
}
