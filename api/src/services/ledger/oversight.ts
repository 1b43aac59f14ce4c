// Stands between a user's write and the ledger, for approvals and the merchant's clerk limits.
import { DAILY_LIMIT_HOURS, dailyLimitObstacle, SALE_TYPES } from '@giftcards/rules';
import { withoutCardObstacle, type Approval, type Refusal } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import { takeTurn } from '../../database/turns';
import { judgeShift } from '../actor';
import type { Caller } from '../auth/caller';
import type { SecretContext } from '../auth/signInQueue';
import { recordEvent } from '../events';
import { voidOf } from './entries';
import type { LedgerContext, Operation } from './operation';
import { answerOnceAhead } from './storedResults';
import { orRefuse, Refused } from '../refused';
import { proveApproval, recordApproval, type ProvenApprover } from '../auth/approvals';

export type CounterContext = LedgerContext & SecretContext;

/** An operation whose answer can name its approver. */
type Draw<Result> = (approver: ProvenApprover | undefined) => Omit<Operation<Result>, 'approver'>;

type LimitName = 'clerkDailyLimit' | 'approvalWithoutCardAbove';

class PastLimit extends Refused {
  constructor(
    refusal: Refusal,
    readonly details: { limit: LimitName; amount: number },
  ) {
    super(refusal);
  }
}

// Through the user's tablets and their shifts, since an index by user would slow every write.
const readDailyTotal = statement<
  { merchantId: string; userId: string; since: Date; types: string[] },
  { total: number }
>(`
  select coalesce(sum(e.amount), 0) as total
  from (
    select distinct device_id from sessions
    where merchant_id = $merchantId and user_id = $userId and expires_at > $since
  ) tablet, lateral (
    select id from shifts where merchant_id = $merchantId and device_id = tablet.device_id
      and coalesce(closed_at, 'infinity') > $since offset 0
  ) shift, lateral (
    select merchant_id, id, amount from entries
    where merchant_id = $merchantId and shift_id = shift.id
      and type = any($types::text[]::operation_type[]) and user_id = $userId and created_at > $since
    offset 0
  ) e
  where ${voidOf('e')} is null`);

/** The write's own entries are in the total. One clerk's writes take turns, on whatever server. */
async function dailyObstacle(
  transaction: Database,
  { merchantId, userId, terms }: Caller,
  now: Date,
): Promise<Refusal | null> {
  await takeTurn(transaction, `daily total of ${userId}`);
  const since = new Date(now.getTime() - DAILY_LIMIT_HOURS * 3_600_000);
  const [row] = await readDailyTotal(transaction, { merchantId, userId, since, types: SALE_TYPES });
  return dailyLimitObstacle(terms, row?.total ?? 0);
}

/** The operation with its limits and records. The card's own rules answer before any limit does. */
function overseen<Result>(
  caller: Caller,
  operation: ReturnType<Draw<Result>>,
  approver: ProvenApprover | undefined,
): Operation<Result> {
  const { type, clientRef, entry } = operation;
  const isClerk = caller.role === 'clerk';
  const isCounted = isClerk && caller.terms.clerkDailyLimit !== null && SALE_TYPES.includes(type);
  return {
    approver,
    ...operation,
    inTransaction: operation.inTransaction || isCounted || approver !== undefined,
    judge(facts) {
      const plan = operation.judge(facts);
      const amount = plan.entries.reduce((sum, draft) => sum + draft.amount, 0);
      const passed: LimitName[] = [];
      function heed(limit: LimitName, obstacle: Refusal | null): void {
        if (obstacle && !approver) throw new PastLimit(obstacle, { limit, amount });
        if (obstacle) passed.push(limit);
      }
      if (isClerk) {
        heed(
          'approvalWithoutCardAbove',
          withoutCardObstacle(caller.terms, { type, amount, entry }),
        );
      }
      if (!isCounted && !approver) return plan;
      return {
        ...plan,
        async alongside(transaction) {
          await plan.alongside?.(transaction);
          if (isCounted && amount > 0) {
            heed('clerkDailyLimit', await dailyObstacle(transaction, caller, facts.now));
          }
          if (!approver) return;
          const what = { action: type, clientRef, amount };
          await recordApproval(transaction, caller, approver, facts.now, what);
          for (const limit of passed) {
            await recordEvent(transaction, caller, 'limit_passed', facts.now, { limit, ...what });
          }
        },
      };
    },
  };
}

/** Posts a user's write: with the manager's rights if it has an approval, else within the limits. */
export function postOverseen<Result>(
  context: CounterContext,
  caller: Caller,
  request: { clientRef: string; shiftId: string; approval?: Approval | null },
  draw: Draw<Result>,
): Promise<Result> {
  const { database, clock, post } = context;
  const { clientRef, shiftId, approval } = request;
  const { merchantId, userId, terms } = caller;
  if (approval) {
    return answerOnceAhead(context, { merchantId, userId, clientRef }, async () => {
      const { storeId } = orRefuse(judgeShift(caller, shiftId));
      const approver = await proveApproval(context, caller, { clientRef, storeId, approval });
      return post(caller, overseen(caller, draw(approver), approver));
    });
  }
  const operation = draw(undefined);
  if (terms.clerkDailyLimit === null && terms.approvalWithoutCardAbove === null) {
    return post(caller, operation);
  }
  return post(caller, overseen(caller, operation, undefined)).catch(async (error: unknown) => {
    if (error instanceof PastLimit) {
      const details = { ...error.details, action: operation.type, clientRef };
      await recordEvent(database, caller, 'approval_required', clock(), details);
    }
    throw error;
  });
}
