import { allow, deny, type Refusal, type Verdict } from '@giftcards/rules';
import type { Database } from '../database/connection';
import { statement } from '../database/statement';
import type { Caller, Till } from './caller';
import { asId } from './ids';
import { forbidden, notFound, Refused } from './refused';

export const NO_OPEN_SHIFT: Refusal = {
  code: 'no_open_shift',
  message: 'This shift is not open on this tablet. Open a shift to continue.',
};

export function shiftIsElsewhere(till: Till): Refusal {
  return forbidden(
    `This tablet has a shift open at ${till.storeName}, which is not one of your stores.`,
  );
}

export function storeIsInactive(storeName: string): Refusal {
  return forbidden(`${storeName} is not active. Contact the program administrator.`);
}

/** The till, if `shiftId` is this tablet's open shift and the caller may book on it. */
export function judgeTill({ till }: Caller, shiftId: string | undefined): Verdict<Till> {
  if (!till || till.shiftId !== shiftId) return deny(NO_OPEN_SHIFT);
  if (!till.callerIsOfStore) return deny(shiftIsElsewhere(till));
  return till.storeActive ? allow(till) : deny(storeIsInactive(till.storeName));
}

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
  { merchantId, userId, till }: Caller,
  storeId: string,
): Promise<OwnStore> {
  if (till?.storeId === storeId && till.callerIsOfStore) {
    return { name: till.storeName, active: till.storeActive };
  }
  const [store] = await readStore(database, { merchantId, userId, storeId: asId(storeId) });
  if (!store) throw notFound('store');
  if (!store.assigned) throw new Refused(forbidden(`${store.name} is not one of your stores.`));
  return store;
}
