import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Caller } from './caller';
import { asId } from '../ids';
import { forbidden, notFound, Refused } from '../refused';

interface OwnStore {
  name: string;
  active: boolean;
}

const readStore = statement<
  { merchantId: string; userId: string; storeId: string | null },
  OwnStore & { assigned: boolean }
>(`
  select name, active, exists (select from staff_stores
    where merchant_id = $merchantId and user_id = $userId and store_id = $storeId) as assigned
  from stores where merchant_id = $merchantId and id = $storeId`);

/** Refuses unless the store is one of the caller's. */
export async function requireOwnStore(
  database: Database,
  { merchantId, userId, shift }: Caller,
  storeId: string,
): Promise<OwnStore> {
  if (shift?.storeId === storeId && shift.userIsOfStore) {
    return { name: shift.storeName, active: shift.storeActive };
  }
  const [store] = await readStore(database, { merchantId, userId, storeId: asId(storeId) });
  if (!store) throw notFound('store');
  if (!store.assigned) throw new Refused(forbidden(`${store.name} is not one of your stores.`));
  return store;
}
