import type { IdentityReply, StaffUser, Store } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import type { Caller } from './caller';
import { HAS_PIN } from './proof';
import { findTablet } from './tabletNames';
import { readMerchant } from '../program/program';

type Person = Pick<Caller, 'merchantId' | 'userId'>;

export function listOwnStores(
  database: Database,
  { merchantId, userId }: Person,
): Promise<Store[]> {
  return database
    .selectFrom('staff_stores as own')
    .innerJoin('stores', (join) =>
      join.on('stores.merchant_id', '=', merchantId).onRef('stores.id', '=', 'own.store_id'),
    )
    .select(['id', 'stores.merchant_id as merchantId', 'code', 'name', 'timezone', 'active'])
    .select(['address', 'cash_out_limit as cashOutLimit'])
    .where('own.merchant_id', '=', merchantId)
    .where('own.user_id', '=', userId)
    .orderBy('name')
    .orderBy('code')
    .execute();
}

export async function describeIdentity(
  database: Database,
  person: Person & Pick<Caller, 'deviceId' | 'expiresAt'>,
): Promise<IdentityReply> {
  const [merchant, stores, tablet, { hasPin, ...staff }] = await Promise.all([
    readMerchant(database, person.merchantId),
    listOwnStores(database, person),
    findTablet(database, person),
    database
      .selectFrom('staff')
      .select(['id', 'merchant_id as merchantId', 'user_code as userCode'])
      .select(['display_name as displayName', 'role', 'disabled', HAS_PIN.as('hasPin')])
      .where('merchant_id', '=', person.merchantId)
      .where('id', '=', person.userId)
      .executeTakeFirstOrThrow(),
  ]);
  const user: StaffUser = { ...staff, storeIds: stores.map((store) => store.id) };
  return {
    expiresAt: person.expiresAt.toISOString(),
    role: user.role,
    user,
    merchant,
    stores,
    hasPin,
    tablet: tablet && { id: tablet.id, name: tablet.name },
  };
}
