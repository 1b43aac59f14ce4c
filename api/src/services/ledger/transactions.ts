import { judgeOperation, subjectsOf } from '@giftcards/rules';
import type { RefusalCode, Transaction, TransactionRequest } from '@giftcards/rules';
import type { Caller } from '../auth/caller';
import { countLookup } from '../auth/lookupLimit';
import { readCatalog } from '../program/catalog';
import { orRefuse } from '../refused';
import { postOverseen, type CounterContext } from './oversight';

/** These say what a card holds, so each counts as a lookup of it. */
const TELLING: RefusalCode[] = [
  'insufficient_balance',
  'insufficient_points',
  'max_balance_exceeded',
  'figures_changed',
];

/** Posts a user's request of any type in the table. */
export async function postTransaction(
  context: CounterContext,
  caller: Caller,
  request: TransactionRequest,
): Promise<Transaction> {
  const catalog = await readCatalog(context.database, caller, request);
  const withCatalog = { ...request, ...catalog };
  return postOverseen<Transaction>(context, caller, request, () => ({
    type: request.type,
    clientRef: request.clientRef,
    shiftId: request.shiftId,
    entry: request.entry,
    subjects: subjectsOf(request),
    judge: (facts) => ({ entries: orRefuse(judgeOperation(withCatalog, facts)) }),
    async beforeRefusing({ code }) {
      if ('cardNumber' in request && TELLING.includes(code)) {
        await countLookup(context, caller, request.cardNumber);
      }
    },
  }));
}
