import type { Catalog, OperationRequest } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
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

/** Looks up the reward or the products that a request names. A withdrawn product keeps its name. */
export async function readCatalog(
  database: Database,
  merchantId: string,
  request: OperationRequest,
): Promise<Catalog> {
  if ('rewardId' in request) {
    const [reward] = await readReward(database, { merchantId, id: asId(request.rewardId) });
    return { reward };
  }
  if (!('items' in request) || !request.items?.length) return {};
  const ids = request.items.map((item) => item.productId).filter(asId);
  const products = await readProducts(database, { merchantId, ids });
  return { productNames: new Map(products.map(({ id, name }) => [id, name])) };
}
