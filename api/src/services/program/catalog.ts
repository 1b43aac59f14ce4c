import type { Catalog, OperationRequest } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Actor } from '../actor';
import { asId } from '../ids';

const readReward = statement<
  { merchantId: string; id: string | null },
  NonNullable<Catalog['reward']>
>(`
  select id, name, point_cost as "pointCost", active from rewards
  where merchant_id = $merchantId and id = $id`);

const readProducts = statement<{ merchantId: string; ids: string[] }, { id: string; name: string }>(
  'select id, name from products where merchant_id = $merchantId and id = any($ids::uuid[])',
);

const readStore = statement<{ merchantId: string; id: string | null }, Catalog>(`
  select cash_out_limit as "cashOutLimit" from stores where merchant_id = $merchantId and id = $id`);

/** Looks up what the request's rule needs of the program. A withdrawn product keeps its name. */
export async function readCatalog(
  database: Database,
  { merchantId, shift }: Actor,
  request: OperationRequest,
): Promise<Catalog> {
  if (request.type === 'cashOut') {
    const [store = {}] = await readStore(database, { merchantId, id: shift?.storeId ?? null });
    return store;
  }
  if ('rewardId' in request) {
    const [reward] = await readReward(database, { merchantId, id: asId(request.rewardId) });
    return { reward };
  }
  if (!('items' in request) || !request.items?.length) return {};
  const ids = request.items.map((item) => item.productId).filter(asId);
  const products = await readProducts(database, { merchantId, ids });
  return { productNames: new Map(products.map(({ id, name }) => [id, name])) };
}
