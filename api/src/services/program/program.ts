import type { Merchant, Program } from '@giftcards/rules';
import type { Database } from '../../database/connection';

const MERCHANT_FIELDS = [
  'id',
  'code',
  'name',
  'status',
  'currency',
  'min_load as minLoad',
  'max_load as maxLoad',
  'max_balance as maxBalance',
  'void_window_minutes as voidWindowMinutes',
  'points_per_dollar as pointsPerDollar',
  'earlier_formats as earlierFormats',
  'receipt_footer as receiptFooter',
] as const;

export function readMerchant(database: Database, merchantId: string): Promise<Merchant> {
  return database
    .selectFrom('merchants')
    .select(MERCHANT_FIELDS)
    .where('id', '=', merchantId)
    .executeTakeFirstOrThrow();
}

export async function describeProgram(database: Database, merchantId: string): Promise<Program> {
  const [merchant, rewards, products] = await Promise.all([
    database
      .selectFrom('merchants')
      .select([...MERCHANT_FIELDS, 'card_prefixes as cardPrefixes'])
      .select(['idle_lock_minutes as idleLockMinutes', 'clerk_daily_limit as clerkDailyLimit'])
      .select('approval_without_card_above as approvalWithoutCardAbove')
      .where('id', '=', merchantId)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('rewards')
      .select(['id', 'merchant_id as merchantId', 'name', 'point_cost as pointCost', 'active'])
      .where('merchant_id', '=', merchantId)
      .where('active', '=', true)
      .orderBy('point_cost')
      .orderBy('name')
      .execute(),
    database
      .selectFrom('products')
      .select(['id', 'merchant_id as merchantId', 'sku', 'name'])
      .where('merchant_id', '=', merchantId)
      .where('active', '=', true)
      .orderBy('name')
      .orderBy('sku')
      .execute(),
  ]);
  return { ...merchant, rewards, products };
}
