import { CARD_NOT_IN_PROGRAM, judgeChange, type CardChange } from '@giftcards/rules';
import type { Reward, Transaction, TransactionRequest } from '@giftcards/rules';
import { bookOne } from '../database/bookOne';
import { SEEN_CARD, type LedgerEntry, type SeenCard } from '../database/ledgerRows';
import { judgeTill } from './access';
import { callerWith, type Caller } from './caller';
import type { Context } from './context';
import { newEntry } from './entries';
import { asId } from './ids';
import { notFound, orRefuse, Refused } from './refused';
import type { Attempt } from './transactions';

type ChangeRequest = Exclude<TransactionRequest, { type: 'void' }>;

interface Facts {
  card: SeenCard | null;
  reward?: Omit<Reward, 'merchantId'> | null;
  /** By product id. */
  product_names?: Record<string, string> | null;
}

const CARD = `${SEEN_CARD} as card`;
const CARD_JOIN = 'left join cards c on c.merchant_id = $merchantId and c.number = $cardNumber';
const REWARD = `(
  select json_build_object('id', id, 'name', name, 'pointCost', point_cost, 'active', active)
  from rewards where merchant_id = $merchantId and id = $rewardId) as reward`;
const PRODUCT_NAMES = `(
  select json_object_agg(id, name) from products
  where merchant_id = $merchantId and id = any($productIds)) as product_names`;

const readForMoney = callerWith<object, Facts>([CARD], CARD_JOIN);
const readForReward = callerWith<object, Facts>([CARD, REWARD], CARD_JOIN);
const readForVisit = callerWith<object, Facts>([CARD, PRODUCT_NAMES], CARD_JOIN);

function readFacts(
  context: Context,
  token: string,
  request: ChangeRequest,
): Promise<{ caller: Caller; facts: Facts }> {
  const { cardNumber } = request;
  if (request.type === 'rewardRedeem') {
    return readForReward(context, token, { cardNumber, rewardId: asId(request.rewardId) });
  }
  if (request.type === 'visit') {
    const productIds = (request.items ?? []).flatMap((item) => asId(item.productId) ?? []);
    return readForVisit(context, token, { cardNumber, productIds });
  }
  return readForMoney(context, token, { cardNumber });
}

function nameItems(
  items: { productId: string; qty: number }[],
  names: Record<string, string>,
): Transaction['items'] {
  return items.map(({ productId, qty }) => {
    const name = asId(productId) && names[productId];
    if (!name) throw notFound('product');
    return { productId, name, qty };
  });
}

/** The columns that only one type of transaction fills. */
function particulars(request: ChangeRequest, facts: Facts): Partial<LedgerEntry> {
  switch (request.type) {
    case 'redeem':
      return { amount_due: request.amountDue ?? null };
    case 'visit':
      return { items: nameItems(request.items ?? [], facts.product_names ?? {}) };
    case 'rewardRedeem':
      return { reward_id: facts.reward?.id, reward_name: facts.reward?.name };
    default:
      return {};
  }
}

/** A sell, load, redeem, visit or reward. */
export async function attemptChange(
  context: Context,
  token: string,
  request: ChangeRequest,
): Promise<Attempt> {
  const { caller, facts } = await readFacts(context, token, request);

  const book: Attempt['book'] = () => {
    const till = orRefuse(judgeTill(caller, request.shiftId));
    const { card, reward = null } = facts;
    if (!card) throw new Refused(CARD_NOT_IN_PROGRAM);
    const change: CardChange =
      request.type === 'rewardRedeem' ? { type: request.type, reward } : request;
    const effect = orRefuse(judgeChange(caller.terms, card, change));
    const entry = newEntry(
      { caller, till, clientRef: request.clientRef, now: context.clock() },
      {
        type: request.type,
        card_number: request.cardNumber,
        amount: request.type === 'rewardRedeem' ? 0 : request.amount,
        points_delta: effect.pointsDelta,
        ...particulars(request, facts),
      },
    );
    const maxBalance = effect.balanceDelta > 0 ? caller.terms.maxBalance : undefined;
    const guard = { tillShiftId: till.shiftId, maxBalance };
    return bookOne(context.database, { entry, card, effect }, guard);
  };
  return { caller, book };
}
