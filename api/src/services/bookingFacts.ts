import type { Reward, TransactionRequest } from '@giftcards/rules';
import type { Database } from '../database/connection';
import { SEEN_CARD, type SeenCard } from '../database/ledgerRows';
import { statement, type Statement } from '../database/statement';
import { callerSql, type CallerRow } from './caller';
import { asId } from './ids';
import type { TokenKey } from './tokens';
import { ORIGINAL, type Original } from './voids';

/** A `POST /transactions` whose session has not been checked yet. */
export interface Asked {
  key: TokenKey;
  request: TransactionRequest;
}

/** All that its verdict depends on. What the request does not name, or names wrongly, is null. */
export interface Facts {
  caller: CallerRow | null;
  /** Its `clientRef` has a result already. */
  answered: true | null;
  card: SeenCard | null;
  reward: Omit<Reward, 'merchantId'> | null;
  productNames: Record<string, string> | null;
  original: Original | null;
}

function reading(particulars: string): Statement<{ asked: string }, Facts> {
  return statement(`
    select
      ${callerSql('a.merchant', 'a.token')} as caller,
      (select true from first_results
        where merchant_id = a.merchant and client_ref = a.ref) as answered,
      (select ${SEEN_CARD} from cards c
        where c.merchant_id = a.merchant and c.number = a.card) as card,
      ${particulars}
    from rows from (json_to_recordset($asked) as (
      merchant uuid, token text, ref uuid, card text, reward uuid, products uuid[], original uuid
    )) with ordinality a
    order by ordinality`);
}

const readAll = reading(`
    case when a.reward is not null then (
      select json_build_object('id', id, 'name', name, 'pointCost', point_cost, 'active', active)
      from rewards where merchant_id = a.merchant and id = a.reward) end as reward,
    case when a.products is not null then (
      select json_object_agg(id, name) from products
      where merchant_id = a.merchant and id = any(a.products)) end as "productNames",
    case when a.original is not null then (
      select ${ORIGINAL} from transactions t
      where t.merchant_id = a.merchant and t.id = a.original) end as original`);

// PostgreSQL sets up every subquery at each call, whether or not a row needs it.
const readForGifts = reading(`null as reward, null as "productNames", null as original`);
const GIFT_TYPES = new Set(['sell', 'load', 'redeem']);

function question({ key, request }: Asked): object {
  const items = request.type === 'visit' ? request.items : undefined;
  return {
    merchant: key.merchantId,
    token: key.tokenHash,
    ref: request.clientRef,
    card: request.type === 'void' ? undefined : request.cardNumber,
    reward: request.type === 'rewardRedeem' ? asId(request.rewardId) : undefined,
    products: items?.map((item) => asId(item.productId)),
    original: request.type === 'void' ? asId(request.voidsTxnId) : undefined,
  };
}

/** One row for each request, in order, all from one snapshot. */
export function readFacts(database: Database, group: Asked[]): Promise<Facts[]> {
  const read = group.every(({ request }) => GIFT_TYPES.has(request.type)) ? readForGifts : readAll;
  return read(database, { asked: JSON.stringify(group.map(question)) });
}
