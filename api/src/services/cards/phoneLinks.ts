import { readPhone, relinkObstacle, type Card, type PhoneLinkRequest } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { isLockTimeout } from '../../database/errors';
import { statement } from '../../database/statement';
import { judgeShift } from '../actor';
import { proveApproval, recordApproval, type ProvenApprover } from '../auth/approvals';
import type { Caller } from '../auth/caller';
import { countLookup } from '../auth/lookupLimit';
import type { SecretContext } from '../auth/signInQueue';
import { recordEvent } from '../events';
import { answerOnceAhead, writeOnce } from '../ledger/storedResults';
import { Busy, orRefuse, Refused } from '../refused';
import { findCard, NOT_A_PHONE } from './cardLookups';

interface Link {
  merchantId: string;
  number: string;
  phone: string | null;
  clientRef: string;
  approver: ProvenApprover | undefined;
  now: Date;
}

// The update changes nothing, but holds the row, so that one number's links take turns.
const holdAccount = statement<Link, { id: string }>(`
  insert into guest_accounts (merchant_id, phone) values ($merchantId, $phone)
  on conflict (merchant_id, phone) do update set created_at = guest_accounts.created_at returning id`);

const holdCard = statement<Link, object>(
  'select from cards where merchant_id = $merchantId and number = $number for no key update',
);

type OnAccount = Link & { accountId: string | null };

const countCards = statement<OnAccount, { count: number }>(
  'select count(*) from cards where merchant_id = $merchantId and account_id = $accountId',
);

const setAccount = statement<OnAccount, never>(`
  update cards set account_id = $accountId, link_pinned = true
  where merchant_id = $merchantId and number = $number`);

/** The account is held before the card, as `apply` does. */
async function relink(transaction: Database, caller: Caller, link: Link): Promise<Card> {
  const { phone, clientRef, approver, now } = link;
  await sql`set local lock_timeout = '3s'`.execute(transaction);
  const [account] = phone ? await holdAccount(transaction, link) : [];
  const change = { ...link, accountId: account?.id ?? null };
  await holdCard(transaction, link);
  const card = await findCard(transaction, link);
  if (card.accountId === change.accountId) return card;
  const [others] = account ? await countCards(transaction, change) : [];
  const obstacle = relinkObstacle(card, others?.count ?? null, approver ? 'manager' : caller.role);
  if (obstacle) throw new Refused(obstacle);
  await setAccount(transaction, change);
  await recordEvent(transaction, caller, phone ? 'phone_linked' : 'phone_unlinked', now, {
    clientRef,
    cardLast4: card.number.slice(-4),
    phoneLast4: phone?.slice(-4),
    formerPhoneLast4: card.phoneLast4 ?? undefined,
  });
  if (approver) {
    await recordApproval(transaction, caller, approver, now, { action: 'phone', clientRef });
  }
  return findCard(transaction, link);
}

/** Links, changes or removes a card's phone number. An approver is of the open shift's store. */
export function linkPhone(
  context: SecretContext,
  caller: Caller,
  number: string,
  { clientRef, phone: typed, approval }: PhoneLinkRequest,
): Promise<Card> {
  const { merchantId, userId } = caller;
  const key = { merchantId, userId, clientRef };
  return answerOnceAhead(context, key, async () => {
    const phone = typed && readPhone(typed);
    if (typed && !phone) throw NOT_A_PHONE;
    await countLookup(context, caller, number);
    const storeId = approval && orRefuse(judgeShift(caller, caller.shift?.id)).storeId;
    const approver = storeId
      ? await proveApproval(context, caller, { clientRef, storeId, approval })
      : undefined;
    const link = { ...key, number, phone, approver, now: context.clock() };
    return writeOnce(context, key, (transaction) => relink(transaction, caller, link));
  }).catch((error: unknown) => {
    throw isLockTimeout(error) ? new Busy('The card is in use elsewhere.') : error;
  });
}
